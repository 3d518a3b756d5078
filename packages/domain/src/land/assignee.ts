import { type Action, hasPermission } from "../accounts/permissions"
import type { User } from "../accounts/user"
import type { DocumentQuery, TransitionContext } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"

export function listAssigneeQueries(assigneeId: string | null | undefined): DocumentQuery[] {
  return assigneeId ? [{ collection: "users", id: assigneeId }] : []
}

/** Returns the queried member with `assigneeId`, if their role allows `action`. */
export function requireAssignee(
  context: TransitionContext,
  assigneeId: string,
  action: Action,
): User {
  const assignee = context.listDocuments("users").find((member) => member.id === assigneeId)
  if (!assignee) throw new UserFacingError("That person is not a member of this organisation.")
  if (!hasPermission(assignee.role, action)) {
    throw new UserFacingError(`${assignee.displayName} does not have a role that can do this work.`)
  }
  return assignee
}
