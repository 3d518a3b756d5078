import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { assignIssue, type IssueAssignment } from "@acrewatt/domain/issues/assign-issue"
import type { Issue } from "@acrewatt/domain/issues/issue"
import { type ReactNode, useState } from "react"
import { Button } from "@/components/ui/button"
import { BottomBar } from "@/components/ui/screen"
import { AssigneeSheet } from "@/components/work/assignee-sheet"
import { DateSheet } from "@/components/work/date-sheet"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"
import { saveEach } from "@/lib/save-each"
import { showToast } from "@/lib/toast"

interface IssueSelectionBarProps {
  issues: Issue[]
  today: CalendarDate
  onSaved: () => void
}

export function IssueSelectionBar({ issues, today, onSaved }: IssueSelectionBarProps): ReactNode {
  const { writer } = useWorkspace()
  const [openSheet, setOpenSheet] = useState<"assignee" | "dueDate" | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const subject = formatCount(issues.length, "issue")

  const assign = useAction(async (changes: Partial<IssueAssignment>) => {
    await saveEach(issues, ({ id: issueId, projectId }) =>
      writer.saveTransition(assignIssue, projectId, { issueId, changes }),
    )
    showToast(`${subject} updated`)
    onSaved()
  })

  const buttonProps = { isDisabled: issues.length === 0 || assign.isPending, className: "flex-1" }
  return (
    <BottomBar>
      <Button
        label="Due date"
        variant="secondary"
        onPress={() => setOpenSheet("dueDate")}
        {...buttonProps}
      />
      <Button label="Assign" onPress={() => setOpenSheet("assignee")} {...buttonProps} />

      <DateSheet
        title={`Due date of ${subject}`}
        isOpen={openSheet === "dueDate"}
        onClose={closeSheet}
        today={today}
        onSave={(dueDate) => assign.run({ dueDate })}
      />
      <AssigneeSheet
        title={`Assign ${subject}`}
        action="editIssues"
        isOpen={openSheet === "assignee"}
        onClose={closeSheet}
        onSelect={(assigneeId) => assign.run({ assigneeId })}
      />
    </BottomBar>
  )
}
