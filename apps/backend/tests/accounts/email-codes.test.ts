import { range } from "es-toolkit"
import { getAuth } from "firebase-admin/auth"
import { expect, test } from "vitest"
import { listMessages, readLatestCode } from "../../../../dev/fakes/sent-mail"
import { createUnusedEmail, seedAccount } from "../../../../dev/seed/seed-account"
import { getServerDocument } from "../../src/accounts/server-collections"
import { advanceClock, callAccountFunction, getTokenUserId } from "./support"

const INVALID_CODE_MESSAGE = "wrong or has expired"

async function requestCode(address: string) {
  await callAccountFunction("requestSignInCode", null, { channel: "email", address })
  return readLatestCode(address)
}

function verifyCode(address: string, code: string, expectedUserId?: string) {
  const request = { channel: "email", address, code, expectedUserId }
  return callAccountFunction("verifySignInCode", null, request)
}

async function failAttempts(address: string, code: string, attemptCount: number) {
  const wrongCode = code === "000000" ? "000001" : "000000"
  for (const _ of range(attemptCount)) {
    await expect(verifyCode(address, wrongCode)).rejects.toThrow(INVALID_CODE_MESSAGE)
  }
}

test("a code sent by SMTP signs in the account of its address", async () => {
  const { id, email } = await seedAccount()

  const response = await verifyCode(email, await requestCode(email))

  expect(getTokenUserId(response)).toBe(id)
})

test("a code reauthenticates the expected user", async () => {
  const { id, email } = await seedAccount()

  const response = await verifyCode(email, await requestCode(email), id)

  expect(getTokenUserId(response)).toBe(id)
})

test("a code for the previous address of the expected user creates no account", async () => {
  const { id, email } = await seedAccount()
  await getAuth().updateUser(id, { email: createUnusedEmail() })

  await expect(verifyCode(email, await requestCode(email), id)).rejects.toThrow("email has changed")
  await expect(getAuth().getUserByEmail(email)).rejects.toHaveProperty(
    "code",
    "auth/user-not-found",
  )
})

test("a code for a new address creates a verified account", async () => {
  const email = createUnusedEmail()

  const response = await verifyCode(email, await requestCode(email))

  const user = await getAuth().getUser(getTokenUserId(response))
  expect(user).toMatchObject({ email, emailVerified: true })
})

test("a code replaces an unverified account that someone else may have registered", async () => {
  const { id, email } = await seedAccount({ emailVerified: false })

  const response = await verifyCode(email, await requestCode(email))

  await expect(getAuth().getUser(id)).rejects.toMatchObject({ code: "auth/user-not-found" })
  expect((await getAuth().getUser(getTokenUserId(response))).passwordHash).toBeUndefined()
})

test("a code does not sign in a disabled account", async () => {
  const { id, email } = await seedAccount()
  await getAuth().updateUser(id, { disabled: true })

  await expect(verifyCode(email, await requestCode(email))).rejects.toThrow("disabled")
})

test("a code works once, even for two simultaneous calls", async () => {
  const { email } = await seedAccount()
  const code = await requestCode(email)

  const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)])

  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1)
})

test("a code does not work for another address", async () => {
  const code = await requestCode(createUnusedEmail())

  await expect(verifyCode(createUnusedEmail(), code)).rejects.toThrow(INVALID_CODE_MESSAGE)
})

test("a code expires after 10 minutes", async () => {
  const email = createUnusedEmail()
  const code = await requestCode(email)

  advanceClock({ minutes: 10 })

  await expect(verifyCode(email, code)).rejects.toThrow(INVALID_CODE_MESSAGE)
})

test("a code still works after 4 wrong attempts", async () => {
  const email = createUnusedEmail()
  const code = await requestCode(email)

  await failAttempts(email, code, 4)

  await expect(verifyCode(email, code)).resolves.toHaveProperty("customToken")
})

test("a code stops working after 5 wrong attempts", async () => {
  const email = createUnusedEmail()
  const code = await requestCode(email)

  await failAttempts(email, code, 5)

  await expect(verifyCode(email, code)).rejects.toThrow(INVALID_CODE_MESSAGE)
})

test("a fifth request in 15 minutes is refused, however the address is written", async () => {
  const email = createUnusedEmail()
  for (const _ of range(4)) await requestCode(email)

  const request = requestCode(` ${email.toUpperCase()}`)

  await expect(request).rejects.toMatchObject({ code: "resource-exhausted" })
  expect(await listMessages(email)).toHaveLength(4)
})

test("an eleventh request in a day is refused", async () => {
  const email = createUnusedEmail()
  for (const _ of range(10)) {
    await requestCode(email)
    advanceClock({ hours: 1 })
  }

  await expect(requestCode(email)).rejects.toThrow("tomorrow")
})

test("the database holds a hash of the code and not the code", async () => {
  const email = createUnusedEmail()
  const code = await requestCode(email)

  const stored = (await getServerDocument("oneTimeCodes", `signIn:${email}`).get()).data()!

  expect(stored.hash).toHaveLength(32)
  expect(Object.values(stored).map(String)).not.toContain(code)
})
