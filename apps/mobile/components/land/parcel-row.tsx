import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { getParcelTitle, LEASE_STATUS_LABELS, type Parcel } from "@acrewatt/domain/land/parcel"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { OutlineThumbnail } from "@/components/outline-thumbnail"
import { SyncBadge } from "@/components/sync-badge"
import { Chip } from "@/components/ui/chip"
import { ListRow, type ListRowProps } from "@/components/ui/list-row"
import { DueChip } from "@/components/work/due-chip"
import { LEASE_STATUS_TONES } from "@/lib/tones"

interface ParcelChipsProps {
  parcel: Pick<Parcel, "id" | "projectId" | "leaseStatus" | "followUpDate">
  today: CalendarDate
}

export function ParcelChips({ parcel, today }: ParcelChipsProps): ReactNode {
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Chip
        label={LEASE_STATUS_LABELS[parcel.leaseStatus]}
        tone={LEASE_STATUS_TONES[parcel.leaseStatus]}
      />
      <DueChip prefix="Follow up" date={parcel.followUpDate} today={today} />
      <SyncBadge projectId={parcel.projectId} collection="parcels" id={parcel.id} />
    </View>
  )
}

interface ParcelRowProps extends Pick<ListRowProps, "subtitle" | "trailing" | "children"> {
  parcel: Parcel
  today: CalendarDate
}

export function ParcelRow({
  parcel,
  today,
  subtitle,
  trailing,
  children,
}: ParcelRowProps): ReactNode {
  const navigation = useNavigation()
  return (
    <ListRow
      title={getParcelTitle(parcel)}
      subtitle={subtitle}
      leading={
        <OutlineThumbnail
          geometry={parcel.geometry}
          size={44}
          tone={LEASE_STATUS_TONES[parcel.leaseStatus]}
        />
      }
      trailing={trailing}
      onPress={() =>
        navigation.navigate("Parcel", { projectId: parcel.projectId, parcelId: parcel.id })
      }
    >
      {children}
      <ParcelChips parcel={parcel} today={today} />
    </ListRow>
  )
}
