import { expect, test } from "vitest"
import { NEW_SITE_STATE } from "./candidate-site"
import { DEFAULT_SCREENING_SETTINGS } from "./default-settings"
import { hashGeometry } from "./geometry-hash"
import { assessSite, describeMetricCount, rankAssessments } from "./site-assessment"

const geometry = { type: "Polygon", coordinates: [] }
const ALL_METRICS = {
  windSpeedMs: 7,
  slopePct: 3,
  gridDistanceKm: 6,
  protectedOverlapPct: 0,
  dwellingsWithin500m: 2,
}

function buildAssessment({ site, metrics = {}, capacityMw = 10, hasRegionData = true }) {
  const layouts = [{ type: "wind", capacityMw, turbinePositions: [], buildableArea: { areaHa: 1 } }]
  return assessSite(
    { ...NEW_SITE_STATE, geometry, ...site },
    { metrics, metricSources: {}, layouts, uncoveredCauses: [] },
    { technology: "wind", weights: DEFAULT_SCREENING_SETTINGS.weights, hasRegionData },
  )
}

const screenedSite = { metrics: ALL_METRICS, screenedGeometryHash: hashGeometry(geometry) }

test("uses the stored metrics on a phone without region data", () => {
  expect(buildAssessment({ site: screenedSite, hasRegionData: false }).metrics).toEqual(ALL_METRICS)
})

test("ignores the stored metrics of an earlier outline", () => {
  expect(buildAssessment({ site: { ...screenedSite, screenedGeometryHash: "0" } }).score).toBeNull()
})

test("counts a home that the server does not know yet", () => {
  expect(
    buildAssessment({ site: screenedSite, metrics: { dwellingsWithin500m: 3 } }).metrics
      .dwellingsWithin500m,
  ).toBe(3)
})

test("prefers a value entered by hand", () => {
  expect(
    buildAssessment({ site: { ...screenedSite, manualMetrics: { windSpeedMs: 8.2 } } }).metrics
      .windSpeedMs,
  ).toBe(8.2)
})

test("states the metric count of a score", () => {
  expect(describeMetricCount(buildAssessment({ metrics: { slopePct: 1 } }))).toBe("1 of 5 metrics")
})

test("reports the blocking findings of a fully protected site", () => {
  const assessment = buildAssessment({
    metrics: { ...ALL_METRICS, protectedOverlapPct: 100 },
    capacityMw: 0,
  })

  expect(assessment.blockingFindings).toEqual(["No buildable land", "Fully protected"])
})

test("ranks complete sites above incomplete, blocked and rejected sites with higher scores", () => {
  const assessments = [
    buildAssessment({
      site: { name: "rejected", status: "rejected" },
      metrics: { ...ALL_METRICS, windSpeedMs: 9 },
    }),
    buildAssessment({
      site: { name: "blocked" },
      metrics: { ...ALL_METRICS, windSpeedMs: 9 },
      capacityMw: 0,
    }),
    buildAssessment({ site: { name: "incomplete" }, metrics: { slopePct: 0 } }),
    buildAssessment({ site: { name: "second" }, metrics: { ...ALL_METRICS, windSpeedMs: 6 } }),
    buildAssessment({ site: { name: "first" }, metrics: ALL_METRICS }),
  ]

  expect(rankAssessments(assessments).map(({ site }) => site.name)).toEqual([
    "first",
    "second",
    "incomplete",
    "blocked",
    "rejected",
  ])
})
