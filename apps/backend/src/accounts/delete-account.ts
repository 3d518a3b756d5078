import { OWNER_CANNOT_LEAVE_MESSAGE } from "@acrewatt/domain/accounts/membership"
import type { User } from "@acrewatt/domain/accounts/user"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getAuth } from "firebase-admin/auth"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { type Callable, defineCallable } from "../core/callable"
import { getCollection, getOrganizationScope } from "../core/documents"
import type { BackendDependencies } from "../dependencies"
import { requireAccount } from "./auth-users"
import { endOwnMembership } from "./members/end-membership"
import { countMembers, findMembership } from "./members/member-reads"
import { REASSIGNMENT_OPTIONS } from "./members/reassign-work"
import { deleteMatches, getServerDocument } from "./server-collections"
import { queryPasskeys } from "./sign-in/passkeys"
import { queryPhoneNumbers } from "./sign-in/phone-numbers"
import { querySubscriptions } from "./subscription/plan-writes"

type Dependencies = Pick<BackendDependencies, "removeProjectMedia">

/**
 * Throws if `orgId` has other members. Otherwise deletes its invitations, so that none can join.
 */
async function closeOrganization({ orgId }: User): Promise<void> {
  const scope = getOrganizationScope(orgId)
  await getFirestore().runTransaction(async (transaction) => {
    const memberCount = await countMembers(orgId, transaction)
    if (memberCount > 1) throw new UserFacingError(OWNER_CANNOT_LEAVE_MESSAGE)
    const invitations = await transaction.get(getCollection(scope, "invitations"))
    for (const { ref } of invitations.docs) transaction.delete(ref)
  })
}

/** The owner is still a member while the projects are deleted, so a failed call can be repeated. */
async function deleteOrganization(
  owner: User,
  { removeProjectMedia }: Dependencies,
): Promise<void> {
  const { orgId } = owner
  const scope = getOrganizationScope(orgId)
  await closeOrganization(owner)
  for (const project of await getCollection(scope, "projects").listDocuments()) {
    await removeProjectMedia(orgId, project.id)
    await getFirestore().recursiveDelete(project)
  }
  await deleteMatches(querySubscriptions(orgId))
  await getFirestore().recursiveDelete(getCollection(scope, "orgs").doc(orgId))
  await getServerDocument("memberships", owner.id).delete()
}

/** `email` is the user's confirmation. An owner with no colleagues also deletes the organisation. */
export function defineDeleteAccount(dependencies: Dependencies): Callable {
  return defineCallable(
    Joi.object<{ email: string }>({ email: Joi.string() }),
    async ({ email }, request) => {
      const { uid, email: expectedEmail } = await requireAccount(request)
      if (email !== expectedEmail) {
        throw new UserFacingError("That is not the email address of this account.")
      }
      const member = await findMembership(uid)
      if (member?.role === "owner") await deleteOrganization(member, dependencies)
      else if (member) await endOwnMembership(member)

      await deleteMatches(queryPasskeys(uid))
      await deleteMatches(queryPhoneNumbers(uid))
      await getAuth().deleteUser(uid)
    },
    REASSIGNMENT_OPTIONS,
  )
}
