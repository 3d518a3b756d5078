import { getAreaHa } from "@acrewatt/geo/measurement"
import { findOutlineProblem } from "@acrewatt/geo/outline/validation"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import {
  applyBatches,
  BOUNDARY,
  buildArea,
  buildFeature,
  PLAN_CONTEXT,
} from "../test-support/import-fixtures"
import { planParcels } from "./plan-parcels"

const SETTINGS = { numberColumn: "APN", ownerColumn: "OWNER", filterArea: null }
const NORTH = buildFeature(buildArea(0, 0), { APN: "14-220a", OWNER: "Ruiz Farms" })

function planImport(features, parcels = [], settings = {}) {
  return planParcels(features, { ...SETTINGS, ...settings }, parcels, PLAN_CONTEXT)
}

async function importParcels(features) {
  return applyBatches((await planImport(features)).batches)
}

test("a new parcel belongs to the importing user", async () => {
  expect(await importParcels([NORTH])).toMatchObject([
    { parcelNumber: "14-220a", ownerRef: "Ruiz Farms", leaseStatus: "unknown", createdBy: "dana" },
  ])
})

test("importing the same file again writes nothing", async () => {
  const features = [NORTH, buildFeature(buildArea(0.02, 0))]

  const plan = await planImport(features, await importParcels(features))

  expect(plan.batches).toEqual([])
})

test("importing again writes only the changed outline, so field work is kept", async () => {
  const corrected = buildFeature(buildArea(0, 0, 0.02), { APN: " 14-220A ", OWNER: "" })

  const plan = await planImport([corrected], await importParcels([NORTH]))

  expect(plan.batches.flat().map(({ operation, fields }) => [operation, fields])).toEqual([
    ["update", { geometry: corrected.geometry }],
  ])
})

test("a colleague's parcel is skipped with the reason", async () => {
  const [parcel] = await importParcels([NORTH])

  const plan = await planImport([NORTH], [{ ...parcel, createdBy: "luis" }])

  expect(plan.skippedFeatures).toEqual([
    { label: "14-220a", reason: "Luis Ortega added it, so only they can change it." },
  ])
})

test("pieces with one parcel number become one parcel", async () => {
  const parcels = await importParcels([NORTH, { ...NORTH, geometry: buildArea(0.05, 0) }])

  expect(parcels).toMatchObject([{ geometry: { type: "MultiPolygon" } }])
})

test("a parcel that the file repeats is not counted twice", async () => {
  const [parcel] = await importParcels([NORTH, NORTH])

  expect(getAreaHa(parcel.geometry)).toBeCloseTo(getAreaHa(NORTH.geometry), 2)
})

test("an unnumbered parcel does not replace another unnumbered one", async () => {
  const parcels = await importParcels([buildFeature(buildArea(0, 0))])

  const plan = await planImport([buildFeature(buildArea(0.05, 0))], parcels)

  expect(plan.features).toMatchObject([{ label: "Unnumbered 2", action: "create" }])
})

test("an outline that crosses itself is repaired", async () => {
  const bowTie = {
    type: "Polygon",
    coordinates: [
      [
        [0, 0],
        [0.01, 0.01],
        [0.01, 0],
        [0, 0.01],
        [0, 0],
      ],
    ],
  }

  const [parcel] = await importParcels([buildFeature(bowTie)])

  expect(findOutlineProblem(parcel.geometry)).toBeNull()
})

test("a closed line is imported as the area within it", async () => {
  const line = { type: "LineString", coordinates: NORTH.geometry.coordinates[0] }

  expect(await importParcels([buildFeature(line)])).toMatchObject([{ geometry: NORTH.geometry }])
})

test("the boundary filter keeps a parcel that only partly overlaps", async () => {
  const features = [
    buildFeature(buildArea(0.095, 0), { APN: "edge" }),
    buildFeature(buildArea(1, 0), { APN: "far" }),
  ]

  const plan = await planImport(features, [], { filterArea: BOUNDARY })

  expect(plan).toMatchObject({ features: [{ label: "edge" }], skippedFeatures: [{ label: "far" }] })
})

test("repeating an interrupted import adds only the missing parcels", async () => {
  const features = range(250).map((index) => buildFeature(buildArea(index / 50, 0), { APN: index }))
  const savedParcels = applyBatches((await planImport(features)).batches.slice(0, 1))

  const parcels = applyBatches((await planImport(features, savedParcels)).batches, savedParcels)

  expect(parcels.map((parcel) => parcel.parcelNumber)).toEqual(range(250).map(String))
})
