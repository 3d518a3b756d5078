import { type CalendarDate, shiftDate } from "@acrewatt/domain/calendar-date"
import type { Asset } from "@acrewatt/domain/operation/asset"
import { type DateRange, listDates } from "@acrewatt/domain/operation/date-range"
import type { Metric } from "@acrewatt/domain/operation/metric"
import {
  getRecentDailyEnergy,
  RECENT_DAY_COUNT,
  listLastReadingDates,
  OUTPUT_METRICS,
} from "@acrewatt/domain/operation/reading-summary"
import { daysInWeek } from "date-fns/constants"

/** Returns the last date that `metric` can be charted for in each year, in ascending order. */
export function listLastChartDates(asset: Asset, metric: Metric): CalendarDate[] {
  return listLastReadingDates([asset], metric === "energy" ? OUTPUT_METRICS : [metric])
}

/** Returns the shortest range, up to `RECENT_DAY_COUNT`, that contains the asset's recent output. */
export function getDefaultDayCount(asset: Asset): number {
  const dates = Object.keys(getRecentDailyEnergy(asset)).sort()
  const [firstDate, lastDate] = [dates[0], dates.at(-1)]
  if (!firstDate || !lastDate || lastDate >= shiftDate(firstDate, daysInWeek))
    return RECENT_DAY_COUNT
  return dates.length === 1 && listLastChartDates(asset, "power").length > 0 ? 1 : daysInWeek
}

function isInSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4)
}

/** Returns the end of the range before `dateRange`, skipping years with no readings. */
export function getPreviousEndDate(
  { startDate }: DateRange,
  lastDates: CalendarDate[],
): CalendarDate | undefined {
  const endDate = shiftDate(startDate, -1)
  const mayHaveReadings = lastDates.some((date) => date >= endDate && isInSameYear(date, endDate))
  return mayHaveReadings ? endDate : lastDates.filter((date) => date < endDate).at(-1)
}

/** Returns the end of the range after `dateRange`, skipping years with no readings. */
export function getNextEndDate(
  dateRange: DateRange,
  lastDates: CalendarDate[],
): CalendarDate | undefined {
  const endDate = shiftDate(dateRange.endDate, listDates(dateRange).length)
  const laterDates = lastDates.filter((date) => date > dateRange.endDate)
  const mayHaveReadings = laterDates.some((date) => date >= endDate && isInSameYear(date, endDate))
  return mayHaveReadings
    ? endDate
    : (laterDates.filter((date) => date < endDate).at(-1) ?? laterDates[0])
}
