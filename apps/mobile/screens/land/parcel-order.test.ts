import { toGeoPoint } from "@acrewatt/geo/positions"
import { buildPosition, buildRectangle } from "@acrewatt/geo/test-support/local-shapes"
import { expect, test } from "vitest"
import { listParcelItems } from "./parcel-order"

function listNumbers(fieldsByNumber, order, { capacities = null, position = null } = {}) {
  const parcels = Object.entries(fieldsByNumber).map(([id, fields]) => ({
    id,
    parcelNumber: id,
    ...fields,
  }))
  return listParcelItems(parcels, order, capacities, position).map(
    ({ parcel }) => parcel.parcelNumber,
  )
}

test("sorts the digits of parcel numbers as numbers", () => {
  expect(listNumbers({ "10-2": {}, "9-10": {}, "9-9": {} }, "number")).toEqual([
    "9-9",
    "9-10",
    "10-2",
  ])
})

test("ranks by added MW, then by buildable area, with signed parcels last", () => {
  const capacities = new Map([
    ["A", { addedMw: 0, buildableHa: 90 }],
    ["B", { addedMw: 0, buildableHa: 5 }],
    ["C", { addedMw: 0, buildableHa: 20 }],
    ["D", { addedMw: 5.5, buildableHa: 1 }],
  ])

  expect(
    listNumbers({ A: { leaseStatus: "signed" }, B: {}, C: {}, D: {} }, "addedMw", { capacities }),
  ).toEqual(["D", "C", "B", "A"])
})

test("ranks parcels whose figures differ only by geometric error by their number", () => {
  const capacities = new Map([
    ["A", { addedMw: 5, buildableHa: 64.0001 }],
    ["B", { addedMw: 5, buildableHa: 64.0002 }],
  ])

  expect(listNumbers({ B: {}, A: {} }, "addedMw", { capacities })).toEqual(["A", "B"])
})

test("puts the earliest follow-up first and parcels without one last", () => {
  const parcels = {
    A: { followUpDate: null },
    B: { followUpDate: "2027-02-01" },
    C: { followUpDate: "2026-12-31" },
  }

  expect(listNumbers(parcels, "followUp")).toEqual(["C", "B", "A"])
})

test("sorts the parcel that contains the user's position first, however far its centre is", () => {
  const parcels = {
    A: { geometry: buildRectangle(-900, 0, -800, 100) },
    B: { geometry: buildRectangle(-100, 0, 0, 100) },
    C: { geometry: buildRectangle(0, 0, 5000, 100) },
  }

  expect(
    listNumbers(parcels, "distance", { position: toGeoPoint(buildPosition([10, 50])) }),
  ).toEqual(["C", "B", "A"])
})
