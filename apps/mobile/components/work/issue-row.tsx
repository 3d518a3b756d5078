import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import {
  isOpenIssue,
  type Issue,
  ISSUE_PRIORITY_LABELS,
  ISSUE_STATUS_LABELS,
} from "@acrewatt/domain/issues/issue"
import { useNavigation } from "@react-navigation/native"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Flag from "lucide-react-native/icons/flag"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { Chip } from "@/components/ui/chip"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { ISSUE_PRIORITY_TONES, ISSUE_STATUS_TONES } from "@/lib/tones"
import { DueChip } from "./due-chip"

interface IssueChipsProps {
  issue: Issue
  today: CalendarDate
}

export function IssueChips({ issue, today }: IssueChipsProps): ReactNode {
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Chip label={ISSUE_STATUS_LABELS[issue.status]} tone={ISSUE_STATUS_TONES[issue.status]} />
      <Chip
        label={ISSUE_PRIORITY_LABELS[issue.priority]}
        icon={Flag}
        tone={issue.priority === "critical" ? "danger" : "neutral"}
      />
      {isOpenIssue(issue) && <DueChip prefix="Due" date={issue.dueDate} today={today} />}
      <SyncBadge projectId={issue.projectId} collection="issues" id={issue.id} />
    </View>
  )
}

export function IssueRow({
  issue,
  today,
  subtitle,
}: IssueChipsProps & { subtitle?: string }): ReactNode {
  const navigation = useNavigation()
  return (
    <ListRow
      title={issue.title}
      subtitle={subtitle}
      leading={
        issue.status === "closed" ? (
          <IconTile icon={CircleCheck} />
        ) : (
          <IconTile icon={TriangleAlert} tone={ISSUE_PRIORITY_TONES[issue.priority]} />
        )
      }
      trailing={null}
      onPress={() =>
        navigation.navigate("Issue", { projectId: issue.projectId, issueId: issue.id })
      }
    >
      <IssueChips issue={issue} today={today} />
    </ListRow>
  )
}
