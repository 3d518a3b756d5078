import { expect, test } from "vitest"
import { formatArea, formatDistance, formatPower } from "./units"

test("keeps every digit of a rated power", () => {
  expect(formatPower(2050)).toBe("2.05 MW")
})

test.each([
  [28.14, "metric", "28.1 ha"],
  [164.4, "metric", "164 ha"],
  [64.75, "us", "160 ac"],
] as const)("formats %d ha in %s units as %s", (areaHa, unitSystem, expected) => {
  expect(formatArea(areaHa, unitSystem)).toBe(expected)
})

test.each([
  [420, "metric", "420 m"],
  [4200, "metric", "4.2 km"],
  [30.48, "us", "100 ft"],
  [3218.7, "us", "2 mi"],
] as const)("formats %d m in %s units as %s", (distanceM, unitSystem, expected) => {
  expect(formatDistance(distanceM, unitSystem)).toBe(expected)
})
