import { expect, test } from "vitest"
import { sortIssues } from "./issue-order"

test("sorts by priority and due date, with closed issues last", () => {
  const issues = [
    { id: "closed", status: "closed", priority: "critical", closedAt: 1 },
    { id: "low", status: "open", priority: "low", dueDate: "2027-01-01" },
    { id: "undated", status: "open", priority: "high", dueDate: null },
    { id: "dated", status: "ready_for_review", priority: "high", dueDate: "2027-02-01" },
  ]

  expect(sortIssues(issues).map(({ id }) => id)).toEqual(["dated", "undated", "low", "closed"])
})
