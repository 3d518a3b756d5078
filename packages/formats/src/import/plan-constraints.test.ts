import { addProjectLayers, EMPTY_CONSTRAINTS } from "@acrewatt/domain/screening/constraints"
import { range, sumBy } from "es-toolkit"
import { expect, test } from "vitest"
import {
  applyBatches,
  BOUNDARY,
  buildArea,
  buildFeature,
  PLAN_CONTEXT,
} from "../test-support/import-fixtures"
import { planConstraints } from "./plan-constraints"

const SETTINGS = {
  layerName: "County roads",
  kind: "roads",
  nameColumn: "name",
  boundary: BOUNDARY,
}
const LONG_ROAD = buildFeature({
  type: "LineString",
  coordinates: range(40_000).map((index) => [index / 399_999, index / 777_777]),
})

function planImport(features, layers = []) {
  return planConstraints(features, SETTINGS, layers, PLAN_CONTEXT)
}

test("importing again replaces the layer of the same name", async () => {
  const layers = applyBatches(
    (await planImport([buildFeature(buildArea(0, 0), { name: "Old" })])).batches,
  )

  const plan = await planImport([buildFeature(buildArea(0, 0), { name: "New" })], layers)

  expect(applyBatches(plan.batches, layers)).toMatchObject([
    { features: [{ properties: { name: "New" } }] },
  ])
})

test("replacing a layer of 20 parts changes at most 12 in one batch", async () => {
  const features = [buildFeature(buildArea(0, 0))]
  const [layer] = applyBatches((await planImport(features)).batches)
  const parts = range(20).map((index) => ({ ...layer, id: `part-${index}` }))

  const plan = await planImport(features, parts)

  expect(plan.batches.map((writes) => writes.length)).toEqual([1, 12, 9])
})

test("a colleague's layer of the same name is not replaced", async () => {
  const features = [buildFeature(buildArea(0, 0))]
  const [layer] = applyBatches((await planImport(features)).batches)

  const plan = await planImport(features, [{ ...layer, createdBy: "luis" }])

  expect(plan.batches).toEqual([])
})

test("a feature far from the project is skipped", async () => {
  const plan = await planImport([buildFeature(buildArea(1, 1))])

  expect(plan.skippedFeatures).toMatchObject([
    { reason: "It is too far from the project to affect it." },
  ])
})

test("a feature larger than one document keeps all its segments", async () => {
  const layers = applyBatches((await planImport([LONG_ROAD])).batches)

  const sections = layers.flatMap((layer) => layer.features)
  expect(layers.length).toBeGreaterThan(1)
  expect(sumBy(sections, ({ geometry }) => geometry.coordinates.length - 1)).toBe(39_999)
})

test.each([
  ["an interrupted", -1, "nowhere"],
  ["a finished", undefined, "everywhere"],
])(
  "%s import of a large layer has the expected coverage for screening",
  async (_, batchEnd, coverage) => {
    const { batches } = await planImport([LONG_ROAD])

    const { vectorLayers } = addProjectLayers(
      EMPTY_CONSTRAINTS,
      applyBatches(batches.slice(0, batchEnd)),
    )

    expect(new Set(vectorLayers.map((layer) => layer.coverage))).toEqual(new Set([coverage]))
  },
)
