import type { GeoPoint } from "@acrewatt/domain/geometry"
import { forEachRingEdge } from "../positions"

interface Edge {
  start: GeoPoint
  end: GeoPoint
  ring: GeoPoint[]
  west: number
  south: number
  east: number
  north: number
}

/**
 * Returns a point at which two edges cross or a ring touches itself. Different rings may touch.
 * A sweep from west to east compares only the edges whose bounding boxes overlap.
 */
export function findSelfIntersection(rings: GeoPoint[][]): GeoPoint | null {
  const edges = rings.flatMap(getEdges).sort((first, second) => first.west - second.west)
  for (const [index, edge] of edges.entries()) {
    for (let otherIndex = index + 1; ; otherIndex++) {
      const other = edges[otherIndex]
      if (!other || other.west > edge.east) break
      if (other.south > edge.north || other.north < edge.south) continue
      const intersection = findIntersection(edge, other)
      if (intersection) return intersection
    }
  }
  return null
}

function getEdges(ring: GeoPoint[]): Edge[] {
  const edges: Edge[] = []
  forEachRingEdge(ring, (start, end) => {
    edges.push({
      start,
      end,
      ring,
      west: Math.min(start.longitude, end.longitude),
      south: Math.min(start.latitude, end.latitude),
      east: Math.max(start.longitude, end.longitude),
      north: Math.max(start.latitude, end.latitude),
    })
  })
  return edges
}

function findIntersection(first: Edge, second: Edge): GeoPoint | null {
  const areAdjacent = first.end === second.start || second.end === first.start
  if (areAdjacent) return null

  const startSide = getSide(second, first.start)
  const endSide = getSide(second, first.end)
  if (startSide * endSide < 0 && getSide(first, second.start) * getSide(first, second.end) < 0) {
    const fraction = startSide / (startSide - endSide)
    return {
      longitude: first.start.longitude + fraction * (first.end.longitude - first.start.longitude),
      latitude: first.start.latitude + fraction * (first.end.latitude - first.start.latitude),
    }
  }
  if (first.ring !== second.ring) return null
  return findEndpointOnEdge(first, second) ?? findEndpointOnEdge(second, first) ?? null
}

function findEndpointOnEdge({ start, end }: Edge, edge: Edge): GeoPoint | undefined {
  return [start, end].find(
    (point) =>
      getSide(edge, point) === 0 &&
      point.longitude >= edge.west &&
      point.longitude <= edge.east &&
      point.latitude >= edge.south &&
      point.latitude <= edge.north,
  )
}

/** The cross product: positive where `point` is left of the edge, and 0 where it is collinear. */
function getSide({ start, end }: Edge, point: GeoPoint): number {
  return (
    (end.longitude - start.longitude) * (point.latitude - start.latitude) -
    (end.latitude - start.latitude) * (point.longitude - start.longitude)
  )
}
