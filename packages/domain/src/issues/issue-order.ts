import { sortBy } from "es-toolkit"
import { type Issue, ISSUE_PRIORITIES } from "./issue"

/** Puts open issues first, by priority, due date and age. Closed issues follow, latest first. */
export function sortIssues(issues: readonly Issue[]): Issue[] {
  const entries = issues.map((issue) =>
    issue.status === "closed"
      ? { issue, rank: 1, dueAt: 0, at: -(issue.closedAt ?? 0) }
      : {
          issue,
          rank: -ISSUE_PRIORITIES.indexOf(issue.priority),
          dueAt: issue.dueDate ? Date.parse(issue.dueDate) : Infinity,
          at: issue.createdAt,
        },
  )
  return sortBy(entries, ["rank", "dueAt", "at"]).map(({ issue }) => issue)
}
