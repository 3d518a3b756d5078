import { getParcelTitle, LEASE_STATUS_LABELS, type Parcel } from "@acrewatt/domain/land/parcel"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { ParcelStats } from "@/components/land/parcel-stats"
import { Chip } from "@/components/ui/chip"
import { Text } from "@/components/ui/text"
import { useAssignmentText } from "@/components/work/use-assignee-name"
import { useAccess } from "@/hooks/use-access"
import { formatDate } from "@/lib/format-date"
import { LEASE_STATUS_TONES } from "@/lib/tones"
import { PreviewPanel } from "./preview-panel"

export function ParcelPreview({
  parcel,
  onClose,
}: {
  parcel: Parcel
  onClose: () => void
}): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("addRecords")
  const assignmentText = useAssignmentText(parcel.assigneeId)
  const params = { projectId: parcel.projectId, parcelId: parcel.id }
  const subtitle = compact([
    assignmentText,
    parcel.followUpDate && `follow up on ${formatDate(parcel.followUpDate)}`,
  ]).join(" · ")

  return (
    <PreviewPanel
      collection="parcels"
      document={parcel}
      title={getParcelTitle(parcel)}
      subtitle={subtitle}
      status={
        <Chip
          label={LEASE_STATUS_LABELS[parcel.leaseStatus]}
          tone={LEASE_STATUS_TONES[parcel.leaseStatus]}
        />
      }
      onOpen={() => navigation.navigate("Parcel", params)}
      action={
        access.isAllowed && {
          label: "Log a visit",
          icon: Plus,
          onPress: () =>
            navigation.navigate("FormFill", { ...params, templateId: "landowner-visit" }),
        }
      }
      onClose={onClose}
    >
      {parcel.ownerRef ? <Text numberOfLines={1}>{`Owned by ${parcel.ownerRef}`}</Text> : null}
      <ParcelStats parcel={parcel} />
    </PreviewPanel>
  )
}
