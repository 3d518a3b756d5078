import type { ScopeId } from "@acrewatt/domain/sync/collections"
import { isRemoteError } from "@/services/remote-error"
import { getRetryDelayMs } from "./backoff"
import type { Connection } from "./connection"
import { listenToScope } from "./listen-to-scope"
import { pullScope } from "./pull-scope"
import type { SyncContext } from "./sync-context"

/** `stalled` means offline, or retrying after an error. */
export type PullStatus = "pulling" | "live" | "stalled"

export interface ScopeFollower {
  restartPull: () => void
  stop: () => void
}

/** Keeps one scope current: on each connection it catches up in pages and then listens. */
export function followScope(
  context: SyncContext,
  connection: Connection,
  scopeId: ScopeId,
  onStatus: (status: PullStatus) => void,
): ScopeFollower {
  let cancelAttempt: (() => void) | undefined

  async function startAttempt(failureCount: number): Promise<void> {
    cancelAttempt?.()
    let isCancelled = false
    let stopListening: (() => void) | undefined
    const initialCheckpoint = context.checkpoints.getItem(scopeId)
    cancelAttempt = () => {
      isCancelled = true
      stopListening?.()
    }

    function handleError(error: unknown): void {
      if (isCancelled) return
      cancelAttempt?.()
      const hasProgressed = context.checkpoints.getItem(scopeId) !== initialCheckpoint
      const nextFailureCount = stopListening || hasProgressed ? 1 : failureCount + 1
      const timer = setTimeout(
        () => startAttempt(nextFailureCount),
        getRetryDelayMs(nextFailureCount),
      )
      cancelAttempt = () => clearTimeout(timer)
      onStatus("stalled")
      if (!isRemoteError(error, "unavailable")) void connection.checkMembership()
    }

    const { status } = connection.getState()
    onStatus(status === "offline" || failureCount > 0 ? "stalled" : "pulling")
    try {
      await context.cache.loadScope(scopeId)
      if (status !== "online") return
      await connection.ensureCalibrated()
      const pullStartedAt = await pullScope(context, scopeId, {
        failureCount,
        isCancelled: () => isCancelled,
      })
      if (isCancelled) return
      stopListening = listenToScope(context, scopeId, pullStartedAt, {
        onPullNeeded: restartPull,
        onError: handleError,
      })
      onStatus("live")
    } catch (error) {
      handleError(error)
    }
  }

  const restartPull = (): void => void startAttempt(0)
  const unsubscribe = connection.subscribe((state, previous) => {
    if (state.status !== previous.status || state.connectionCount !== previous.connectionCount)
      restartPull()
  })
  restartPull()

  return {
    restartPull,
    stop() {
      unsubscribe()
      cancelAttempt?.()
    },
  }
}
