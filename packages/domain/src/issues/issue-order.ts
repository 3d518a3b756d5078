import { sortByKeys } from "../sort-by-keys"
import { type Issue, ISSUE_PRIORITIES } from "./issue"

/** Puts open issues first, by priority, due date and age. Closed issues follow, latest first. */
export function sortIssues(issues: readonly Issue[]): Issue[] {
  return sortByKeys(issues, ({ status, closedAt, priority, dueDate, createdAt }) =>
    status === "closed"
      ? [1, -(closedAt ?? 0)]
      : [-ISSUE_PRIORITIES.indexOf(priority), dueDate ? Date.parse(dueDate) : Infinity, createdAt],
  )
}
