import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import {
  ASSIGN_ACCESS_MESSAGE,
  assignIssue,
  canAssignIssue,
  type IssueAssignment,
} from "@acrewatt/domain/issues/assign-issue"
import type { Issue } from "@acrewatt/domain/issues/issue"
import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { AssigneeSheet } from "@/components/work/assignee-sheet"
import { DateSheet } from "@/components/work/date-sheet"
import { PropertyRow } from "@/components/work/property-row"
import { useAssigneeName } from "@/components/work/use-assignee-name"
import { useAccess, useActor } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDocument } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatDate } from "@/lib/format-date"

export function IssuePanel({ issue, today }: { issue: Issue; today: CalendarDate }): ReactNode {
  const { id: issueId, projectId, recordId } = issue
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const access = useAccess("editIssues")
  const canAssign = canAssignIssue(useActor(), issue) && access.isAllowed
  const assigneeName = useAssigneeName(issue.assigneeId)
  const asset = useDocument(projectId, "assets", issue.assetId)
  const [openSheet, setOpenSheet] = useState<"assignee" | "dueDate" | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const assign = useAction((changes: Partial<IssueAssignment>) =>
    writer.saveTransition(assignIssue, projectId, { issueId, changes }),
  )

  return (
    <View className="gap-2">
      <Panel>
        <PropertyRow
          label="Assigned to"
          value={assigneeName}
          isEnabled={canAssign}
          onPress={() => setOpenSheet("assignee")}
        />
        <PropertyRow
          label="Due date"
          value={issue.dueDate ? formatDate(issue.dueDate) : "None"}
          isEnabled={canAssign}
          onPress={() => setOpenSheet("dueDate")}
        />
        {asset && (
          <PropertyRow
            label="Asset"
            value={asset.label}
            onPress={() => navigation.navigate("Asset", { projectId, assetId: asset.id })}
          />
        )}
        {recordId !== null && (
          <PropertyRow
            label="Issue report"
            value={formatDate(issue.createdAt)}
            onPress={() => navigation.navigate("Record", { projectId, recordId })}
          />
        )}
      </Panel>
      {!canAssign && (access.isAllowed || access.cause !== "plan") && (
        <Text variant="secondary">{access.isAllowed ? ASSIGN_ACCESS_MESSAGE : access.reason}</Text>
      )}

      <AssigneeSheet
        title="Assign issue"
        isOpen={openSheet === "assignee"}
        onClose={closeSheet}
        action="editIssues"
        assigneeId={issue.assigneeId}
        onSelect={(assigneeId) => assign.run({ assigneeId })}
      />
      <DateSheet
        title="Due date"
        isOpen={openSheet === "dueDate"}
        onClose={closeSheet}
        value={issue.dueDate}
        today={today}
        onSave={(dueDate) => assign.run({ dueDate })}
      />
    </View>
  )
}
