import { randomInt, randomUUID } from "node:crypto"
import { getUnixTime, subHours } from "date-fns"
import { getAuth } from "firebase-admin/auth"
import { DEV_PROJECT_ID, getDevUrl } from "../settings"
import { TEST_PASSWORD } from "../test-logins"
import { connectAdminToEmulators } from "./seed-documents"

export function createUnusedEmail(): string {
  return `ana.${randomUUID().slice(0, 8)}@acrewatt.test`
}

/** 999 is not an assigned country code. */
export function createUnusedPhoneNumber(): string {
  return `+999${randomInt(1e8, 1e9)}`
}

/** Makes the user's next ID token report a sign-in an hour ago. The Admin SDK cannot set this. */
export async function backdateSignIn(userId: string): Promise<void> {
  const signInTime = subHours(Date.now(), 1)
  const path = `identitytoolkit.googleapis.com/v1/projects/${DEV_PROJECT_ID}/accounts:update`
  const response = await fetch(`${getDevUrl("auth")}/${path}`, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify({
      localId: userId,
      lastLoginAt: String(signInTime.getTime()),
      validSince: String(getUnixTime(signInTime)),
    }),
  })
  if (!response.ok) throw new Error(`accounts:update for ${userId} returned ${response.status}`)
}

/** Creates an account that belongs to no organisation. */
export async function seedAccount({ emailVerified = true } = {}): Promise<{
  id: string
  email: string
}> {
  connectAdminToEmulators()
  const email = createUnusedEmail()
  const { uid } = await getAuth().createUser({ email, emailVerified, password: TEST_PASSWORD })
  return { id: uid, email }
}
