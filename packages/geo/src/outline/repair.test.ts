import fc from "fast-check"
import { expect, test } from "vitest"
import { repairArea } from "./repair"
import { findOutlineProblem } from "./validation"

test("any ring that encloses land is valid after repair", () => {
  // A coarse grid makes crossings, spikes and self-touching points common.
  const coordinate = fc.integer({ min: 0, max: 6 }).map((step) => step / 1000)
  const ring = fc.array(fc.tuple(coordinate, coordinate), { minLength: 5, maxLength: 12 })

  const property = fc.property(ring, (positions) => {
    const repaired = repairArea({ type: "Polygon", coordinates: [[...positions, positions[0]]] })

    fc.pre(repaired.coordinates.length > 0)
    expect(findOutlineProblem(repaired)).toBeNull()
  })

  fc.assert(property, { seed: 5, numRuns: 500 })
})
