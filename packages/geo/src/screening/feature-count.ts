import type { VectorLayer } from "@acrewatt/domain/screening/constraints"
import type { Point64 } from "clipper2-ts"
import { uniq } from "es-toolkit"
import Flatbush from "flatbush"
import type { Geometry } from "geojson"
import { expandBoundingBox } from "../bounding-box"
import type { Computation } from "../computation"
import { projectPolygon } from "../planar/paths"
import { getCentroid, isWithinDistance } from "../planar/planar"
import { CENTIMETRES_PER_METRE, type Projection } from "../planar/projection"
import type { ProjectedSite } from "../planar/shapes"
import { getGeometryParts } from "../positions"
import { searchFeatures } from "./feature-search"

/** An address point or a dropped pin is at most this far from the centroid of its footprint. */
const MAX_MATCH_DISTANCE_CM = 20 * CENTIMETRES_PER_METRE

/**
 * Counts the points and footprint centroids that are in the site or within `distanceM` of it. A
 * feature that several sources list counts once.
 */
export function* countFeaturesWithin(
  site: ProjectedSite,
  layers: VectorLayer[],
  distanceM: number,
): Computation<number> {
  let distinctCenters: Point64[] = []
  for (const sourceName of uniq(layers.map(({ source }) => source.name))) {
    const sourceLayers = layers.filter(({ source }) => source.name === sourceName)
    const centers = searchFeatures(sourceLayers, expandBoundingBox(site.box, distanceM))
      .flatMap(({ geometry }) => listCenters(geometry, site.projection))
      .filter((center) => isWithinDistance(center, site.paths, distanceM * CENTIMETRES_PER_METRE))
    distinctCenters = distinctCenters.concat(yield* listUnmatchedPoints(centers, distinctCenters))
  }
  return distinctCenters.length
}

function listCenters(geometry: Geometry, projection: Projection): Point64[] {
  const { points, lines, polygons } = getGeometryParts(geometry)
  // CAD and OpenStreetMap exports can store a footprint as a closed line.
  const footprints = [...polygons, ...lines.map((line) => [line])]
  if (footprints.length === 0) return points.map(projection.project)
  return [getCentroid(footprints.flatMap((rings) => projectPolygon(rings, projection)))]
}

/** Each of `knownPoints` matches at most one of `points`, so that neighbouring homes all count. */
function* listUnmatchedPoints(points: Point64[], knownPoints: Point64[]): Computation<Point64[]> {
  if (knownPoints.length === 0) return points
  const spatialIndex = new Flatbush(knownPoints.length)
  for (const { x, y } of knownPoints) spatialIndex.add(x, y)
  spatialIndex.finish()

  const matchedIndices = new Set<number>()
  const isUnmatched = (index: number): boolean => !matchedIndices.has(index)
  const unmatchedPoints: Point64[] = []
  for (const point of points) {
    const [index] = spatialIndex.neighbors(point.x, point.y, 1, MAX_MATCH_DISTANCE_CM, isUnmatched)
    if (index === undefined) unmatchedPoints.push(point)
    else matchedIndices.add(index)
    yield
  }
  return unmatchedPoints
}
