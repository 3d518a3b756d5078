import { expect, test } from "vitest"
import { listMessages, readLatestCode } from "../../../../dev/fakes/sent-mail"
import { createUnusedPhoneNumber, seedAccount } from "../../../../dev/seed/seed-account"
import type { BackendDependencies } from "../../src/dependencies"
import { addPhoneNumber, callAccountFunction, getTokenUserId } from "./support"

function requestCode(address: string, overrides?: Partial<BackendDependencies>) {
  return callAccountFunction("requestSignInCode", null, { channel: "phone", address }, overrides)
}

function verifyCode(address: string, code: string) {
  return callAccountFunction("verifySignInCode", null, { channel: "phone", address, code })
}

async function readPhoneNumber(user: { id: string }) {
  return (await callAccountFunction("getSignInMethods", user)).phoneNumber
}

test("a code sent by SMTP to the gateway signs in the user who verified the number", async () => {
  const user = await seedAccount()
  const phoneNumber = await addPhoneNumber(user)
  await requestCode(phoneNumber)

  const response = await verifyCode(phoneNumber, await readLatestCode(phoneNumber))

  expect(getTokenUserId(response)).toBe(user.id)
})

test("an unknown number gets a success response and no text", async () => {
  const phoneNumber = createUnusedPhoneNumber()

  await expect(requestCode(phoneNumber)).resolves.toBeUndefined()

  expect(await listMessages(phoneNumber)).toEqual([])
})

test("a mail failure does not reveal that a number is known", async () => {
  const phoneNumber = await addPhoneNumber(await seedAccount())
  const sendMail = () => Promise.reject(new Error("Connection refused"))

  await expect(requestCode(phoneNumber, { sendMail })).resolves.toBeUndefined()
})

test.each([null, "texts@sms.acrewatt.test"])(
  "phone codes are refused with the gateway pattern %s",
  async (smsGatewayPattern) => {
    const request = requestCode(createUnusedPhoneNumber(), { smsGatewayPattern })

    await expect(request).rejects.toThrow("not available")
  },
)

test("a code for verifying a number does not sign in", async () => {
  const phoneNumber = await addPhoneNumber(await seedAccount())
  await callAccountFunction("requestPhoneVerification", await seedAccount(), { phoneNumber })

  const signIn = verifyCode(phoneNumber, await readLatestCode(phoneNumber))

  await expect(signIn).rejects.toThrow("wrong or has expired")
})

test("a code for verifying a number works only for the user who requested it", async () => {
  const phoneNumber = createUnusedPhoneNumber()
  await callAccountFunction("requestPhoneVerification", await seedAccount(), { phoneNumber })
  const code = await readLatestCode(phoneNumber)

  const call = callAccountFunction("confirmPhoneNumber", await seedAccount(), { phoneNumber, code })

  await expect(call).rejects.toThrow("wrong or has expired")
})

test("an account with an unverified address cannot add a number", async () => {
  const user = await seedAccount({ emailVerified: false })

  await expect(addPhoneNumber(user)).rejects.toThrow("Verify your email")
})

test("a number is removed from its previous user when another verifies it", async () => {
  const previousUser = await seedAccount()
  const phoneNumber = await addPhoneNumber(previousUser)

  await addPhoneNumber(await seedAccount(), phoneNumber)

  expect(await readPhoneNumber(previousUser)).toBeNull()
})

test("a code stops working when its number is removed", async () => {
  const user = await seedAccount()
  const phoneNumber = await addPhoneNumber(user)
  await requestCode(phoneNumber)

  await callAccountFunction("removePhoneNumber", user)

  const signIn = verifyCode(phoneNumber, await readLatestCode(phoneNumber))
  await expect(signIn).rejects.toThrow("wrong or has expired")
})
