import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { milliseconds } from "date-fns"
import { getFirestore, type Query, Timestamp } from "firebase-admin/firestore"
import { logger } from "firebase-functions/logger"
import Joi from "joi"
import { getServerCollection, getServerDocument, type ServerDocuments } from "../server-collections"

export const CHALLENGE_LIFETIME_MS = milliseconds({ minutes: 5 })

export interface RelyingParty {
  /** The domain to which passkeys are bound. */
  id: string
  /** The web origins and Android app origins that may use them. */
  origins: string[]
}

export const base64UrlSchema = Joi.string()
  .max(16_000)
  .base64({ urlSafe: true, paddingRequired: false })

export function requireRelyingParty(relyingParty: RelyingParty | null): RelyingParty {
  if (!relyingParty) throw new UserFacingError("Passkeys are not available. Use another method.")
  return relyingParty
}

export function queryPasskeys(userId: string): Query<ServerDocuments["passkeys"]> {
  return getServerCollection("passkeys").where("userId", "==", userId)
}

/** `userId` is null for a sign-in. */
export async function saveChallenge(challenge: string, userId: string | null): Promise<void> {
  const deleteAt = Timestamp.fromMillis(Date.now() + CHALLENGE_LIFETIME_MS)
  await getServerDocument("passkeyChallenges", challenge).set({ userId, deleteAt })
}

/** Deletes `challenge`, and returns whether it was issued to `userId` and had not expired. */
export function redeemChallenge(challenge: string, userId: string | null): Promise<boolean> {
  const reference = getServerDocument("passkeyChallenges", challenge)
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data()
    transaction.delete(reference)
    return stored?.userId === userId && stored.deleteAt.toMillis() > Date.now()
  })
}

/** For `catch` on a verification, whose error names the cause, such as an unlisted origin. */
export function logVerificationError(error: unknown): undefined {
  logger.warn(`Passkey verification failed: ${String(error)}`)
}
