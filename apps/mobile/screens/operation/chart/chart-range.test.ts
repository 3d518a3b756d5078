import { getRangeEndingOn } from "@acrewatt/domain/operation/date-range"
import { expect, test } from "vitest"
import { getDefaultDayCount, getNextEndDate, getPreviousEndDate } from "./chart-range"

const LAST_DATES = ["2014-04-06", "2025-01-20"]

test.each([
  ["power", ["2025-01-01"], 1],
  ["energy", ["2025-01-01"], 7],
  ["power", ["2025-01-01", "2025-01-07"], 7],
  ["power", ["2025-01-01", "2025-01-08"], 30],
])("the default range for %s on %j has %i days", (metric, dates, expected) => {
  const aggregates = Object.fromEntries(dates.map((date) => [date, [100, 24]]))
  const readingSummary = {
    lastDates: { [metric]: { 2025: dates.at(-1) } },
    recentValues: { [metric]: JSON.stringify(aggregates) },
  }

  expect(getDefaultDayCount({ readingSummary })).toBe(expected)
})

test.each([
  ["moves back by the length of the range", "2025-01-20", "2025-01-13"],
  ["skips years with no readings", "2025-01-06", "2014-04-06"],
  ["stops before the first year", "2014-01-05", undefined],
])("the previous week %s", (_, endDate, expected) => {
  expect(getPreviousEndDate(getRangeEndingOn(endDate, 7), LAST_DATES)).toBe(expected)
})

test.each([
  ["moves on by the length of the range", "2025-01-06", "2025-01-13"],
  ["ends at the last reading", "2025-01-18", "2025-01-20"],
  ["skips years with no readings", "2014-04-06", "2025-01-20"],
  ["stops after the last reading", "2025-01-20", undefined],
])("the next week %s", (_, endDate, expected) => {
  expect(getNextEndDate(getRangeEndingOn(endDate, 7), LAST_DATES)).toBe(expected)
})
