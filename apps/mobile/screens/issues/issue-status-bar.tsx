import type { Issue, IssueStatus } from "@acrewatt/domain/issues/issue"
import { canCloseIssue, setIssueStatus } from "@acrewatt/domain/issues/set-issue-status"
import { delay } from "es-toolkit"
import type { ReactNode } from "react"
import { Button, type ButtonProps } from "@/components/ui/button"
import { BottomBar } from "@/components/ui/screen"
import { useActor } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"

interface StatusAction extends Pick<ButtonProps, "label" | "variant"> {
  status: IssueStatus
}

/** The opposite action replaces a pressed button, so the second tap of a double tap would undo it. */
const DOUBLE_TAP_INTERVAL_MS = 500

const CONFIRMATIONS: Record<IssueStatus, string> = {
  open: "Issue reopened",
  ready_for_review: "Sent for review",
  closed: "Issue closed",
}

function listStatusActions(currentStatus: IssueStatus, canClose: boolean): StatusAction[] {
  const closeActions: StatusAction[] = canClose ? [{ status: "closed", label: "Close issue" }] : []
  switch (currentStatus) {
    case "open":
      return [
        {
          status: "ready_for_review",
          label: "Ready for review",
          variant: canClose ? "secondary" : "primary",
        },
        ...closeActions,
      ]
    case "ready_for_review":
      return [
        {
          status: "open",
          label: canClose ? "Send back" : "Withdraw from review",
          variant: "secondary",
        },
        ...closeActions,
      ]
    case "closed":
      return [{ status: "open", label: "Reopen issue", variant: "secondary" }]
  }
}

export function IssueStatusBar({ issue }: { issue: Issue }): ReactNode {
  const { writer } = useWorkspace()
  const actions = listStatusActions(issue.status, canCloseIssue(useActor(), issue))

  const saveStatus = useAction(async (status: IssueStatus) => {
    await writer.saveTransition(setIssueStatus, issue.projectId, { issueId: issue.id, status })
    playSuccessHaptic()
    showToast(CONFIRMATIONS[status])
    await delay(DOUBLE_TAP_INTERVAL_MS)
  })

  return (
    <BottomBar>
      {actions.map(({ status, ...buttonProps }) => (
        <Button
          key={status}
          {...buttonProps}
          isDisabled={saveStatus.isPending}
          onPress={() => saveStatus.run(status)}
          className="flex-1"
        />
      ))}
    </BottomBar>
  )
}
