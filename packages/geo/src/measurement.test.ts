import { expect, test } from "vitest"
import { getBoundingBoxPolygon } from "./bounding-box"
import { getAreaHa, getDistanceM, getLengthM } from "./measurement"
import { addHole, buildRectangle, joinPolygons, ORIGIN } from "./test-support/local-shapes"

test("measures an octant as an eighth of the WGS84 ellipsoid", () => {
  expect(getAreaHa(getBoundingBoxPolygon([0, 0, 90, 90]))).toBeCloseTo(51_006_562_172.4 / 8, 0)
})

test("subtracts a hole whose orientation equals the exterior's", () => {
  const outline = addHole(buildRectangle(0, 0, 1000, 1000), buildRectangle(100, 100, 600, 300))

  expect(getAreaHa(outline)).toBeCloseTo(90, 2)
})

test("adds the parts of a MultiPolygon", () => {
  const outline = joinPolygons(buildRectangle(0, 0, 100, 100), buildRectangle(200, 0, 400, 100))

  expect(getAreaHa(outline)).toBeCloseTo(3, 2)
})

test("matches Vincenty's distance from Flinders Peak to Buninyong within half a metre", () => {
  const flindersPeak = { latitude: -37.95103342, longitude: 144.42486789 }
  const buninyong = { latitude: -37.65282114, longitude: 143.92649554 }

  expect(getDistanceM(flindersPeak, buninyong)).toBeCloseTo(54_972.271, 0)
})

test("measures a distance of 0 between equal points", () => {
  expect(getDistanceM(ORIGIN, ORIGIN)).toBe(0)
})

test("measures the perimeter of a closed ring", () => {
  expect(getLengthM(buildRectangle(0, 0, 300, 200).coordinates[0])).toBeCloseTo(1000, 1)
})
