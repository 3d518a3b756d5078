import type { SignInMethods } from "@acrewatt/domain/accounts/sign-in-methods"
import { getAuth } from "firebase-admin/auth"
import { beforeEach, expect, test } from "vitest"
import { seedAccount } from "../../../../dev/seed/seed-account"
import { createAuthenticator } from "./software-authenticator"
import { advanceClock, callAccountFunction, getTokenUserId } from "./support"

type Authenticator = ReturnType<typeof createAuthenticator>

const REFUSAL_MESSAGE = "not accepted"

let user: { id: string }
let authenticator: Authenticator

async function registerPasskey(caller: { id: string }, device: Authenticator) {
  const { challenge } = await callAccountFunction("beginPasskeyRegistration", caller)
  await callAccountFunction(
    "finishPasskeyRegistration",
    caller,
    device.createAttestation(challenge),
  )
}

async function createAssertion(signer = authenticator, options = {}) {
  const { challenge } = await callAccountFunction("beginPasskeySignIn", null)
  return signer.createAssertion(challenge, options)
}

function signIn(assertion: object) {
  return callAccountFunction("finishPasskeySignIn", null, assertion)
}

async function removePasskeyAs(caller: { id: string }) {
  const { passkeys } = await callAccountFunction<SignInMethods>("getSignInMethods", user)
  await callAccountFunction("removePasskey", caller, { passkeyId: passkeys[0]!.id })
}

beforeEach(async () => {
  user = await seedAccount()
  authenticator = createAuthenticator()
  await registerPasskey(user, authenticator)
})

test("a passkey signs in the user who added it", async () => {
  expect(getTokenUserId(await signIn(await createAssertion()))).toBe(user.id)
})

test("an assertion works once", async () => {
  const assertion = await createAssertion()
  await signIn(assertion)

  await expect(signIn(assertion)).rejects.toThrow(REFUSAL_MESSAGE)
})

test("a challenge expires after 5 minutes", async () => {
  const assertion = await createAssertion()

  advanceClock({ minutes: 5 })

  await expect(signIn(assertion)).rejects.toThrow(REFUSAL_MESSAGE)
})

test("an assertion signed with another key is refused", async () => {
  const assertion = await createAssertion(createAuthenticator(authenticator.credentialId))

  await expect(signIn(assertion)).rejects.toThrow(REFUSAL_MESSAGE)
})

test("an assertion made for an unlisted origin is refused", async () => {
  const assertion = await createAssertion(authenticator, { origin: "https://other.test" })

  await expect(signIn(assertion)).rejects.toThrow(REFUSAL_MESSAGE)
})

test("an assertion without user verification is refused", async () => {
  const assertion = await createAssertion(authenticator, { flags: 0 })

  await expect(signIn(assertion)).rejects.toThrow(REFUSAL_MESSAGE)
})

test("a removed passkey no longer signs in", async () => {
  await removePasskeyAs(user)

  await expect(signIn(await createAssertion())).rejects.toThrow(REFUSAL_MESSAGE)
})

test("another user cannot remove a passkey", async () => {
  await removePasskeyAs(await seedAccount())

  expect(getTokenUserId(await signIn(await createAssertion()))).toBe(user.id)
})

test("another user cannot register the same credential id", async () => {
  const duplicate = createAuthenticator(authenticator.credentialId)

  await expect(registerPasskey(await seedAccount(), duplicate)).rejects.toThrow("ALREADY_EXISTS")
})

test("a registration challenge works only for the user to whom it was issued", async () => {
  const { challenge } = await callAccountFunction("beginPasskeyRegistration", await seedAccount())
  const attestation = createAuthenticator().createAttestation(challenge)

  const registration = callAccountFunction("finishPasskeyRegistration", user, attestation)

  await expect(registration).rejects.toThrow("could not be added")
})

test("an account with an unverified address cannot add a passkey", async () => {
  const unverifiedUser = await seedAccount({ emailVerified: false })

  const registration = registerPasskey(unverifiedUser, createAuthenticator())

  await expect(registration).rejects.toThrow("Verify your email")
})

test("a passkey does not recreate an account that was deleted in Auth", async () => {
  await getAuth().deleteUser(user.id)

  await expect(signIn(await createAssertion())).rejects.toThrow("deleted")
})
