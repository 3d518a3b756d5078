import { expect, test } from "vitest"
import { getDisplayType } from "./display-type"

test.each([
  ["Plan.PDF", "application/octet-stream", "pdf"],
  ["scan", "application/pdf", "pdf"],
  ["page.heic", "image/heic", "image"],
  ["layout.dwg", "image/vnd.dwg", "other"],
  ["layout.glb", "application/octet-stream", "model"],
  ["lift.mov", "video/quicktime", "video"],
])("the document %s of type %s has display type %s", (fileName, mimeType, expectedType) => {
  expect(getDisplayType({ kind: "document", fileName, mimeType, viewerUrl: null })).toBe(
    expectedType,
  )
})
