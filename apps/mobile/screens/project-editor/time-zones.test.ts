import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import { expect, test } from "vitest"
import { formatTimeZone, listNearbyTimeZones } from "./time-zones"

test("finds one time zone far from a border", () => {
  expect(listNearbyTimeZones(getBoundingBoxPolygon([-98.4, 41.1, -98.3, 41.2]))).toEqual([
    "America/Chicago",
  ])
})

test("offers the neighbouring time zone near a border", () => {
  const timeZones = listNearbyTimeZones(getBoundingBoxPolygon([-7.05, 38.85, -7, 38.9]))

  expect(new Set(timeZones)).toEqual(new Set(["Europe/Madrid", "Europe/Lisbon"]))
})

test.each([
  ["America/Los_Angeles", "Los Angeles"],
  ["Etc/GMT+5", "UTC−5"],
])("shows %s as %s", (timeZone, expectedName) => {
  expect(formatTimeZone(timeZone)).toBe(expectedName)
})
