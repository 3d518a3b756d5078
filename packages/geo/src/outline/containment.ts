import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { difference, EndType, FillRule, inflatePaths, JoinType } from "clipper2-ts"
import { getBoundingBox } from "../bounding-box"
import { getDiagonalM } from "../measurement"
import { projectArea } from "../planar/paths"
import { DEGREE_GRID } from "../planar/projection"

/** About 0.3 m. A vertex on a shared edge is off it by up to 0.16 m at six decimals. */
const TOLERANCE_GRID_UNITS = 30
/** Beyond this, the local projection is inaccurate and screening takes minutes. */
const MAX_SITE_DIAGONAL_KM = 100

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

/** Returns the refusal, written for users, of a site that is outside `boundary` or too large. */
export function findSiteProblem(site: AreaGeometry, boundary: AreaGeometry): string | null {
  if (!isAreaInside(site, boundary))
    return "Site outside boundary. Keep all of it within the project."
  return findSiteSizeProblem(site)
}

export function findSiteSizeProblem(site: AreaGeometry): string | null {
  return getDiagonalM(getBoundingBox(site)) > MAX_SITE_DIAGONAL_KM * 1000
    ? `A site can be at most ${MAX_SITE_DIAGONAL_KM} km across. Split it into smaller sites.`
    : null
}
