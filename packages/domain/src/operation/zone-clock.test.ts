import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { toCalendarDate } from "../calendar-date"
import { getZoneClock } from "./zone-clock"

const MS_PER_HOUR = 3_600_000

test.each(["America/Chicago", "Pacific/Auckland", "Asia/Kolkata", "-06:00"])(
  "gives the same dates as toCalendarDate through a year in %s",
  (timeZone) => {
    const instants = range(Date.parse("2025-01-01"), Date.parse("2026-01-01"), 11 * MS_PER_HOUR)

    expect(instants.map(getZoneClock(timeZone).getDate)).toEqual(
      instants.map((epochMs) => toCalendarDate(epochMs, timeZone)),
    )
  },
)

test("starts the day at 01:00 where daylight saving skips midnight", () => {
  expect(getZoneClock("America/Santiago").getDayStart("2024-09-08")).toBe(
    Date.parse("2024-09-08T01:00-03:00"),
  )
})
