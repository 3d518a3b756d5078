import { DEFAULT_SCREENING_SETTINGS } from "@acrewatt/domain/screening/default-settings"
import fc from "fast-check"
import { expect, test } from "vitest"
import { runToCompletion } from "../computation"
import { getDistanceM } from "../measurement"
import { isPointInArea } from "../point-in-area"
import { addHole, buildCircle, buildRectangle, joinPolygons } from "../test-support/local-shapes"
import { estimateCapacity } from "./capacity"

function estimateWind(land, spacingM = 500) {
  const wind = {
    ...DEFAULT_SCREENING_SETTINGS.wind,
    ratedPowerMw: 5,
    rotorDiameterM: 100,
    spacingRotorDiameters: spacingM / 100,
  }
  return runToCompletion(estimateCapacity(land, "wind", { ...DEFAULT_SCREENING_SETTINGS, wind }))
}

test.each([
  ["fixed_tilt", 87],
  ["tracking", 59],
])("estimates 100 ha of %s solar at %i MW", (arrayType, expectedMw) => {
  const settings = { ...DEFAULT_SCREENING_SETTINGS, solar: { arrayType } }

  const estimate = runToCompletion(
    estimateCapacity(buildRectangle(0, 0, 1000, 1000), "solar", settings),
  )

  expect(estimate.capacityMw).toBeCloseTo(expectedMw, 2)
})

test("estimates wind from the turbines that fit along a narrow strip", () => {
  expect(estimateWind(buildRectangle(0, 0, 2100, 20)).capacityMw).toBe(25)
})

test("fits one turbine on each of two small distant parts", () => {
  const land = joinPolygons(buildRectangle(0, 0, 20, 20), buildRectangle(900, 0, 920, 20))

  expect(estimateWind(land).turbinePositions).toHaveLength(2)
})

test("fits no turbine on a sliver narrower than a tower", () => {
  expect(estimateWind(buildRectangle(0, 0, 2000, 3)).capacityMw).toBe(0)
})

test("fits no turbine without buildable land", () => {
  expect(estimateWind(joinPolygons())).toEqual({ capacityMw: 0, turbinePositions: [] })
})

test("keeps every turbine on buildable land and at the spacing from the others", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 1400 }),
      fc.integer({ min: 300, max: 900 }),
      (holeRadiusM, spacingM) => {
        const land = addHole(buildCircle(1500, 17), buildCircle(holeRadiusM, 9))

        const { turbinePositions } = estimateWind(land, spacingM)

        const distancesM = turbinePositions.flatMap((first, index) =>
          turbinePositions.slice(index + 1).map((second) => getDistanceM(first, second)),
        )
        expect(Math.min(...distancesM)).toBeGreaterThan(spacingM - 0.1)
        expect(turbinePositions.filter((position) => !isPointInArea(position, land))).toEqual([])
      },
    ),
    { seed: 1, numRuns: 15 },
  )
})
