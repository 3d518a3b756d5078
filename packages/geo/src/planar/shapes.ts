import type { AreaGeometry, BoundingBox } from "@acrewatt/domain/geometry"
import type { VectorLayer } from "@acrewatt/domain/screening/constraints"
import { getBoundsPaths, type Paths64, type Rect64 } from "clipper2-ts"
import type { Geometry } from "geojson"
import { expandBoundingBox, getBoundingBox, getBoundingBoxCenter } from "../bounding-box"
import type { Computation } from "../computation"
import { getGeometryParts } from "../positions"
import { searchFeatures } from "../screening/feature-search"
import { projectArea, projectPolygon } from "./paths"
import { createLocalProjection, type Projection } from "./projection"

/** An outline in the local projection, in centimetres, that is centred on it. */
export interface ProjectedSite {
  geometry: AreaGeometry
  box: BoundingBox
  projection: Projection
  paths: Paths64
}

/** One projected polygon, line or point of a feature. A point is a line of one vertex. */
export interface Shape {
  isPolygon: boolean
  paths: Paths64
  bounds: Rect64
}

export function projectSite(geometry: AreaGeometry): ProjectedSite {
  const box = getBoundingBox(geometry)
  const projection = createLocalProjection(getBoundingBoxCenter(box))
  return { geometry, box, projection, paths: projectArea(geometry, projection) }
}

export function projectShapes(geometry: Geometry, projection: Projection): Shape[] {
  const { points, lines, polygons } = getGeometryParts(geometry)
  return [
    ...points.map((point) => createShape(false, [[projection.project(point)]])),
    ...lines.map((line) => createShape(false, [line.map(projection.project)])),
    ...polygons.map((rings) => createShape(true, projectPolygon(rings, projection))),
  ]
}

/** Returns the shapes of the features that may be within `distanceM` of the site. */
export function* findShapes(
  site: ProjectedSite,
  layers: VectorLayer[],
  distanceM: number,
): Computation<Shape[]> {
  const shapes: Shape[][] = []
  for (const { geometry } of searchFeatures(layers, expandBoundingBox(site.box, distanceM))) {
    shapes.push(projectShapes(geometry, site.projection))
    yield
  }
  return shapes.flat()
}

export function createShape(isPolygon: boolean, paths: Paths64): Shape {
  return { isPolygon, paths, bounds: getBoundsPaths(paths) }
}

/** Returns 0 for rectangles that intersect. In Clipper, `top` is the smaller y. */
export function getBoundsDistance(first: Rect64, second: Rect64): number {
  return Math.hypot(
    Math.max(0, first.left - second.right, second.left - first.right),
    Math.max(0, first.top - second.bottom, second.top - first.bottom),
  )
}

export function expandBounds({ left, top, right, bottom }: Rect64, margin: number): Rect64 {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin }
}
