import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { area, FillRule, simplifyPaths, union } from "clipper2-ts"
import { getBoundingBox, getBoundingBoxCenter } from "../bounding-box"
import { projectArea, unprojectArea } from "../planar/paths"
import { createLocalProjection } from "../planar/projection"
import { countVertices, toAreaGeometry } from "../positions"
import { findOutlineProblem } from "./validation"

const INITIAL_TOLERANCE_CM = 2
const TOLERANCE_GROWTH_FACTOR = 1.2

/**
 * Returns a valid outline of at most `maxVertexCount` vertices, at the smallest tolerance that
 * achieves it. Parts and holes smaller than that tolerance are dropped.
 */
export function simplifyToVertexLimit(
  geometry: AreaGeometry,
  maxVertexCount: number,
): AreaGeometry {
  if (countVertices(geometry) <= maxVertexCount) return geometry

  const projection = createLocalProjection(getBoundingBoxCenter(getBoundingBox(geometry)))
  let paths = union(projectArea(geometry, projection), FillRule.NonZero)
  for (
    let toleranceCm = INITIAL_TOLERANCE_CM;
    paths.length > 0;
    toleranceCm *= TOLERANCE_GROWTH_FACTOR
  ) {
    paths = simplifyPaths(paths, toleranceCm, true).filter(
      (path) => Math.abs(area(path)) > toleranceCm ** 2,
    )
    if (paths.flat().length > maxVertexCount) continue

    // The union resolves the crossings that the removal of vertices can introduce.
    const { coordinates } = unprojectArea(union(paths, FillRule.Positive), projection)
    const simplified = toAreaGeometry(coordinates)
    if (!findOutlineProblem(simplified, maxVertexCount)) return simplified
  }
  throw new UserFacingError(`The outline cannot be reduced to ${maxVertexCount} points.`)
}
