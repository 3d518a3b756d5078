import type { Organization } from "@acrewatt/domain/accounts/organization"
import type { User } from "@acrewatt/domain/accounts/user"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getOrganizationScope } from "../../core/documents"
import { getPendingPurge } from "../../lifecycle/purge-scope"
import { countMembers } from "../members/member-reads"
import { commitMembershipChange } from "../members/membership-change"
import { requireOrganization } from "../organization-writes"
import { querySubscriptions } from "../subscription/plan-writes"

/**
 * Ends the last membership and releases the subscriptions, unless `findProblem` returns a refusal.
 * Nobody can then read, write or join the organisation. `finishDeletions` removes its data, which
 * can take longer than one call may run.
 */
export function closeOrganization(
  owner: User,
  findProblem: (organization: Organization, memberCount: number) => string | null,
): Promise<void> {
  const { id, orgId } = owner
  const scope = getOrganizationScope(orgId)
  return commitMembershipChange(async (transaction) => {
    const organization = await requireOrganization(orgId, transaction)
    const problem = findProblem(organization, await countMembers(orgId, transaction))
    if (problem) throw new UserFacingError(problem)
    const subscriptions = await transaction.get(querySubscriptions(orgId))
    return {
      functionName: "leaveOrganization",
      actor: owner,
      summary: "Left the organisation",
      writes: [buildDelete("users", id)],
      rolesByUserId: { [id]: null },
      addServerWrites() {
        for (const { ref } of subscriptions.docs) transaction.delete(ref)
        transaction.set(getPendingPurge(scope), scope)
      },
    }
  })
}
