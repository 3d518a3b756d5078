import { NEW_ASSET_STATE } from "@acrewatt/domain/operation/asset"
import { expect, test } from "vitest"
import { buildDocumentEntries } from "@/lib/document-entries"
import {
  buildIssue,
  buildParcel,
  buildPhoto,
  buildProject,
  buildRecord,
  buildReportData,
  buildScreening,
  getReportText,
  loadAllPreviews,
} from "@/test-support/report-fixtures"
import { renderStatusReport } from "./status-report"

const ESTIMATE = { securedMw: 40, estimatedMw: 59, isUpperBound: false }

async function renderText(dataFields, optionFields = {}) {
  const options = {
    screening: buildScreening([{}]),
    estimate: ESTIMATE,
    includesPhotos: true,
    ...optionFields,
  }
  return getReportText(
    await renderStatusReport(buildReportData(dataFields), options, loadAllPreviews),
  )
}

function buildPlant(ratedPowersKw) {
  const location = { latitude: 41.2, longitude: -98.3 }
  return {
    project: buildProject({ phase: "operation" }),
    assets: ratedPowersKw.map((ratedPowerKw) => ({
      ...NEW_ASSET_STATE,
      type: "turbine",
      label: "T01",
      location,
      ratedPowerKw,
    })),
  }
}

test("capacity under lease is labelled as an estimate", async () => {
  const text = await renderText({ parcels: [buildParcel()] })

  expect(text).toContain("Under signed lease 40 of 100 MW Estimate, 40% of target")
})

test("capacity under lease is an upper bound where constraint data is missing", async () => {
  const estimate = { ...ESTIMATE, isUpperBound: true }

  expect(await renderText({ parcels: [buildParcel()] }, { estimate })).toContain(
    "≤40 of 100 MW Upper estimate",
  )
})

test("capacity under lease is a rough estimate while a slope window is missing", async () => {
  const estimate = { ...ESTIMATE, usesSparseSlopes: true }

  expect(await renderText({ parcels: [buildParcel()] }, { estimate })).toContain(
    "40 of 100 MW Rough estimate",
  )
})

test("a site without its slope window is marked and counted", async () => {
  const screening = buildScreening([{ name: "Dry Fork" }, { name: "Long Draw" }])
  screening.assessments[0].hasSparseSlopes = true

  const text = await renderText({}, { screening })

  expect(text).toContain("Dry Fork Rough slope data")
  expect(text).toContain("rough estimates for 1 site whose")
})

test("land is totalled by lease status in the user's units", async () => {
  const parcels = ["signed", "signed", "declined"].map((leaseStatus) =>
    buildParcel({ leaseStatus }),
  )

  expect(await renderText({ parcels, unitSystem: "us" })).toContain(
    "Signed 2 494 ac Declined 1 247 ac",
  )
})

test("a parcel's landowner is not named", async () => {
  expect(await renderText({ parcels: [buildParcel({ ownerRef: "Novak" })] })).not.toContain("Novak")
})

test("an issue that is ready for review counts as open", async () => {
  const issues = ["open", "ready_for_review", "closed"].map((status) => buildIssue({ status }))

  expect(await renderText({ issues })).toContain("2 open · 1 closed")
})

test("an approved document with a newer draft counts as approved, as on the dashboard", async () => {
  const documentEntries = buildDocumentEntries(
    [{ id: "permit", title: "Permit", discipline: "civil", status: "draft" }],
    [
      { documentId: "permit", version: 1, status: "approved" },
      { documentId: "permit", version: 2, status: "draft" },
    ],
  )

  expect(await renderText({ documentEntries })).toContain("Approved In all Civil 1 1")
})

test("a rejected site is left out", async () => {
  const screening = buildScreening([{}, { name: "Crane Meadow", status: "rejected" }])

  expect(await renderText({}, { screening })).not.toContain("Crane Meadow")
})

test("a phase that the project was moved back from has no start date", async () => {
  const project = buildProject({ phaseStartTimes: { development: Date.UTC(2026, 5, 15) } })

  expect(await renderText({ project })).toContain("Development Permitting")
})

test.each([
  ["site-survey", true],
  ["lease", false],
  ["landowner-visit", false],
])("a photo of a %s record is included: %s", async (templateId, expected) => {
  const data = {
    records: [buildRecord({ templateId })],
    media: [buildPhoto({ caption: "Page 2" })],
  }

  expect((await renderText(data)).includes("Page 2")).toBe(expected)
})

test("photos can be left out", async () => {
  const data = { records: [buildRecord()], media: [buildPhoto()] }

  expect(await renderText(data, { includesPhotos: false })).not.toContain("Latest from the site")
})

test("installed capacity says when some units have no rating", async () => {
  expect(await renderText(buildPlant([4000, null]))).toContain(
    "Installed capacity 4 MW Rating of 1 of 2 units",
  )
})

test("a plant without readings has no energy figure", async () => {
  expect(await renderText(buildPlant([4000]))).toContain("Energy – No readings yet")
})

test("assets that are OK only for lack of an inspection are counted", async () => {
  expect(await renderText(buildPlant([4000]))).toContain(
    "OK includes 1 asset with no inspection yet.",
  )
})

test("the names of the project and the organisation stay text", async () => {
  const data = {
    project: buildProject({ name: "<North> Fork" }),
    organizationName: "A&amp;B <Wind>",
  }

  expect(await renderText(data)).toMatch(/A&amp;B <Wind>.*<North> Fork/)
})
