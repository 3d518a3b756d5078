import type { BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import type { Geometry, Polygon, Position } from "geojson"
import { getGeometryParts } from "./positions"
import { getMetresPerDegree } from "./wgs84"

export function getBoundingBox(geometry: Geometry): BoundingBox {
  const { points, lines, polygons } = getGeometryParts(geometry)
  return mergeBoundingBoxes([points, ...lines, ...polygons.flat()].map(getPositionsBoundingBox))
}

export function getPositionsBoundingBox(positions: Position[]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity]
  for (const position of positions) {
    const longitude = position[0] ?? NaN
    const latitude = position[1] ?? NaN
    if (longitude < box[0]) box[0] = longitude
    if (latitude < box[1]) box[1] = latitude
    if (longitude > box[2]) box[2] = longitude
    if (latitude > box[3]) box[3] = latitude
  }
  return box
}

export function mergeBoundingBoxes(boxes: BoundingBox[]): BoundingBox {
  return boxes.reduce<BoundingBox>(
    (merged, box) => [
      Math.min(merged[0], box[0]),
      Math.min(merged[1], box[1]),
      Math.max(merged[2], box[2]),
      Math.max(merged[3], box[3]),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  )
}

/** Returns a box that contains every position within `distanceM` of `box`. */
export function expandBoundingBox(box: BoundingBox, distanceM: number): BoundingBox {
  const [west, south, east, north] = box
  // A degree of latitude is shortest at the equator, and one of longitude nearest to a pole.
  const latitudeMargin = distanceM / getMetresPerDegree(0).latitude
  const maxLatitude = Math.min(Math.max(-south, north) + latitudeMargin, 90)
  const longitudeMargin = distanceM / getMetresPerDegree(maxLatitude).longitude
  return [
    Math.max(west - longitudeMargin, -180),
    Math.max(south - latitudeMargin, -90),
    Math.min(east + longitudeMargin, 180),
    Math.min(north + latitudeMargin, 90),
  ]
}

export function doBoundingBoxesIntersect(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  )
}

export function doesBoundingBoxContain(outer: BoundingBox, inner: BoundingBox): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && inner[2] <= outer[2] && inner[3] <= outer[3]
  )
}

export function getBoundingBoxCenter([west, south, east, north]: BoundingBox): GeoPoint {
  return { longitude: (west + east) / 2, latitude: (south + north) / 2 }
}

export function getBoundingBoxPolygon([west, south, east, north]: BoundingBox): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]
  return { type: "Polygon", coordinates: [ring] }
}
