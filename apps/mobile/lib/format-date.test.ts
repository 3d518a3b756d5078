import { expect, test } from "vitest"
import { formatSiteTime } from "./format-date"

test("shows the time in the project's time zone", () => {
  expect(formatSiteTime(Date.parse("2027-01-08T00:30+13:00"), "Pacific/Auckland")).toBe("00:30")
})
