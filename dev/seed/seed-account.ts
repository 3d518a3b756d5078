import { randomInt, randomUUID } from "node:crypto"
import { getAuth } from "firebase-admin/auth"
import { TEST_PASSWORD } from "../test-logins"
import { connectAdminToEmulators } from "./seed-documents"

export function createUnusedEmail(): string {
  return `ana.${randomUUID().slice(0, 8)}@acrewatt.test`
}

/** 999 is not an assigned country code. */
export function createUnusedPhoneNumber(): string {
  return `+999${randomInt(1e8, 1e9)}`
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
