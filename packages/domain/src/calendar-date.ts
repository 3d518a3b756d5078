import { tz } from "@date-fns/tz"
import { format } from "date-fns"
import { millisecondsInDay } from "date-fns/constants"

/** A date with no time or zone, as `YYYY-MM-DD`. It is the same date for every viewer. */
export type CalendarDate = string

export const CALENDAR_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/

export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10)
}

/** Returns the date on which `epochMs` falls in the IANA zone `timeZone`. */
export function toCalendarDate(epochMs: number, timeZone: string): CalendarDate {
  return format(epochMs, "yyyy-MM-dd", { in: tz(timeZone) })
}
