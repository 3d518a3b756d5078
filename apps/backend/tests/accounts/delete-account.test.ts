import { getAuth } from "firebase-admin/auth"
import { getFirestore } from "firebase-admin/firestore"
import { expect, test, vi } from "vitest"
import { seedAccount } from "../../../../dev/seed/seed-account"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { findUserIdByPhoneNumber } from "../../src/accounts/sign-in/phone-numbers"
import { addPhoneNumber, callAccountFunction, readMember } from "./support"

function deleteAccount(user: { id: string; email: string }, overrides = {}) {
  return callAccountFunction("deleteAccount", user, { email: user.email }, overrides)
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

test("deletes the organisation and the media of an owner who has no colleagues", async () => {
  const organization = await seedOrganization()
  const { orgId, projectId } = await seedProject(organization)
  const { owner, ...colleagues } = organization.members
  for (const member of Object.values(colleagues)) {
    await callAccountFunction("leaveOrganization", member)
  }
  const removeProjectMedia = vi.fn()

  await deleteAccount(owner, { removeProjectMedia })

  const paths = ["", `/users/${owner.id}`, `/projects/${projectId}`]
  const references = paths.map((path) => getFirestore().doc(`orgs/${orgId}${path}`))
  expect((await getFirestore().getAll(...references)).filter(({ exists }) => exists)).toEqual([])
  expect(removeProjectMedia).toHaveBeenCalledWith(orgId, projectId)
})

test("the token of a deleted account cannot create an organisation", async () => {
  const user = await seedAccount()
  await deleteAccount(user)

  const call = callAccountFunction("createOrganization", user, { name: "A", displayName: "Ana" })

  await expect(call).rejects.toMatchObject({ code: "unauthenticated" })
})
