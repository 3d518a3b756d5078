import kinks from "@turf/kinks"
import fc from "fast-check"
import { expect, test } from "vitest"
import { getBoundingBoxPolygon } from "../bounding-box"
import { getDistanceM } from "../measurement"
import {
  addHole,
  buildCircle,
  buildPolygon,
  buildRectangle,
  joinPolygons,
  ORIGIN,
} from "../test-support/local-shapes"
import { findOutlineProblem, MAX_BOUNDARY_VERTEX_COUNT } from "./validation"

const square = buildRectangle(0, 0, 1000, 1000)
const innerSquare = buildRectangle(200, 200, 800, 800)

test.each([
  ["a square", square],
  ["an open ring", { type: "Polygon", coordinates: [square.coordinates[0].slice(0, -1)] }],
  ["a repeated vertex", buildPolygon(0, 0, 100, 0, 100, 0, 100, 100)],
  ["a hole", addHole(square, innerSquare)],
  [
    "a part inside a hole",
    joinPolygons(addHole(square, innerSquare), buildRectangle(400, 400, 600, 600)),
  ],
  ["parts that touch at a corner", joinPolygons(square, buildRectangle(1000, 1000, 1200, 1200))],
])("accepts %s", (_description, outline) => {
  expect(findOutlineProblem(outline)).toBeNull()
})

test.each([
  ["two vertices", buildPolygon(0, 0, 100, 0), "too_few_vertices"],
  ["no parts", joinPolygons(), "too_few_vertices"],
  ["collinear vertices", buildPolygon(0, 0, 0, 100, 0, 200), "no_area"],
  [
    "a ring that touches itself",
    buildPolygon(0, 0, 90, 0, 50, 50, 90, 90, 0, 90, 50, 50),
    "self_intersection",
  ],
  [
    "a hole that crosses the exterior",
    addHole(square, buildRectangle(900, 100, 1100, 200)),
    "self_intersection",
  ],
  [
    "a hole outside the exterior",
    addHole(square, buildRectangle(2000, 0, 2100, 100)),
    "invalid_nesting",
  ],
  ["a part inside another", joinPolygons(square, innerSquare), "invalid_nesting"],
  [
    "an outline across the antimeridian",
    getBoundingBoxPolygon([179.9, -17, -179.9, -16]),
    "antimeridian",
  ],
  [
    "parts on both sides of the antimeridian",
    joinPolygons(
      getBoundingBoxPolygon([179.9, -17, 180, -16]),
      getBoundingBoxPolygon([-180, -17, -179.9, -16]),
    ),
    "antimeridian",
  ],
  ["projected coordinates", getBoundingBoxPolygon([500_000, 0, 500_100, 100]), "out_of_range"],
])("refuses %s", (_description, outline, expectedKind) => {
  expect(findOutlineProblem(outline)?.kind).toBe(expectedKind)
})

test("reports the position at which an outline crosses itself", () => {
  const { position } = findOutlineProblem(buildPolygon(-100, -100, 100, 100, 100, -100, -100, 100))

  expect(getDistanceM(position, ORIGIN)).toBeLessThan(0.1)
})

test("accepts a boundary of exactly 500 vertices", () => {
  expect(findOutlineProblem(buildCircle(1000, 500), MAX_BOUNDARY_VERTEX_COUNT)).toBeNull()
})

test("refuses a boundary of 501 vertices", () => {
  expect(findOutlineProblem(buildCircle(1000, 501), MAX_BOUNDARY_VERTEX_COUNT)?.message).toBe(
    "The outline has 501 points. The limit is 500.",
  )
})

test("agrees with Turf on whether a ring through points of a circle crosses itself", () => {
  const vertices = buildCircle(1000, 13).coordinates[0].slice(1)

  fc.assert(
    fc.property(fc.shuffledSubarray(vertices, { minLength: 3, maxLength: 6 }), (ring) => {
      const outline = { type: "Polygon", coordinates: [[...ring, ring[0]]] }
      expect(findOutlineProblem(outline) !== null).toBe(kinks(outline).features.length > 0)
    }),
    { seed: 1 },
  )
})
