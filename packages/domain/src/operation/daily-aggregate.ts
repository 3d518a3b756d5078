import { millisecondsInHour } from "date-fns/constants"
import { groupBy, mapValues, meanBy, sumBy } from "es-toolkit"
import type { CalendarDate } from "../calendar-date"
import type { AssetType } from "./asset"
import { type Metric, roundReading } from "./metric"
import { getEndTime, isSpotReading, type Reading } from "./reading"
import { getZoneClock } from "./zone-clock"

/** `value` is the day's total for energy, and its time-weighted mean for other metrics. */
type DailyAggregate = [value: number, coveredHours: number]

/** A date with no readings is absent. */
export type DailyAggregates = Record<CalendarDate, DailyAggregate>

interface AggregationContext {
  metric: Metric
  assetType: AssetType
  timeZone: string
}

/** Output below this share of the day's peak is taken as dawn or dusk. */
const TWILIGHT_OUTPUT_RATIO = 0.15

/** Readings that run from dawn to dusk include at least these hours of the local day. */
const MIDDAY_START_MS = 11 * millisecondsInHour
const MIDDAY_END_MS = 14 * millisecondsInHour

/** Replaces the days of `period` (`YYYY` or `YYYY-MM`) with `replacement`. */
export function replacePeriod(
  aggregates: DailyAggregates,
  period: string,
  replacement: DailyAggregates,
): DailyAggregates {
  const otherDays = Object.entries(aggregates).filter(([date]) => !date.startsWith(period))
  return { ...Object.fromEntries(otherDays), ...replacement }
}

/** `readings` must be in time order. */
export function aggregateByDay(
  readings: Reading[],
  { metric, assetType, timeZone }: AggregationContext,
): DailyAggregates {
  const clock = getZoneClock(timeZone)
  const isSolarOutput =
    assetType === "inverter_block" && (metric === "power" || metric === "energy")

  return mapValues(
    groupBy(readings, ({ at }) => clock.getDate(at)),
    (dayReadings, date): DailyAggregate => {
      const intervals = dayReadings.filter((reading) => !isSpotReading(reading))
      if (intervals.length === 0)
        return [roundReading(meanBy(dayReadings, ({ value }) => value)), 0]

      const nightMs = isSolarOutput
        ? getUnreportedNightMs(intervals, clock.getDayStart(date), clock.getDayDurationMs(date))
        : 0
      const coveredMs = sumBy(intervals, ({ durationMs }) => durationMs) + nightMs
      const dayValue =
        metric === "energy"
          ? sumBy(intervals, ({ value }) => value)
          : sumBy(intervals, ({ value, durationMs }) => value * durationMs) / coveredMs
      return [roundReading(dayValue), roundReading(coveredMs / millisecondsInHour)]
    },
  )
}

/**
 * Many inverters log nothing at night. When a day's readings run from dawn to dusk, the rest of the
 * day had no output; treating it as missing would double the capacity factor.
 */
function getUnreportedNightMs(
  intervals: Reading[],
  dayStart: number,
  dayDurationMs: number,
): number {
  const [first] = intervals
  const last = intervals.at(-1)
  if (!first || !last) return 0
  if (first.at > dayStart + MIDDAY_START_MS || getEndTime(last) < dayStart + MIDDAY_END_MS) return 0
  const twilightOutput = Math.max(0, ...intervals.map(({ value }) => value)) * TWILIGHT_OUTPUT_RATIO
  if (first.value > twilightOutput || last.value > twilightOutput) return 0
  return Math.max(0, dayDurationMs - (getEndTime(last) - first.at))
}
