import { FORM_OPTIONS } from "@/lib/route-options"
import { IssueEditorScreen } from "./issue-editor-screen"
import { IssueScreen } from "./issue-screen"
import { IssuesScreen } from "./issues-screen"

export const ISSUE_SCREENS = {
  Issues: { screen: IssuesScreen, linking: "projects/:projectId/issues" },
  Issue: { screen: IssueScreen, linking: "projects/:projectId/issues/:issueId" },
  IssueEditor: {
    screen: IssueEditorScreen,
    linking: "projects/:projectId/issues/:issueId/edit",
    options: FORM_OPTIONS,
  },
}
