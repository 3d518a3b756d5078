import type { ScopeId } from "@acrewatt/domain/sync/collections"
import { omit } from "es-toolkit"
import { createStore, type StoreApi } from "zustand/vanilla"
import { getDownloadDirectory } from "@/stores/local-paths"
import type { Connection } from "./connection"
import { followScope, type PullStatus, type ScopeFollower } from "./follow-scope"
import { getUnsentMediaIds, removeMediaFiles } from "./local-media"
import { pullScope, saveCursor } from "./pull-scope"
import type { SyncContext } from "./sync-context"

/** A scope stays in memory this long after its last screen has closed. */
const UNLOAD_DELAY_MS = 60_000
/** On connection, a downloaded project that is not open is refreshed if it is older than this. */
const MAX_COPY_AGE_MS = 60 * 60_000

export interface PullState {
  /** Only the retained scopes. */
  statuses: Record<ScopeId, PullStatus>
}

export interface Pull extends StoreApi<PullState> {
  /** Loads a scope and keeps it current until the returned function is called. */
  retainScope: (scopeId: ScopeId) => () => void
  /** Brings the copy on disk up to date once. Rejects if the server cannot be reached. */
  downloadScope: (scopeId: ScopeId) => Promise<void>
  /** Removes what the server also has. Drafts, queued work and their files stay. */
  clearProject: (projectId: string) => Promise<void>
  close: () => void
}

interface RetainedScope {
  follower: ScopeFollower
  retainCount: number
  unloadTimer?: ReturnType<typeof setTimeout>
}

export function startPull(context: SyncContext, connection: Connection): Pull {
  const { cache, cursors, files, clock } = context
  const store = createStore<PullState>(() => ({ statuses: {} }))
  const retainedScopes = new Map<ScopeId, RetainedScope>()
  let isClosed = false

  function startFollowing(scopeId: ScopeId): RetainedScope {
    const follower = followScope(context, connection, scopeId, (status) =>
      store.setState(({ statuses }) => ({ statuses: { ...statuses, [scopeId]: status } })),
    )
    const scope = { follower, retainCount: 0 }
    retainedScopes.set(scopeId, scope)
    return scope
  }

  function stopFollowing(scope: RetainedScope, scopeId: ScopeId): void {
    clearTimeout(scope.unloadTimer)
    scope.follower.stop()
    retainedScopes.delete(scopeId)
    store.setState(({ statuses }) => ({ statuses: omit(statuses, [scopeId]) }))
    void cache.unloadScope(scopeId)
  }

  function releaseScope(scope: RetainedScope, scopeId: ScopeId): void {
    if (--scope.retainCount > 0 || !retainedScopes.has(scopeId)) return
    scope.unloadTimer = setTimeout(() => stopFollowing(scope, scopeId), UNLOAD_DELAY_MS)
    const cursor = cursors.getItem(scopeId)
    if (cursor && store.getState().statuses[scopeId] === "live") {
      saveCursor(context, scopeId, cursor.pullStartedAt).catch((error) =>
        console.warn(`Cannot save the last sync time of scope ${scopeId}`, error),
      )
    }
  }

  async function downloadScope(scopeId: ScopeId): Promise<void> {
    await connection.ensureCalibrated()
    await pullScope(context, scopeId, { failureCount: 0, isCancelled: () => isClosed })
  }

  async function refreshOldCopies(): Promise<void> {
    for (const { id, pullStartedAt } of cursors.listItems()) {
      const isOld = clock.getTimeMs() - pullStartedAt > MAX_COPY_AGE_MS
      if (isOld && !retainedScopes.has(id) && cursors.getItem(id)) await downloadScope(id)
    }
  }

  connection.subscribe((state, previous) => {
    if (state.connectionCount === previous.connectionCount) return
    refreshOldCopies().catch((error) =>
      console.warn("Cannot refresh the downloaded projects", error),
    )
  })

  return {
    ...store,
    downloadScope,

    retainScope(scopeId) {
      const scope = retainedScopes.get(scopeId) ?? startFollowing(scopeId)
      scope.retainCount++
      clearTimeout(scope.unloadTimer)
      return () => releaseScope(scope, scopeId)
    },

    async clearProject(projectId) {
      const scope = retainedScopes.get(projectId)
      if (scope?.retainCount === 0) stopFollowing(scope, projectId)
      await cache.clearScope(projectId)
      retainedScopes.get(projectId)?.follower.restartPull()
      await files.removePath(getDownloadDirectory(projectId))
      const unsentMediaIds = getUnsentMediaIds(context)
      await removeMediaFiles(files, projectId, (mediaId) => !unsentMediaIds.has(mediaId))
      await context.services.map.offlineMaps?.remove(projectId)
    },

    close() {
      isClosed = true
      retainedScopes.forEach(stopFollowing)
    },
  }
}
