import { getAreaHa } from "@acrewatt/geo/measurement"
import { countVertices } from "@acrewatt/geo/positions"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { buildArea, buildFeature } from "../test-support/import-fixtures"
import { buildBoundary } from "./build-boundary"

function buildFromFeatures(features) {
  return buildBoundary([{ name: "Boundary", features, skippedFeatures: [] }])
}

test("adjoining areas are joined into one outline", () => {
  const { boundary } = buildFromFeatures([
    buildFeature(buildArea(0, 0)),
    buildFeature(buildArea(0.01, 0)),
  ])

  expect(boundary.type).toBe("Polygon")
})

test("an outline over the vertex limit is simplified with little change in area", () => {
  const ring = range(2001).map((index) =>
    [Math.cos, Math.sin].map((getOffset) => getOffset(((index % 2000) * Math.PI) / 1000) / 100),
  )

  const { original, boundary } = buildFromFeatures([
    buildFeature({ type: "Polygon", coordinates: [ring] }),
  ])

  expect(countVertices(boundary)).toBeLessThanOrEqual(500)
  expect(getAreaHa(boundary) / getAreaHa(original)).toBeCloseTo(1, 3)
})

test("points cannot be a boundary", () => {
  expect(() => buildFromFeatures([buildFeature({ type: "Point", coordinates: [0, 0] })])).toThrow(
    "needs an area",
  )
})
