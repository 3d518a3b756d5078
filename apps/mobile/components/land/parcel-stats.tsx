import type { Parcel } from "@acrewatt/domain/land/parcel"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Stat } from "@/components/ui/stat"
import { useDocuments } from "@/hooks/use-documents"
import { useParcelCapacities } from "@/hooks/use-lease-capacity"
import { useUnitSystem } from "@/hooks/use-workspace"
import { getAreaQuantity, getCapacityQuantity } from "@/lib/units"

function CapacityStats({ parcel }: { parcel: Parcel }): ReactNode {
  const unitSystem = useUnitSystem()
  const capacity = useParcelCapacities(parcel.projectId)?.get(parcel.id)

  if (!capacity) {
    return (
      <View className="grow-2">
        <SkeletonGroup>
          <Skeleton className="h-13" />
        </SkeletonGroup>
      </View>
    )
  }
  return (
    <>
      <Stat
        label="Buildable"
        {...getAreaQuantity(capacity.buildableHa, unitSystem)}
        className="grow"
      />
      {parcel.leaseStatus !== "signed" && (
        <Stat
          label="Adds (est.)"
          value={`+${getCapacityQuantity(capacity.addedMw).value}`}
          unit="MW"
          className="grow"
        />
      )}
    </>
  )
}

export function ParcelStats({ parcel }: { parcel: Parcel }): ReactNode {
  const unitSystem = useUnitSystem()
  const areaHa = useMemo(() => getAreaHa(parcel.geometry), [parcel.geometry])
  // Without a site, the buildable area is unknown, not 0.
  const hasSite = useDocuments(parcel.projectId, "sites").some(
    ({ status }) => status !== "rejected",
  )

  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      <Stat label="Area" {...getAreaQuantity(areaHa, unitSystem)} className="grow" />
      {hasSite && <CapacityStats parcel={parcel} />}
    </View>
  )
}
