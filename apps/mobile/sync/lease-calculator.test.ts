import { EMPTY_CONSTRAINTS } from "@acrewatt/domain/screening/constraints"
import { DEFAULT_SCREENING_SETTINGS } from "@acrewatt/domain/screening/default-settings"
import { runToCompletion } from "@acrewatt/geo/computation"
import {
  buildConstraints,
  buildRasterLayer,
  buildRectangle,
} from "@acrewatt/geo/test-support/local-shapes"
import { toMerged } from "es-toolkit"
import { expect, test } from "vitest"
import {
  computeLeaseEstimate,
  computeShortlistEstimate,
  getEstimateLabel,
} from "./lease-calculator"

const BOUNDARY = buildRectangle(-100, -100, 2100, 1100)
/** Each is 100 ha, or 59 MW of tracking solar. */
const WEST_SITE = { id: "a", status: "shortlisted", geometry: buildRectangle(0, 0, 1000, 1000) }
const EAST_SITE = { id: "b", status: "candidate", geometry: buildRectangle(1000, 0, 2000, 1000) }

function getSecuredMw(sites, screening = null) {
  const project = { technology: "solar", boundary: BOUNDARY, screening }
  const parcels = [{ id: "parcel", geometry: BOUNDARY, leaseStatus: "signed" }]
  return runToCompletion(
    computeLeaseEstimate({ project, sites, parcels, constraints: EMPTY_CONSTRAINTS }),
  ).securedMw
}

test("drops the capacity of a site when it is rejected", () => {
  expect(getSecuredMw([WEST_SITE, EAST_SITE])).toBeCloseTo(118, 1)
  expect(getSecuredMw([WEST_SITE, { ...EAST_SITE, status: "rejected" }])).toBeCloseTo(59, 1)
})

test("sums only shortlisted sites, and counts their overlap once", () => {
  const project = { technology: "solar", boundary: BOUNDARY, screening: null }
  const overlappingSite = { ...WEST_SITE, id: "c", geometry: buildRectangle(500, 0, 1500, 1000) }
  const sites = [WEST_SITE, EAST_SITE, overlappingSite]

  const { estimatedMw } = runToCompletion(
    computeShortlistEstimate({ project, sites, parcels: [], constraints: EMPTY_CONSTRAINTS }),
  )

  expect(estimatedMw).toBeCloseTo(1.5 * 59, 1)
})

test.each([
  { maxSlopePct: 10, expected: true },
  { maxSlopePct: null, expected: false },
])(
  "without a slope window, maxSlopePct=$maxSlopePct gives usesSparseSlopes=$expected",
  ({ maxSlopePct, expected }) => {
    const screening = toMerged(DEFAULT_SCREENING_SETTINGS, { solar: { maxSlopePct } })
    const project = { technology: "solar", boundary: BOUNDARY, screening }
    const elevation = { ...buildRasterLayer("elevation", () => 0), isSubsampled: true }
    const constraints = buildConstraints(elevation)

    const estimate = runToCompletion(
      computeLeaseEstimate({ project, sites: [WEST_SITE], parcels: [], constraints }),
    )

    expect(estimate.usesSparseSlopes).toBe(expected)
  },
)

test.each([
  { isUpperBound: false, usesSparseSlopes: false, expected: "Estimate" },
  { isUpperBound: true, usesSparseSlopes: false, expected: "Upper estimate" },
  { isUpperBound: false, usesSparseSlopes: true, expected: "Rough estimate" },
  { isUpperBound: true, usesSparseSlopes: true, expected: "Rough upper estimate" },
])("labels an estimate as $expected", ({ expected, ...accuracy }) => {
  expect(getEstimateLabel(accuracy)).toBe(expected)
})

test("follows a change of the property-line setback", () => {
  const screening = toMerged(DEFAULT_SCREENING_SETTINGS, {
    solar: { setbacksM: { propertyLines: 200 } },
  })

  expect(getSecuredMw([WEST_SITE])).toBeCloseTo(59, 1)
  expect(getSecuredMw([WEST_SITE], screening)).toBeCloseTo(0.9 * 0.8 * 59, 1)
})
