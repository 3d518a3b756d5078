import { expect, test } from "vitest"
import { applyBatches, buildFeature, PLAN_CONTEXT } from "../test-support/import-fixtures"
import { planAssets } from "./plan-assets"
import { parseRatedPowerKw } from "./rated-power"

const SETTINGS = {
  labelColumn: "name",
  typeColumn: "type",
  defaultType: "turbine",
  powerColumn: "power",
  powerUnit: "kW",
}

function buildPoint(longitude, properties) {
  return buildFeature({ type: "Point", coordinates: [longitude, 41] }, properties)
}

async function importAssets(features, assets = []) {
  return applyBatches((await planAssets(features, SETTINGS, assets, PLAN_CONTEXT)).batches, assets)
}

test("turbines that share a label are numbered", async () => {
  const assets = await importAssets(
    [1, 2, 3].map((longitude) => buildPoint(longitude, { name: "V150" })),
  )

  expect(assets.map((asset) => asset.label)).toEqual(["V150", "V150 (2)", "V150 (3)"])
})

test("a file without type and power keeps those of an existing asset", async () => {
  const assets = await importAssets([
    buildPoint(1, { name: "B1", type: "Inverter block", power: 4400 }),
  ])

  const updatedAssets = await importAssets([buildPoint(2, { name: "B1" })], assets)

  expect(updatedAssets).toMatchObject([
    { type: "inverter_block", ratedPowerKw: 4400, location: { longitude: 2 } },
  ])
})

test("an asset outside filterArea is skipped", async () => {
  // oxfmt-ignore
  const filterArea = { type: "Polygon", coordinates: [[[0, 40], [2, 40], [1, 42], [0, 40]]] }
  const features = [buildPoint(1, { name: "Inside" }), buildPoint(3, { name: "Outside" })]

  const { batches } = await planAssets(features, { ...SETTINGS, filterArea }, [], PLAN_CONTEXT)

  expect(applyBatches(batches, [])).toMatchObject([{ label: "Inside" }])
})

test.each([
  ["2050", "kW", 2050],
  ["2,050", "kW", 2050],
  ["2.050,5", "kW", 2050.5],
  ["2 050 kW", "MW", 2050],
  ["2,050", "MW", 2050],
  ["4.1 MW", "kW", 4100],
  ["-9999", "kW", null],
  ["n/a", "kW", null],
])("the rated power %s in a column of %s is %s kW", (text, unit, expected) => {
  expect(parseRatedPowerKw(text, unit)).toBe(expected)
})

test("a rated power that is no number is refused", () => {
  expect(() => parseRatedPowerKw("about two", "MW")).toThrow("not a number")
})
