import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { getParcelTitle } from "@acrewatt/domain/land/parcel"
import { compact } from "es-toolkit"
import truncate from "es-toolkit/compat/truncate"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ParcelChips, ParcelRow } from "@/components/land/parcel-row"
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

const MAX_OWNER_LABEL_LENGTH = 48

function getFigure({ capacity, distanceM }: ParcelItem, unitSystem: UnitSystem): Quantity | null {
  if (distanceM === 0) return { value: "Here", unit: "" }
  if (distanceM !== undefined) return getDistanceQuantity(distanceM, unitSystem)
  return capacity?.addedMw
    ? { value: `+${getCapacityQuantity(capacity.addedMw).value}`, unit: "MW" }
    : null
}

interface ParcelListRowProps {
  item: ParcelItem
  today: CalendarDate
  selection: Selection
}

export function ParcelListRow({ item, today, selection }: ParcelListRowProps): ReactNode {
  const { parcel } = item
  const figure = getFigure(item, useUnitSystem())
  const assigneeName = useAssigneeName(parcel.assigneeId)
  const subtitle = compact([
    truncate(parcel.ownerRef, { length: MAX_OWNER_LABEL_LENGTH }),
    assigneeName,
  ]).join(" · ")
  const trailing = figure && (
    <View className="items-end">
      <Text className="text-lg leading-6 font-bold tabular-nums">{figure.value}</Text>
      <Text variant="caption">{figure.unit}</Text>
    </View>
  )

  if (!selection.ids)
    return <ParcelRow parcel={parcel} today={today} subtitle={subtitle} trailing={trailing} />
  return (
    <CheckRow
      title={getParcelTitle(parcel)}
      subtitle={subtitle}
      trailing={trailing}
      isChecked={selection.ids.has(parcel.id)}
      onChange={(isChecked) => selection.setSelected([parcel.id], isChecked)}
    >
      <ParcelChips parcel={parcel} today={today} />
    </CheckRow>
  )
}
