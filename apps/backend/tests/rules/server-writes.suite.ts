import { ROLES } from "@acrewatt/domain/accounts/user"
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing"
import { deleteDoc, doc, getDoc } from "firebase/firestore"
import { beforeAll, describe, test } from "vitest"
import { prepareDocument } from "./owned-document"
import {
  createAs,
  getFirestoreAs,
  markDeletedAs,
  type RulesOrganization,
  seedRulesOrganization,
  updateAs,
  writeAsServer,
} from "./rules-environment"

const SERVER_WRITTEN_PATHS = [
  "templates",
  "invitations",
  "auditEntries",
  "projects/project/auditEntries",
  "projects/project/checklistItems",
  "projects/project/documentVersions",
  "projects/project/readingBlocks",
]

const SERVER_ONLY_COLLECTIONS = [
  "oneTimeCodes",
  "rateLimits",
  "phoneNumbers",
  "passkeys",
  "passkeyChallenges",
  "invitationCodes",
  "memberships",
  "subscriptions",
  "pendingProjectPurges",
]

let organization: RulesOrganization
let expired: RulesOrganization

beforeAll(async () => {
  organization = await seedRulesOrganization()
  expired = await seedRulesOrganization({ planExpiresAt: 1 })
})

describe.each(SERVER_ONLY_COLLECTIONS)("the top-level collection %s", (name) => {
  test("cannot be read by an owner", () =>
    assertFails(getDoc(doc(getFirestoreAs(organization.members.owner), `${name}/owner`))))

  test("cannot be written by an owner", () =>
    assertFails(createAs(organization.members.owner, `${name}/owner`, { userId: "owner" })))
})

// Each organisation's owner has the same user id, so only the claims differ.
describe.each([
  { caller: "a signed-out user", getCaller: () => null },
  {
    caller: "another organisation",
    getCaller: () => ({ ...organization.members.owner, orgId: "other" }),
  },
])("$caller", ({ getCaller }) => {
  const getPath = (path: string) => `orgs/${organization.orgId}${path}`

  test.each(SERVER_WRITTEN_PATHS)("cannot create in %s", (path) =>
    assertFails(createAs(getCaller(), getPath(`/${path}/new`), { createdBy: "owner" })),
  )

  test("cannot rename the organisation", () =>
    assertFails(updateAs(getCaller(), getPath(""), { name: "Sandhill" })))

  test("cannot change a display name", () =>
    assertFails(updateAs(getCaller(), getPath("/users/owner"), { displayName: "Sam" })))
})

describe.each(ROLES)("the %s on an expired plan", (role) => {
  test("cannot extend it", () =>
    assertFails(updateAs(expired.members[role], `orgs/${expired.orgId}`, { planExpiresAt: 4e12 })))

  test.each(SERVER_WRITTEN_PATHS)("cannot create in %s", async (collectionPath) => {
    const path = `orgs/${expired.orgId}/${collectionPath}/new`

    await assertFails(createAs(expired.members[role], path, { createdBy: role }))
  })

  test("can change their own display name", async () => {
    const path = `orgs/${expired.orgId}/users/${role}`

    await assertSucceeds(updateAs(expired.members[role], path, { displayName: "Sam" }))
  })
})

describe.each(ROLES)("the %s", (role) => {
  const getMember = () => organization.members[role]
  const getPath = (path: string) => `orgs/${organization.orgId}/${path}`

  test.each(SERVER_WRITTEN_PATHS)("cannot create in %s", async (path) => {
    await assertFails(createAs(getMember(), getPath(`${path}/new`), { createdBy: role }))
  })

  test.each(SERVER_WRITTEN_PATHS)("cannot edit in %s", async (path) => {
    await writeAsServer(getPath(`${path}/${role}`), { createdBy: role })

    await assertFails(updateAs(getMember(), getPath(`${path}/${role}`), {}))
  })

  test.each(SERVER_WRITTEN_PATHS)("cannot delete in %s", async (path) => {
    await assertFails(deleteDoc(doc(getFirestoreAs(getMember()), getPath(`${path}/${role}`))))
  })

  test.each([{ planStatus: "grace" }, { planExpiresAt: 4e12 }, { planId: "yearly" }])(
    "cannot write %o to the organisation",
    async (fields) => {
      await assertFails(updateAs(getMember(), `orgs/${organization.orgId}`, fields))
    },
  )

  test("cannot create an organisation", async () => {
    await assertFails(createAs(getMember(), "orgs/new", { name: "New", planExpiresAt: 4e12 }))
  })

  test("cannot delete the organisation", () =>
    assertFails(deleteDoc(doc(getFirestoreAs(getMember()), `orgs/${organization.orgId}`))))

  test("can change their own display name", async () => {
    await assertSucceeds(updateAs(getMember(), getPath(`users/${role}`), { displayName: "Sam" }))
  })

  test.each([
    { role: role === "owner" ? "admin" : "owner" },
    { orgId: "other" },
    { email: "sam@acrewatt.test" },
    { isVerified: true },
    { displayName: "" },
    { displayName: "x".repeat(81) },
  ])("cannot write %o to their own profile", async (fields) => {
    await assertFails(updateAs(getMember(), getPath(`users/${role}`), fields))
  })

  test("cannot change a colleague's display name", async () => {
    const colleagueId = role === "viewer" ? "admin" : "viewer"

    await assertFails(
      updateAs(getMember(), getPath(`users/${colleagueId}`), { displayName: "Sam" }),
    )
  })

  test("cannot add a member", async () => {
    const fields = { orgId: organization.orgId, role: "viewer", displayName: "Sam" }

    await assertFails(createAs(getMember(), getPath("users/sam"), fields))
  })

  test("cannot remove themselves", () =>
    assertFails(markDeletedAs(getMember(), getPath(`users/${role}`))))
})

describe.each([
  { change: "demoted", fields: { role: "viewer" } },
  { change: "removed", fields: { deletedAt: 1 } },
])("an admin who was $change and keeps the old token", ({ fields }) => {
  async function seedChangedAdmin() {
    const seeded = await seedRulesOrganization()
    await writeAsServer(`orgs/${seeded.orgId}/users/admin`, fields)
    return seeded
  }

  test("cannot write", async () => {
    const seeded = await seedChangedAdmin()
    const record = await prepareDocument(seeded, "records", "admin")

    await assertFails(createAs(seeded.members.admin, record.path, record.fields))
  })

  test("cannot read", async () => {
    const { members, orgId } = await seedChangedAdmin()

    await assertFails(getDoc(doc(getFirestoreAs(members.admin), `orgs/${orgId}`)))
  })
})
