import { getGeometryParts } from "@acrewatt/geo/positions"
import { isPlainObject } from "es-toolkit"
import type { Geometry, Position } from "geojson"
import { isInDegreeRange, type Transform } from "../crs/transform"
import { GeometryError } from "../geometry-error"

const NO_GEOMETRY_REASON = "It has no position or shape."
const UNREADABLE_COORDINATES_REASON = "Its coordinates could not be read."

/**
 * Converts unchecked GeoJSON-shaped input to a WGS84 geometry without altitudes and with closed
 * rings. Parts without extent, such as a one-point track segment, are dropped.
 */
export function normalizeGeometry(input: unknown, transform: Transform): Geometry {
  const geometry = convertGeometry(input, transform)
  if (geometry === null) throw new GeometryError(NO_GEOMETRY_REASON)
  const { points, lines, polygons } = getGeometryParts(geometry)
  const validLines = lines.filter((line) => line.length >= 2)
  const validPolygons = polygons
    .filter(([outerRing = []]) => outerRing.length >= 4)
    .map((rings) => rings.filter((ring) => ring.length >= 4))

  const geometries = [
    ...joinParts("Point", points),
    ...joinParts("LineString", validLines),
    ...joinParts("Polygon", validPolygons),
  ]
  if (geometries.length > 1) return { type: "GeometryCollection", geometries }
  if (geometries[0]) return geometries[0]
  const hasPositions = [...lines, ...polygons.flat()].some((positions) => positions.length > 0)
  throw new GeometryError(
    hasPositions ? "It has too few points to form a shape." : NO_GEOMETRY_REASON,
  )
}

function joinParts(type: "Point" | "LineString" | "Polygon", parts: unknown[]): Geometry[] {
  if (parts.length === 0) return []
  const geometry =
    parts.length === 1
      ? { type, coordinates: parts[0] }
      : { type: `Multi${type}`, coordinates: parts }
  return [geometry as Geometry]
}

function convertGeometry(input: unknown, transform: Transform): Geometry | null {
  if (input === null || input === undefined) return null
  if (!isPlainObject(input)) throw new GeometryError(UNREADABLE_COORDINATES_REASON)
  const { type, coordinates, geometries } = input as Record<string, unknown>
  const convertLine = (line: unknown): Position[] =>
    requireArray(line).map((position) => convertPosition(position, transform))
  const convertPolygon = (rings: unknown): Position[][] =>
    requireArray(rings).map((ring) => closeRing(convertLine(ring)))

  switch (type) {
    case "Point":
      if (requireArray(coordinates).length === 0) return null
      return { type, coordinates: convertPosition(coordinates, transform) }
    case "MultiPoint":
    case "LineString":
      return { type, coordinates: convertLine(coordinates) }
    case "MultiLineString":
      return { type, coordinates: requireArray(coordinates).map(convertLine) }
    case "Polygon":
      return { type, coordinates: convertPolygon(coordinates) }
    case "MultiPolygon":
      return { type, coordinates: requireArray(coordinates).map(convertPolygon) }
    case "GeometryCollection":
      return {
        type,
        geometries: requireArray(geometries).flatMap(
          (part) => convertGeometry(part, transform) ?? [],
        ),
      }
    default:
      throw new GeometryError("It is not a point, a line or an area.")
  }
}

function convertPosition(input: unknown, transform: Transform): Position {
  const values = requireArray(input)
  const position = transform(readCoordinate(values[0]), readCoordinate(values[1]))
  if (!isInDegreeRange(position)) {
    throw new GeometryError("Its coordinates are outside the range of latitude and longitude.")
  }
  return position
}

/** Some exporters write coordinates as strings. */
function readCoordinate(input: unknown): number {
  const value = typeof input === "string" && input.trim() !== "" ? Number(input) : input
  if (typeof value !== "number" || !Number.isFinite(value)) {
    throw new GeometryError(UNREADABLE_COORDINATES_REASON)
  }
  return value
}

function requireArray(input: unknown): unknown[] {
  if (!Array.isArray(input)) throw new GeometryError(UNREADABLE_COORDINATES_REASON)
  return input
}

function closeRing(ring: Position[]): Position[] {
  const first = ring[0]
  const last = ring[ring.length - 1]
  if (!first || !last || (first[0] === last[0] && first[1] === last[1])) return ring
  return [...ring, first]
}
