import Joi from "joi"
import type { Actor, User } from "../accounts/user"
import { calendarDateSchema } from "../calendar-date-schema"
import { listAssigneeQueries, requireAssignee } from "../land/assignee"
import { buildUpdate } from "../sync/document-write"
import { idSchema } from "../sync/id-schema"
import { mergeEdits } from "../sync/merge-edits"
import type { Transition } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import type { Issue } from "./issue"
import { canCloseIssue } from "./set-issue-status"

export const ASSIGN_ACCESS_MESSAGE =
  "Only the person who raised this issue, its assignee, an admin or the owner can reassign it."

export type IssueAssignment = Pick<Issue, "assigneeId" | "dueDate">

/** Any contributor may assign an issue that has no assignee. */
export function canAssignIssue(actor: Actor, issue: Issue): boolean {
  return canCloseIssue(actor, issue) || issue.assigneeId === null || issue.assigneeId === actor.id
}

function describeAssignment(
  title: string,
  { assigneeId, dueDate }: Partial<IssueAssignment>,
  assignee: User | null,
): string {
  if (assigneeId === undefined) return `${dueDate ? "Set" : "Cleared"} the due date of “${title}”`
  return assignee ? `Assigned “${title}” to ${assignee.displayName}` : `Unassigned “${title}”`
}

export const assignIssue: Transition<{ issueId: string; changes: Partial<IssueAssignment> }> = {
  name: "assignIssue",
  action: "editIssues",
  inputSchema: Joi.object({
    issueId: idSchema,
    changes: Joi.object({
      assigneeId: idSchema.allow(null).optional(),
      dueDate: calendarDateSchema.allow(null).optional(),
    }).min(1),
  }),
  listQueries: ({ issueId, changes }) => [
    { collection: "issues", id: issueId },
    ...listAssigneeQueries(changes.assigneeId),
  ],
  apply({ issueId, changes }, context) {
    const issue = context.getDocument("issues", issueId)
    if (!canAssignIssue(context.actor, issue)) throw new UserFacingError(ASSIGN_ACCESS_MESSAGE)

    const assignee = changes.assigneeId
      ? requireAssignee(context, changes.assigneeId, "editIssues")
      : null
    const { update, isSuperseded } = mergeEdits<IssueAssignment>(issue, changes, context)
    return {
      writes: [buildUpdate("issues", issueId, update)],
      subjectIds: [issueId],
      summary: describeAssignment(issue.title, changes, assignee),
      details: changes,
      isSuperseded,
    }
  },
}
