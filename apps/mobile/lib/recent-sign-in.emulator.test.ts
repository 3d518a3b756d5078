import { expect, test } from "vitest"
import { StaleSignInError } from "@/services/auth"
import { startTestClient, waitUntil } from "@/test-support/test-client"
import { backdateSignIn } from "../../../dev/seed/seed-account"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { TEST_PASSWORD } from "../../../dev/test-logins"
import { reauthenticationStore, runWithRecentSignIn } from "./recent-sign-in"

/** Resolves once a transfer by an owner who signed in an hour ago waits for their confirmation. */
async function startTransfer() {
  const { owner, admin } = (await seedOrganization()).members
  const { auth, functions } = (await startTestClient(owner)).services
  await backdateSignIn(owner.id)
  await auth.refreshUser()
  const transfer = runWithRecentSignIn(() =>
    functions.call("transferOrganization", { userId: admin.id }),
  )
  await waitUntil(() => reauthenticationStore.getState().resolve !== null)
  return { auth, transfer, answerPrompt: reauthenticationStore.getState().resolve }
}

test("repeats a sensitive call after the password has been confirmed", async () => {
  const { auth, transfer, answerPrompt } = await startTransfer()

  await auth.reauthenticateWithPassword(TEST_PASSWORD)
  answerPrompt(true)
  await transfer

  expect((await auth.refreshUser()).user.membership.role).toBe("admin")
})

test("rejects when the user dismisses the prompt", async () => {
  const { transfer, answerPrompt } = await startTransfer()

  answerPrompt(false)

  await expect(transfer).rejects.toThrow(StaleSignInError)
})
