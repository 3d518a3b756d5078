import { roundReading } from "@acrewatt/domain/operation/metric"
import type { Reading } from "@acrewatt/domain/operation/reading"

/** Energy per interval falls about as often as it rises. A meter's total falls only at a reset. */
const MIN_RISES_PER_FALL = 6

/** A lifetime total grows by less than this share of itself in one interval. */
const MAX_LIFETIME_GROWTH_RATIO = 0.02

const METER_HEADING_PATTERN = /total|meter|lifetime|cumul|counter|register/i

/**
 * Returns whether an energy column is a running total. Its assets are judged together, because the
 * meter of a stopped asset never rises. Where no value changes, only `heading` tells.
 */
export function isRunningTotal(readingsOfAssets: Reading[][], heading: string): boolean {
  const steps = readingsOfAssets.flatMap((readings) =>
    readings
      .slice(1)
      .map(({ value }, index) => ({ value, change: value - (readings[index]?.value ?? 0) })),
  )
  const riseCount = steps.filter(({ change }) => change > 0).length
  const fallCount = steps.filter(({ change }) => change < 0).length
  if (steps.length > 1 && riseCount + fallCount === 0) return METER_HEADING_PATTERN.test(heading)
  const isLifetimeTotal =
    steps.length > 1 &&
    steps.every(({ value, change }) => change >= 0 && change < value * MAX_LIFETIME_GROWTH_RATIO)
  return isLifetimeTotal || riseCount >= MIN_RISES_PER_FALL * Math.max(1, fallCount)
}

/** An interval has no known energy at a reset, before a gap, or where a meter that read 0 returns. */
export function toDifferences(totals: Reading[]): Reading[] {
  let lastNonZeroTotal = Infinity
  return totals.flatMap(({ at, durationMs, value }, index) => {
    const next = totals[index + 1]
    if (value !== 0) lastNonZeroTotal = value
    if (next?.at !== at + durationMs || next.value < value) return []
    if (value === 0 && next.value >= lastNonZeroTotal) return []
    return [{ at, durationMs, value: roundReading(next.value - value) }]
  })
}
