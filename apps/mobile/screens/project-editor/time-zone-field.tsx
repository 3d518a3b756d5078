import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { uniq } from "es-toolkit"
import type { ReactNode } from "react"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills } from "@/components/ui/pills"
import { formatTimeZone, listNearbyTimeZones } from "./time-zones"

interface TimeZoneFieldProps {
  boundary: AreaGeometry
  timeZone: string
  onChange: (timeZone: string) => void
}

export function TimeZoneField({ boundary, timeZone, onChange }: TimeZoneFieldProps): ReactNode {
  const options = uniq([...listNearbyTimeZones(boundary), timeZone]).map((value) => ({
    value,
    label: formatTimeZone(value),
  }))
  return (
    <FormField label="Time zone" hint="Reports and readings are dated in this time zone.">
      <ChoicePills label="Time zone" options={options} value={timeZone} onChange={onChange} />
    </FormField>
  )
}
