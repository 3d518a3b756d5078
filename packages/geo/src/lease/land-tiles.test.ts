import { FillRule, union } from "clipper2-ts"
import { sumBy } from "es-toolkit"
import fc from "fast-check"
import { expect, test } from "vitest"
import { runToCompletion } from "../computation"
import { getPathsAreaHa, unprojectArea } from "../planar/paths"
import { createLocalProjection } from "../planar/projection"
import { ORIGIN } from "../test-support/local-shapes"
import { computeLandTiles } from "./land-tiles"

const projection = createLocalProjection(ORIGIN)
const coordinateCm = fc.integer({ min: -40, max: 40 }).map((step) => step * 10_000)
/** A ring that crosses itself fills as concave parts with holes. */
const irregularLand = fc
  .array(fc.record({ x: coordinateCm, y: coordinateCm }), { minLength: 8, maxLength: 16 })
  .map((ring) => union([ring], FillRule.NonZero))

test("covers overlapping, irregular sites with tiles of the same total area", () => {
  fc.assert(
    fc.property(fc.array(irregularLand, { maxLength: 3 }), (lands) => {
      const layouts = lands.map((land) => ({
        buildableArea: { geometry: unprojectArea(land, projection) },
      }))

      const tiles = runToCompletion(computeLandTiles(layouts, projection))

      const expectedHa = getPathsAreaHa(union(lands.flat(), FillRule.NonZero))
      expect(sumBy(tiles, (tile) => getPathsAreaHa(tile.paths))).toBeCloseTo(expectedHa, 0)
    }),
    { seed: 1, numRuns: 50 },
  )
})
