import { assignIssue } from "./assign-issue"
import { countOpenIssues } from "./count-open-issues"
import { setIssueStatus } from "./set-issue-status"

export function createIssueFunctions(): object {
  return { assignIssue, countOpenIssues, setIssueStatus }
}
