import { expect, test } from "vitest"
import { isPdfEncrypted } from "./pdf-encryption"

const PADDING = " ".repeat(200_000)

function detectEncryption(content) {
  const bytes = new TextEncoder().encode(content)
  return isPdfEncrypted((offset, length) => bytes.subarray(offset, offset + length), bytes.length)
}

test.each([
  ["the trailer at the end", `${PADDING}trailer << /Encrypt 9 0 R >> startxref 0`],
  ["a direct dictionary", `trailer <</Encrypt<</Filter/Standard>>>> startxref 0`],
  ["the first trailer of a linearized file", `trailer <</Encrypt 9 0 R>>${PADDING}startxref\r0`],
  ["a cross-reference stream", `${PADDING}<</Type/XRef/Encrypt 9 0 R>>${PADDING}startxref\n200000`],
])("detects encryption in %s", (_, content) => {
  expect(detectEncryption(content)).toBe(true)
})

test("a PDF without an Encrypt entry is not encrypted", () => {
  expect(detectEncryption(`${PADDING}trailer << /Root 1 0 R >> startxref 0`)).toBe(false)
})

test("ignores a startxref offset outside the file", () => {
  expect(detectEncryption("%PDF-1.7 startxref 999")).toBe(false)
})
