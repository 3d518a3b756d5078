import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { getParcelTitle, type Parcel } from "@acrewatt/domain/land/parcel"
import UserCheck from "lucide-react-native/icons/user-check"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ParcelChips, ParcelRow } from "@/components/land/parcel-row"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useAssigneeName } from "@/components/work/use-assignee-name"
import type { Selection } from "@/hooks/use-selection"
import { useUnitSystem } from "@/hooks/use-workspace"
import {
  getCapacityQuantity,
  getDistanceQuantity,
  type Quantity,
  type UnitSystem,
} from "@/lib/units"
import type { ParcelItem } from "./parcel-order"

function getFigure({ capacity, distanceM }: ParcelItem, unitSystem: UnitSystem): Quantity | null {
  if (distanceM === 0) return { value: "Here", unit: "" }
  if (distanceM !== undefined) return getDistanceQuantity(distanceM, unitSystem)
  return capacity?.addedMw
    ? { value: `+${getCapacityQuantity(capacity.addedMw).value}`, unit: "MW" }
    : null
}

/** The icon keeps the assignee from reading as a second landowner. */
function OwnerAndAssignee({ parcel }: { parcel: Parcel }): ReactNode {
  const assigneeName = useAssigneeName(parcel.assigneeId)
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {parcel.ownerRef ? (
        <Text variant="secondary" numberOfLines={1} className="max-w-full">
          {parcel.ownerRef}
        </Text>
      ) : null}
      <View className="max-w-full flex-row items-center gap-1">
        <Icon as={UserCheck} size={13} className="text-muted-foreground" />
        <Text variant="caption" numberOfLines={1} className="shrink">
          {assigneeName}
        </Text>
      </View>
    </View>
  )
}

interface ParcelListRowProps {
  item: ParcelItem
  today: CalendarDate
  selection: Selection
}

export function ParcelListRow({ item, today, selection }: ParcelListRowProps): ReactNode {
  const { parcel } = item
  const figure = getFigure(item, useUnitSystem())
  const trailing = figure && (
    <View className="items-end">
      <Text className="text-lg leading-6 font-bold tabular-nums">{figure.value}</Text>
      <Text variant="caption">{figure.unit}</Text>
    </View>
  )

  if (!selection.ids)
    return (
      <ParcelRow parcel={parcel} today={today} trailing={trailing}>
        <OwnerAndAssignee parcel={parcel} />
      </ParcelRow>
    )
  return (
    <CheckRow
      title={getParcelTitle(parcel)}
      trailing={trailing}
      isChecked={selection.ids.has(parcel.id)}
      onChange={(isChecked) => selection.setSelected([parcel.id], isChecked)}
    >
      <OwnerAndAssignee parcel={parcel} />
      <ParcelChips parcel={parcel} today={today} />
    </CheckRow>
  )
}
