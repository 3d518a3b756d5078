import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { getAuth } from "firebase-admin/auth"
import { describe, expect, onTestFinished, test, vi } from "vitest"
import { createUnusedEmail, seedAccount } from "../../../../dev/seed/seed-account"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { findMembership } from "../../src/accounts/members/member-reads"
import { commitMembershipChange } from "../../src/accounts/members/membership-change"
import { requireOrganization } from "../../src/accounts/organization-writes"
import { setPlan } from "../../src/accounts/subscription/plan-writes"
import { getOrganizationScope, queryDocuments } from "../../src/core/documents"
import { callAccountFunction, readClaims, readMember } from "./support"

function createOrganization(user: { id: string }) {
  const request = { name: " Sandhill  Energy", displayName: "Ana Reyes" }
  return callAccountFunction("createOrganization", user, request)
}

describe("createOrganization", () => {
  test("makes the caller the owner of an organisation without a plan", async () => {
    const user = await seedAccount()

    await createOrganization(user)

    const { orgId, role } = await readClaims(user)
    expect(role).toBe("owner")
    expect(await requireOrganization(orgId)).toMatchObject({
      name: "Sandhill Energy",
      planExpiresAt: null,
    })
  })

  test("creates one organisation for two simultaneous calls", async () => {
    const user = await seedAccount()

    const results = await Promise.allSettled([createOrganization(user), createOrganization(user)])

    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1)
    expect((await readClaims(user)).orgId).toBe((await findMembership(user.id))!.orgId)
  })

  test("refuses an unverified address", async () => {
    const user = await seedAccount({ emailVerified: false })

    await expect(createOrganization(user)).rejects.toThrow("Verify your email")
  })
})

describe("an owner with no colleagues", () => {
  async function seedSoleOwner() {
    const user = await seedAccount()
    await createOrganization(user)
    return { ...user, orgId: (await readClaims(user)).orgId }
  }

  test("can leave an organisation that never had a plan", async () => {
    const owner = await seedSoleOwner()

    await callAccountFunction("leaveOrganization", owner)

    expect(await readClaims(owner)).toEqual({})
    expect(await findMembership(owner.id)).toBeUndefined()
  })

  test("cannot leave an organisation whose plan has expired", async () => {
    const owner = await seedSoleOwner()
    await setPlan(owner.orgId, Date.parse("2020-01-01"))

    await expect(callAccountFunction("leaveOrganization", owner)).rejects.toThrow("Invite someone")
  })
})

test("renameOrganization changes the name", async () => {
  const { orgId, members } = await seedOrganization()

  await callAccountFunction("renameOrganization", members.admin, { name: "Sandhill Energy" })

  expect((await requireOrganization(orgId)).name).toBe("Sandhill Energy")
})

describe("setMemberRole", () => {
  test("changes the user document and the claims", async () => {
    const { orgId, members } = await seedOrganization()
    const { admin, landman } = members

    await callAccountFunction("setMemberRole", admin, { userId: landman.id, role: "viewer" })

    expect(await readMember(landman)).toMatchObject({ role: "viewer" })
    expect(await readClaims(landman)).toEqual({ orgId, role: "viewer" })
  })

  test("writes an audit entry", async () => {
    const { orgId, members } = await seedOrganization()
    const { admin, landman } = members

    await callAccountFunction("setMemberRole", admin, { userId: landman.id, role: "viewer" })

    const byAdmin = { field: "actorId", value: admin.id }
    expect(
      await queryDocuments(getOrganizationScope(orgId), "auditEntries", byAdmin),
    ).toMatchObject([{ summary: "Changed the role of Ray Kowalski to Viewer" }])
  })

  test("refuses to demote the owner", async () => {
    const { admin, owner } = (await seedOrganization()).members

    const call = callAccountFunction("setMemberRole", admin, { userId: owner.id, role: "viewer" })

    await expect(call).rejects.toThrow("transferring ownership")
  })

  test("refuses to make a second owner", async () => {
    const { admin, owner } = (await seedOrganization()).members

    const call = callAccountFunction("setMemberRole", owner, { userId: admin.id, role: "owner" })

    await expect(call).rejects.toMatchObject({ code: "invalid-argument" })
  })
})

