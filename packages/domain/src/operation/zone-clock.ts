import { tzOffset } from "@date-fns/tz"
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants"
import { memoize } from "es-toolkit"
import type { CalendarDate } from "../calendar-date"

/** Conversions for one time zone that are fast enough to run for every reading. */
interface ZoneClock {
  /**
   * Returns the instants at which clocks show `wallTimeMs` (a local time encoded as if it were UTC),
   * earliest first: none in the hour that daylight saving skips, and two in the hour it repeats.
   */
  listInstants: (wallTimeMs: number) => number[]
  getDate: (epochMs: number) => CalendarDate
  getDayStart: (date: CalendarDate) => number
  /** 23 or 25 hours on the day of a daylight-saving change. */
  getDayDurationMs: (date: CalendarDate) => number
}

/** `timeZone` is an IANA zone or a fixed offset such as `-06:00`. */
export const getZoneClock = memoize((timeZone: string): ZoneClock => {
  const getExactOffsetMs = (epochMs: number): number =>
    tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute
  const getMidnightOffsetMs = memoize((dayIndex: number) =>
    getExactOffsetMs(dayIndex * millisecondsInDay),
  )
  const formatDayIndex = memoize((dayIndex: number) =>
    new Date(dayIndex * millisecondsInDay).toISOString().slice(0, 10),
  )

  /** An `Intl` look-up is slow, so it runs once a day except on a day when the offset changes. */
  function getOffsetMs(epochMs: number): number {
    const dayIndex = Math.floor(epochMs / millisecondsInDay)
    const offsetMs = getMidnightOffsetMs(dayIndex)
    return offsetMs === getMidnightOffsetMs(dayIndex + 1) ? offsetMs : getExactOffsetMs(epochMs)
  }

  function listInstants(wallTimeMs: number): number[] {
    const earlierOffsetMs = getOffsetMs(wallTimeMs - millisecondsInDay)
    const laterOffsetMs = getOffsetMs(wallTimeMs + millisecondsInDay)
    if (earlierOffsetMs === laterOffsetMs) return [wallTimeMs - earlierOffsetMs]
    return [wallTimeMs - earlierOffsetMs, wallTimeMs - laterOffsetMs].filter(
      (epochMs) => epochMs + getOffsetMs(epochMs) === wallTimeMs,
    )
  }

  function getMidnight(wallTimeMs: number): number {
    // Where daylight saving skips midnight, as in Chile, the day starts at 01:00.
    return Math.min(...listInstants(wallTimeMs), ...listInstants(wallTimeMs + millisecondsInHour))
  }

  return {
    listInstants,
    getDate: (epochMs) =>
      formatDayIndex(Math.floor((epochMs + getOffsetMs(epochMs)) / millisecondsInDay)),
    getDayStart: (date) => getMidnight(Date.parse(date)),
    getDayDurationMs: (date) =>
      getMidnight(Date.parse(date) + millisecondsInDay) - getMidnight(Date.parse(date)),
  }
})

export function isValidTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)))
}
