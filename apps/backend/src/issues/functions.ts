import { assignIssue } from "./assign-issue"
import { setIssueStatus } from "./set-issue-status"

export function createIssueFunctions(): object {
  return { assignIssue, setIssueStatus }
}
