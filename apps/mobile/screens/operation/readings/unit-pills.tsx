import { type Metric, METRIC_DEFINITIONS, type MetricUnit } from "@acrewatt/domain/operation/metric"
import type { ReactNode } from "react"
import { ChoicePills } from "@/components/ui/pills"

interface UnitPillsProps {
  label: string
  metric: Metric
  value: MetricUnit | null
  onChange: (unit: MetricUnit) => void
}

export function UnitPills({ label, metric, value, onChange }: UnitPillsProps): ReactNode {
  const { units } = METRIC_DEFINITIONS[metric]
  return (
    <ChoicePills
      label={label}
      options={units.map(({ symbol }) => ({ value: symbol, label: symbol }))}
      value={value?.symbol}
      onChange={(symbol) => onChange(units.find((unit) => unit.symbol === symbol) ?? units[0])}
    />
  )
}
