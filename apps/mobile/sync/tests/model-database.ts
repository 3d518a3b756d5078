import { noop } from "es-toolkit"
import type { RemoteDatabase } from "@/services/remote-database"

const PULLED_COLLECTIONS = ["users", "projects", "records", "comments", "parcels", "media"]
/** Makes a full pull of the parcels take more than one page. */
const PARCEL_PAGE_SIZE = 16

function isPulled(path: string) {
  return PULLED_COLLECTIONS.some((collection) => path.endsWith(`/${collection}`))
}

/** Reports the collections that the model does not check as empty, since emulator queries are slow. */
export function createModelDatabase(
  database: RemoteDatabase,
  hasQueryListeners: boolean,
): RemoteDatabase {
  return {
    ...database,
    getChanges: async (path, sinceMs, pageSize) =>
      isPulled(path)
        ? database.getChanges(
            path,
            sinceMs,
            path.endsWith("/parcels") ? PARCEL_PAGE_SIZE : pageSize,
          )
        : { documents: [], getNextPage: null },
    subscribeToChanges: (path, ...args) =>
      hasQueryListeners && isPulled(path) ? database.subscribeToChanges(path, ...args) : noop,
  }
}
