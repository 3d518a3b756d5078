import { type Issue, ISSUE_STATUS_LABELS, type IssueStatus } from "./issue"

export type IssueFilter = "all" | "unclosed" | IssueStatus

export const ISSUE_FILTER_LABELS: Record<IssueFilter, string> = {
  all: "All",
  unclosed: "Open",
  ...ISSUE_STATUS_LABELS,
}

export function filterIssues(issues: readonly Issue[], filter: IssueFilter): readonly Issue[] {
  if (filter === "all") return issues
  return issues.filter(({ status }) =>
    filter === "unclosed" ? status !== "closed" : status === filter,
  )
}
