import { omit } from "es-toolkit"
import Joi from "joi"
import { hasPermission } from "../accounts/permissions"
import type { Actor } from "../accounts/user"
import { buildUpdate } from "../sync/document-write"
import { buildFieldEdit, isEditSuperseded } from "../sync/field-edits"
import { idSchema } from "../sync/id-schema"
import { mergeEdits } from "../sync/merge-edits"
import type { Transition } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import { type Issue, ISSUE_STATUSES, type IssueStatus } from "./issue"

export const CLOSE_ACCESS_MESSAGE =
  "Only the person who raised an issue, an admin or the owner can close it."

export function canCloseIssue(actor: Actor, issue: Pick<Issue, "createdBy">): boolean {
  return issue.createdBy === actor.id || hasPermission(actor.role, "reviewRecords")
}

export function describeStatusChange(title: string, status: IssueStatus): string {
  switch (status) {
    case "open":
      return `Marked “${title}” as to do again`
    case "ready_for_review":
      return `Marked “${title}” as ready for review`
    case "closed":
      return `Closed “${title}”`
  }
}

export const setIssueStatus: Transition<{ issueId: string; status: IssueStatus }> = {
  name: "setIssueStatus",
  action: "editIssues",
  inputSchema: Joi.object({ issueId: idSchema, status: Joi.valid(...ISSUE_STATUSES) }),
  listQueries: ({ issueId }) => [{ collection: "issues", id: issueId }],
  apply({ issueId, status }, context) {
    const issue = context.getDocument("issues", issueId)
    if (status === "closed" && !canCloseIssue(context.actor, issue)) {
      throw new UserFacingError(CLOSE_ACCESS_MESSAGE)
    }

    const entry = {
      subjectIds: [issueId],
      summary: describeStatusChange(issue.title, status),
      details: { status },
    }
    // A sign-off takes precedence over a request for review, whichever was made or arrives first.
    if (issue.status === "closed" && status === "ready_for_review") {
      return { ...entry, writes: [], isSuperseded: true }
    }
    // A sign-off that precedes the last reopening does not cover the work done since.
    const isCurrentSignOff =
      issue.status === "ready_for_review" &&
      status === "closed" &&
      !isEditSuperseded(issue.fieldEdits.reopening, context)
    const fieldEdits = isCurrentSignOff ? omit(issue.fieldEdits, ["status"]) : issue.fieldEdits

    const { update, isSuperseded } = mergeEdits<Pick<Issue, "status">>(
      { ...issue, fieldEdits },
      { status },
      context,
    )
    if (update.status === "open") update.fieldEdits.reopening = buildFieldEdit(context)
    const isClosed = (update.status ?? issue.status) === "closed"
    const closedAt = isClosed ? (issue.closedAt ?? context.editedAt) : null
    return {
      ...entry,
      writes: [buildUpdate("issues", issueId, { ...update, closedAt })],
      isSuperseded,
    }
  },
}
