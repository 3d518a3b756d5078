// Who may call each function. Every request is valid apart from what its test changes.
import { randomUUID } from "node:crypto"
import { subDays } from "date-fns"
import { difference } from "es-toolkit"
import { beforeAll, describe, expect, test } from "vitest"
import { buildFakeReceipt } from "../../../../dev/fakes/fake-receipt"
import { createUnusedEmail } from "../../../../dev/seed/seed-account"
import { type SeededOrganization, seedOrganization } from "../../../../dev/seed/seed-organization"
import type { Callable } from "../../src/core/callable"
import { callFunction } from "../support/call-function"
import { advanceClock, callAccountFunction, createTestFunctions } from "./support"

const PUBLIC_FUNCTIONS = [
  "requestSignInCode",
  "verifySignInCode",
  "beginPasskeySignIn",
  "finishPasskeySignIn",
  "previewInvitation",
]
const OWNER_FUNCTIONS = ["transferOrganization", "applyPurchase"]
const PAID_FUNCTIONS = ["renameOrganization", "inviteMember", "setMemberRole", "reassignDocuments"]
const MANAGER_FUNCTIONS = [...PAID_FUNCTIONS, "revokeInvitation", "removeMember"]
const MEMBER_FUNCTIONS = [...OWNER_FUNCTIONS, ...MANAGER_FUNCTIONS, "leaveOrganization"]
const FUNCTIONS_ON_A_MEMBER = [
  "transferOrganization",
  "setMemberRole",
  "reassignDocuments",
  "removeMember",
]

const CALLABLES = Object.keys(createTestFunctions()).filter((name) => name !== "expirePlans")
const SIGNED_IN_FUNCTIONS = difference(CALLABLES, PUBLIC_FUNCTIONS)

function buildRequest(name: string, { members }: SeededOrganization) {
  const recipient = { channel: "email", address: members.owner.email }
  const phoneNumber = "+14025550142"
  const passkey = { credentialId: "AAAA", clientDataJSON: "AAAA" }
  const reassignment = { userId: members.landman.id, successorId: members.owner.id }
  const subscription = { subscriptionId: members.owner.id, planId: "yearly", expiresAt: Date.now() }
  const requests: Record<string, object> = {
    requestSignInCode: recipient,
    verifySignInCode: { ...recipient, code: "123456" },
    finishPasskeySignIn: { ...passkey, authenticatorData: "AAAA", signature: "AAAA" },
    requestPhoneVerification: { phoneNumber },
    confirmPhoneNumber: { phoneNumber, code: "123456" },
    finishPasskeyRegistration: { ...passkey, attestationObject: "AAAA", deviceName: "Android" },
    removePasskey: { passkeyId: "passkey" },
    deleteAccount: { email: members.owner.email },
    createOrganization: { name: "Sandhill Energy", displayName: "Ana Reyes" },
    renameOrganization: { name: "Sandhill Energy" },
    transferOrganization: { userId: members.landman.id },
    inviteMember: { email: createUnusedEmail(), role: "landman" },
    revokeInvitation: { invitationId: "invitation" },
    previewInvitation: { code: "7K2M9XQ4HT5B" },
    acceptInvitation: { code: "7K2M9XQ4HT5B", displayName: "Ana Reyes" },
    setMemberRole: { userId: members.landman.id, role: "admin" },
    reassignDocuments: { ...reassignment, projectId: null },
    removeMember: reassignment,
    applyPurchase: { receipt: buildFakeReceipt(subscription) },
  }
  return requests[name] ?? {}
}

let organization: SeededOrganization
let otherOrganization: SeededOrganization
let expiredOrganization: SeededOrganization

beforeAll(async () => {
  organization = await seedOrganization()
  otherOrganization = await seedOrganization()
  expiredOrganization = await seedOrganization({ planExpiresAt: subDays(Date.now(), 8).getTime() })
})

test.each(SIGNED_IN_FUNCTIONS)("%s refuses a signed-out caller", async (name) => {
  const call = callAccountFunction(name, null, buildRequest(name, organization))

  await expect(call).rejects.toMatchObject({ code: "unauthenticated" })
})

