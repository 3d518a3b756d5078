// A report is read in other years and time zones, so dates have a year and times are those on site.
import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { tz } from "@date-fns/tz"
import { format, parseISO } from "date-fns"

const DATE_PATTERN = "d MMM yyyy"

export function formatCalendarDate(date: CalendarDate): string {
  return format(parseISO(date), DATE_PATTERN)
}

export function formatSiteDate(epochMs: number, timeZone: string): string {
  return format(epochMs, DATE_PATTERN, { in: tz(timeZone) })
}

export function formatSiteDateTime(epochMs: number, timeZone: string): string {
  return format(epochMs, `${DATE_PATTERN}, HH:mm`, { in: tz(timeZone) })
}
