import type { Role } from "@acrewatt/domain/accounts/user"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { AuthUser } from "@/services/auth"
import type { NetworkState } from "@/services/network"
import { isRemoteError, RemoteError } from "@/services/remote-error"
import { getRetryDelayMs } from "./backoff"
import type { SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

/** iOS reports no connection when its query times out, and sends no event to correct that. */
const OFFLINE_POLL_INTERVAL_MS = 30_000

export interface ConnectionState {
  /** `online` means that Auth has confirmed the membership since the network last came up. */
  status: "connecting" | "online" | "offline"
  /** Rises whenever waiting work should be tried at once. It is 0 until Auth first answers. */
  connectionCount: number
  isCellular: boolean
  role: Role
  isRemoved: boolean
}

export interface Connection extends StoreApi<ConnectionState> {
  /** Refreshes the token and ends every backoff. It never rejects. */
  refreshConnection: () => Promise<void>
  /** Refreshes the token after a refusal, which outdated claims can cause. It never rejects. */
  checkMembership: () => Promise<void>
  /** Resolves once the clock agrees with the server's. */
  ensureCalibrated: () => Promise<void>
  close: () => void
}

export interface ConnectionOptions extends Pick<ConnectionState, "role" | "isRemoved"> {
  onUserRefreshed: (user: AuthUser) => void
  onSessionExpired: () => void
}

export function openConnection(context: SyncContext, options: ConnectionOptions): Connection {
  const { services, clock } = context
  const store = createStore<ConnectionState>(() => ({
    status: "connecting",
    connectionCount: 0,
    isCellular: false,
    role: options.role,
    isRemoved: options.isRemoved,
  }))
  let pendingRefresh: Promise<AuthUser> | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isClosed = false
  /** Identifies the latest network state, so that a slow answer cannot undo a later one. */
  let networkEventCount = 0

  async function fetchUser(): Promise<AuthUser> {
    const { user, serverTimeMs } = await runWithTimeout(
      services.auth.refreshUser,
      context.requestTimeoutMs,
    )
    if (user.id !== context.userId) {
      throw new RemoteError(
        "unauthenticated",
        `Expected user ${context.userId}, received ${user.id}`,
      )
    }
    await clock.calibrate(serverTimeMs)
    return user
  }

  function refreshUser(): Promise<AuthUser> {
    pendingRefresh ??= fetchUser().finally(() => (pendingRefresh = undefined))
    return pendingRefresh
  }

  function applyUser(user: AuthUser): void {
    failureCount = 0
    if (user.membership?.orgId === context.orgId) {
      const connectionCount = store.getState().connectionCount + 1
      store.setState({
        status: "online",
        connectionCount,
        role: user.membership.role,
        isRemoved: false,
      })
    } else {
      store.setState({ status: "offline", isRemoved: true })
    }
    options.onUserRefreshed(user)
  }

  function applyFailure(error: unknown): void {
    store.setState({ status: "offline" })
    clearTimeout(retryTimer)
    if (isRemoteError(error, "unauthenticated")) options.onSessionExpired()
    else retryTimer = setTimeout(refreshConnection, getRetryDelayMs(++failureCount))
  }

  async function applyRefresh(shouldApply: (user: AuthUser) => boolean): Promise<void> {
    const eventCountAtStart = networkEventCount
    try {
      const user = await refreshUser()
      if (eventCountAtStart === networkEventCount && shouldApply(user)) applyUser(user)
    } catch (error) {
      if (eventCountAtStart !== networkEventCount) return
      networkEventCount++
      applyFailure(error)
    }
  }

  function hasMembershipChanged({ membership }: AuthUser): boolean {
    return membership?.orgId !== context.orgId || membership.role !== store.getState().role
  }

  async function applyNetworkState({ isConnected, isCellular }: NetworkState): Promise<void> {
    if (isClosed) return
    networkEventCount++
    // A request that was sent over the previous network may never be answered.
    pendingRefresh = undefined
    clearTimeout(retryTimer)
    store.setState({ isCellular })
    if (isConnected) return applyRefresh(() => true)
    store.setState({ status: "offline" })
    retryTimer = setTimeout(refreshConnection, OFFLINE_POLL_INTERVAL_MS)
  }

  async function refreshConnection(): Promise<void> {
    await applyNetworkState(await services.network.getState())
  }

  const unsubscribe = services.network.subscribe(applyNetworkState)
  void refreshConnection()

  return {
    ...store,
    refreshConnection,
    async checkMembership() {
      if (store.getState().status === "online") await applyRefresh(hasMembershipChanged)
    },
    async ensureCalibrated() {
      if (clock.isCalibrated()) return
      await refreshUser()
      // The caller's next request would carry the token of whoever has signed in since.
      if (isClosed)
        throw new RemoteError("unavailable", `The connection of user ${context.userId} is closed`)
    },
    close() {
      isClosed = true
      networkEventCount++
      unsubscribe()
      clearTimeout(retryTimer)
      store.setState({ status: "offline" })
    },
  }
}
