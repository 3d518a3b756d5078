import { type Issue, type IssueStatus, MAX_ISSUE_TEXT_LENGTH } from "@acrewatt/domain/issues/issue"
import { canCloseIssue, setIssueStatus } from "@acrewatt/domain/issues/set-issue-status"
import { type ReactNode, useState } from "react"
import { TextPromptSheet } from "@/components/text-prompt-sheet"
import { Button } from "@/components/ui/button"
import { BottomBar } from "@/components/ui/screen"
import { useActor } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { usePostComment } from "./use-post-comment"

interface StatusAction {
  status: IssueStatus
  label: string
  toast: string
}

const STATUS_ACTIONS = {
  requestReview: {
    status: "ready_for_review",
    label: "Ready for review",
    toast: "Sent for review",
  },
  withdraw: { status: "open", label: "Withdraw from review", toast: "Withdrawn from review" },
  sendBack: { status: "open", label: "Send back", toast: "Sent back" },
  close: { status: "closed", label: "Close issue", toast: "Issue closed" },
  reopen: { status: "open", label: "Reopen issue", toast: "Issue reopened" },
} satisfies Record<string, StatusAction>

function listStatusActions(currentStatus: IssueStatus, canClose: boolean): StatusAction[] {
  const { requestReview, withdraw, sendBack, close, reopen } = STATUS_ACTIONS
  switch (currentStatus) {
    case "open":
      return canClose ? [requestReview, close] : [requestReview]
    case "ready_for_review":
      return canClose ? [sendBack, close] : [withdraw]
    case "closed":
      return [reopen]
  }
}

export function IssueStatusBar({ issue }: { issue: Issue }): ReactNode {
  const { writer } = useWorkspace()
  const canClose = canCloseIssue(useActor(), issue)
  const primaryStatus = canClose ? "closed" : "ready_for_review"
  const postComment = usePostComment(issue)
  const [isSendingBack, setIsSendingBack] = useState(false)

  const saveStatus = useAction(async ({ status, toast }: StatusAction) => {
    await writer.saveTransition(setIssueStatus, issue.projectId, { issueId: issue.id, status })
    playSuccessHaptic()
    showToast(toast)
  })

  async function sendBack(reason: string): Promise<void> {
    if (reason) await postComment(reason)
    setIsSendingBack(false)
    saveStatus.run(STATUS_ACTIONS.sendBack)
  }

  return (
    <BottomBar>
      {listStatusActions(issue.status, canClose).map((action) => (
        <Button
          key={action.status}
          label={action.label}
          variant={action.status === primaryStatus ? "primary" : "secondary"}
          isDisabled={saveStatus.isPending}
          onPress={() =>
            action === STATUS_ACTIONS.sendBack ? setIsSendingBack(true) : saveStatus.run(action)
          }
          className="flex-1"
        />
      ))}
      <TextPromptSheet
        title="Send back"
        isOpen={isSendingBack}
        onClose={() => setIsSendingBack(false)}
        fieldLabel="What still needs doing?"
        maxLength={MAX_ISSUE_TEXT_LENGTH}
        isMultiline
        submitLabel="Send issue back"
        onSubmit={sendBack}
      />
    </BottomBar>
  )
}
