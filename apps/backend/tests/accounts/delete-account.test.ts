import { randomUUID } from "node:crypto"
import { getAuth } from "firebase-admin/auth"
import { beforeAll, describe, expect, test, vi } from "vitest"
import { buildFakeReceipt } from "../../../../dev/fakes/fake-receipt"
import { seedAccount } from "../../../../dev/seed/seed-account"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { findUserIdByPhoneNumber } from "../../src/accounts/sign-in/phone-numbers"
import { addPhoneNumber, callAccountFunction, readMember } from "./support"

function deleteAccount(user: { id: string; email: string }) {
  return callAccountFunction("deleteAccount", user, { email: user.email })
}

test("deletes the account with its sign-in methods", async () => {
  const user = await seedAccount()
  const phoneNumber = await addPhoneNumber(user)

  await deleteAccount(user)

  await expect(getAuth().getUser(user.id)).rejects.toMatchObject({ code: "auth/user-not-found" })
  expect(await findUserIdByPhoneNumber(phoneNumber)).toBeUndefined()
})

test("ends the membership of a member", async () => {
  const { landman } = (await seedOrganization()).members

  await deleteAccount(landman)

  expect(await readMember(landman)).toMatchObject({ email: "", deletedAt: expect.any(Number) })
})

test("refuses a confirmation with another address", async () => {
  const request = { email: "other@acrewatt.test" }

  const deletion = callAccountFunction("deleteAccount", await seedAccount(), request)

  await expect(deletion).rejects.toThrow("not the email address of this account")
})

test("refuses an owner who has colleagues", async () => {
  const { owner } = (await seedOrganization()).members

  await expect(deleteAccount(owner)).rejects.toThrow("Transfer ownership")
})

describe("the deletion of an owner who has no colleagues", () => {
  const receipt = buildFakeReceipt({
    subscriptionId: randomUUID(),
    planId: "yearly",
    expiresAt: Date.UTC(2100, 0),
  })
  let invitee
  let invitation

  beforeAll(async () => {
    const { owner, ...colleagues } = (await seedOrganization()).members
    for (const member of Object.values(colleagues)) {
      await callAccountFunction("leaveOrganization", member)
    }
    invitee = await seedAccount()
    await callAccountFunction("applyPurchase", owner, { receipt })
    invitation = await callAccountFunction("inviteMember", owner, {
      email: invitee.email,
      role: "admin",
    })
    await deleteAccount(owner)
  })

  test("withdraws their invitations", async () => {
    const call = callAccountFunction("acceptInvitation", invitee, {
      ...invitation,
      displayName: "Ana",
    })

    await expect(call).rejects.toThrow("This invitation")
  })

  test("releases the purchase for another organisation", async () => {
    const { owner } = (await seedOrganization({ planExpiresAt: null })).members

    expect(await callAccountFunction("applyPurchase", owner, { receipt })).toEqual({
      planStatus: "active",
    })
  })
})

test("a call that failed in Auth can be repeated", async () => {
  const { landman } = (await seedOrganization()).members
  vi.spyOn(getAuth(), "deleteUser").mockRejectedValueOnce(new Error("Simulated outage"))
  await expect(deleteAccount(landman)).rejects.toThrow("Simulated outage")

  await deleteAccount(landman)

  await expect(getAuth().getUser(landman.id)).rejects.toMatchObject({ code: "auth/user-not-found" })
})

test("the token of a deleted account cannot create an organisation", async () => {
  const user = await seedAccount()
  await deleteAccount(user)

  const call = callAccountFunction("createOrganization", user, { name: "A", displayName: "Ana" })

  await expect(call).rejects.toMatchObject({ code: "unauthenticated" })
})
