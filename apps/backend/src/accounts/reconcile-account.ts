import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { defineCallable } from "../core/callable"
import { requireAccount } from "./auth-users"
import { findMembership } from "./members/member-reads"
import { setClaims } from "./members/membership-change"
import { addOrganizationChange } from "./organization-writes"

/**
 * Copies the caller's membership from Firestore to Auth, and their verified address from Auth to
 * Firestore. The two share no transaction, and Auth has no trigger for a changed address.
 */
export const reconcileAccount = defineCallable(Joi.object({}), async (_, request) => {
  const account = await requireAccount(request)
  const email = account.emailVerified ? account.email?.toLowerCase() : undefined
  const { orgId, role } = account.customClaims ?? {}

  return getFirestore().runTransaction(async (transaction) => {
    const member = await findMembership(account.uid, transaction)
    if (orgId !== member?.orgId || role !== member?.role) await setClaims(account.uid, member)
    if (member && email && email !== member.email) {
      addOrganizationChange(transaction, {
        functionName: "reconcileAccount",
        actor: member,
        summary: `Changed their email address to ${email}`,
        writes: [buildUpdate("users", member.id, { email })],
      })
    }
    return { isMember: member !== undefined }
  })
})
