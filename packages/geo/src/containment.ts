import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { difference, EndType, FillRule, inflatePaths, JoinType } from "clipper2-ts"
import { projectArea } from "./paths"
import { DEGREE_GRID } from "./projection"

/** About 0.3 m. A vertex on a shared edge is off it by up to 0.16 m at six decimals. */
const TOLERANCE_GRID_UNITS = 30

/** A shared edge is inside. An edge that leaves `boundary`, or a covered hole, is outside. */
export function isAreaInside(geometry: AreaGeometry, boundary: AreaGeometry): boolean {
  const boundaryPaths = projectArea(boundary, DEGREE_GRID)
  const outsidePaths = difference(
    projectArea(geometry, DEGREE_GRID),
    boundaryPaths,
    FillRule.NonZero,
  )
  if (outsidePaths.length === 0) return true

  const tolerancePaths = inflatePaths(
    boundaryPaths,
    TOLERANCE_GRID_UNITS,
    JoinType.Miter,
    EndType.Polygon,
  )
  return difference(outsidePaths, tolerancePaths, FillRule.NonZero).length === 0
}

/** Returns the refusal, written for users, of a site that is not inside `boundary`. */
export function findBoundaryProblem(site: AreaGeometry, boundary: AreaGeometry): string | null {
  return isAreaInside(site, boundary)
    ? null
    : "Site outside boundary. Keep all of it within the project."
}