test.each(difference(SIGNED_IN_FUNCTIONS, MEMBER_FUNCTIONS))(
  "%s refuses a session from before the password was set",
  async (name) => {
    const auth = { uid: organization.members.owner.id, token: { auth_time: 1 } }
    const callable = createTestFunctions()[name] as Callable

    const call = callable.run({ auth, data: buildRequest(name, organization) } as never)

    await expect(call).rejects.toMatchObject({ code: "unauthenticated" })
  },
)

test.each([
  "deleteAccount",
  "transferOrganization",
  "beginPasskeyRegistration",
  "requestPhoneVerification",
])("%s refuses a sign-in that is 6 minutes old", async (name) => {
  const { id, orgId } = organization.members.owner
  const auth = { uid: id, token: { orgId, auth_time: Date.now() / 1000 } }
  const callable = createTestFunctions()[name] as Callable
  advanceClock({ minutes: 6 })

  const call = callable.run({ auth, data: buildRequest(name, organization) } as never)

  await expect(call).rejects.toMatchObject({ details: { code: "requires-recent-login" } })
})

test.each(CALLABLES)("%s refuses an unknown key and a wrong type in each key", async (name) => {
  const request = buildRequest(name, organization)

  for (const key of [...Object.keys(request), "orgId"]) {
    const call = callAccountFunction(name, organization.members.owner, { ...request, [key]: [1] })

    await expect(call, key).rejects.toMatchObject({ code: "invalid-argument" })
  }
})

describe("after 100 public calls from one IP address", () => {
  const ipAddress = randomUUID()

  function callFromIpAddress(name: string) {
    const callable = createTestFunctions()[name] as Callable
    return callFunction(callable, null, buildRequest(name, organization), ipAddress)
  }

  beforeAll(async () => {
    for (let callCount = 0; callCount < 100; callCount++) {
      await callFromIpAddress("beginPasskeySignIn")
    }
  })

  test.each(PUBLIC_FUNCTIONS)("%s refuses that address", async (name) => {
    await expect(callFromIpAddress(name)).rejects.toThrow("too many attempts from this network")
  })

  test("another address is accepted", async () => {
    expect(await callAccountFunction("beginPasskeySignIn", null)).toHaveProperty("challenge")
  })

  test("that address is accepted 15 minutes later", async () => {
    advanceClock({ minutes: 15 })

    expect(await callFromIpAddress("beginPasskeySignIn")).toHaveProperty("challenge")
  })
})

test.each(OWNER_FUNCTIONS)("%s refuses an admin", async (name) => {
  const { admin } = organization.members

  const call = callAccountFunction(name, admin, buildRequest(name, organization))

  await expect(call).rejects.toMatchObject({ code: "permission-denied" })
})

test.each(MANAGER_FUNCTIONS)("%s refuses a surveyor whose token still says admin", async (name) => {
  const surveyor = { ...organization.members.surveyor, role: "admin" as const }

  const call = callAccountFunction(name, surveyor, buildRequest(name, organization))

  await expect(call).rejects.toMatchObject({ code: "permission-denied" })
})

test.each(MEMBER_FUNCTIONS)(
  "%s refuses a token that names an organisation to which its user does not belong",
  async (name) => {
    const caller = { ...otherOrganization.members.owner, orgId: organization.orgId }

    const call = callAccountFunction(name, caller, buildRequest(name, organization))

    await expect(call).rejects.toMatchObject({ code: "permission-denied" })
  },
)

test.each(FUNCTIONS_ON_A_MEMBER)(
  "%s cannot reach a member of another organisation",
  async (name) => {
    const { owner } = otherOrganization.members

    const call = callAccountFunction(name, owner, buildRequest(name, organization))

    await expect(call).rejects.toMatchObject({ code: "not-found" })
  },
)

test.each(PAID_FUNCTIONS)("%s refuses the owner 8 days after expiry", async (name) => {
  const { owner } = expiredOrganization.members

  const call = callAccountFunction(name, owner, buildRequest(name, expiredOrganization))

  await expect(call).rejects.toThrow("read-only")
})
