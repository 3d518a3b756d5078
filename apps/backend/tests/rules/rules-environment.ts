import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import { type Role, ROLES } from "@acrewatt/domain/accounts/user"
import { encodeFields } from "@acrewatt/domain/sync/firestore-encoding"
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing"
import { addDays } from "date-fns"
import { memoize } from "es-toolkit"
import { initializeApp } from "firebase-admin/app"
import { FieldValue, getFirestore } from "firebase-admin/firestore"
import { doc, serverTimestamp, setDoc, setLogLevel, updateDoc } from "firebase/firestore"
import { afterAll, beforeAll } from "vitest"
import { connectAdminToEmulators } from "../../../../dev/seed/seed-documents"
import { getDevUrl } from "../../../../dev/settings"

/** A project of its own has no triggers, and a coverage report of only these tests. */
const FIREBASE_PROJECT_ID = `demo-rules-${randomUUID().slice(0, 8)}`

connectAdminToEmulators()
setLogLevel("silent")
const adminFirestore = getFirestore(initializeApp({ projectId: FIREBASE_PROJECT_ID }, "rules"))
let environment: RulesTestEnvironment

beforeAll(async () => {
  const rules = await readFile(new URL("../../firestore.rules", import.meta.url), "utf8")
  environment = await initializeTestEnvironment({
    projectId: FIREBASE_PROJECT_ID,
    firestore: { rules },
  })
})

afterAll(() => environment.cleanup())

/** A user id with the claims of its token. Null is signed out. */
export type Caller = { id: string; orgId?: string; role?: Role } | null

export const getFirestoreAs = memoize(
  (caller: Caller) => {
    if (!caller) return environment.unauthenticatedContext().firestore()
    const { id, ...claims } = caller
    return environment.authenticatedContext(id, claims).firestore()
  },
  { getCacheKey: (caller) => JSON.stringify(caller) },
)

/** Creates or changes a document as the server does. */
export function writeAsServer(path: string, fields: object) {
  const stamp = {
    deletedAt: null,
    updatedAt: 1,
    mutationId: "seed",
    syncedAt: FieldValue.serverTimestamp(),
  }
  return adminFirestore.doc(path).set(encodeFields({ ...stamp, ...fields }), { merge: true })
}

function buildStamp() {
  return { updatedAt: Date.now(), mutationId: randomUUID(), syncedAt: serverTimestamp() }
}

export function createAs(caller: Caller, path: string, fields: object) {
  return setDoc(
    doc(getFirestoreAs(caller), path),
    encodeFields({ ...buildStamp(), deletedAt: null, ...fields }),
  )
}

export function updateAs(caller: Caller, path: string, fields: object) {
  return updateDoc(doc(getFirestoreAs(caller), path), encodeFields({ ...buildStamp(), ...fields }))
}

export function markDeletedAs(caller: Caller, path: string) {
  const deletedAt = Date.now()
  return updateAs(caller, path, { deletedAt, updatedAt: deletedAt })
}

/** Creates an organisation with one member in each role and one project. */
export async function seedRulesOrganization({
  planExpiresAt = addDays(Date.now(), 30).getTime() as number | null,
  project = {},
} = {}) {
  const orgId = randomUUID()
  const projectId = "project"
  const members = Object.fromEntries(ROLES.map((role) => [role, { id: role, orgId, role }]))
  await Promise.all([
    writeAsServer(`orgs/${orgId}`, { name: "Tallgrass", planStatus: "active", planExpiresAt }),
    writeAsServer(`orgs/${orgId}/projects/${projectId}`, { phase: "operation", ...project }),
    ...ROLES.map((role) =>
      writeAsServer(`orgs/${orgId}/users/${role}`, { orgId, role, displayName: role }),
    ),
  ])
  return { orgId, projectId, members: members as Record<Role, NonNullable<Caller>> }
}

export type RulesOrganization = Awaited<ReturnType<typeof seedRulesOrganization>>

interface CoverageNode {
  sourcePosition: { line: number; currentOffset: number; endOffset: number }
  values?: unknown[]
  children?: CoverageNode[]
}

/** Returns the rule expressions that no request of this test file has evaluated. */
export async function listUnevaluatedExpressions() {
  const response = await fetch(
    `${getDevUrl("firestore")}/emulator/v1/projects/${FIREBASE_PROJECT_ID}:ruleCoverage`,
  )
  const { report, rules } = await response.json()

  function listUnevaluated({ sourcePosition, values, children = [] }: CoverageNode): string[] {
    if (values) return children.flatMap(listUnevaluated)
    const { line, currentOffset, endOffset } = sourcePosition
    return [`line ${line}: ${rules.files[0].content.slice(currentOffset, endOffset + 1)}`]
  }

  return report.flatMap(listUnevaluated)
}
