import { expect, test } from "vitest"
import { createAssetSearch, createIssueSearch, createParcelSearch } from "./list-searches"

const PARCEL = {
  parcelNumber: "14-220",
  ownerRef: "Novak Family Trust",
  contact: { name: "José Muñoz" },
}

test.each(["14-22", "trust NOVAK", " munoz ", "parcel 220"])("%j finds the parcel", (query) => {
  expect(createParcelSearch([PARCEL])(query)).toEqual([PARCEL])
})

test.each(["novak ruiz", ".*", "("])("%j does not find the parcel", (query) => {
  expect(createParcelSearch([PARCEL])(query)).toEqual([])
})

test("an exact label comes before the labels that extend it", () => {
  const assets = ["T17", "T10", "T1", "T2"].map((label) => ({ label, type: "turbine" }))

  expect(createAssetSearch(assets)("t1").map(({ label }) => label)).toEqual(["T1", "T10", "T17"])
})

test("an issue is found by the label of its asset", () => {
  const issue = { title: "Gearbox noise", description: "", assetId: "turbine" }

  expect(createIssueSearch([issue], [{ id: "turbine", label: "T09" }])("t09")).toEqual([issue])
})
