import { oneTimeCodeSchema } from "@acrewatt/domain/accounts/account-fields"
import type { CodeRecipient } from "@acrewatt/domain/accounts/sign-in-methods"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getAuth } from "firebase-admin/auth"
import Joi from "joi"
import { ignoreMissingUser } from "../auth-users"
import { definePublicCallable } from "../public-callable"
import { RECIPIENT_SCHEMAS, SIGN_IN_PURPOSE } from "./code-recipient"
import { issueCustomToken } from "./custom-token"
import { InvalidCodeError, redeemCode } from "./one-time-codes"
import { findUserIdByPhoneNumber } from "./phone-numbers"

async function findOrCreateUserId(email: string): Promise<string> {
  const existingUser = await getAuth().getUserByEmail(email).catch(ignoreMissingUser)
  if (existingUser?.emailVerified || existingUser?.disabled) return existingUser.uid
  // Anyone can register an address that they do not own. Such an account can hold no data, and
  // deleting it ends its password and its sessions.
  if (existingUser) await getAuth().deleteUser(existingUser.uid)
  return (await getAuth().createUser({ email, emailVerified: true })).uid
}

async function requireUnchangedEmail(userId: string, email: string): Promise<void> {
  const user = await getAuth().getUserByEmail(email).catch(ignoreMissingUser)
  if (user?.uid !== userId || !user.emailVerified) {
    throw new UserFacingError("Your email has changed. Sign in again with the new address.")
  }
}

/** A reauthentication passes `expectedUserId`, so that it cannot create or sign in another account. */
export const verifySignInCode = definePublicCallable(
  Joi.object<CodeRecipient & { code: string; expectedUserId?: string }>({
    ...RECIPIENT_SCHEMAS,
    code: oneTimeCodeSchema,
    expectedUserId: Joi.string().optional(),
  }),
  async ({ channel, address, code, expectedUserId }) => {
    await redeemCode({ purpose: SIGN_IN_PURPOSE, address }, code)
    if (expectedUserId) await requireUnchangedEmail(expectedUserId, address)
    const findUserId = channel === "email" ? findOrCreateUserId : findUserIdByPhoneNumber
    const userId = await findUserId(address)
    if (userId === undefined) throw new InvalidCodeError()
    return issueCustomToken(userId)
  },
)
