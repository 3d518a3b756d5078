import { afterEach, describe, expect, test, vi } from "vitest"
import { formatDate } from "@/lib/format-date"
import { buildSurveyRecord } from "../../../../../dev/seed/survey-record"
import { buildRecordFeature } from "./export-records"

/** Filed in Auckland on the day of a daylight-saving change. In UTC it is still 6 April. */
const RECORD = {
  ...buildSurveyRecord("project", "luis"),
  createdAt: Date.parse("2024-04-07T00:30+13:00"),
  recordDate: "2024-04-07",
}

afterEach(() => void vi.unstubAllEnvs())

describe.each(["Pacific/Auckland", "UTC", "America/Chicago"])("on a phone in %s", (timeZone) => {
  test("a record shows the date on which it was filed", () => {
    vi.stubEnv("TZ", timeZone)

    expect(formatDate(RECORD.recordDate)).toBe("7 Apr 2024")
  })

  test("a record is exported with the date on which it was filed", () => {
    vi.stubEnv("TZ", timeZone)
    const view = { listDocuments: () => [], getDocument: () => undefined }

    const feature = buildRecordFeature({ workspace: { view }, getColor: () => "#22c55e" }, RECORD)

    expect(feature.properties.Date).toBe("2024-04-07")
  })
})
