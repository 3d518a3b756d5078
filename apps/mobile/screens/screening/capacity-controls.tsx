import { getTipHeightM } from "@acrewatt/domain/screening/default-settings"
import {
  ARRAY_TYPE_LABELS,
  getTurbineSpacingM,
  type SolarSettings,
  type WindSettings,
} from "@acrewatt/domain/screening/screening-settings"
import { TURBINE_POSITIONS_MESSAGE } from "@acrewatt/domain/screening/site-analysis"
import { SOLAR_DENSITY_MW_PER_HA } from "@acrewatt/geo/screening/capacity"
import type { ReactNode } from "react"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatNumber } from "@/lib/format-number"
import { formatArea, formatDistance } from "@/lib/units"
import { StepperRow } from "./stepper-row"

const TURBINE_FIELDS = [
  { key: "ratedPowerMw", label: "Rated power", unit: "MW", min: 0.5, max: 20, step: 0.5 },
  { key: "rotorDiameterM", label: "Rotor diameter", unit: "m", min: 40, max: 300, step: 5 },
  { key: "hubHeightM", label: "Hub height", unit: "m", min: 30, max: 250, step: 5 },
  { key: "spacingRotorDiameters", label: "Spacing", unit: "× D", min: 2, max: 12, step: 0.5 },
] as const

interface TurbineControlsProps {
  wind: WindSettings
  onChange: (changes: Partial<WindSettings>) => void
}

export function TurbineControls({ wind, onChange }: TurbineControlsProps): ReactNode {
  const unitSystem = useUnitSystem()
  const descriptions: Partial<Record<keyof WindSettings, string>> = {
    hubHeightM: `Tip at ${formatDistance(getTipHeightM(wind), unitSystem)}`,
    spacingRotorDiameters: `${formatDistance(getTurbineSpacingM(wind), unitSystem)} apart`,
  }
  return (
    <Section title="Turbines" className="gap-0">
      {TURBINE_FIELDS.map(({ key, ...field }) => (
        <StepperRow
          key={key}
          {...field}
          description={descriptions[key]}
          value={wind[key]}
          onChange={(value) => onChange({ [key]: value })}
        />
      ))}
      <Text variant="secondary" className="mt-2">
        The estimate is the number of towers that fit on buildable land at this spacing, times the
        rated power. {TURBINE_POSITIONS_MESSAGE}
      </Text>
    </Section>
  )
}

interface ArrayControlsProps {
  solar: SolarSettings
  onChange: (changes: Partial<SolarSettings>) => void
}

export function ArrayControls({ solar, onChange }: ArrayControlsProps): ReactNode {
  const areaPerMw = formatArea(1 / SOLAR_DENSITY_MW_PER_HA[solar.arrayType], useUnitSystem())
  return (
    <Section title="Array">
      <ChoicePills
        label="Array type"
        options={toPillOptions(ARRAY_TYPE_LABELS)}
        value={solar.arrayType}
        onChange={(arrayType) => onChange({ arrayType })}
      />
      <Text variant="secondary">
        {`The estimate takes ${formatNumber(SOLAR_DENSITY_MW_PER_HA[solar.arrayType], 2)} MWdc per buildable hectare, or ${areaPerMw} per MW: Berkeley Lab's figure for US plants built in 2019.`}
      </Text>
    </Section>
  )
}
