import { oneTimeCodeSchema } from "@acrewatt/domain/accounts/account-fields"
import type { CodeRecipient } from "@acrewatt/domain/accounts/sign-in-methods"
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

export const verifySignInCode = definePublicCallable(
  Joi.object<CodeRecipient & { code: string }>({ ...RECIPIENT_SCHEMAS, code: oneTimeCodeSchema }),
  async ({ channel, address, code }) => {
    await redeemCode({ purpose: SIGN_IN_PURPOSE, address }, code)
    const findUserId = channel === "email" ? findOrCreateUserId : findUserIdByPhoneNumber
    const userId = await findUserId(address)
    if (userId === undefined) throw new InvalidCodeError()
    return issueCustomToken(userId)
  },
)
