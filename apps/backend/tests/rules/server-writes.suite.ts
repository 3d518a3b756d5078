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

let organization: RulesOrganization

beforeAll(async () => {
  organization = await seedRulesOrganization()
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

  test("can change their own display name", async () => {
    await assertSucceeds(updateAs(getMember(), getPath(`users/${role}`), { displayName: "Sam" }))
  })

  test.each([
    { role: role === "owner" ? "admin" : "owner" },
    { orgId: "other" },
    { displayName: "" },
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
