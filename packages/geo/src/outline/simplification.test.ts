import { expect, test } from "vitest"
import { getAreaHa } from "../measurement"
import { addHole, buildCircle } from "../test-support/local-shapes"
import { simplifyToVertexLimit } from "./simplification"
import { findOutlineProblem } from "./validation"

const detailedOutline = addHole(buildCircle(3000, 4000), buildCircle(1000, 2000))

test("returns an outline within the limit unchanged", () => {
  const outline = buildCircle(1000, 500)

  expect(simplifyToVertexLimit(outline, 500)).toBe(outline)
})

test("reduces a long outline to a valid one within the limit", () => {
  expect(findOutlineProblem(simplifyToVertexLimit(detailedOutline, 500), 500)).toBeNull()
})

test("keeps the area of an outline with a hole within 0.05%", () => {
  const simplified = simplifyToVertexLimit(detailedOutline, 500)

  expect(getAreaHa(simplified) / getAreaHa(detailedOutline)).toBeCloseTo(1, 3)
})
