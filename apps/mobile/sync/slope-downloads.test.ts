import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { getSlopeWindowKey } from "@acrewatt/geo/raster/slope-windows"
import {
  buildConstraints,
  buildRasterLayer,
  buildRectangle,
} from "@acrewatt/geo/test-support/local-shapes"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { planSlopeDownload } from "./slope-downloads"

const ELEVATION = buildRasterLayer("elevation", () => 0)
const SUBSAMPLED_CONSTRAINTS = buildConstraints({ ...ELEVATION, isSubsampled: true })

function buildSite(sideM) {
  const geometry = buildRectangle(0, 0, sideM, sideM)
  return { geometry, box: getBoundingBox(geometry) }
}

function buildConstraintsWithWindow({ box }, slopeCount = 1) {
  const layer = { ...ELEVATION, grid: { ...ELEVATION.grid, columnCount: slopeCount, rowCount: 1 } }
  return { ...SUBSAMPLED_CONSTRAINTS, slopeWindows: { [getSlopeWindowKey(box)]: [layer] } }
}

test("requests no window for a project whose slopes are at full resolution", () => {
  const plan = planSlopeDownload(buildConstraints(ELEVATION), [buildSite(100)])

  expect(plan).toMatchObject({ status: "complete", boxes: [] })
})

test("requests the 100 smallest sites first", () => {
  const sites = range(100, 250).map(buildSite)

  const { boxes } = planSlopeDownload(SUBSAMPLED_CONSTRAINTS, sites.toReversed())

  expect(boxes).toEqual(sites.slice(0, 100).map(({ box }) => box))
})

test("discards the window of an outline that no site has", () => {
  const plan = planSlopeDownload(buildConstraintsWithWindow(buildSite(100)), [buildSite(200)])

  expect(plan.retainedWindows).toEqual({})
})

test("requests no more windows once 20 million slopes are stored", () => {
  const sites = [buildSite(100), buildSite(200)]

  const plan = planSlopeDownload(buildConstraintsWithWindow(sites[0], 20_000_000), sites)

  expect(plan).toMatchObject({ status: "full", boxes: [] })
})
