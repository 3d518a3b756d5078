import { noop } from "es-toolkit"
import type { RemoteDatabase } from "@/services/remote-database"

/** Off by default: they slow each commit about tenfold in an emulator that holds other tests' data. */
export const HAS_QUERY_LISTENERS = process.env.MODEL_LISTENERS === "1"

const PULLED_COLLECTIONS = ["users", "projects", "records", "comments", "parcels", "media"]
/** Makes a full pull of the parcels take more than one page. */
const PARCEL_PAGE_SIZE = 16

function isPulled(path: string) {
  return PULLED_COLLECTIONS.some((collection) => path.endsWith(`/${collection}`))
}

/** Reports the collections that the model does not check as empty, since emulator queries are slow. */
export function createModelDatabase(database: RemoteDatabase): RemoteDatabase {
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
      HAS_QUERY_LISTENERS && isPulled(path) ? database.subscribeToChanges(path, ...args) : noop,
  }
}
