import type { CalendarDate } from "../calendar-date"
import type { GeoPoint } from "../geometry"
import type { FieldEdits } from "../sync/field-edits"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

/** firestore.rules repeats these limits. */
export const MAX_ISSUE_TITLE_LENGTH = 200
export const MAX_ISSUE_TEXT_LENGTH = 10_000

export const ISSUE_STATUSES = ["open", "ready_for_review", "closed"] as const

export type IssueStatus = (typeof ISSUE_STATUSES)[number]

/** An issue counts as open until it is closed. */
export const UNCLOSED_ISSUE_STATUSES: IssueStatus[] = ["open", "ready_for_review"]

export const ISSUE_STATUS_LABELS: Record<IssueStatus, string> = {
  // Counts and filters use "Open" for every status in `UNCLOSED_ISSUE_STATUSES`.
  open: "To do",
  ready_for_review: "Ready for review",
  closed: "Closed",
}

export const ISSUE_PRIORITIES = ["low", "medium", "high", "critical"] as const

export type IssuePriority = (typeof ISSUE_PRIORITIES)[number]

export const ISSUE_PRIORITY_LABELS: Record<IssuePriority, string> = {
  low: "Low",
  medium: "Medium",
  high: "High",
  critical: "Critical",
}

export interface Issue extends ProjectChild, CreatedByUser {
  title: string
  description: string
  priority: IssuePriority
  location: GeoPoint | null
  assetId: string | null
  /** The issue report that raised it. */
  recordId: string | null
  status: IssueStatus
  assigneeId: string | null
  dueDate: CalendarDate | null
  closedAt: number | null
  fieldEdits: FieldEdits
}

/** The values that the rules require of a new issue in the fields that the server writes. */
export const NEW_ISSUE_STATE = {
  status: "open",
  assigneeId: null,
  dueDate: null,
  closedAt: null,
  fieldEdits: {},
} satisfies Partial<Issue>

export interface Comment extends ProjectChild, CreatedByUser {
  issueId: string
  text: string
}

/** True until the issue is closed, so also while it is ready for review. */
export function isOpenIssue({ status }: Pick<Issue, "status">): boolean {
  return status !== "closed"
}
