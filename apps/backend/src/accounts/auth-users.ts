import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { milliseconds } from "date-fns"
import { getAuth, type UserRecord } from "firebase-admin/auth"
import { type CallableRequest, HttpsError } from "firebase-functions/v2/https"
import { requireAuth } from "../core/caller"

const MAX_SIGN_IN_AGE_MS = milliseconds({ minutes: 5 })

/** A signed-in user who has proved their address, and may belong to no organisation. */
interface VerifiedUser {
  id: string
  email: string
}

/** For `catch` on a request to Auth. */
export function ignoreMissingUser(error: { code?: string }): undefined {
  if (error.code !== "auth/user-not-found") throw error
}

export async function findEnabledUser(userId: string): Promise<UserRecord | undefined> {
  const user = await getAuth().getUser(userId).catch(ignoreMissingUser)
  return user?.disabled ? undefined : user
}

/**
 * Returns the caller's account. An ID token stays valid for an hour after a deletion or a password
 * reset, in which time its holder could otherwise add a passkey or delete the account.
 */
export async function requireAccount(request: CallableRequest<unknown>): Promise<UserRecord> {
  const { uid, token } = requireAuth(request)
  const user = await findEnabledUser(uid)
  const revokedAtMs = new Date(user?.tokensValidAfterTime ?? 0).getTime()
  if (!user || token.auth_time * 1000 < revokedAtMs) {
    throw new HttpsError("unauthenticated", `The session of user ${uid} has been revoked`)
  }
  return user
}

/** On this refusal, the app asks the user to confirm their identity and repeats the call. */
export function requireRecentSignIn(request: CallableRequest<unknown>): void {
  const signInAgeMs = Date.now() - requireAuth(request).token.auth_time * 1000
  if (signInAgeMs <= MAX_SIGN_IN_AGE_MS) return
  throw new HttpsError(
    "failed-precondition",
    `signInAgeMs must be at most ${MAX_SIGN_IN_AGE_MS}, received ${signInAgeMs}`,
    { code: "requires-recent-login" },
  )
}

export async function requireVerifiedUser(
  request: CallableRequest<unknown>,
): Promise<VerifiedUser> {
  const { uid, email, emailVerified } = await requireAccount(request)
  if (!email || !emailVerified) throw new UserFacingError("Verify your email address first.")
  return { id: uid, email: email.toLowerCase() }
}
