import { expect, test } from "vitest"
import { measurePoints } from "./measurement"

// At the equator, 0.01° is 1,113.2 m of longitude and 1,105.7 m of latitude.
const southWest = { longitude: 0, latitude: 0 }
const southEast = { longitude: 0.01, latitude: 0 }
const northEast = { longitude: 0.01, latitude: 0.01 }
const northWest = { longitude: 0, latitude: 0.01 }

test("measures a path without closing it", () => {
  expect(measurePoints("distance", [southWest, southEast, northEast]).lengthM).toBeCloseTo(
    2218.9,
    0,
  )
})

test("measures the area and the closed perimeter of an outline", () => {
  expect(measurePoints("area", [southWest, southEast, northEast, northWest])).toMatchObject({
    lengthM: expect.closeTo(4437.9, 0),
    areaHa: expect.closeTo(123.09, 1),
  })
})

test("gives no area for an outline that crosses itself", () => {
  expect(measurePoints("area", [southWest, northEast, southEast, northWest])).toMatchObject({
    areaHa: null,
    problem: { kind: "self_intersection" },
  })
})

test("measures no points as zero length", () => {
  expect(measurePoints("area", []).lengthM).toBe(0)
})
