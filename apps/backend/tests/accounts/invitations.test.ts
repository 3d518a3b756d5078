import { beforeAll, expect, test } from "vitest"
import { readFromLatestMessage } from "../../../../dev/fakes/sent-mail"
import { seedAccount } from "../../../../dev/seed/seed-account"
import { type SeededOrganization, seedOrganization } from "../../../../dev/seed/seed-organization"
import { createSmtpSender } from "../../src/accounts/mail"
import { getOrganizationScope, queryDocuments } from "../../src/core/documents"
import { advanceClock, callAccountFunction, readClaims, readMember } from "./support"

let organization: SeededOrganization
let otherOrganization: SeededOrganization

beforeAll(async () => {
  organization = await seedOrganization()
  otherOrganization = await seedOrganization()
})

async function inviteUser({ email }: { email: string }, role = "landman") {
  const { admin } = organization.members
  return (await callAccountFunction("inviteMember", admin, { email, role })).code
}

function acceptInvitation(user: { id: string }, code?: string) {
  return callAccountFunction("acceptInvitation", user, { code, displayName: "Ana Reyes" })
}

async function revokeInvitation({ email }: { email: string }, caller = organization.members.admin) {
  const scope = getOrganizationScope(organization.orgId)
  const [invitation] = await queryDocuments(scope, "invitations", { field: "email", value: email })
  await callAccountFunction("revokeInvitation", caller, { invitationId: invitation!.id })
}

test.each([
  ["link", /acrewatt:\S+/],
  ["code", /^\w{4}-\w{4}-\w{4}$/m],
])("the emailed %s makes the invitee a member with the invited role", async (_, pattern) => {
  const { orgId } = organization
  const user = await seedAccount()
  await inviteUser({ email: user.email.toUpperCase() })

  await acceptInvitation(user, await readFromLatestMessage(user.email, pattern))

  expect(await readClaims(user)).toEqual({ orgId, role: "landman" })
  expect(await readMember({ ...user, orgId })).toMatchObject({ role: "landman", deletedAt: null })
})

test("the holder of a code can read the invitation before signing in", async () => {
  const { email } = await seedAccount()
  const code = await inviteUser({ email })

  const preview = await callAccountFunction("previewInvitation", null, { code })

  expect(preview).toEqual({ email, role: "landman", organizationName: "Tallgrass Renewables" })
})

test("another address cannot accept", async () => {
  const code = await inviteUser(await seedAccount())

  const acceptance = acceptInvitation(await seedAccount(), code)

  await expect(acceptance).rejects.toMatchObject({ code: "permission-denied" })
})

test("the invited address cannot accept until it is verified", async () => {
  const user = await seedAccount({ emailVerified: false })

  await expect(acceptInvitation(user, await inviteUser(user))).rejects.toThrow("Verify your email")
})

test("a member of another organisation cannot accept", async () => {
  const { viewer } = otherOrganization.members

  await expect(acceptInvitation(viewer, await inviteUser(viewer))).rejects.toThrow("already belong")
})

test("an invitation expires after 14 days", async () => {
  const user = await seedAccount()
  const code = await inviteUser(user)

  advanceClock({ days: 14 })

  await expect(acceptInvitation(user, code)).rejects.toThrow("expired")
})

test("a revoked invitation cannot be accepted", async () => {
  const user = await seedAccount()
  const code = await inviteUser(user)

  await revokeInvitation(user)

  await expect(acceptInvitation(user, code)).rejects.toThrow("withdrawn")
})

test("an admin of another organisation cannot revoke an invitation", async () => {
  const user = await seedAccount()
  await inviteUser(user)

  const revocation = revokeInvitation(user, otherOrganization.members.admin)

  await expect(revocation).rejects.toMatchObject({ code: "not-found" })
})

test("a second invitation to an address replaces the first", async () => {
  const user = await seedAccount()
  const adminCode = await inviteUser(user, "admin")

  await inviteUser(user, "viewer")

  await expect(acceptInvitation(user, adminCode)).rejects.toThrow("replaced")
})

test("an invitation that cannot be mailed leaves the earlier one valid", async () => {
  const user = await seedAccount()
  const code = await inviteUser(user)
  const request = { email: user.email, role: "viewer" }
  const sendMail = createSmtpSender(undefined, undefined)

  const call = callAccountFunction("inviteMember", organization.members.admin, request, {
    sendMail,
  })

  await expect(call).rejects.toThrow("could not be sent")
  await expect(acceptInvitation(user, code)).resolves.toBeUndefined()
})

test("a member who has left cannot return with the used code", async () => {
  const user = { ...(await seedAccount()), orgId: organization.orgId }
  const code = await inviteUser(user)
  await acceptInvitation(user, code)

  await callAccountFunction("leaveOrganization", user)

  await expect(acceptInvitation(user, code)).rejects.toThrow("already been used")
})

test("a member who has left can return with a new invitation", async () => {
  const { operator } = organization.members
  await callAccountFunction("leaveOrganization", operator)

  await acceptInvitation(operator, await inviteUser(operator, "viewer"))

  expect(await readMember(operator)).toMatchObject({ role: "viewer", deletedAt: null })
})

test.each(["removeMember", "setMemberRole"])("%s revokes an admin's invitations", async (name) => {
  const { owner, admin } = (await seedOrganization()).members
  const user = await seedAccount()
  const invitee = { email: user.email, role: "admin" }
  const { code } = await callAccountFunction("inviteMember", admin, invitee)
  const change = name === "removeMember" ? { successorId: owner.id } : { role: "viewer" }

  await callAccountFunction(name, owner, { userId: admin.id, ...change })

  await expect(acceptInvitation(user, code)).rejects.toThrow("withdrawn")
})

test("a present member cannot be invited", async () => {
  await expect(inviteUser(organization.members.viewer)).rejects.toThrow("already a member")
})

test("an invitation with the owner role is refused", async () => {
  const invitation = inviteUser(await seedAccount(), "owner")

  await expect(invitation).rejects.toMatchObject({ code: "invalid-argument" })
})
