import { expect, test } from "vitest"
import { findModelProblem } from "./model-file"

function buildGlbHeader(version, sizeBytes) {
  return new Uint8Array(new Uint32Array([0x46546c67, version, sizeBytes]).buffer)
}

function findTextProblem(text) {
  const bytes = new TextEncoder().encode(text)
  return findModelProblem(bytes, bytes.length)
}

test("accepts a complete GLB file", () => {
  expect(findModelProblem(buildGlbHeader(2, 5000), 5000)).toBeNull()
})

test("refuses a truncated GLB file", () => {
  expect(findModelProblem(buildGlbHeader(2, 5000), 4000)).toMatch("is incomplete")
})

test("refuses glTF version 1", () => {
  expect(findModelProblem(buildGlbHeader(1, 5000), 5000)).toMatch("old format")
})

test("accepts a glTF file with embedded buffers", () => {
  expect(findTextProblem('{"asset": {}, "buffers": [{"uri": "data:;base64,AAAA"}]}')).toBeNull()
})

test("refuses a glTF file that refers to other files", () => {
  expect(findTextProblem('{"asset": {}, "buffers": [{"uri": "scene.bin"}]}')).toMatch(
    "needs other files",
  )
})

test.each(["%PDF-1.7", '{"type": "FeatureCollection"}'])(
  "refuses a file that starts with %j",
  (text) => {
    expect(findTextProblem(text)).toMatch("is not a GLB model")
  },
)
