import { expect, test } from "vitest"
import { createRecordSearch } from "./record-search"

const SURVEY = {
  templateId: "site-survey",
  templateVersion: 1,
  authorId: "priya",
  parcelId: "north",
  assetId: "turbine",
  values: {
    notes: "Culvert by Peña Road and Große Straße",
    landUse: ["Pasture"],
    roadWidthM: 6.5,
    photos: ["deadbeef"],
  },
}

const CONTEXT = {
  templates: [],
  members: [{ id: "priya", displayName: "Priya Raman" }],
  parcels: [{ id: "north", parcelNumber: "14-220", ownerRef: "Novak Trust" }],
  assets: [{ id: "turbine", label: "T17" }],
}

const searchRecords = createRecordSearch(CONTEXT)

test.each([
  "CULVERT",
  "pena",
  "strasse",
  "pasture",
  "6.5",
  "site survey",
  "raman",
  "14-220",
  "novak",
  "t17",
  "priya culvert",
])("finds a record by %j", (query) => {
  expect(searchRecords([SURVEY], query)).toEqual([SURVEY])
})

test("finds a number as a US user reads it", () => {
  expect(createRecordSearch(CONTEXT, "us")([SURVEY], "21.33")).toEqual([SURVEY])
})

test("requires every word of the query", () => {
  expect(searchRecords([SURVEY], "culvert bridge")).toEqual([])
})

test("does not match the id of a photo", () => {
  expect(searchRecords([SURVEY], "dead")).toEqual([])
})
