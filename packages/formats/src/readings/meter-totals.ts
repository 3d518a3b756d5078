import { roundReading } from "@acrewatt/domain/operation/metric"
import type { Reading } from "@acrewatt/domain/operation/reading"
import { AmbiguousMappingError } from "./ambiguous-mapping-error"

/** Energy per interval falls about as often as it rises. A meter's total falls only at a reset. */
const MIN_RISES_PER_FALL = 6

/** A lifetime total grows by less than this share of itself in one interval. */
const MAX_LIFETIME_GROWTH_RATIO = 0.02

/**
 * Returns whether an energy column is a running total. Its assets are judged together, because the
 * meter of a stopped asset never rises. Throws `AmbiguousMappingError` if the values never fall and
 * rise too rarely: a stopped meter and a constant output give the same column.
 */
export function isRunningTotal(readingsOfAssets: Reading[][], heading: string): boolean {
  const steps = readingsOfAssets.flatMap((readings) =>
    readings
      .slice(1)
      .map(({ value }, index) => ({ value, change: value - (readings[index]?.value ?? 0) })),
  )
  const riseCount = steps.filter(({ change }) => change > 0).length
  const fallCount = steps.filter(({ change }) => change < 0).length
  if (riseCount >= MIN_RISES_PER_FALL * Math.max(1, fallCount)) return true
  if (fallCount > 0 || steps.every(({ value }) => value === 0)) return false
  const growsSlowly = steps.every(({ value, change }) => change < value * MAX_LIFETIME_GROWTH_RATIO)
  if (steps.length > 1 && riseCount > 0 && growsSlowly) return true
  throw new AmbiguousMappingError(
    "energyKind",
    `The values of “${heading}” never go down, so they could be either.`,
  )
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
