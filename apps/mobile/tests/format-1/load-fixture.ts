// The JSON files hold what the first release stored. Never edit them: migrate the data instead.
import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { isPlainObject, mapValues } from "es-toolkit"
import { getAuth } from "firebase-admin/auth"
import { getFirestore, Timestamp } from "firebase-admin/firestore"
import { startTestClient } from "@/test-support/test-client"
import { connectAdminToEmulators } from "../../../../dev/seed/seed-documents"
import { getTestEmail, TEST_PASSWORD } from "../../../../dev/test-logins"

export const PROJECT_ID = "prairie-gate"

/** Returns the content by path. Each test has its own `orgId`, which is also part of each user id. */
function readFixture(fileName: string, orgId: string): Record<string, Record<string, unknown>> {
  const text = readFileSync(new URL(fileName, import.meta.url), "utf8")
  return JSON.parse(text.replaceAll("fixture-org", orgId))
}

/** The types that JSON lacks are written as in Firestore's REST API. */
function decodeValue(value: unknown) {
  if (!isPlainObject(value)) return value
  if (value.timestampValue) return Timestamp.fromDate(new Date(value.timestampValue))
  return value.bytesValue ? Buffer.from(value.bytesValue, "base64") : value
}

/** Stores the fixture's documents, and creates the account of its admin. */
export async function seedFixtureDocuments() {
  connectAdminToEmulators()
  const orgId = randomUUID().slice(0, 8)
  const admin = {
    id: `${orgId}-admin`,
    orgId,
    role: "admin",
    email: getTestEmail("admin", orgId),
  } as const
  await getAuth().createUser({
    uid: admin.id,
    email: admin.email,
    emailVerified: true,
    password: TEST_PASSWORD,
  })
  await getAuth().setCustomUserClaims(admin.id, { orgId, role: admin.role })

  const documents = readFixture("firestore-documents.json", orgId)
  const batch = getFirestore().batch()
  for (const [path, data] of Object.entries(documents)) {
    batch.set(getFirestore().doc(path), mapValues(data, decodeValue))
  }
  await batch.commit()
  return admin
}

/** Starts the admin's phone offline, with the fixture's files and no others. */
export async function startFixturePhone() {
  const admin = await seedFixtureDocuments()
  const client = await startTestClient(admin)
  client.goOffline()
  client.session.close()
  client.fileSystem.contents.clear()
  for (const [path, content] of Object.entries(readFixture("local-files.json", admin.orgId))) {
    await client.fileSystem.writeFile(
      path,
      typeof content === "string" ? content : JSON.stringify(content),
    )
  }
  await client.restartApp()
  await client.workspace.cache.loadScope(PROJECT_ID)
  return client
}
