import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import type { Point64 } from "clipper2-ts"
import { clamp, minBy } from "es-toolkit"
import {
  doBoundingBoxesIntersect,
  expandBoundingBox,
  getBoundingBox,
  getPositionsBoundingBox,
} from "../bounding-box"
import { projectArea } from "../planar/paths"
import { CENTIMETRES_PER_METRE, createLocalProjection } from "../planar/projection"
import { forEachRingEdge, toGeoPoint, toPosition } from "../positions"

/** Returns the nearest vertex within `radiusM`, else the nearest point of an edge, else `point`. */
type OutlineSnapper = (point: GeoPoint, radiusM: number) => GeoPoint

function getLength({ x, y }: Point64): number {
  return Math.hypot(x, y)
}

function getSegmentPointNearestOrigin(start: Point64, end: Point64): Point64 {
  const delta = { x: end.x - start.x, y: end.y - start.y }
  const squaredLength = getLength(delta) ** 2
  if (squaredLength === 0) return start
  const fraction = clamp(-(start.x * delta.x + start.y * delta.y) / squaredLength, 0, 1)
  return { x: start.x + fraction * delta.x, y: start.y + fraction * delta.y }
}

export function createOutlineSnapper(outlines: AreaGeometry[]): OutlineSnapper {
  const boxedOutlines = outlines.map((geometry) => ({ geometry, box: getBoundingBox(geometry) }))

  return function snapPoint(point, radiusM) {
    const searchBox = expandBoundingBox(getPositionsBoundingBox([toPosition(point)]), radiusM)
    const projection = createLocalProjection(point)
    const rings = boxedOutlines
      .filter(({ box }) => doBoundingBoxesIntersect(box, searchBox))
      .flatMap(({ geometry }) => projectArea(geometry, projection))
    const edgePoints: Point64[] = []
    for (const ring of rings) {
      forEachRingEdge(ring, (start, end) =>
        edgePoints.push(getSegmentPointNearestOrigin(start, end)),
      )
    }

    const target = [minBy(rings.flat(), getLength), minBy(edgePoints, getLength)].find(
      (candidate) => candidate && getLength(candidate) <= radiusM * CENTIMETRES_PER_METRE,
    )
    return target ? toGeoPoint(projection.unproject(target)) : point
  }
}
