import { expect, test } from "vitest"
import {
  applyBatches,
  BOUNDARY,
  buildArea,
  buildFeature,
  PLAN_CONTEXT,
} from "../test-support/import-fixtures"
import { planSites } from "./plan-sites"

function planImport(features, sites = []) {
  return planSites(features, { nameColumn: "name", boundary: BOUNDARY }, sites, PLAN_CONTEXT)
}

test.each([
  [buildArea(0.095, 0), "Site outside boundary. Keep all of it within the project."],
  [{ type: "Point", coordinates: [0.01, 0.01] }, "It is a point or a line, not an area."],
])("skips a feature that cannot be a site (%#)", async (geometry, reason) => {
  const plan = await planImport([buildFeature(geometry, { name: "East" })])

  expect(plan.skippedFeatures).toEqual([{ label: "East", reason }])
})

test("a changed outline updates the site's area", async () => {
  const sites = applyBatches(
    (await planImport([buildFeature(buildArea(0, 0), { name: "East" })])).batches,
  )

  const plan = await planImport([buildFeature(buildArea(0, 0, 0.02), { name: "East" })], sites)

  expect(applyBatches(plan.batches, sites)[0].areaHa / sites[0].areaHa).toBeCloseTo(4)
})

test("Google Earth's default name does not match an earlier site", async () => {
  const properties = { name: "Untitled Polygon" }
  const sites = applyBatches(
    (await planImport([buildFeature(buildArea(0, 0), properties)])).batches,
  )

  const plan = await planImport([buildFeature(buildArea(0.05, 0), properties)], sites)

  expect(plan.features).toMatchObject([{ label: "Site 2", action: "create" }])
})
