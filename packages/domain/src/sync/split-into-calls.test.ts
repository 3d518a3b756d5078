import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { splitIntoCalls } from "./split-into-calls"

function buildDocument(id, outlineLength = 0) {
  return { id, geometry: "0".repeat(outlineLength) }
}

test("puts at most 200 documents in a call", () => {
  const calls = splitIntoCalls(range(450).map((index) => buildDocument(`p${index}`)))

  expect(calls.map((documentIds) => documentIds.length)).toEqual([200, 200, 50])
})

test("starts a new call before its documents exceed 200 KB", () => {
  const documents = ["a", "b", "c"].map((id) => buildDocument(id, 90_000))

  expect(splitIntoCalls(documents)).toEqual([["a", "b"], ["c"]])
})

test("gives a document of more than 200 KB a call of its own", () => {
  const documents = [buildDocument("a"), buildDocument("b", 900_000), buildDocument("c")]

  expect(splitIntoCalls(documents)).toEqual([["a"], ["b"], ["c"]])
})
