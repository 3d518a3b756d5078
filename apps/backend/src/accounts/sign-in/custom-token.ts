import type { CustomTokenResponse } from "@acrewatt/domain/accounts/sign-in-methods"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getAuth } from "firebase-admin/auth"
import { findEnabledUser } from "../auth-users"

/** Checks the account first, because signing in with a custom token recreates a deleted one. */
export async function issueCustomToken(userId: string): Promise<CustomTokenResponse> {
  if (!(await findEnabledUser(userId))) {
    throw new UserFacingError("This account has been disabled or deleted.")
  }
  return { customToken: await getAuth().createCustomToken(userId) }
}
