import { expect, test } from "vitest"
import { formatDayTitle, formatSiteTime } from "./format-date"

test.each([
  ["2025-03-10", "Today"],
  ["2025-03-09", "Yesterday"],
  ["2025-03-03", "Monday 3 Mar 2025"],
])("titles %s as %s", (date, expectedTitle) => {
  expect(formatDayTitle(date, "2025-03-10")).toBe(expectedTitle)
})

test("shows the time in the project's time zone", () => {
  expect(formatSiteTime(Date.parse("2027-01-08T00:30+13:00"), "Pacific/Auckland")).toBe("00:30")
})
