import type { Organization } from "./organization"
import { hasPermission } from "./permissions"
import type { Actor } from "./user"

export const OWNER_CANNOT_LEAVE_MESSAGE = "Transfer ownership first."

/** Returns why a manager cannot change the role of `member` or remove them, or null if they can. */
export function findMemberChangeProblem(actor: Actor, member: Actor): string | null {
  if (member.role === "owner") return "The owner changes only by transferring ownership."
  if (member.id === actor.id) return "Only the owner or another admin can change your role."
  return null
}

/**
 * Returns why the owner cannot leave, or null if they can. Their leaving deletes the organisation,
 * so it must never have had a plan, without which it cannot hold a project.
 */
export function findOwnerLeavingProblem(
  { planExpiresAt }: Organization,
  memberCount: number,
): string | null {
  if (memberCount > 1) return OWNER_CANNOT_LEAVE_MESSAGE
  return planExpiresAt === null ? null : "Invite someone and make them the owner first."
}

/** A successor must be able to edit every kind of document that is reassigned to them. */
export function canBeSuccessor({ role }: Actor): boolean {
  return hasPermission(role, "editProjects")
}
