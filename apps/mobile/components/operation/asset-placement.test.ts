import { expect, test } from "vitest"
import { planNewTurbines, suggestImageAssetId } from "./asset-placement"

const METRES_PER_DEGREE = 111_000

function getPointNorth(distanceM) {
  return { latitude: 41 + distanceM / METRES_PER_DEGREE, longitude: -98 }
}

const TURBINES = [
  { id: "south", label: "T01", type: "turbine", location: getPointNorth(0) },
  { id: "north", label: "T07", type: "turbine", location: getPointNorth(400) },
]

test("suggests the asset nearest to an image", () => {
  expect(suggestImageAssetId(TURBINES, getPointNorth(220))).toBe("north")
})

test("suggests no asset for an image far from all of them", () => {
  expect(suggestImageAssetId(TURBINES, getPointNorth(2000))).toBeNull()
})

test("numbers only the positions that have no turbine yet", () => {
  expect(planNewTurbines([getPointNorth(20), getPointNorth(800)], TURBINES)).toEqual([
    { label: "T08", location: getPointNorth(800) },
  ])
})
