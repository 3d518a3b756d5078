import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { type Issue, ISSUE_STATUS_LABELS } from "@acrewatt/domain/issues/issue"
import { LEASE_STATUS_LABELS, type Parcel } from "@acrewatt/domain/land/parcel"
import { ASSET_HEALTH_LABELS } from "@acrewatt/domain/operation/asset"
import { getInspectionResult } from "@acrewatt/domain/operation/asset-health"
import { PHASE_LABELS, PHASES, type Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import Drone from "lucide-react-native/icons/drone"
import Fence from "lucide-react-native/icons/fence"
import Wrench from "lucide-react-native/icons/wrench"
import type { ReactNode } from "react"
import { View } from "react-native"
import { RecordStatusChip } from "@/components/form/record-status-chip"
import type { FlightWithImages } from "@/components/operation/use-flights"
import { Chip } from "@/components/ui/chip"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useMemberName } from "@/hooks/use-documents"
import { useIsCorrected } from "@/hooks/use-records"
import { useTemplate } from "@/hooks/use-templates"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import { ASSET_HEALTH_TONES, ISSUE_STATUS_TONES, LEASE_STATUS_TONES } from "@/lib/tones"

export function RecordHistoryRow({ entry }: { entry: RecordEntry }): ReactNode {
  const { id, projectId, status, values } = entry
  const navigation = useNavigation()
  const template = useTemplate(entry)
  const authorName = useMemberName(entry.authorId)
  const isCorrected = useIsCorrected(entry)
  const health = status === "draft" ? null : getInspectionResult(entry)
  const healthChip = health ? (
    <Chip label={ASSET_HEALTH_LABELS[health]} tone={ASSET_HEALTH_TONES[health]} />
  ) : undefined
  const detail = typeof values.findings === "string" ? values.findings : authorName

  function openEntry(): void {
    if (status === "draft") navigation.navigate("FormFill", { projectId, draftId: id })
    else navigation.navigate("Record", { projectId, recordId: id })
  }

  return (
    <ListRow
      title={template?.name ?? "Field record"}
      leading={<IconTile icon={ClipboardCheck} />}
      trailing={isCorrected ? <Chip label="Corrected" /> : healthChip}
      onPress={openEntry}
      className="py-2"
    >
      <Text variant="secondary" numberOfLines={2}>
        {compact([
          formatDate(entry.recordDate),
          entry.correctsRecordId && "Correction",
          detail,
        ]).join(" · ")}
      </Text>
      {status !== "submitted" && !isCorrected && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <RecordStatusChip entry={entry} />
        </View>
      )}
    </ListRow>
  )
}

export function IssueHistoryRow({ project, issue }: { project: Project; issue: Issue }): ReactNode {
  const navigation = useNavigation()
  const startedPhases = PHASES.filter(
    (phase) => (project.phaseStartTimes[phase] ?? Infinity) <= issue.createdAt,
  )
  const phase = startedPhases.at(-1)
  const date = formatDate(toCalendarDate(issue.createdAt, project.timeZone))
  return (
    <ListRow
      title={issue.title}
      subtitle={`${date} · ${phase ? `${PHASE_LABELS[phase]} issue` : "Issue"}`}
      leading={<IconTile icon={Wrench} />}
      trailing={
        <Chip label={ISSUE_STATUS_LABELS[issue.status]} tone={ISSUE_STATUS_TONES[issue.status]} />
      }
      onPress={() => navigation.navigate("Issue", { projectId: project.id, issueId: issue.id })}
      className="py-2"
    />
  )
}

export function FlightHistoryRow({
  flight,
  assetId,
}: {
  flight: FlightWithImages
  assetId: string
}): ReactNode {
  const navigation = useNavigation()
  return (
    <ListRow
      title="Drone flight"
      subtitle={`${formatDate(flight.flownAt)} · ${formatCount(flight.images.length, "image")}`}
      leading={<IconTile icon={Drone} />}
      onPress={() =>
        navigation.navigate("DroneFlight", {
          projectId: flight.projectId,
          flightId: flight.id,
          assetId,
        })
      }
      className="py-2"
    />
  )
}

export function ParcelHistoryRow({ parcel }: { parcel: Parcel }): ReactNode {
  const navigation = useNavigation()
  return (
    <ListRow
      title={`Lease of parcel ${parcel.parcelNumber}`}
      subtitle={compact([parcel.ownerRef, parcel.accessNotes || "No access notes"]).join(" · ")}
      leading={<IconTile icon={Fence} />}
      trailing={
        <Chip
          label={LEASE_STATUS_LABELS[parcel.leaseStatus]}
          tone={LEASE_STATUS_TONES[parcel.leaseStatus]}
        />
      }
      onPress={() =>
        navigation.navigate("Parcel", { projectId: parcel.projectId, parcelId: parcel.id })
      }
      className="py-2"
    />
  )
}
