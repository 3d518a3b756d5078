import { millisecondsInDay } from "date-fns/constants"
import { range, uniq } from "es-toolkit"
import { type CalendarDate, shiftDate } from "../calendar-date"

/** Both dates are included. */
export interface DateRange {
  startDate: CalendarDate
  endDate: CalendarDate
}

export function getRangeEndingOn(endDate: CalendarDate, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate }
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay + 1
  return range(0, dayCount).map((dayIndex) => shiftDate(startDate, dayIndex))
}

/** Returns the months that the range touches, as `YYYY-MM`. */
export function listMonths(dateRange: DateRange): string[] {
  return uniq(listDates(dateRange).map((date) => date.slice(0, 7)))
}

/** Returns the years that the range touches, as `YYYY`. */
export function listYears({ startDate, endDate }: DateRange): string[] {
  return range(Number(startDate.slice(0, 4)), Number(endDate.slice(0, 4)) + 1).map(String)
}
