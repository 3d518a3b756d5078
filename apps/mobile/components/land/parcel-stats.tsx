import type { Parcel } from "@acrewatt/domain/land/parcel"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Stat } from "@/components/ui/stat"
import { useParcelCapacities } from "@/hooks/use-lease-capacity"
import { useUnitSystem } from "@/hooks/use-workspace"
import { getAreaQuantity, getCapacityQuantity } from "@/lib/units"

export function ParcelStats({ parcel }: { parcel: Parcel }): ReactNode {
  const unitSystem = useUnitSystem()
  const areaHa = useMemo(() => getAreaHa(parcel.geometry), [parcel.geometry])
  const capacity = useParcelCapacities(parcel.projectId)?.get(parcel.id)

  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      <Stat label="Area" {...getAreaQuantity(areaHa, unitSystem)} className="grow" />
      {capacity ? (
        <Stat
          label="Buildable"
          {...getAreaQuantity(capacity.buildableHa, unitSystem)}
          className="grow"
        />
      ) : (
        <View className="grow-2">
          <SkeletonGroup>
            <Skeleton className="h-13" />
          </SkeletonGroup>
        </View>
      )}
      {capacity && parcel.leaseStatus !== "signed" && (
        <Stat
          label="Adds (est.)"
          value={`+${getCapacityQuantity(capacity.addedMw).value}`}
          unit="MW"
          className="grow"
        />
      )}
    </View>
  )
}
