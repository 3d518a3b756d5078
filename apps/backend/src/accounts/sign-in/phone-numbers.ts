import type { Query } from "firebase-admin/firestore"
import { getServerCollection, getServerDocument } from "../server-collections"

/** Includes `userId`, so that no other user can redeem the code. */
export function getVerificationPurpose(userId: string): string {
  return `verifyPhoneNumber/${userId}`
}

export async function findUserIdByPhoneNumber(phoneNumber: string): Promise<string | undefined> {
  return (await getServerDocument("phoneNumbers", phoneNumber).get()).data()?.userId
}

export function queryPhoneNumbers(userId: string): Query<{ phoneNumber: string }> {
  return getServerCollection("phoneNumbers").where("userId", "==", userId)
}
