import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { FillRule, intersect } from "clipper2-ts"
import { doBoundingBoxesIntersect, getBoundingBox } from "../bounding-box"
import { projectArea } from "../planar/paths"
import { DEGREE_GRID } from "../planar/projection"

/** Returns a test of whether a geometry shares any land with `area`. */
export function createOverlapTest(area: AreaGeometry): (geometry: AreaGeometry) => boolean {
  const box = getBoundingBox(area)
  const paths = projectArea(area, DEGREE_GRID)
  return (geometry) =>
    doBoundingBoxesIntersect(box, getBoundingBox(geometry)) &&
    intersect(paths, projectArea(geometry, DEGREE_GRID), FillRule.NonZero).length > 0
}
