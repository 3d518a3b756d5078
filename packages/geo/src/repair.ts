import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { FillRule, union } from "clipper2-ts"
import { projectPolygon, unprojectArea } from "./paths"
import { getPolygons, toAreaGeometry } from "./positions"
import { DEGREE_GRID } from "./projection"

/** Resolves self-crossings and misplaced holes, and dissolves parts that overlap or adjoin. */
export function repairArea(geometry: AreaGeometry): AreaGeometry {
  const paths = getPolygons(geometry).flatMap((rings) =>
    union(projectPolygon(rings, DEGREE_GRID), FillRule.EvenOdd),
  )
  return toAreaGeometry(unprojectArea(paths, DEGREE_GRID).coordinates)
}
