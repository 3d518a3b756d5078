import { getDistanceM } from "@acrewatt/geo/measurement"
import { expect, test } from "vitest"
import { createPlanFrame } from "./plan-frame"

const frame = createPlanFrame([10, 60, 10.1, 60.05], 600, 300)
const SOUTH_WEST = { longitude: 10, latitude: 60 }
const NORTH_EAST = { longitude: 10.1, latitude: 60.05 }

test("a distance on the plan times the scale is the distance on the ground", () => {
  const [left, bottom] = frame.projectPoint(SOUTH_WEST)
  const [right, top] = frame.projectPoint(NORTH_EAST)

  const distanceM = Math.hypot(right - left, bottom - top) * frame.metresPerUnit

  expect(distanceM / getDistanceM(SOUTH_WEST, NORTH_EAST)).toBeCloseTo(1, 2)
})

test("north is up", () => {
  expect(frame.projectPoint(NORTH_EAST)[1]).toBeLessThan(frame.projectPoint(SOUTH_WEST)[1])
})

test("a line outside the frame has no path", () => {
  const road = {
    type: "LineString",
    coordinates: [
      [11, 60],
      [11, 61],
    ],
  }

  expect(frame.buildPath(road)).toBe("")
})
