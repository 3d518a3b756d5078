// The parts about issues that the status report and the punch list share.
import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import {
  isOpenIssue,
  type Issue,
  ISSUE_PRIORITY_LABELS,
  ISSUE_STATUS_LABELS,
} from "@acrewatt/domain/issues/issue"
import { ISSUE_PRIORITY_TONES, ISSUE_STATUS_TONES } from "@/lib/tones"
import { renderChip } from "./blocks"
import { type Content, html, type Markup } from "./html"
import { formatCalendarDate } from "./report-dates"

export function isUrgent(issue: Issue): boolean {
  return isOpenIssue(issue) && (issue.priority === "high" || issue.priority === "critical")
}

export function isOverdue(issue: Issue, today: CalendarDate): boolean {
  return isOpenIssue(issue) && issue.dueDate !== null && issue.dueDate < today
}

export function renderPriority({ priority }: Issue): Markup {
  return renderChip(ISSUE_PRIORITY_LABELS[priority], ISSUE_PRIORITY_TONES[priority])
}

export function renderIssueStatus({ status }: Issue): Markup {
  return renderChip(ISSUE_STATUS_LABELS[status], ISSUE_STATUS_TONES[status])
}

export function renderDueDate(issue: Issue, today: CalendarDate): Content {
  if (issue.dueDate === null) return "No date"
  const date = formatCalendarDate(issue.dueDate)
  return isOverdue(issue, today) ? html`<span class="toned danger">${date} · Overdue</span>` : date
}
