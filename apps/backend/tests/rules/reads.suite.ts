import { hasPermission } from "@acrewatt/domain/accounts/permissions"
import { ROLES } from "@acrewatt/domain/accounts/user"
import { listSyncedCollections } from "@acrewatt/domain/sync/collections"
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing"
import { without } from "es-toolkit"
import { collection, doc, getDoc, getDocs, limit, query } from "firebase/firestore"
import { beforeAll, describe, test } from "vitest"
import {
  type Caller,
  getFirestoreAs,
  type RulesOrganization,
  seedRulesOrganization,
} from "./rules-environment"

const MANAGER_PATHS = ["/invitations", "/auditEntries"]
const MEMBER_PATHS = [
  "",
  "/users",
  "/templates",
  "/projects",
  ...[...listSyncedCollections("project"), "mediaPreviews", "readingBlocks"].map(
    (name) => `/projects/project/${name}`,
  ),
]

let active: RulesOrganization
let expired: RulesOrganization

beforeAll(async () => {
  active = await seedRulesOrganization()
  expired = await seedRulesOrganization({ planExpiresAt: 1 })
})

function readAs(caller: Caller, { orgId }: RulesOrganization, path: string) {
  const firestore = getFirestoreAs(caller)
  if (path === "") return getDoc(doc(firestore, `orgs/${orgId}`))
  return getDocs(query(collection(firestore, `orgs/${orgId}${path}`), limit(1)))
}

describe.each([...without(MEMBER_PATHS, ""), ...MANAGER_PATHS])("one document of %s", (path) => {
  const getAs = (caller: Caller) =>
    getDoc(doc(getFirestoreAs(caller), `orgs/${active.orgId}${path}/id`))

  test("can be read by the owner", () => assertSucceeds(getAs(active.members.owner)))

  test("cannot be read by another organisation", () => assertFails(getAs(expired.members.owner)))

  test("cannot be read by a signed-out user", () => assertFails(getAs(null)))
})

describe.each([...MEMBER_PATHS, ...MANAGER_PATHS])("reads of orgs/{orgId}%s", (path) => {
  describe.each(ROLES)("by the %s", (role) => {
    const isAllowed = MEMBER_PATHS.includes(path) || hasPermission(role, "manageMembers")
    const outcome = isAllowed ? "allowed" : "denied"
    const assertOutcome = isAllowed ? assertSucceeds : assertFails

    test(`are ${outcome} on an active plan`, () =>
      assertOutcome(readAs(active.members[role], active, path)))

    test(`are ${outcome} on an expired plan`, () =>
      assertOutcome(readAs(expired.members[role], expired, path)))

    test("are denied in another organisation", () =>
      assertFails(readAs(expired.members[role], active, path)))
  })

  test("denies a user with no organisation", () =>
    assertFails(readAs({ id: "newcomer" }, active, path)))

  test("denies a signed-out user", () => assertFails(readAs(null, active, path)))
})

test("denies listing the organisations", async () => {
  await assertFails(getDocs(collection(getFirestoreAs(active.members.owner), "orgs")))
})
