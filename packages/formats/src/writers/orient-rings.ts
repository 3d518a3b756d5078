import { forEachRingEdge } from "@acrewatt/geo/positions"
import type { Geometry, Position } from "geojson"

/** Makes outer rings counterclockwise and holes clockwise, as GeoJSON and KML specify. */
export function orientRings(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case "Polygon":
      return { ...geometry, coordinates: orientPolygon(geometry.coordinates) }
    case "MultiPolygon":
      return { ...geometry, coordinates: geometry.coordinates.map(orientPolygon) }
    case "GeometryCollection":
      return { ...geometry, geometries: geometry.geometries.map(orientRings) }
    default:
      return geometry
  }
}

function orientPolygon(rings: Position[][]): Position[][] {
  return rings.map((ring, index) =>
    isCounterclockwise(ring) === (index === 0) ? ring : [...ring].reverse(),
  )
}

function isCounterclockwise(ring: Position[]): boolean {
  let doubleArea = 0
  forEachRingEdge(ring, ([startX = 0, startY = 0], [endX = 0, endY = 0]) => {
    doubleArea += (startX - endX) * (startY + endY)
  })
  return doubleArea > 0
}
