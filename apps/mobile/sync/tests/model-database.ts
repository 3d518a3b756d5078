import { compact, delay } from "es-toolkit"
import type { ChangeListener, RemoteDatabase, RemoteDocument } from "@/services/remote-database"

const PULLED_COLLECTIONS = ["users", "projects", "records", "comments", "parcels", "media"]
const POLL_INTERVAL_MS = 2000
const POLL_PAGE_SIZE = 10_000

function subscribeByPolling(
  readDocuments: () => Promise<RemoteDocument[]>,
  listener: ChangeListener,
) {
  const controller = new AbortController()
  const { signal } = controller

  async function pollDocuments() {
    for (;;) {
      await delay(POLL_INTERVAL_MS, { signal })
      const documents = await readDocuments()
      if (!signal.aborted) listener.onDocuments(documents)
    }
  }

  pollDocuments().catch((error) => {
    if (!signal.aborted) listener.onError(error)
  })
  return () => controller.abort()
}

/**
 * Adapts `database` to two limits of the Firestore emulator. Its queries are slow, so collections that
 * the model does not check are reported as empty. Its gRPC listen streams become corrupt under
 * concurrent commits, which then fail too, so listeners poll.
 */
export function createModelDatabase(database: RemoteDatabase): RemoteDatabase {
  async function getChanges(path: string, sinceMs: number, pageSize: number) {
    const isPulled = PULLED_COLLECTIONS.some((collection) => path.endsWith(`/${collection}`))
    return isPulled
      ? database.getChanges(path, sinceMs, pageSize)
      : { documents: [], getNextPage: null }
  }

  return {
    ...database,
    getChanges,
    subscribeToChanges: (path, sinceMs, listener) =>
      subscribeByPolling(
        async () => (await getChanges(path, sinceMs, POLL_PAGE_SIZE)).documents,
        listener,
      ),
    subscribeToDocument: (path, listener) =>
      subscribeByPolling(async () => compact([await database.getDocument(path)]), listener),
  }
}
