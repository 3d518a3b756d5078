import { expect, test } from "vitest"
import { buildSurveyRecord } from "../../../../../dev/seed/survey-record"
import { buildRecordFeature } from "./export-records"

const VIEW = { listDocuments: () => [], getDocument: () => undefined }
const CONTEXT = { workspace: { view: VIEW }, getColor: () => "#22c55e" }
const SURVEY = buildSurveyRecord("project", "luis")

test("exports a record that has a correction with the status Corrected", () => {
  expect(buildRecordFeature(CONTEXT, SURVEY, true).properties.Status).toBe("Corrected")
})

test("exports a stored number under a heading that names its unit", () => {
  expect(buildRecordFeature(CONTEXT, SURVEY, false).properties["Access road width (m)"]).toBe(6.5)
})
