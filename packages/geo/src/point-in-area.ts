import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import { chunk, maxBy } from "es-toolkit"
import type { Position } from "geojson"
import { getBoundingBoxCenter, getPositionsBoundingBox } from "./bounding-box"
import { getAreaHa } from "./measurement"
import { forEachRingEdge, getPolygons, toGeoPoint } from "./positions"

/** A point in a hole is outside. The result for a point exactly on an edge is unspecified. */
export function isPointInArea(point: GeoPoint, geometry: AreaGeometry): boolean {
  return getPolygons(geometry).some((rings) =>
    getInteriorSpans(rings, point.latitude).some(
      ({ min, max }) => min <= point.longitude && point.longitude <= max,
    ),
  )
}

/** Returns a point inside the largest part, also where the centroid is outside or in a hole. */
export function getInteriorPoint(geometry: AreaGeometry): GeoPoint {
  const rings =
    maxBy(getPolygons(geometry), (coordinates) => getAreaHa({ type: "Polygon", coordinates })) ?? []
  const center = getBoundingBoxCenter(getPositionsBoundingBox(rings.flat()))
  const span = maxBy(getInteriorSpans(rings, center.latitude), ({ min, max }) => max - min)
  return span ? { longitude: (span.min + span.max) / 2, latitude: center.latitude } : center
}

/** Returns the x intervals in which the horizontal line at `y` is inside one polygon. */
export function getInteriorSpans(rings: Position[][], y: number): { min: number; max: number }[] {
  const crossings: number[] = []
  for (const ring of rings) {
    forEachRingEdge(ring, (startPosition, endPosition) => {
      if ((startPosition[1] ?? NaN) > y === (endPosition[1] ?? NaN) > y) return
      const start = toGeoPoint(startPosition)
      const end = toGeoPoint(endPosition)
      const fraction = (y - start.latitude) / (end.latitude - start.latitude)
      crossings.push(start.longitude + fraction * (end.longitude - start.longitude))
    })
  }
  crossings.sort((first, second) => first - second)
  return chunk(crossings, 2).map(([min = NaN, max = NaN]) => ({ min, max }))
}
