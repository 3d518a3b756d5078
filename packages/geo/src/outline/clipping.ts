import type { AreaGeometry, BoundingBox } from "@acrewatt/domain/geometry"
import { getBounds, rectClip } from "clipper2-ts"
import { doesBoundingBoxContain, getBoundingBox } from "../bounding-box"
import { projectArea, unprojectArea } from "../planar/paths"
import { DEGREE_GRID } from "../planar/projection"

/** Returns the part of `geometry` in `box`. It has no coordinates if they are disjoint. */
export function clipArea(geometry: AreaGeometry, box: BoundingBox): AreaGeometry {
  if (doesBoundingBoxContain(box, getBoundingBox(geometry))) return geometry
  const bounds = getBounds([box.slice(0, 2), box.slice(2)].map(DEGREE_GRID.project))
  return unprojectArea(rectClip(bounds, projectArea(geometry, DEGREE_GRID)), DEGREE_GRID)
}
