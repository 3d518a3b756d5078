import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import type { Geometry, Point, Position } from "geojson"

export function toPosition(point: GeoPoint): [longitude: number, latitude: number] {
  return [point.longitude, point.latitude]
}

export function toPointGeometry(point: GeoPoint): Point {
  return { type: "Point", coordinates: toPosition(point) }
}

export function toGeoPoint(position: Position): GeoPoint {
  return { longitude: position[0] ?? NaN, latitude: position[1] ?? NaN }
}

/** Returns the rings of each part. The first ring of a part is its exterior. */
export function getPolygons(geometry: AreaGeometry): Position[][][] {
  return geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates
}

/** Returns a Polygon for one part, and otherwise a MultiPolygon. */
export function toAreaGeometry(polygons: Position[][][]): AreaGeometry {
  const [firstPolygon] = polygons
  return firstPolygon && polygons.length === 1
    ? { type: "Polygon", coordinates: firstPolygon }
    : { type: "MultiPolygon", coordinates: polygons }
}

interface GeometryParts {
  points: Position[]
  lines: Position[][]
  polygons: Position[][][]
}

export function getGeometryParts(geometry: Geometry): GeometryParts {
  switch (geometry.type) {
    case "Point":
      return { points: [geometry.coordinates], lines: [], polygons: [] }
    case "MultiPoint":
      return { points: geometry.coordinates, lines: [], polygons: [] }
    case "LineString":
      return { points: [], lines: [geometry.coordinates], polygons: [] }
    case "MultiLineString":
      return { points: [], lines: geometry.coordinates, polygons: [] }
    case "Polygon":
    case "MultiPolygon":
      return { points: [], lines: [], polygons: getPolygons(geometry) }
    case "GeometryCollection": {
      const members = geometry.geometries.map(getGeometryParts)
      return {
        points: members.flatMap((member) => member.points),
        lines: members.flatMap((member) => member.lines),
        polygons: members.flatMap((member) => member.polygons),
      }
    }
  }
}

export function isSamePoint(first: GeoPoint, second: GeoPoint): boolean {
  return first.longitude === second.longitude && first.latitude === second.latitude
}

/** Returns the vertices of an open or closed ring, without consecutive or closing duplicates. */
export function getRingVertices(ring: Position[]): GeoPoint[] {
  const vertices: GeoPoint[] = []
  let previous: GeoPoint | undefined
  for (const position of ring) {
    const vertex = toGeoPoint(position)
    if (!previous || !isSamePoint(previous, vertex)) vertices.push(vertex)
    previous = vertex
  }
  const first = vertices[0]
  if (vertices.length > 1 && first && previous && isSamePoint(first, previous)) vertices.pop()
  return vertices
}

export function countVertices(geometry: AreaGeometry): number {
  return getPolygons(geometry).flat().flatMap(getRingVertices).length
}

/** Calls `visitEdge` for each edge of a ring, starting with the edge from its last vertex. */
export function forEachRingEdge<Vertex>(
  ring: Vertex[],
  visitEdge: (start: Vertex, end: Vertex) => void,
): void {
  let start = ring[ring.length - 1]
  if (start === undefined) return
  for (const end of ring) {
    visitEdge(start, end)
    start = end
  }
}
