// Operations on projected paths, in the units of their projection.
import type { Path64, Paths64, Point64, Rect64 } from "clipper2-ts"
import { forEachRingEdge } from "../positions"

function getSquaredDistanceToSegment(point: Point64, start: Point64, end: Point64): number {
  const segmentX = end.x - start.x
  const segmentY = end.y - start.y
  let offsetX = point.x - start.x
  let offsetY = point.y - start.y
  const dotProduct = offsetX * segmentX + offsetY * segmentY
  if (dotProduct > 0) {
    const squaredLength = segmentX * segmentX + segmentY * segmentY
    const fraction = dotProduct < squaredLength ? dotProduct / squaredLength : 1
    offsetX -= fraction * segmentX
    offsetY -= fraction * segmentY
  }
  return offsetX * offsetX + offsetY * offsetY
}

/** `line` is open, and may be a single point. */
export function getDistanceToLine(point: Point64, line: Path64): number {
  let minSquaredDistance = Infinity
  line.forEach((end, index) => {
    const squaredDistance = getSquaredDistanceToSegment(point, line[index - 1] ?? end, end)
    if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance
  })
  return Math.sqrt(minSquaredDistance)
}

/**
 * The Douglas-Peucker algorithm. It measures to segments, whereas Clipper's measures to infinite
 * lines and so drops the far end of a road that doubles back.
 */
export function simplifyLine(line: Path64, tolerance: number): Path64 {
  const start = line[0]
  const end = line[line.length - 1]
  if (!start || !end || line.length <= 2) return line

  let maxSquaredDistance = tolerance * tolerance
  let splitIndex = 0
  line.forEach((vertex, index) => {
    const squaredDistance = getSquaredDistanceToSegment(vertex, start, end)
    if (squaredDistance <= maxSquaredDistance) return
    maxSquaredDistance = squaredDistance
    splitIndex = index
  })
  if (splitIndex === 0) return [start, end]
  const head = simplifyLine(line.slice(0, splitIndex + 1), tolerance)
  return head.concat(simplifyLine(line.slice(splitIndex), tolerance).slice(1))
}

/**
 * Drops each vertex that is beyond the same side of the rectangle as its neighbours, by their
 * Cohen-Sutherland outcodes. Winding numbers within the rectangle do not change.
 */
export function trimRing(ring: Path64, { left, top, right, bottom }: Rect64): Path64 {
  const outcodes = ring.map(
    ({ x, y }) =>
      (x < left ? 1 : 0) | (x > right ? 2 : 0) | (y < top ? 4 : 0) | (y > bottom ? 8 : 0),
  )
  let previousOutcode = 0
  return ring.filter((_vertex, index) => {
    const outcode = outcodes[index] ?? 0
    if (previousOutcode & outcode & (outcodes[index + 1] ?? 0)) return false
    previousOutcode = outcode
    return true
  })
}

/** Returns true if `point` is inside `rings` or at most `distance` from one of their edges. */
export function isWithinDistance(point: Point64, rings: Paths64, distance: number): boolean {
  const { x, y } = point
  const squaredDistance = distance * distance
  let isInside = false
  for (const ring of rings) {
    let start = ring[ring.length - 1] ?? point
    for (const end of ring) {
      if (getSquaredDistanceToSegment(point, start, end) <= squaredDistance) return true
      const isCrossing =
        start.y > y !== end.y > y &&
        x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)
      if (isCrossing) isInside = !isInside
      start = end
    }
  }
  return isInside
}

/** Returns the area centroid, or the first vertex where `rings` have no area. */
export function getCentroid(rings: Paths64): Point64 {
  const origin = rings[0]?.[0] ?? { x: NaN, y: NaN }
  let doubleArea = 0
  let momentX = 0
  let momentY = 0
  for (const ring of rings) {
    const offsets = ring.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }))
    forEachRingEdge(offsets, (start, end) => {
      const crossProduct = start.x * end.y - end.x * start.y
      doubleArea += crossProduct
      momentX += (start.x + end.x) * crossProduct
      momentY += (start.y + end.y) * crossProduct
    })
  }
  if (doubleArea === 0) return origin
  return { x: origin.x + momentX / (3 * doubleArea), y: origin.y + momentY / (3 * doubleArea) }
}
