import { OWNER_CANNOT_LEAVE_MESSAGE } from "@acrewatt/domain/accounts/membership"
import type { User } from "@acrewatt/domain/accounts/user"
import { buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getOrganizationScope, queryDocuments } from "../../core/documents"
import { requireColleague, requireUnchangedRole } from "./member-reads"
import { commitMembershipChange } from "./membership-change"
import { reassignAllWork } from "./reassign-work"

/**
 * Reassigns the work first: after a failure the member is still listed, and the call can be
 * repeated.
 */
export async function endMembership(actor: User, member: User, successor: User): Promise<void> {
  await reassignAllWork({ actor, member, successor })
  await commitMembershipChange(async (transaction) => {
    await requireUnchangedRole(actor, transaction)
    const { role } = await requireColleague(actor, member.id, transaction)
    if (role === "owner") throw new UserFacingError(OWNER_CANNOT_LEAVE_MESSAGE)
    const isLeaving = member.id === actor.id
    return {
      functionName: isLeaving ? "leaveOrganization" : "removeMember",
      actor,
      summary: isLeaving ? "Left the organisation" : `Removed ${member.displayName}`,
      // The tombstone keeps the name, which the member's records still show.
      writes: [buildUpdate("users", member.id, { email: "" }), buildDelete("users", member.id)],
      rolesByUserId: { [member.id]: null },
    }
  })
}

/** Reassigns the work of `member` to the owner. */
export async function endOwnMembership(member: User): Promise<void> {
  const [owner] = await queryDocuments(getOrganizationScope(member.orgId), "users", {
    field: "role",
    value: "owner",
  })
  if (!owner || owner.id === member.id) throw new UserFacingError(OWNER_CANNOT_LEAVE_MESSAGE)
  await endMembership(member, member, owner)
}
