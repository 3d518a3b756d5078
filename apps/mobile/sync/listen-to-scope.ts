import {
  type CollectionName,
  getCollectionPath,
  listSyncedCollections,
  type ScopeId,
} from "@acrewatt/domain/sync/collections"
import { debounce, minBy } from "es-toolkit"
import { LISTENER_WINDOW_SIZE, type RemoteDocument } from "@/services/remote-database"
import { cacheDocuments, CURSOR_OVERLAP_MS } from "./pull-scope"
import { isProjectDeleted, type SyncContext } from "./sync-context"

/** Lets a burst of changes, such as an import, end before it is pulled in pages. */
const OVERFLOW_PULL_DELAY_MS = 3000

/** Returns true if `documents` fill a listener's window and even the oldest is not cached yet. */
function hasWindowOverflowed(
  context: SyncContext,
  scopeId: ScopeId,
  collection: CollectionName,
  documents: RemoteDocument[],
): boolean {
  const oldest = minBy(documents, (document) => document.syncedAt)
  if (!oldest || documents.length < LISTENER_WINDOW_SIZE) return false
  const cached = context.cache.getState().scopes[scopeId]?.[collection]?.get(oldest.id)
  return oldest.syncedAt > (cached?.syncedAt ?? 0) && !isProjectDeleted(context, scopeId)
}

interface ScopeListener {
  /** Changes may have been left out, so the scope must be pulled again. */
  onPullNeeded: () => void
  onError: (error: unknown) => void
}

/** Caches every change after `pullStartedAt` as it happens. Returns a function that stops it. */
export function listenToScope(
  context: SyncContext,
  scopeId: ScopeId,
  pullStartedAt: number,
  { onPullNeeded, onError }: ScopeListener,
): () => void {
  const { database } = context.services
  const requestPullAfterBurst = debounce(onPullNeeded, OVERFLOW_PULL_DELAY_MS)
  let lateCommitTimer: ReturnType<typeof setTimeout> | undefined

  const unsubscribers = listSyncedCollections(scopeId).map((collection) => {
    const path = getCollectionPath(context.orgId, scopeId, collection)
    let changeCount = 0

    function onDocuments(documents: RemoteDocument[]): void {
      if (hasWindowOverflowed(context, scopeId, collection, documents)) requestPullAfterBurst()
      changeCount += documents.length
      // A full window never shows a write that has an older `syncedAt` and has yet to commit.
      if (changeCount >= LISTENER_WINDOW_SIZE)
        lateCommitTimer ??= setTimeout(onPullNeeded, CURSOR_OVERLAP_MS)
      cacheDocuments(context, scopeId, collection, documents).catch(onError)
    }

    const listener = { onDocuments, onError }
    return collection === "orgs"
      ? database.subscribeToDocument(`${path}/${context.orgId}`, listener)
      : database.subscribeToChanges(path, pullStartedAt - CURSOR_OVERLAP_MS, listener)
  })

  return () => {
    requestPullAfterBurst.cancel()
    clearTimeout(lateCommitTimer)
    unsubscribers.forEach((unsubscribe) => unsubscribe())
  }
}
