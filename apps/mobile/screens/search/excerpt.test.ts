import { expect, test } from "vitest"
import { findExcerpt } from "./excerpt"

test("an excerpt starts shortly before the match", () => {
  const text = "Gate on the north side is locked.\nThe culvert needs widening."

  expect(findExcerpt(["Firm", text], "culv")).toBe("…locked. The culvert needs widening.")
})

test("a long text is cut after twelve words", () => {
  expect(findExcerpt(["a b c d e f g h i j k l m"], "a")).toBe("a b c d e f g h i j k l…")
})

test("the text with the most query words is chosen", () => {
  expect(findExcerpt(["North gate", "Locked gate"], "gate locked")).toBe("Locked gate")
})

test("an excerpt keeps the case and accents that the query lacks", () => {
  expect(findExcerpt(["Ask José Muñoz"], "munoz")).toBe("Ask José Muñoz")
})

test("there is no excerpt without a match", () => {
  expect(findExcerpt(["Firm"], "culvert")).toBeUndefined()
})
