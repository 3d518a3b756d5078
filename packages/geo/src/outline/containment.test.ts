import { expect, test } from "vitest"
import { addHole, buildPolygon, buildRectangle, joinPolygons } from "../test-support/local-shapes"
import { findSiteProblem, isAreaInside } from "./containment"

const square = buildRectangle(0, 0, 1000, 1000)

test("accepts an outline that equals the boundary", () => {
  expect(isAreaInside(square, square)).toBe(true)
})

test("accepts an outline that shares part of a diagonal edge", () => {
  const boundary = buildPolygon(0, 0, 3000, 0, 3000, 1000)

  expect(isAreaInside(buildPolygon(900, 300, 2100, 100, 2100, 700), boundary)).toBe(true)
})

test("refuses an outline that is one metre outside", () => {
  expect(isAreaInside(buildRectangle(500, 500, 1001, 600), square)).toBe(false)
})

test("refuses an outline whose vertices are inside a concave boundary but whose edge leaves it", () => {
  const boundary = buildPolygon(0, 0, 1000, 0, 1000, 1000, 500, 400, 0, 1000)

  expect(isAreaInside(buildRectangle(50, 100, 950, 700), boundary)).toBe(false)
})

test("refuses an outline that covers a hole of the boundary", () => {
  const boundary = addHole(square, buildRectangle(400, 400, 600, 600))

  expect(isAreaInside(buildRectangle(100, 100, 900, 900), boundary)).toBe(false)
})

test("refuses a site of more than 100 km across", () => {
  const outline = buildRectangle(-36_000, -36_000, 36_000, 36_000)

  expect(findSiteProblem(outline, outline)).toContain("at most 100 km across")
})

test("accepts parts that lie in different parts of the boundary", () => {
  const boundary = joinPolygons(square, buildRectangle(2000, 0, 3000, 1000))
  const outline = joinPolygons(
    buildRectangle(100, 100, 200, 200),
    buildRectangle(2100, 100, 2200, 200),
  )

  expect(isAreaInside(outline, boundary)).toBe(true)
})
