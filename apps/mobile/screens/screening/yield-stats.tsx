import type { ReactNode } from "react"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Stat } from "@/components/ui/stat"
import { useUnitSystem } from "@/hooks/use-workspace"
import { getAreaQuantity, getCapacityQuantity } from "@/lib/units"

interface YieldStatsProps {
  /** Null while they are being computed. */
  figures: { buildableHa: number; capacityMw: number } | null
  isUpperBound: boolean
}

/** The buildable area and the estimated capacity, as two cells of a row. */
export function YieldStats({ figures, isUpperBound }: YieldStatsProps): ReactNode {
  const unitSystem = useUnitSystem()
  if (!figures) {
    return (
      <SkeletonGroup className="h-13 flex-row items-center">
        <Skeleton className="h-10 w-20" />
        <Skeleton className="h-10 w-20" />
      </SkeletonGroup>
    )
  }
  const area = getAreaQuantity(figures.buildableHa, unitSystem)
  const capacity = getCapacityQuantity(figures.capacityMw)
  const prefix = isUpperBound && figures.capacityMw > 0 ? "≤" : ""
  return (
    <>
      <Stat label="Buildable" value={prefix + area.value} unit={area.unit} className="flex-1" />
      <Stat
        label="Estimate"
        value={prefix + capacity.value}
        unit={capacity.unit}
        className="flex-1"
      />
    </>
  )
}
