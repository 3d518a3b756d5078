import {
  type AreaGeometry,
  type BoundingBox,
  type GeoPoint,
  RADIANS_PER_DEGREE,
} from "@acrewatt/domain/geometry"
import { sumBy } from "es-toolkit"
import type { Position } from "geojson"
import { forEachRingEdge, getPolygons, toGeoPoint } from "./positions"
import { ECCENTRICITY_SQUARED, FLATTENING, SEMI_MAJOR_AXIS_M } from "./wgs84"

export const SQUARE_METRES_PER_HECTARE = 10_000

const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED)

/** Returns the area on the WGS84 ellipsoid, without holes. Rings may have either orientation. */
export function getAreaHa(geometry: AreaGeometry): number {
  const areaM2 = sumBy(
    getPolygons(geometry),
    ([exterior = [], ...holes]) => getRingAreaM2(exterior) - sumBy(holes, getRingAreaM2),
  )
  return areaM2 / SQUARE_METRES_PER_HECTARE
}

function getRingAreaM2(ring: Position[]): number {
  let doubleAreaM2 = 0
  forEachRingEdge(ring.map(projectToEqualArea), (start, end) => {
    doubleAreaM2 += (end.x - start.x) * (start.y + end.y)
  })
  return Math.abs(doubleAreaM2) / 2
}

/** The ellipsoidal cylindrical equal-area projection, in metres. */
function projectToEqualArea(position: Position): { x: number; y: number } {
  const { longitude, latitude } = toGeoPoint(position)
  const sine = Math.sin(latitude * RADIANS_PER_DEGREE)
  const authalicFactor =
    (1 - ECCENTRICITY_SQUARED) *
    (sine / (1 - ECCENTRICITY_SQUARED * sine ** 2) + Math.atanh(ECCENTRICITY * sine) / ECCENTRICITY)
  return {
    x: SEMI_MAJOR_AXIS_M * longitude * RADIANS_PER_DEGREE,
    y: (SEMI_MAJOR_AXIS_M * authalicFactor) / 2,
  }
}

/** Returns the geodesic distance by Andoyer's formula, whose relative error is about 1e-5. */
export function getDistanceM(from: GeoPoint, to: GeoPoint): number {
  const meanLatitudeTerm = getSineSquared((from.latitude + to.latitude) / 2)
  const latitudeTerm = getSineSquared((from.latitude - to.latitude) / 2)
  const longitudeTerm = getSineSquared((from.longitude - to.longitude) / 2)
  const haversine = latitudeTerm * (1 - longitudeTerm) + (1 - meanLatitudeTerm) * longitudeTerm
  if (haversine === 0) return 0

  const complement = (1 - latitudeTerm) * (1 - longitudeTerm) + meanLatitudeTerm * longitudeTerm
  const halfAngle = Math.atan(Math.sqrt(haversine / complement))
  const ratio = Math.sqrt(haversine * complement) / halfAngle
  const correction =
    ((3 * ratio - 1) / (2 * complement)) * meanLatitudeTerm * (1 - latitudeTerm) -
    ((3 * ratio + 1) / (2 * haversine)) * (1 - meanLatitudeTerm) * latitudeTerm
  return 2 * halfAngle * SEMI_MAJOR_AXIS_M * (1 + FLATTENING * correction)
}

function getSineSquared(degrees: number): number {
  return Math.sin(degrees * RADIANS_PER_DEGREE) ** 2
}

/** Returns the length of a line. For a perimeter, pass a closed ring. */
export function getLengthM(line: Position[]): number {
  const points = line.map(toGeoPoint)
  return sumBy(points, (point, index) => getDistanceM(points[index - 1] ?? point, point))
}

export function getDiagonalM([west, south, east, north]: BoundingBox): number {
  // With the midpoint, a box wider than 180° is not measured across the antimeridian.
  return getLengthM([
    [west, south],
    [(west + east) / 2, (south + north) / 2],
    [east, north],
  ])
}
