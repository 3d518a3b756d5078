import { mapValues } from "es-toolkit"
import { expect, test } from "vitest"
import { DEFAULT_SCREENING_SETTINGS } from "./default-settings"
import { scoreSite } from "./score"

const { weights } = DEFAULT_SCREENING_SETTINGS

test("scores a slope of 5%, a grid distance of 10 km and no overlap as 78 from 3 metrics", () => {
  const result = scoreSite(
    { slopePct: 5, gridDistanceKm: 10, protectedOverlapPct: 0 },
    weights,
    "solar",
  )

  expect(result).toMatchObject({ score: 78, knownMetricCount: 3 })
})

test.each([
  [{ slopePct: 20 }, 0],
  [{ gridDistanceKm: 45 }, 0],
  [{ protectedOverlapPct: 11 }, 89],
  [{ dwellingsWithin500m: 6 }, 40],
  [{ dwellingsWithin500m: 25 }, 0],
  [{ windSpeedMs: 4 }, 0],
  [{ windSpeedMs: 8 }, 75],
  [{ windSpeedMs: 11 }, 100],
  [{ irradianceKwhM2: 1640 }, 64],
])("scores %o as %i", (metrics, expectedScore) => {
  expect(scoreSite(metrics, weights, "hybrid").score).toBe(expectedScore)
})

test.each([
  ["wind", 100],
  ["solar", 0],
  ["hybrid", 50],
])("uses only the resource metrics of a %s project", (technology, expectedScore) => {
  expect(scoreSite({ windSpeedMs: 9, irradianceKwhM2: 1000 }, weights, technology).score).toBe(
    expectedScore,
  )
})

test("weights each sub-score", () => {
  expect(
    scoreSite({ slopePct: 0, gridDistanceKm: 30 }, { ...weights, slopePct: 3 }, "wind").score,
  ).toBe(75)
})

test("rounds an exact half up", () => {
  expect(scoreSite({ windSpeedMs: 8.1 }, weights, "wind").score).toBe(78)
})

test("gives no score without metrics", () => {
  expect(scoreSite({}, weights, "wind").score).toBeNull()
})

test("gives no score when the weights add up to 0", () => {
  expect(
    scoreSite(
      { slopePct: 5 },
      mapValues(weights, () => 0),
      "wind",
    ).score,
  ).toBeNull()
})

test("refuses a negative weight", () => {
  expect(() => scoreSite({}, { ...weights, slopePct: -1 }, "wind")).toThrow(
    "weights.slopePct must be at least 0, received -1",
  )
})
