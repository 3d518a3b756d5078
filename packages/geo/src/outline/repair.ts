import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { EndType, FillRule, inflatePaths, JoinType, type Paths64, union } from "clipper2-ts"
import type { Geometry } from "geojson"
import { projectArea, projectPolygon, unprojectArea } from "../planar/paths"
import { DEGREE_GRID } from "../planar/projection"
import { getPolygons, getRingVertices, toAreaGeometry } from "../positions"
import { findSelfIntersection } from "./self-intersection"

/** About 2 cm. */
const INSET_GRID_UNITS = 2
const MAX_INSET_COUNT = 3

/** Resolves self-crossings and misplaced holes, and dissolves parts that overlap or adjoin. */
export function repairArea(geometry: AreaGeometry): AreaGeometry {
  let repaired = toGeometry(
    getPolygons(geometry).flatMap((rings) =>
      union(projectPolygon(rings, DEGREE_GRID), FillRule.EvenOdd),
    ),
  )
  // A union can leave a ring that touches itself in one point. An inset separates the two sides.
  for (let count = 0; count < MAX_INSET_COUNT && hasSelfIntersection(repaired); count++) {
    const paths = projectArea(repaired, DEGREE_GRID)
    repaired = toGeometry(inflatePaths(paths, -INSET_GRID_UNITS, JoinType.Miter, EndType.Polygon))
  }
  return repaired
}

/** Repairs only a self-intersecting area, whose reversed lobe a buffer would treat as a hole. */
export function repairGeometry(geometry: Geometry): Geometry {
  if (geometry.type !== "Polygon" && geometry.type !== "MultiPolygon") return geometry
  if (!hasSelfIntersection(geometry)) return geometry
  const repaired = repairArea(geometry)
  return repaired.coordinates.length > 0 ? repaired : geometry
}

function toGeometry(paths: Paths64): AreaGeometry {
  return toAreaGeometry(unprojectArea(paths, DEGREE_GRID).coordinates)
}

function hasSelfIntersection(geometry: AreaGeometry): boolean {
  return findSelfIntersection(getPolygons(geometry).flat().map(getRingVertices)) !== null
}
