// Builders of WGS84 geometry from offsets in metres, east and north of an origin.
import { chunk, range } from "es-toolkit"
import { createLocalProjection } from "../planar/projection"
import { getMetresPerDegree } from "../wgs84"

export const ORIGIN = { longitude: -70.6, latitude: -33.4 }

const SOURCE = { name: "Test data", at: Date.UTC(2026, 0, 1) }

export const NO_LIMITS = {
  setbacksM: { protectedAreas: 0, dwellings: 0, roads: 0, powerLines: 0, exclusions: 0 },
  maxSlopePct: null,
}

const { unproject } = createLocalProjection(ORIGIN)

export function buildPosition([eastM, northM]) {
  return unproject({ x: eastM * 100, y: northM * 100 })
}

export function buildPoint(eastM, northM) {
  return { type: "Point", coordinates: buildPosition([eastM, northM]) }
}

export function buildLine(...offsets) {
  return { type: "LineString", coordinates: offsets.map(buildPosition) }
}

/** `coordinates` alternate between east and north. */
export function buildPolygon(...coordinates) {
  const ring = chunk(coordinates, 2).map(buildPosition)
  return { type: "Polygon", coordinates: [[...ring, ring[0]]] }
}

export function buildRectangle(west, south, east, north) {
  return buildPolygon(west, south, east, south, east, north, west, north)
}

export function addHole(polygon, hole) {
  return { type: "Polygon", coordinates: [...polygon.coordinates, ...hole.coordinates] }
}

export function joinPolygons(...polygons) {
  return { type: "MultiPolygon", coordinates: polygons.map(({ coordinates }) => coordinates) }
}

export function buildCircle(radiusM, vertexCount) {
  const angles = range(vertexCount).map((index) => (2 * Math.PI * index) / vertexCount)
  return buildPolygon(
    ...angles.flatMap((angle) => [radiusM * Math.cos(angle), radiusM * Math.sin(angle)]),
  )
}

export function buildVectorLayer(kind, geometries, coverage = "everywhere") {
  const features = geometries.map((geometry) => ({ type: "Feature", geometry, properties: {} }))
  return { kind, source: SOURCE, coverage, features }
}

/** A north-up geographic raster, centred on the origin, of `getValue(eastM, northM)`. */
export function buildRasterLayer(kind, getValue, { cellSizeM = 50, cellCount = 60 } = {}) {
  const metresPerDegree = getMetresPerDegree(ORIGIN.latitude)
  const stepX = cellSizeM / metresPerDegree.longitude
  const stepY = -cellSizeM / metresPerDegree.latitude
  const offsets = range(cellCount).map((index) => (index + 0.5 - cellCount / 2) * cellSizeM)
  return {
    kind,
    source: { ...SOURCE, name: `${cellSizeM} m grid` },
    grid: {
      crs: null,
      originX: ORIGIN.longitude - (stepX * cellCount) / 2,
      originY: ORIGIN.latitude - (stepY * cellCount) / 2,
      stepX,
      stepY,
      columnCount: cellCount,
      rowCount: cellCount,
    },
    values: offsets.flatMap((southM) => offsets.map((eastM) => getValue(eastM, -southM))),
  }
}

export function buildConstraints(...layers) {
  return {
    vectorLayers: layers.filter((layer) => "features" in layer),
    rasterLayers: layers.filter((layer) => "grid" in layer),
  }
}
