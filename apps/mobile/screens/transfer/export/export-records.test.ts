import { expect, test } from "vitest"
import { buildSurveyRecord } from "../../../../../dev/seed/survey-record"
import { buildRecordFeature } from "./export-records"

test("exports a record that has a correction with the status Corrected", () => {
  const view = { listDocuments: () => [], getDocument: () => undefined }
  const context = { workspace: { view }, getColor: () => "#22c55e" }

  const feature = buildRecordFeature(context, buildSurveyRecord("project", "luis"), true)

  expect(feature.properties.Status).toBe("Corrected")
})
