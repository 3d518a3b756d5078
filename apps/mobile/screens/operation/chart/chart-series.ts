import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { DailyAggregates } from "@acrewatt/domain/operation/daily-aggregate"
import { type DateRange, listDates } from "@acrewatt/domain/operation/date-range"
import type { Metric } from "@acrewatt/domain/operation/metric"
import { getEndTime, isSpotReading, type Reading } from "@acrewatt/domain/operation/reading"
import { decodeMonthValues } from "@acrewatt/domain/operation/reading-block"
import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import { millisecondsInHour } from "date-fns/constants"
import type { ChartPoint } from "@/components/charts/chart-geometry"
import { formatNumber } from "@/lib/format-number"
import type { PeriodBlocks } from "@/sync/reading-downloads"

/** Below the 23 hours of the shortest day, a day's readings are incomplete. */
const MIN_FULL_DAY_HOURS = 22.5

export function buildDailySeries(
  dailyValues: DailyAggregates,
  dateRange: DateRange,
): (ChartPoint & { date: CalendarDate })[] {
  return listDates(dateRange).map((date, x) => {
    const [value = null, coveredHours = 0] = dailyValues[date] ?? []
    const isPartial = coveredHours > 0 && coveredHours < MIN_FULL_DAY_HOURS
    return { x, date, value, note: isPartial ? `in ${formatNumber(coveredHours, 1)} h` : undefined }
  })
}

/** Returns every reading of `date` at its epoch time, from midnight to midnight, with the gaps. */
export function buildIntradaySeries(
  monthBlocks: PeriodBlocks | undefined,
  { metric, date, timeZone }: { metric: Metric; date: CalendarDate; timeZone: string },
): ChartPoint[] {
  const clock = getZoneClock(timeZone)
  const listDayReadings = (name: Metric): Reading[] =>
    decodeMonthValues(monthBlocks?.valuesByMetric[name]).filter(
      ({ at }) => clock.getDate(at) === date,
    )
  const storedReadings = listDayReadings(metric)
  const needsPower = metric === "energy" && storedReadings.length === 0
  const readings = needsPower ? toEnergyReadings(listDayReadings("power")) : storedReadings

  const points: ChartPoint[] = []
  let coveredUntil = clock.getDayStart(date)
  for (const reading of readings) {
    if (reading.at > coveredUntil) points.push({ x: coveredUntil + 1, value: null })
    points.push({ x: reading.at, value: reading.value })
    coveredUntil = Math.max(coveredUntil, getEndTime(reading))
  }
  return [...points, { x: clock.getDayStart(date) + clock.getDayDurationMs(date), value: null }]
}

function toEnergyReadings(powerReadings: Reading[]): Reading[] {
  return powerReadings
    .filter((reading) => !isSpotReading(reading))
    .map((reading) => ({
      ...reading,
      value: (reading.value * reading.durationMs) / millisecondsInHour,
    }))
}
