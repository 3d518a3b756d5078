import {
  type Asset,
  ASSET_TYPE_LABELS,
  type AssetHealth,
  type AssetType,
} from "@acrewatt/domain/operation/asset"
import type { DateRange } from "@acrewatt/domain/operation/date-range"
import {
  type Metric,
  METRIC_DEFINITIONS,
  METRICS,
  type MetricUnit,
} from "@acrewatt/domain/operation/metric"
import { tz } from "@date-fns/tz"
import { format } from "date-fns"
import type { LucideIcon } from "lucide-react-native"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Eye from "lucide-react-native/icons/eye"
import PowerOff from "lucide-react-native/icons/power-off"
import RadioTower from "lucide-react-native/icons/radio-tower"
import Sun from "lucide-react-native/icons/sun"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Wind from "lucide-react-native/icons/wind"
import Zap from "lucide-react-native/icons/zap"
import { formatDate } from "@/lib/format-date"
import { formatNumber } from "@/lib/format-number"
import { formatCapacity, type Quantity, type UnitSystem } from "@/lib/units"

export const ASSET_TYPE_ICONS: Record<AssetType, LucideIcon> = {
  turbine: Wind,
  inverter_block: Sun,
  substation: Zap,
  met_mast: RadioTower,
}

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

export function formatPower(powerKw: number): string {
  return Math.abs(powerKw) < 1000
    ? `${formatNumber(powerKw, 1)} kW`
    : formatCapacity(powerKw / 1000)
}

export function getEnergyQuantity(energyKwh: number): Quantity {
  if (Math.abs(energyKwh) < 10_000) return { value: formatNumber(energyKwh), unit: "kWh" }
  return { value: formatNumber(energyKwh / 1000, energyKwh < 100_000 ? 1 : 0), unit: "MWh" }
}

export function formatEnergy(energyKwh: number): string {
  const { value, unit } = getEnergyQuantity(energyKwh)
  return `${value} ${unit}`
}

export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`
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

/** Readings and flights are shown on the plant's clock, wherever the viewer is. */
export function formatPlantTime(epochMs: number, timeZone: string): string {
  return format(epochMs, "HH:mm", { in: tz(timeZone) })
}

export function describeDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? `on ${formatDate(endDate)}`
    : `from ${formatDate(startDate)} to ${formatDate(endDate)}`
}
