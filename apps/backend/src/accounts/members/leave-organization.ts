import { findOwnerLeavingProblem } from "@acrewatt/domain/accounts/membership"
import type { User } from "@acrewatt/domain/accounts/user"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireMember } from "../../core/caller"
import { getCollection, getOrganizationScope } from "../../core/documents"
import { requireOrganization } from "../organization-writes"
import { endOwnMembership } from "./end-membership"
import { countMembers } from "./member-reads"
import { commitMembershipChange } from "./membership-change"
import { REASSIGNMENT_OPTIONS } from "./reassign-work"

/** Lets a user who created an organisation by mistake join the one that invited them. */
async function deleteUnusedOrganization(owner: User): Promise<void> {
  const { id, orgId } = owner
  await commitMembershipChange(async (transaction) => {
    const organization = await requireOrganization(orgId, transaction)
    const problem = findOwnerLeavingProblem(organization, await countMembers(orgId, transaction))
    if (problem) throw new UserFacingError(problem)
    return {
      functionName: "leaveOrganization",
      actor: owner,
      summary: "Left the organisation",
      writes: [buildDelete("users", id)],
      rolesByUserId: { [id]: null },
    }
  })
  const organizations = getCollection(getOrganizationScope(orgId), "orgs")
  await getFirestore().recursiveDelete(organizations.doc(orgId))
}

export const leaveOrganization = defineCallable(
  Joi.object({}),
  async (_, request) => {
    const member = await requireMember(request)
    if (member.role === "owner") await deleteUnusedOrganization(member)
    else await endOwnMembership(member)
  },
  REASSIGNMENT_OPTIONS,
)
