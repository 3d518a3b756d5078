import { getRangeEndingOn } from "@acrewatt/domain/operation/date-range"
import { expect, test } from "vitest"
import { getNextEndDate, getPreviousEndDate } from "./chart-range"

const LAST_DATES = ["2014-04-06", "2025-01-20"]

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
