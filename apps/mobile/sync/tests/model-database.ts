import { noop } from "es-toolkit"
import type { RemoteDatabase } from "@/services/remote-database"

const PULLED_COLLECTIONS = ["users", "projects", "records", "comments", "parcels", "media"]

function isPulled(path: string) {
  return PULLED_COLLECTIONS.some((collection) => path.endsWith(`/${collection}`))
}

/** Reports the collections that the model does not check as empty. Queries are slow in the emulator. */
export function omitUncheckedCollections(database: RemoteDatabase): RemoteDatabase {
  return {
    ...database,
    getChanges: async (path, ...options) =>
      isPulled(path) ? database.getChanges(path, ...options) : { documents: [], getNextPage: null },
    subscribeToChanges: (path, ...options) =>
      isPulled(path) ? database.subscribeToChanges(path, ...options) : noop,
  }
}
