import {
  type Issue,
  ISSUE_PRIORITY_LABELS,
  ISSUE_STATUS_LABELS,
} from "@acrewatt/domain/issues/issue"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import type { ReactNode } from "react"
import { Chip } from "@/components/ui/chip"
import { Text } from "@/components/ui/text"
import { formatDate } from "@/lib/format-date"
import { ISSUE_STATUS_TONES } from "@/lib/tones"
import { PreviewPanel } from "./preview-panel"

export function IssuePreview({ issue, onClose }: { issue: Issue; onClose: () => void }): ReactNode {
  const navigation = useNavigation()
  const subtitle = compact([
    `${ISSUE_PRIORITY_LABELS[issue.priority]} priority`,
    issue.dueDate && `due ${formatDate(issue.dueDate)}`,
  ]).join(" · ")

  return (
    <PreviewPanel
      collection="issues"
      document={issue}
      title={issue.title}
      subtitle={subtitle}
      status={
        <Chip label={ISSUE_STATUS_LABELS[issue.status]} tone={ISSUE_STATUS_TONES[issue.status]} />
      }
      onOpen={() => navigation.navigate("Issue", { projectId: issue.projectId, issueId: issue.id })}
      onClose={onClose}
    >
      {issue.description ? <Text numberOfLines={3}>{issue.description}</Text> : null}
    </PreviewPanel>
  )
}
