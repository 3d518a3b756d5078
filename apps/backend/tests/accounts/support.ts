import { type Duration, milliseconds } from "date-fns"
import { getAuth } from "firebase-admin/auth"
import { onTestFinished, vi } from "vitest"
import { DEV_ACCOUNT_DEPENDENCIES } from "../../../../dev/backend/account-dependencies"
import { readLatestCode } from "../../../../dev/fakes/sent-mail"
import { createUnusedPhoneNumber } from "../../../../dev/seed/seed-account"
import { connectAdminToEmulators } from "../../../../dev/seed/seed-documents"
import type { SeededMember } from "../../../../dev/seed/seed-organization"
import { createAccountFunctions } from "../../src/accounts/functions"
import type { Callable } from "../../src/core/callable"
import { getOrganizationScope, readDocument } from "../../src/core/documents"
import type { AccountDependencies } from "../../src/dependencies"
import { callFunction } from "../support/call-function"

connectAdminToEmulators()

type Caller = Partial<SeededMember> | null

/** Returns the account functions by name, on the dev inbox and the fake receipt verifier. */
export function createTestFunctions(overrides: Partial<AccountDependencies> = {}) {
  const dependencies = { ...DEV_ACCOUNT_DEPENDENCIES, ...overrides }
  return createAccountFunctions(dependencies) as Record<string, unknown>
}

export function callAccountFunction<Result = Record<string, string>>(
  name: string,
  caller: Caller,
  data: unknown = {},
  overrides?: Partial<AccountDependencies>,
) {
  return callFunction(createTestFunctions(overrides)[name] as Callable<Result>, caller, data)
}

export function getTokenUserId({ customToken = "" }: { customToken?: string }) {
  return JSON.parse(Buffer.from(customToken.split(".")[1]!, "base64url").toString()).uid
}

export async function readClaims({ id }: { id: string }) {
  return (await getAuth().getUser(id)).customClaims ?? {}
}

export function readMember({ orgId, id }: { orgId: string; id: string }) {
  return readDocument(getOrganizationScope(orgId), "users", id)
}

/** Moves this process's clock forward until the test ends. */
export function advanceClock(duration: Duration) {
  vi.setSystemTime(Date.now() + milliseconds(duration))
  onTestFinished(() => void vi.useRealTimers())
}

export async function addPhoneNumber(user: Caller, phoneNumber = createUnusedPhoneNumber()) {
  await callAccountFunction("requestPhoneVerification", user, { phoneNumber })
  const code = await readLatestCode(phoneNumber)
  await callAccountFunction("confirmPhoneNumber", user, { phoneNumber, code })
  return phoneNumber
}
