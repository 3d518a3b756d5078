import type { Parcel } from "@acrewatt/domain/land/parcel"
import { listSameOwnerParcels } from "@acrewatt/domain/land/update-lease"
import { sortByLabel } from "@acrewatt/domain/sort-by-keys"
import type { ReactNode } from "react"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useActor } from "@/hooks/use-access"
import { useDocuments } from "@/hooks/use-documents"
import { formatCount } from "@/lib/format-number"

export function useSameOwnerParcels(parcel: Parcel): Parcel[] {
  return listSameOwnerParcels(useDocuments(parcel.projectId, "parcels"), parcel, useActor())
}

interface SameOwnerOptionProps {
  parcels: Parcel[]
  fieldName: "status" | "contact"
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  className?: string
}

/** Offers to repeat a change on the landowner's other `parcels`. */
export function SameOwnerOption({
  parcels,
  fieldName,
  className,
  ...rowProps
}: SameOwnerOptionProps): ReactNode {
  if (parcels.length === 0) return null
  const sortedParcels = sortByLabel(parcels, ({ parcelNumber }) => parcelNumber)
  return (
    <Panel className={className}>
      <CheckRow
        title={`Same ${fieldName} for this owner's other ${parcels.length === 1 ? "parcel" : formatCount(parcels.length, "parcel")}`}
        {...rowProps}
      >
        <Text variant="secondary" numberOfLines={2}>
          {sortedParcels.map(({ parcelNumber }) => parcelNumber).join(", ")}
        </Text>
      </CheckRow>
    </Panel>
  )
}
