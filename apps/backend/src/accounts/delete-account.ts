import { OWNER_CANNOT_LEAVE_MESSAGE } from "@acrewatt/domain/accounts/membership"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getAuth } from "firebase-admin/auth"
import Joi from "joi"
import { defineCallable } from "../core/callable"
import { requireAccount, requireRecentSignIn } from "./auth-users"
import { endOwnMembership } from "./members/end-membership"
import { findMembership } from "./members/member-reads"
import { REASSIGNMENT_OPTIONS } from "./members/reassign-work"
import { closeOrganization } from "./organization/close-organization"
import { deleteMatches } from "./server-collections"
import { queryPasskeys } from "./sign-in/passkeys"
import { queryPhoneNumbers } from "./sign-in/phone-numbers"

/**
 * `email` is the user's confirmation. An owner with no colleagues also deletes the organisation.
 * The Auth user is deleted last, so a call that failed at any step can be repeated.
 */
export const deleteAccount = defineCallable(
  Joi.object<{ email: string }>({ email: Joi.string() }),
  async ({ email }, request) => {
    const { uid, email: expectedEmail } = await requireAccount(request)
    if (email !== expectedEmail) {
      throw new UserFacingError("That is not the email address of this account.")
    }
    requireRecentSignIn(request)
    const member = await findMembership(uid)
    if (member?.role === "owner") {
      await closeOrganization(member, (_, memberCount) =>
        memberCount > 1 ? OWNER_CANNOT_LEAVE_MESSAGE : null,
      )
    } else if (member) {
      await endOwnMembership(member)
    }

    await deleteMatches(queryPasskeys(uid))
    await deleteMatches(queryPhoneNumbers(uid))
    await getAuth().deleteUser(uid)
  },
  REASSIGNMENT_OPTIONS,
)
