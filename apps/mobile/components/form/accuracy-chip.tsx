import type { RecordLocation } from "@acrewatt/domain/forms/field-record"
import type { ReactNode } from "react"
import { Chip } from "@/components/ui/chip"
import { useUnitSystem } from "@/hooks/use-workspace"
import { isAccurate } from "@/lib/location-tracker"
import { formatDistance, type UnitSystem } from "@/lib/units"

export function formatAccuracy(accuracyM: number | null, unitSystem: UnitSystem): string {
  return accuracyM === null ? "Accuracy unknown" : `± ${formatDistance(accuracyM, unitSystem)}`
}

export function AccuracyChip({ location }: { location: RecordLocation }): ReactNode {
  const unitSystem = useUnitSystem()
  if (location.source === "manual") return <Chip label="Manual pin" />
  return (
    <Chip
      label={formatAccuracy(location.accuracyM, unitSystem)}
      tone={isAccurate(location) ? "success" : "warning"}
    />
  )
}
