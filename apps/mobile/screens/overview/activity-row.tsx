import { useNavigation } from "@react-navigation/native"
import type { LucideIcon } from "lucide-react-native"
import Activity from "lucide-react-native/icons/activity"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import FileText from "lucide-react-native/icons/file-text"
import Flag from "lucide-react-native/icons/flag"
import Grid2x2 from "lucide-react-native/icons/grid-2x2"
import LandPlot from "lucide-react-native/icons/land-plot"
import ListChecks from "lucide-react-native/icons/list-checks"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Zap from "lucide-react-native/icons/zap"
import type { ReactNode } from "react"
import { Chip } from "@/components/ui/chip"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useMemberName } from "@/hooks/use-documents"
import { useTemplate } from "@/hooks/use-templates"
import { useWorkspace } from "@/hooks/use-workspace"
import { type ActivityEvent, findTopic, type Topic } from "./activity-events"

const TOPIC_ICONS: Record<Topic, LucideIcon> = {
  projects: Flag,
  checklistItems: ListChecks,
  documents: FileText,
  records: ClipboardList,
  issues: TriangleAlert,
  parcels: Grid2x2,
  sites: LandPlot,
  assets: Zap,
}

interface ActivityRowProps {
  projectId: string
  event: ActivityEvent
  timeLabel: string
}

export function ActivityRow({ projectId, event, timeLabel }: ActivityRowProps): ReactNode {
  const navigation = useNavigation()
  const { view } = useWorkspace()
  const memberName = useMemberName(event.actorId)
  const template = useTemplate(event.record)
  const topic = findTopic(view, projectId, event)
  const [subjectId = ""] = event.subjectIds
  const reason = event.details?.reason

  const pressHandlers: Partial<Record<Topic, () => void>> = {
    documents: () => navigation.navigate("Document", { projectId, documentId: subjectId }),
    records: () => navigation.navigate("Record", { projectId, recordId: subjectId }),
    issues: () => navigation.navigate("Issue", { projectId, issueId: subjectId }),
    parcels: () => navigation.navigate("Parcel", { projectId, parcelId: subjectId }),
    sites: () => navigation.navigate("Site", { projectId, siteId: subjectId }),
    assets: () => navigation.navigate("Asset", { projectId, assetId: subjectId }),
  }

  return (
    <ListRow
      title={template ? `${event.summary}: ${template.name}` : event.summary}
      subtitle={`${event.actorName ?? memberName} · ${timeLabel}`}
      leading={
        <IconTile
          icon={topic ? TOPIC_ICONS[topic] : Activity}
          tone={topic === "projects" ? "info" : "neutral"}
        />
      }
      onPress={topic && event.subjectIds.length === 1 ? pressHandlers[topic] : undefined}
    >
      {typeof reason === "string" && <Text className="text-sm">{`“${reason}”`}</Text>}
      {event.outcome === "superseded" && (
        <Chip
          label="Not applied: a later change was kept"
          tone="warning"
          className="mt-1 self-start"
        />
      )}
    </ListRow>
  )
}
