import { expect, test } from "vitest"
import { getLastFlightDates, isFlightDue } from "./flight-schedule"

test("takes each asset's last date from the flights that have an image of it", () => {
  const flights = [
    { flownAt: "2025-06-01", mediaIds: ["june-t1", "june-overview"] },
    { flownAt: "2025-01-01", mediaIds: ["january-t1", "january-t2"] },
  ]
  const images = [
    { id: "june-t1", ownerType: "asset", ownerId: "t1" },
    { id: "june-overview", ownerType: "project", ownerId: "project" },
    { id: "january-t1", ownerType: "asset", ownerId: "t1" },
    { id: "january-t2", ownerType: "asset", ownerId: "t2" },
  ]

  expect(Object.fromEntries(getLastFlightDates(flights, images))).toEqual({
    t1: "2025-06-01",
    t2: "2025-01-01",
  })
})

test.each([
  ["is not due the day before the interval ends", "2025-01-02", 30, false],
  ["is due on the day that the interval ends", "2025-01-01", 30, true],
  ["is due when it was never flown", undefined, 30, true],
  ["is not due when the project has no interval", undefined, null, false],
])("an asset %s", (_, lastFlightDate, intervalDays, expected) => {
  expect(isFlightDue(lastFlightDate, intervalDays, "2025-01-31")).toBe(expected)
})
