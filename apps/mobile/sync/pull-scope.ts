import {
  type CollectionName,
  getCollectionPath,
  listSyncedCollections,
  type ScopeId,
} from "@acrewatt/domain/sync/collections"
import { compact } from "es-toolkit"
import type { ChangePage, RemoteDocument } from "@/services/remote-database"
import { fetchServerDocument } from "./server-document"
import { isProjectDeleted, type SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

/** `syncedAt` precedes the commit, so a pull also reads this much before its cursor. */
export const CURSOR_OVERLAP_MS = 3 * 60_000
/** Small, so that the first rows appear quickly. */
const FIRST_PAGE_SIZE = 100
const MAX_PAGE_SIZE = 500

export async function cacheDocuments(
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

interface CollectionPullOptions extends PullOptions {
  sinceMs: number
  /** Called after each cached page with its last `syncedAt`, which is Infinity for the last page. */
  onProgress: (syncedAt: number) => Promise<void>
}

async function pullCollection(
  context: SyncContext,
  scopeId: ScopeId,
  collection: CollectionName,
  { sinceMs, failureCount, isCancelled, onProgress }: CollectionPullOptions,
): Promise<void> {
  const { services, orgId, requestTimeoutMs } = context
  const path = getCollectionPath(orgId, scopeId, collection)
  if (collection === "orgs") {
    const organization = await fetchServerDocument(context, scopeId, collection, orgId)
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
    const lastDocument = page.documents.at(-1)
    if (lastDocument) await onProgress(getPage ? lastDocument.syncedAt : Infinity)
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
 * Copies what changed since the scope's cursor, or since the checkpoint of an interrupted pull, and
 * returns the server time at which it began. Both are saved after their data. The clock must be
 * calibrated.
 */
export async function pullScope(
  context: SyncContext,
  scopeId: ScopeId,
  options: PullOptions,
): Promise<number> {
  const { cache, cursors, checkpoints, clock } = context
  const pullStartedAt = clock.getTimeMs()
  const invalidation = await cache.getInvalidationSignal(scopeId)
  const isCancelled = (): boolean => options.isCancelled() || invalidation.aborted
  const cursor = cursors.getItem(scopeId)
  let resumeTimes = checkpoints.getItem(scopeId)?.resumeTimes ?? {}

  function getSinceMs(collection: CollectionName): number {
    const cursorMs = cursor ? cursor.pullStartedAt - CURSOR_OVERLAP_MS : 0
    return Math.max(cursorMs, resumeTimes[collection] ?? 0)
  }

  async function saveCheckpoint(collection: CollectionName, syncedAt: number): Promise<void> {
    const resumeTimeMs = Math.min(syncedAt, pullStartedAt - CURSOR_OVERLAP_MS)
    if (isCancelled() || resumeTimeMs <= getSinceMs(collection)) return
    resumeTimes = { ...resumeTimes, [collection]: resumeTimeMs }
    await checkpoints.saveItem({ id: scopeId, resumeTimes })
  }

  await Promise.all(
    listSyncedCollections(scopeId).map((collection) =>
      pullCollection(context, scopeId, collection, {
        ...options,
        isCancelled,
        sinceMs: getSinceMs(collection),
        onProgress: (syncedAt) => saveCheckpoint(collection, syncedAt),
      }),
    ),
  )
  if (!isCancelled()) {
    await saveCursor(context, scopeId, pullStartedAt)
    await checkpoints.removeItem(scopeId)
  }
  return pullStartedAt
}
