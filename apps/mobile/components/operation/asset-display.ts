import { type Asset, ASSET_TYPE_LABELS, type AssetHealth } from "@acrewatt/domain/operation/asset"
import type { DateRange } from "@acrewatt/domain/operation/date-range"
import {
  type Metric,
  METRIC_DEFINITIONS,
  METRICS,
  type MetricUnit,
} from "@acrewatt/domain/operation/metric"
import type { LucideIcon } from "lucide-react-native"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Eye from "lucide-react-native/icons/eye"
import PowerOff from "lucide-react-native/icons/power-off"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { formatDate } from "@/lib/format-date"
import type { UnitSystem } from "@/lib/units"

export const ASSET_HEALTH_ICONS: Record<AssetHealth, LucideIcon> = {
  ok: CircleCheck,
  watch: Eye,
  fault: TriangleAlert,
  offline: PowerOff,
}

const US_UNIT_SYMBOLS = ["mph", "°F"]

/** Returns "Turbine T17" for a short code, and a descriptive label unchanged. */
export function getAssetTitle({ type, label }: Asset): string {
  const typeLabel = ASSET_TYPE_LABELS[type]
  const isCode = !label.includes(" ") && !label.toLowerCase().includes(typeLabel.toLowerCase())
  return isCode ? `${typeLabel} ${label}` : label
}

/** Returns the unit in which to show stored values of up to `maxValue`. */
export function getDisplayUnit(
  metric: Metric,
  maxValue: number,
  unitSystem: UnitSystem,
): MetricUnit {
  const { units } = METRIC_DEFINITIONS[metric]
  const isSuitable = ({ symbol }: MetricUnit): boolean =>
    symbol.startsWith("MW")
      ? maxValue >= 1000
      : unitSystem === "us" && US_UNIT_SYMBOLS.includes(symbol)
  return units.find(isSuitable) ?? units[0]
}

export const METRIC_OPTIONS = METRICS.map((value) => ({
  value,
  label: METRIC_DEFINITIONS[value].label,
}))

export function describeDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? `on ${formatDate(endDate)}`
    : `from ${formatDate(startDate)} to ${formatDate(endDate)}`
}
