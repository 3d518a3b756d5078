import { isEqual, omit } from "es-toolkit"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { AuthUser } from "@/services/auth"
import type { SyncServices } from "@/services/services"
import { openMembershipStore, openSessionStore } from "@/stores/session-store"
import { REQUEST_TIMEOUT_MS, runWithTimeout } from "./timeout"
import { openWorkspace, type Workspace } from "./workspace"

export interface SessionState {
  user: AuthUser | null
  /** Null while `user` is null or has not joined an organisation. */
  workspace: Workspace | null
  /** The user whose session Auth ended, until the next sign-in. Their queue is intact. */
  expiredUser: AuthUser | null
}

/** Who is signed in, and their workspace. */
export interface Session extends StoreApi<SessionState> {
  /** Reads the user's claims again, as is needed after a function has changed them. */
  refreshUser: () => Promise<void>
  /** Closes the workspace of a removed member, so that they can join another organisation. */
  leaveOrganization: () => Promise<void>
  /** The user's local data stays, and syncs when they sign in again. */
  signOut: () => Promise<void>
  close: () => void
}

/** Resolves from the saved session, without waiting for Auth. */
export async function openSession(
  services: SyncServices,
  requestTimeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Session> {
  const [savedSession, savedMemberships] = await Promise.all([
    openSessionStore(services.fileSystem),
    openMembershipStore(services.fileSystem),
  ])
  const store = createStore<SessionState>(() => ({
    user: null,
    workspace: null,
    expiredUser: null,
  }))
  const runSerially = pLimit(1)
  let { isSigningOut } = savedSession.getState()
  let lastMemberships =
    savedMemberships.getState().lastMemberships ?? savedSession.getState().lastMemberships ?? {}

  async function saveSession(user: AuthUser | null): Promise<void> {
    // Full storage must not block signing in or out.
    const logError = (error: unknown): void => console.warn("Cannot save the session", error)
    if (!isEqual(lastMemberships, savedMemberships.getState().lastMemberships))
      await savedMemberships.saveChanges({ lastMemberships }).catch(logError)

    const saved = savedSession.getState()
    if (isEqual(user, saved.user) && isSigningOut === saved.isSigningOut) return
    // A save that fails, or that a power loss undoes, must not reopen the previous user's data.
    if (saved.user && saved.user.id !== user?.id) await savedSession.resetValue()
    await savedSession.saveChanges({ user, isSigningOut }).catch(logError)
  }

  async function getWorkspace(user: AuthUser): Promise<Workspace | null> {
    const membership = lastMemberships[user.id]
    if (!membership) return null
    const { workspace } = store.getState()
    if (workspace?.userId === user.id && workspace.orgId === membership.orgId) return workspace
    return openWorkspace(services, {
      ...membership,
      userId: user.id,
      isRemoved: user.membership === null,
      requestTimeoutMs,
      onUserRefreshed: (refreshedUser) => void replaceUser(user.id, refreshedUser),
      onSessionExpired: () => void replaceUser(user.id, null),
    })
  }

  async function applyUser(user: AuthUser | null, hasExpired = false): Promise<void> {
    const previous = store.getState().workspace
    // Closed first, so that nothing of one user is sent with another's token.
    if (previous?.userId !== user?.id) previous?.close()
    if (user?.membership) lastMemberships = { ...lastMemberships, [user.id]: user.membership }
    await saveSession(user)
    const workspace = user && (await getWorkspace(user))
    if (workspace !== previous) previous?.close()
    store.setState({ user, workspace, expiredUser: hasExpired ? store.getState().user : null })
  }

  /** Applies Auth's answer about `userId`, unless that user has signed out since. */
  function replaceUser(userId: string, user: AuthUser | null): Promise<void> {
    return runSerially(async () => {
      if (store.getState().user?.id !== userId) return
      // Auth keeps a user whose refresh token is invalid, and would not report their next sign-in.
      if (user === null) await services.auth.signOut()
      await applyUser(user, user === null)
    })
  }

  /** On a stalled link, Auth first finishes restoring the user and reports them as signed in. */
  async function signOut(): Promise<void> {
    isSigningOut = true
    await runSerially(() => applyUser(null))
    await services.auth.signOut().finally(() => (isSigningOut = false))
    await runSerially(() => saveSession(savedSession.getState().user))
  }

  await runSerially(() => applyUser(savedSession.getState().user))
  if (isSigningOut) signOut().catch((error) => console.warn("Cannot finish signing out", error))
  const unsubscribe = services.auth.subscribeToSignIn((user) => {
    if (!isSigningOut) void runSerially(() => applyUser(user))
  })

  return {
    ...store,
    signOut,

    async refreshUser() {
      const { user } = await runWithTimeout(services.auth.refreshUser, requestTimeoutMs)
      await replaceUser(user.id, user)
      await store.getState().workspace?.connection.refreshConnection()
    },

    leaveOrganization: () =>
      runSerially(async () => {
        const { user } = store.getState()
        if (user) lastMemberships = omit(lastMemberships, [user.id])
        await applyUser(user)
      }),

    close() {
      unsubscribe()
      store.getState().workspace?.close()
    },
  }
}
