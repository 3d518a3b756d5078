import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import { getParcelTitle } from "@acrewatt/domain/land/parcel"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import ClipboardPen from "lucide-react-native/icons/clipboard-pen"
import Grid2x2 from "lucide-react-native/icons/grid-2x2"
import type { ReactNode } from "react"
import { ParcelChips } from "@/components/land/parcel-row"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { IssueRow } from "@/components/work/issue-row"
import { useTemplate } from "@/hooks/use-templates"
import { useToday } from "@/hooks/use-today"
import { formatDate } from "@/lib/format-date"
import { formatCount, formatNumber } from "@/lib/format-number"
import type { WorkItem } from "./work-items"

function CorrectionRow({ record, project }: { record: FieldRecord; project: Project }): ReactNode {
  const navigation = useNavigation()
  const template = useTemplate(record)
  return (
    <ListRow
      title={template?.name ?? "Field record"}
      subtitle={`${project.name} · ${formatDate(record.recordDate)}`}
      leading={<IconTile icon={ClipboardPen} tone="danger" />}
      onPress={() => navigation.navigate("Record", { projectId: project.id, recordId: record.id })}
    >
      <Text numberOfLines={2} className="text-sm">
        {record.review?.comment}
      </Text>
    </ListRow>
  )
}

/** A row reads no collection of its project, since that would start the project's download. */
export function WorkRow({ item, project }: { item: WorkItem; project: Project }): ReactNode {
  const { projectId } = item
  const navigation = useNavigation()
  const today = useToday(project.timeZone)

  switch (item.kind) {
    case "correction":
      return <CorrectionRow record={item.record} project={project} />
    case "issue":
      return <IssueRow issue={item.issue} today={today} subtitle={project.name} />
    case "followUp":
      return (
        <ListRow
          title={getParcelTitle(item.parcel)}
          subtitle={compact([project.name, item.parcel.ownerRef]).join(" · ")}
          leading={<IconTile icon={CalendarClock} />}
          trailing={null}
          onPress={() => navigation.navigate("Parcel", { projectId, parcelId: item.id })}
        >
          <ParcelChips parcel={item.parcel} today={today} />
        </ListRow>
      )
    case "reviews":
      return (
        <ListRow
          title={project.name}
          subtitle={`${formatCount(item.work.reviewCount, "record")} waiting for review`}
          leading={<IconTile icon={ClipboardCheck} tone="info" />}
          onPress={() =>
            navigation.navigate("ProjectHome", {
              projectId,
              screen: "Field",
              params: { status: "submitted", scope: "all" },
            })
          }
        />
      )
    case "parcels":
      return (
        <ListRow
          title={project.name}
          subtitle={`${formatCount(item.work.parcelCount, "parcel")} assigned · ${formatNumber(item.work.signedParcelCount)} signed`}
          leading={<IconTile icon={Grid2x2} />}
          onPress={() => navigation.navigate("Parcels", { projectId, assignee: "me" })}
        />
      )
  }
}
