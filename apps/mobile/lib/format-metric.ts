import type { MetricKey } from "@acrewatt/domain/screening/candidate-site"
import { formatNumber } from "./format-number"
import { METRES_PER_MILE, type UnitSystem } from "./units"

interface MetricUnit {
  symbol: string
  fractionDigitCount: number
  /** The shown value divided by the stored value. */
  factor: number
}

const METRIC_UNITS: Record<MetricKey, MetricUnit> = {
  windSpeedMs: { symbol: "m/s", fractionDigitCount: 1, factor: 1 },
  irradianceKwhM2: { symbol: "kWh/m²", fractionDigitCount: 0, factor: 1 },
  slopePct: { symbol: "%", fractionDigitCount: 1, factor: 1 },
  gridDistanceKm: { symbol: "km", fractionDigitCount: 1, factor: 1 },
  protectedOverlapPct: { symbol: "%", fractionDigitCount: 1, factor: 1 },
  dwellingsWithin500m: { symbol: "", fractionDigitCount: 0, factor: 1 },
}

/** The trade states wind speed and irradiance in metric units in the US too. */
export function getMetricUnit(key: MetricKey, unitSystem: UnitSystem): MetricUnit {
  return key === "gridDistanceKm" && unitSystem === "us"
    ? { symbol: "mi", fractionDigitCount: 1, factor: 1000 / METRES_PER_MILE }
    : METRIC_UNITS[key]
}

export function formatMetric(key: MetricKey, value: number | null, unitSystem: UnitSystem): string {
  if (value === null) return "No data"
  const { symbol, fractionDigitCount, factor } = getMetricUnit(key, unitSystem)
  const text = formatNumber(value * factor, fractionDigitCount)
  return symbol === "%" ? `${text}%` : `${text} ${symbol}`.trim()
}
