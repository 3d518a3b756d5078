import type { ScopeId } from "@acrewatt/domain/sync/collections"
import { debounce } from "es-toolkit"
import { isRemoteError } from "@/services/remote-error"
import { getRetryDelayMs } from "./backoff"
import type { Connection } from "./connection"
import { listenToScope, pullScope } from "./pull-scope"
import type { SyncContext } from "./sync-context"

/** Lets a burst of changes, such as an import, end before it is pulled in pages. */
const OVERFLOW_PULL_DELAY_MS = 3000

/** `stalled` means offline, or waiting to retry after an error. */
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
    const schedulePull = debounce(() => void startAttempt(0), OVERFLOW_PULL_DELAY_MS)
    cancelAttempt = () => {
      isCancelled = true
      schedulePull.cancel()
      stopListening?.()
    }

    function handleError(error: unknown): void {
      if (isCancelled) return
      cancelAttempt?.()
      const nextFailureCount = stopListening ? 1 : failureCount + 1
      const timer = setTimeout(
        () => startAttempt(nextFailureCount),
        getRetryDelayMs(nextFailureCount),
      )
      cancelAttempt = () => clearTimeout(timer)
      onStatus("stalled")
      if (!isRemoteError(error, "unavailable")) void connection.checkMembership()
    }

    const { status } = connection.getState()
    onStatus(status === "offline" ? "stalled" : "pulling")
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
        onOverflow: schedulePull,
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
