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
import { showToast } from "@/lib/toast"

interface IssueSelectionBarProps {
  projectId: string
  issues: Issue[]
  today: CalendarDate
  onSaved: () => void
}

export function IssueSelectionBar({
  projectId,
  issues,
  today,
  onSaved,
}: IssueSelectionBarProps): ReactNode {
  const { writer } = useWorkspace()
  const [openSheet, setOpenSheet] = useState<"assignee" | "dueDate" | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const subject = formatCount(issues.length, "issue")

  async function saveChanges(changes: Partial<IssueAssignment>): Promise<void> {
    const inputs = issues.map(({ id }) => ({ issueId: id, changes }))
    await writer.saveTransitions(assignIssue, projectId, inputs)
    showToast(`${subject} updated`)
    onSaved()
  }

  const saveDueDate = useAction((dueDate: CalendarDate | null) => saveChanges({ dueDate }))
  const assign = useAction((assigneeId: string | null) => saveChanges({ assigneeId }))

  const isSaving = saveDueDate.isPending || assign.isPending
  const buttonProps = { isDisabled: issues.length === 0 || isSaving, className: "flex-1" }
  return (
    <BottomBar>
      <Button
        label="Due date"
        variant="secondary"
        isLoading={saveDueDate.isPending}
        onPress={() => setOpenSheet("dueDate")}
        {...buttonProps}
      />
      <Button
        label="Assign"
        isLoading={assign.isPending}
        onPress={() => setOpenSheet("assignee")}
        {...buttonProps}
      />

      <DateSheet
        title={`Due date of ${subject}`}
        isOpen={openSheet === "dueDate"}
        onClose={closeSheet}
        today={today}
        onSave={saveDueDate.run}
      />
      <AssigneeSheet
        title={`Assign ${subject}`}
        action="editIssues"
        isOpen={openSheet === "assignee"}
        onClose={closeSheet}
        onSelect={assign.run}
      />
    </BottomBar>
  )
}
