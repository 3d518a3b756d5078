import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { tz } from "@date-fns/tz"
import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isThisYear,
  parseISO,
} from "date-fns"

/** Returns "4 Jan" or "3 Mar 2025". An instant is shown in the device's time zone. */
export function formatDate(date: number | CalendarDate): string {
  const localDate = typeof date === "string" ? parseISO(date) : date
  return format(localDate, isThisYear(localDate) ? "d MMM" : "d MMM yyyy")
}

/** Returns "Today", "Yesterday" or "Monday 4 Jan". */
export function formatDayTitle(date: CalendarDate, today: CalendarDate): string {
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(date))
  if (dayCount === 0) return "Today"
  if (dayCount === 1) return "Yesterday"
  return `${format(parseISO(date), "EEEE")} ${formatDate(date)}`
}

function formatTime(epochMs: number): string {
  return format(epochMs, "HH:mm")
}

/** Returns the time in the project's `timeZone`, which is the same for every viewer. */
export function formatSiteTime(epochMs: number, timeZone: string): string {
  return format(epochMs, "HH:mm", { in: tz(timeZone) })
}

export function formatDateTime(epochMs: number): string {
  return `${formatDate(epochMs)}, ${formatTime(epochMs)}`
}

export function formatRelativeTime(epochMs: number, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, epochMs)
  if (minuteCount < 1) return "Just now"
  if (minuteCount < 60) return `${minuteCount} min ago`
  const dayCount = differenceInCalendarDays(nowMs, epochMs)
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`
  return dayCount === 1 ? "Yesterday" : formatDate(epochMs)
}
