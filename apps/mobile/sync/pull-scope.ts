import {
  type CollectionName,
  getCollectionPath,
  listSyncedCollections,
  type ScopeId,
} from "@acrewatt/domain/sync/collections"
import { compact, minBy } from "es-toolkit"
import {
  type ChangePage,
  LISTENER_WINDOW_SIZE,
  type RemoteDocument,
} from "@/services/remote-database"
import { isProjectDeleted, type SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

/** `syncedAt` precedes the commit, so a pull also reads this much before its cursor. */
const CURSOR_OVERLAP_MS = 3 * 60_000
/** Small, so that the first rows appear quickly. */
const FIRST_PAGE_SIZE = 100
const MAX_PAGE_SIZE = 500

async function cacheDocuments(
  context: SyncContext,
  scopeId: ScopeId,
  collection: CollectionName,
  documents: RemoteDocument[],
): Promise<void> {
  // The server removes the children of a project after its tombstone, so a pull can still find some.
  if (isProjectDeleted(context, scopeId)) return
  await context.cache.mergeDocuments(
    scopeId,
    documents.map((document) => ({ collection, document })),
  )
}

export interface PullOptions {
  /** Earlier failed attempts. Each one shrinks the pages, so that a slow link meets the timeout. */
  failureCount: number
  isCancelled: () => boolean
}

async function pullCollection(
  context: SyncContext,
  scopeId: ScopeId,
  collection: CollectionName,
  sinceMs: number,
  { failureCount, isCancelled }: PullOptions,
): Promise<void> {
  const { services, orgId, requestTimeoutMs } = context
  const path = getCollectionPath(orgId, scopeId, collection)
  if (collection === "orgs") {
    const organization = await runWithTimeout(
      () => services.database.getDocument(`${path}/${orgId}`),
      requestTimeoutMs,
    )
    return cacheDocuments(context, scopeId, collection, compact([organization]))
  }

  const pageSize = Math.ceil(MAX_PAGE_SIZE / 4 ** failureCount)
  let getPage: ChangePage["getNextPage"] = () =>
    services.database.getChanges(path, sinceMs, Math.min(FIRST_PAGE_SIZE, pageSize))
  while (getPage && !isCancelled()) {
    const request: Promise<ChangePage> = getPage(pageSize)
    const page: ChangePage = await runWithTimeout(() => request, requestTimeoutMs)
    await cacheDocuments(context, scopeId, collection, page.documents)
    getPage = page.getNextPage
  }
}

/** Saves the cursor. The last sync time advances only if nothing in the scope waits to be sent. */
export function saveCursor(
  { cursors, mutations, clock }: SyncContext,
  scopeId: ScopeId,
  pullStartedAt: number,
): Promise<void> {
  const hasUnsentWork = mutations.listItems().some((mutation) => mutation.projectId === scopeId)
  const lastSyncedAt = hasUnsentWork
    ? (cursors.getItem(scopeId)?.lastSyncedAt ?? null)
    : clock.getTimeMs()
  return cursors.saveItem({ id: scopeId, pullStartedAt, lastSyncedAt })
}

/**
 * Copies what changed since the scope's cursor and returns the server time at which it began. The
 * cursor is saved after the data. The clock must be calibrated.
 */
export async function pullScope(
  context: SyncContext,
  scopeId: ScopeId,
  options: PullOptions,
): Promise<number> {
  const cursor = context.cursors.getItem(scopeId)
  const sinceMs = cursor ? cursor.pullStartedAt - CURSOR_OVERLAP_MS : 0
  const pullStartedAt = context.clock.getTimeMs()
  await Promise.all(
    listSyncedCollections(scopeId).map((collection) =>
      pullCollection(context, scopeId, collection, sinceMs, options),
    ),
  )
  // A cursor that vanished during the pull means that the older documents are gone too.
  const isCopyComplete = !cursor || context.cursors.getItem(scopeId) !== undefined
  if (isCopyComplete && !options.isCancelled()) await saveCursor(context, scopeId, pullStartedAt)
  return pullStartedAt
}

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
  onOverflow: () => void
  onError: (error: unknown) => void
}

/** Caches every change after `pullStartedAt` as it happens. Returns a function that stops it. */
export function listenToScope(
  context: SyncContext,
  scopeId: ScopeId,
  pullStartedAt: number,
  { onOverflow, onError }: ScopeListener,
): () => void {
  const { database } = context.services
  const unsubscribers = listSyncedCollections(scopeId).map((collection) => {
    const path = getCollectionPath(context.orgId, scopeId, collection)
    const listener = {
      onDocuments: (documents: RemoteDocument[]) => {
        if (hasWindowOverflowed(context, scopeId, collection, documents)) onOverflow()
        cacheDocuments(context, scopeId, collection, documents).catch(onError)
      },
      onError,
    }
    return collection === "orgs"
      ? database.subscribeToDocument(`${path}/${context.orgId}`, listener)
      : database.subscribeToChanges(path, pullStartedAt - CURSOR_OVERLAP_MS, listener)
  })
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
}
