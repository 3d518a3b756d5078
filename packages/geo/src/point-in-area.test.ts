import { expect, test } from "vitest"
import { getInteriorPoint, isPointInArea } from "./point-in-area"
import { addHole, buildRectangle, joinPolygons, ORIGIN } from "./test-support/local-shapes"

const square = buildRectangle(-500, -500, 500, 500)
const squareWithHole = addHole(square, buildRectangle(-300, -300, 300, 300))

test("finds a point inside a polygon", () => {
  expect(isPointInArea(ORIGIN, square)).toBe(true)
})

test("treats a point in a hole as outside", () => {
  expect(isPointInArea(ORIGIN, squareWithHole)).toBe(false)
})

test("returns an interior point where the centroid is in a hole", () => {
  expect(isPointInArea(getInteriorPoint(squareWithHole), squareWithHole)).toBe(true)
})

test("returns an interior point of the largest part", () => {
  const outline = joinPolygons(buildRectangle(2000, 0, 2100, 100), square)

  expect(isPointInArea(getInteriorPoint(outline), square)).toBe(true)
})
