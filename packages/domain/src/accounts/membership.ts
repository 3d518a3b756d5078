import { hasPermission } from "./permissions"
import type { Actor } from "./user"

export const OWNER_CANNOT_LEAVE_MESSAGE = "Transfer ownership first."

/** Returns why a manager cannot change the role of `member` or remove them, or null if they can. */
export function findMemberChangeProblem(actor: Actor, member: Actor): string | null {
  if (member.role === "owner") return "The owner changes only by transferring ownership."
  if (member.id === actor.id) return "Only the owner or another admin can change your role."
  return null
}

/** A successor must be able to edit every kind of document that they take over. */
export function canTakeOverWork({ role }: Actor): boolean {
  return hasPermission(role, "editProjects")
}
