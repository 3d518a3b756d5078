import { formatNumber } from "@/lib/format-number"
import { METRES_PER_FOOT, METRES_PER_MILE, type UnitSystem } from "@/lib/units"

const MAX_WIDTH = 96

const SCALE_UNITS = {
  metric: { short: { symbol: "m", lengthM: 1 }, long: { symbol: "km", lengthM: 1000 } },
  us: {
    short: { symbol: "ft", lengthM: METRES_PER_FOOT },
    long: { symbol: "mi", lengthM: METRES_PER_MILE },
  },
}

/** Returns the longest round distance that fits the scale bar, and its width in points. */
export function getMapScale(
  metresPerPoint: number,
  unitSystem: UnitSystem,
): { label: string; width: number } {
  const { short, long } = SCALE_UNITS[unitSystem]
  const maxLengthM = MAX_WIDTH * metresPerPoint
  const unit = maxLengthM >= long.lengthM ? long : short
  const maxValue = maxLengthM / unit.lengthM
  const magnitude = 10 ** Math.floor(Math.log10(maxValue))
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1)
  return {
    label: `${formatNumber(value, 1)} ${unit.symbol}`,
    width: (MAX_WIDTH * value) / maxValue,
  }
}
