import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { repairArea } from "@acrewatt/geo/outline/repair"
import { findOutlineProblem } from "@acrewatt/geo/outline/validation"
import { getGeometryParts, toAreaGeometry } from "@acrewatt/geo/positions"
import { isEqual } from "es-toolkit"
import type { Geometry, Position } from "geojson"

export const NOT_AN_AREA_REASON = "It is a point or a line, not an area."

/** Returns the polygons of `geometry`. CAD exports draw an outline as a closed line. */
export function listOutlinePolygons(geometry: Geometry): Position[][][] {
  const { polygons, lines } = getGeometryParts(geometry)
  if (polygons.length > 0) return polygons
  return lines
    .filter((line) => line.length >= 4 && isEqual(line[0], line.at(-1)))
    .map((ring) => [ring])
}

/** Joins `geometries` into one valid outline. Throws `UserFacingError` with the reason otherwise. */
export function buildOutline(geometries: Geometry[]): AreaGeometry {
  const polygons = geometries.flatMap(listOutlinePolygons)
  if (polygons.length === 0) throw new UserFacingError(NOT_AN_AREA_REASON)
  const outline = toAreaGeometry(polygons)
  if (!findOutlineProblem(outline)) return outline

  const repaired = repairArea(outline)
  if (repaired.coordinates.length === 0) throw new UserFacingError("The outline encloses no land.")
  const problem = findOutlineProblem(repaired)
  if (problem) throw new UserFacingError(problem.message)
  return repaired
}