describe("transferOrganization", () => {
  test("makes the member the owner and the caller an admin", async () => {
    const { owner, landman } = (await seedOrganization()).members

    await callAccountFunction("transferOrganization", owner, { userId: landman.id })

    const expectedRoles = [{ role: "owner" }, { role: "admin" }]
    expect(await Promise.all([landman, owner].map(readMember))).toMatchObject(expectedRoles)
    expect(await Promise.all([landman, owner].map(readClaims))).toMatchObject(expectedRoles)
  })

  test("leaves one owner after two simultaneous transfers", async () => {
    const { owner, admin, landman } = (await seedOrganization()).members
    const recipients = [admin, landman]

    await Promise.allSettled(
      recipients.map(({ id }) =>
        callAccountFunction("transferOrganization", owner, { userId: id }),
      ),
    )

    const storedRoles = (await Promise.all(recipients.map(readMember))).map((user) => user!.role)
    const claimedRoles = (await Promise.all(recipients.map(readClaims))).map(({ role }) => role)
    expect(storedRoles.filter((role) => role === "owner")).toHaveLength(1)
    expect(claimedRoles).toEqual(storedRoles)
  })
})

describe("reconcileAccount", () => {
  test("restores the claims of a role change that was never committed", async () => {
    const { orgId, members } = await seedOrganization()
    await getAuth().setCustomUserClaims(members.owner.id, { orgId, role: "admin" })

    await callAccountFunction("reconcileAccount", members.owner)

    expect(await readClaims(members.owner)).toEqual({ orgId, role: "owner" })
  })

  test("removes the claims of an organisation that was never committed", async () => {
    const user = await seedAccount()
    await getAuth().setCustomUserClaims(user.id, { orgId: "uncommitted", role: "owner" })

    await callAccountFunction("reconcileAccount", user)

    expect(await readClaims(user)).toEqual({})
  })

  test("restores the claims of a removal that was never committed", async () => {
    const user = await seedAccount()
    await createOrganization(user)
    await getAuth().setCustomUserClaims(user.id, null)

    expect(await callAccountFunction("reconcileAccount", user)).toEqual({ isMember: true })
    expect(await readClaims(user)).toHaveProperty("role", "owner")
  })

  test("leaves no claims if it runs just before a removal commits", async () => {
    const { members } = await seedOrganization()
    const { landman, owner } = members
    await callAccountFunction("setMemberRole", owner, { userId: landman.id, role: "admin" })
    const spy = vi.spyOn(getAuth(), "setCustomUserClaims")
    onTestFinished(() => spy.mockRestore())
    spy.mockImplementationOnce(async (userId, claims) => {
      await getAuth().setCustomUserClaims(userId, claims)
      await callAccountFunction("reconcileAccount", landman)
    })

    await callAccountFunction("removeMember", owner, { userId: landman.id, successorId: owner.id })

    expect(await readClaims(landman)).toEqual({})
  })

  test("does not restore a removed member", async () => {
    const { landman } = (await seedOrganization()).members
    await callAccountFunction("leaveOrganization", landman)

    await callAccountFunction("reconcileAccount", landman)

    expect(await readClaims(landman)).toEqual({})
  })

  test.each([
    ["copies a verified", true],
    ["ignores an unverified", false],
  ])("%s new address", async (_, emailVerified) => {
    const { viewer } = (await seedOrganization()).members
    const email = createUnusedEmail()
    await getAuth().updateUser(viewer.id, { email, emailVerified })

    await callAccountFunction("reconcileAccount", viewer)

    expect(await readMember(viewer)).toHaveProperty("email", emailVerified ? email : viewer.email)
  })
})

test("a membership change whose commit fails resets the claims", async () => {
  const { orgId, members } = await seedOrganization()

  const change = commitMembershipChange(async () => ({
    functionName: "setMemberRole",
    actor: members.owner,
    summary: "Changed a role",
    writes: [buildUpdate("users", "missing-user", { role: "admin" })],
    rolesByUserId: { [members.viewer.id]: "admin" },
  }))

  await expect(change).rejects.toThrow("NOT_FOUND")
  expect(await readClaims(members.viewer)).toEqual({ orgId, role: "viewer" })
})
