import { expect, test } from "vitest"
import { runToCompletion } from "../computation"
import { buildRasterLayer, buildRectangle } from "../test-support/local-shapes"
import { measureMeanSlope } from "./slope"

const SMALL_PART = buildRectangle(-500, 0, -400, 100)
const LARGE_PART = buildRectangle(0, 0, 400, 100)

function buildSource(geometry, slopePct) {
  const layer = buildRasterLayer("elevation", (eastM) => (eastM * slopePct) / 100)
  return { geometry, layers: [layer] }
}

test("weights the slopes of a site's parts by their areas", () => {
  const sources = [buildSource(SMALL_PART, 20), buildSource(LARGE_PART, 5)]

  expect(runToCompletion(measureMeanSlope(sources))?.value).toBeCloseTo(8, 1)
})

test("omits a small part without data from the mean", () => {
  const sources = [{ geometry: SMALL_PART, layers: [] }, buildSource(LARGE_PART, 5)]

  expect(runToCompletion(measureMeanSlope(sources))?.value).toBeCloseTo(5, 1)
})

test("reports no slope where the larger part has no data", () => {
  const sources = [buildSource(SMALL_PART, 20), { geometry: LARGE_PART, layers: [] }]

  expect(runToCompletion(measureMeanSlope(sources))).toBeNull()
})
