// Top-level collections, which the rules deny to every client.
import { createHash } from "node:crypto"
import type { PasskeySummary } from "@acrewatt/domain/accounts/sign-in-methods"
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
  type Timestamp,
} from "firebase-admin/firestore"

/** A TTL policy deletes the document some time after `deleteAt`, so readers still compare it. */
interface Expiring {
  deleteAt: Timestamp
}

/** Each comment names the key of the collection. */
export interface ServerDocuments {
  /** By purpose and address. */
  oneTimeCodes: Expiring & { salt: Buffer; hash: Buffer; failedAttemptCount: number }
  /** By limit name and subject. */
  rateLimits: Expiring & { requestCount: number }
  /** By number in E.164. */
  phoneNumbers: { userId: string; phoneNumber: string }
  /** By credential id. */
  passkeys: Omit<PasskeySummary, "id"> & {
    userId: string
    credentialId: string
    publicKey: Uint8Array
    counter: number
  }
  /** By challenge. `userId` is null for a sign-in. */
  passkeyChallenges: Expiring & { userId: string | null }
  /** By invitation code. */
  invitationCodes: Expiring & { orgId: string; invitationId: string }
  /** By user id: the organisation that the user last joined. */
  memberships: { orgId: string }
  /** By the vendor's subscription id. `isPlanSource` marks the one that set the current plan. */
  subscriptions: { orgId: string; receipt: string; isPlanSource: boolean }
}

export function getServerCollection<Name extends keyof ServerDocuments>(
  name: Name,
): CollectionReference<ServerDocuments[Name]> {
  return getFirestore().collection(name) as CollectionReference<ServerDocuments[Name]>
}

/** The document id is the SHA-256 of `key`, so any text is a valid key and none is stored. */
export function getServerDocument<Name extends keyof ServerDocuments>(
  name: Name,
  key: string,
): DocumentReference<ServerDocuments[Name]> {
  return getServerCollection(name).doc(createHash("sha256").update(key).digest("hex"))
}

export async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.get()
  await Promise.all(docs.map(({ ref }) => ref.delete()))
}
