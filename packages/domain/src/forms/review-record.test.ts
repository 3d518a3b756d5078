import { expect, test } from "vitest"
import { listOpenCorrectionRequests } from "./review-record"

const ORIGINAL = {
  id: "original",
  authorId: "luis",
  status: "reviewed",
  review: { outcome: "correction_requested" },
}
const CORRECTION = {
  id: "correction",
  authorId: "luis",
  correctsRecordId: "original",
  review: null,
}

test("keeps a correction request open while the correction is a draft", () => {
  expect(
    listOpenCorrectionRequests([ORIGINAL, { ...CORRECTION, status: "draft" }], "luis"),
  ).toEqual([ORIGINAL])
})

test("closes a correction request once the correction is queued", () => {
  expect(
    listOpenCorrectionRequests([ORIGINAL, { ...CORRECTION, status: "queued" }], "luis"),
  ).toEqual([])
})
