import type { Query } from "firebase-admin/firestore"
import { getServerCollection, getServerDocument } from "../server-collections"

/** Names the user, so that nobody else can redeem the code that they requested. */
export function getVerificationPurpose(userId: string): string {
  return `verifyPhoneNumber/${userId}`
}

export async function findUserIdByPhoneNumber(phoneNumber: string): Promise<string | undefined> {
  return (await getServerDocument("phoneNumbers", phoneNumber).get()).data()?.userId
}

export function queryPhoneNumbers(userId: string): Query<{ phoneNumber: string }> {
  return getServerCollection("phoneNumbers").where("userId", "==", userId)
}
