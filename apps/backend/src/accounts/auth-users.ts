import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getAuth, type UserRecord } from "firebase-admin/auth"
import { type CallableRequest, HttpsError } from "firebase-functions/v2/https"
import { requireAuth } from "../core/caller"

/** A signed-in user who has proved their address, and may belong to no organisation. */
export interface VerifiedUser {
  id: string
  email: string
}

/** For `catch` on a request to Auth. */
export function ignoreMissingUser(error: { code?: string }): undefined {
  if (error.code !== "auth/user-not-found") throw error
}

/** Reads the account from Auth, because an ID token stays valid for an hour after its deletion. */
export async function requireVerifiedUser(
  request: CallableRequest<unknown>,
): Promise<VerifiedUser> {
  const { uid } = requireAuth(request)
  const user = await findEnabledUser(uid)
  if (!user) throw new HttpsError("unauthenticated", `User ${uid} is deleted or disabled`)
  if (!user.email || !user.emailVerified) {
    throw new UserFacingError("Verify your email address first.")
  }
  return { id: uid, email: user.email.toLowerCase() }
}

export async function findEnabledUser(userId: string): Promise<UserRecord | undefined> {
  const user = await getAuth().getUser(userId).catch(ignoreMissingUser)
  return user?.disabled ? undefined : user
}
