import type { BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import {
  doBoundingBoxesIntersect,
  getBoundingBox,
  getBoundingBoxCenter,
} from "@acrewatt/geo/bounding-box"
import { getGeometryParts, toGeoPoint } from "@acrewatt/geo/positions"
import { getMetresPerDegree } from "@acrewatt/geo/wgs84"
import type { Geometry, Position } from "geojson"

/** Keeps the fitted bounds clear of the scale bar and the north arrow. */
const PADDING = 23

/** A north-up view of the ground in SVG units. */
export interface PlanFrame {
  width: number
  height: number
  metresPerUnit: number
  projectPoint: (point: GeoPoint) => [x: number, y: number]
  /** Returns SVG path data of the lines and rings, or "" for a geometry outside the frame. */
  buildPath: (geometry: Geometry) => string
}

export function createPlanFrame(bounds: BoundingBox, width: number, height: number): PlanFrame {
  const [west, south, east, north] = bounds
  const center = getBoundingBoxCenter(bounds)
  const metresPerDegree = getMetresPerDegree(center.latitude)
  const metresPerUnit = Math.max(
    ((east - west) * metresPerDegree.longitude) / (width - 2 * PADDING),
    ((north - south) * metresPerDegree.latitude) / (height - 2 * PADDING),
  )
  const xScale = metresPerDegree.longitude / metresPerUnit
  const yScale = metresPerDegree.latitude / metresPerUnit
  const visibleBounds: BoundingBox = [
    center.longitude - width / 2 / xScale,
    center.latitude - height / 2 / yScale,
    center.longitude + width / 2 / xScale,
    center.latitude + height / 2 / yScale,
  ]

  function projectPoint({ longitude, latitude }: GeoPoint): [number, number] {
    const x = width / 2 + (longitude - center.longitude) * xScale
    const y = height / 2 - (latitude - center.latitude) * yScale
    return [Math.round(x * 10) / 10, Math.round(y * 10) / 10]
  }

  function buildLine(positions: Position[]): string {
    return `M${positions.map((position) => projectPoint(toGeoPoint(position)).join()).join("L")}`
  }

  function buildPath(geometry: Geometry): string {
    if (!doBoundingBoxesIntersect(getBoundingBox(geometry), visibleBounds)) return ""
    const { lines, polygons } = getGeometryParts(geometry)
    const rings = polygons.flat().map((ring) => `${buildLine(ring)}Z`)
    return lines.map(buildLine).join("") + rings.join("")
  }

  return { width, height, metresPerUnit, projectPoint, buildPath }
}
