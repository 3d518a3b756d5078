import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { EMPTY_CONSTRAINTS } from "@acrewatt/domain/screening/constraints"
import { expect, test } from "vitest"
import {
  buildPhoto,
  buildRecord,
  buildReportData,
  getReportText,
  loadAllPreviews,
} from "@/test-support/report-fixtures"
import { renderRecordReport } from "./record-report"

function renderHtml(recordFields, dataFields = {}, loadPreviews = loadAllPreviews) {
  const record = buildRecord(recordFields)
  const subject = { record, template: findTemplate([], record) }
  return renderRecordReport(buildReportData(dataFields), EMPTY_CONSTRAINTS, subject, loadPreviews)
}

test.each([
  ["metric", "6.5 m"],
  ["us", "21.33 ft"],
])("a number is shown in the reader's %s units", async (unitSystem, expected) => {
  const html = await renderHtml({ values: { roadWidthM: 6.5 } }, { unitSystem })

  expect(getReportText(html)).toContain(`Access road width ${expected}`)
})

test("zero and No count as answers", async () => {
  const html = await renderHtml({ values: { surveyedHa: 0, hasObstructions: false } })

  expect(getReportText(html)).toContain("Area surveyed 0 ha Any utilities or obstructions? No")
})

test("an answer that looks like markup stays text", async () => {
  const notes = "Pipe <b>600</b> mm & <!-- gate"

  expect(getReportText(await renderHtml({ values: { notes } }))).toContain(notes)
})

test("a signature is drawn from its strokes", async () => {
  const signature = { path: "M10 20L300 80", width: 600, height: 200 }

  expect(await renderHtml({ values: { signature } })).toContain('<path d="M10 20L300 80" />')
})

test("photos are embedded in the order of the answer", async () => {
  const media = [buildPhoto({ id: "first" }), buildPhoto({ id: "second" })]

  const html = await renderHtml({ values: { photos: ["second", "first"] } }, { media })

  expect(html.match(/(?<=base64,)\w+/g)).toEqual(["second", "first"])
})

test("a photo without a preview is marked and keeps its caption", async () => {
  const media = [buildPhoto({ caption: "North gate" })]

  const html = await renderHtml({ values: { photos: ["photo"] } }, { media }, async () => new Map())

  expect(getReportText(html)).toContain("Photo not available North gate")
})

test("a record made late in the evening keeps the date on site", async () => {
  const html = await renderHtml({ createdAt: Date.UTC(2027, 0, 9, 5, 30) })

  expect(getReportText(html)).toContain("Recorded on 8 Jan 2027, 23:30")
})

test("a corrected record has a notice of its correction", async () => {
  const createdAt = Date.parse("2027-01-11T18:00Z")
  const correction = buildRecord({ id: "correction", correctsRecordId: "record", createdAt })

  const html = await renderHtml({}, { records: [correction] })

  expect(getReportText(html)).toContain("replaced by a correction filed on 11 Jan 2027")
})

test("a record that was sent back is not shown as accepted", async () => {
  const review = { outcome: "correction_requested", comment: "", reviewerId: "Dan", reviewedAt: 0 }

  const html = await renderHtml({ status: "reviewed", review })

  expect(getReportText(html)).toContain("Status Correction requested")
})
