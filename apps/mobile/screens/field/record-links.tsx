import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { ISSUE_STATUS_LABELS } from "@acrewatt/domain/issues/issue"
import { getParcelTitle } from "@acrewatt/domain/land/parcel"
import { ASSET_TYPE_LABELS } from "@acrewatt/domain/operation/asset"
import { StackActions, useNavigation } from "@react-navigation/native"
import FilePen from "lucide-react-native/icons/file-pen"
import Grid2x2 from "lucide-react-native/icons/grid-2x2"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Wrench from "lucide-react-native/icons/wrench"
import type { ReactNode } from "react"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"
import { useDocument } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"

interface RecordProps {
  record: RecordEntry
  timeZone: string
}

function LinkedRecordRow({ title, record, timeZone }: RecordProps & { title: string }): ReactNode {
  const navigation = useNavigation()
  return (
    <ListRow
      title={title}
      subtitle={`Filed on ${formatDate(toCalendarDate(record.createdAt, timeZone))}`}
      leading={<IconTile icon={FilePen} />}
      onPress={() =>
        navigation.dispatch(
          StackActions.push("Record", { projectId: record.projectId, recordId: record.id }),
        )
      }
    />
  )
}

/** The parcel, asset, issue, original and correction that a record is linked to. */
export function RecordLinks({
  record,
  correction,
  timeZone,
}: RecordProps & { correction: RecordEntry | undefined }): ReactNode {
  const { projectId } = record
  const navigation = useNavigation()
  const parcel = useDocument(projectId, "parcels", record.parcelId)
  const asset = useDocument(projectId, "assets", record.assetId)
  const issue = useDocument(projectId, "issues", record.id)
  const original = useDocument(projectId, "records", record.correctsRecordId)
  if (![parcel, asset, issue, original, correction].some(Boolean)) return null

  return (
    <Panel>
      {correction && (
        <LinkedRecordRow title="See the correction" record={correction} timeZone={timeZone} />
      )}
      {original && (
        <LinkedRecordRow title="See the original" record={original} timeZone={timeZone} />
      )}
      {issue && (
        <ListRow
          title={issue.title}
          subtitle={`Issue · ${ISSUE_STATUS_LABELS[issue.status]}`}
          leading={<IconTile icon={TriangleAlert} />}
          onPress={() => navigation.navigate("Issue", { projectId, issueId: issue.id })}
        />
      )}
      {asset && (
        <ListRow
          title={asset.label}
          subtitle={ASSET_TYPE_LABELS[asset.type]}
          leading={<IconTile icon={Wrench} />}
          onPress={() => navigation.navigate("Asset", { projectId, assetId: asset.id })}
        />
      )}
      {parcel && (
        <ListRow
          title={getParcelTitle(parcel)}
          subtitle={parcel.ownerRef}
          leading={<IconTile icon={Grid2x2} />}
          onPress={() => navigation.navigate("Parcel", { projectId, parcelId: parcel.id })}
        />
      )}
    </Panel>
  )
}
