import { expect, test } from "vitest"
import { formatDayCount } from "./portfolio-display"

test.each([
  [1, "1 day"],
  [60, "60 days"],
  [61, "2 months"],
  [480, "16 months"],
  [731, "2 years"],
])("%i days are shown as %s", (dayCount, expectedText) => {
  expect(formatDayCount(dayCount)).toBe(expectedText)
})
