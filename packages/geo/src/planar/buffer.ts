// Clipper's `inflatePaths` resolves the self-intersections of each buffer in a pass of its own. A
// subtraction under the non-zero fill rule resolves them anyway, so these rings keep them.
import type { Path64, Point64 } from "clipper2-ts"

const FULL_TURN = 2 * Math.PI
const ANGLE_EPSILON = 1e-9
const MAX_ARC_STEP = Math.PI / 4
/** An arc deviates from the circle by at most two thirds of this, since it straddles the circle. */
const MAX_SAGITTA_CM = 150
/** Up to this fraction of a step, one mitre vertex is as close to the circle as an arc. */
const MAX_MITRE_STEP_FRACTION = 0.8

interface Edge {
  start: Point64
  length: number
  /** The direction of the normal on the right side, in radians. */
  normalAngle: number
}

/** Returns a ring that winds around each position within `distanceCm` of `line`, which may be a point. */
export function bufferLine(line: Path64, distanceCm: number): Path64 {
  return bufferRing(line.concat(line.slice(1, -1).reverse()), distanceCm)
}

/** Offsets `ring` to its right, so that an exterior grows and a hole shrinks. */
export function bufferRing(ring: Path64, distanceCm: number): Path64 {
  const edges = listEdges(ring)
  let incoming = edges.at(-1)
  if (!incoming) return ring[0] ? traceArc(ring[0], distanceCm, 0, FULL_TURN) : []

  const offsetRing: Path64 = []
  for (const outgoing of edges) {
    offsetRing.push(...traceJoin(incoming, outgoing, distanceCm))
    incoming = outgoing
  }
  return offsetRing
}

function listEdges(ring: Path64): Edge[] {
  return ring
    .map((start, index) => {
      const end = ring[(index + 1) % ring.length] ?? start
      return {
        start,
        length: Math.hypot(end.x - start.x, end.y - start.y),
        normalAngle: Math.atan2(start.x - end.x, end.y - start.y),
      }
    })
    .filter(({ length }) => length > 0)
}

function traceJoin(incoming: Edge, outgoing: Edge, distanceCm: number): Path64 {
  const vertex = outgoing.start
  const leftTurn = (outgoing.normalAngle - incoming.normalAngle + FULL_TURN) % FULL_TURN
  if (leftTurn <= Math.PI + ANGLE_EPSILON)
    return traceArc(vertex, distanceCm, incoming.normalAngle, leftTurn)

  const halfTurn = (FULL_TURN - leftTurn) / 2
  if (2 * distanceCm * Math.tan(halfTurn) <= Math.min(incoming.length, outgoing.length))
    return [movePoint(vertex, incoming.normalAngle - halfTurn, distanceCm / Math.cos(halfTurn))]
  // The offset edges may not meet. A path through `vertex` keeps every winding number non-negative.
  return [
    movePoint(vertex, incoming.normalAngle, distanceCm),
    vertex,
    movePoint(vertex, outgoing.normalAngle, distanceCm),
  ]
}

function traceArc(center: Point64, radiusCm: number, startAngle: number, sweep: number): Path64 {
  const maxStep = Math.min(Math.sqrt((8 * MAX_SAGITTA_CM) / radiusCm), MAX_ARC_STEP)
  if (sweep < MAX_MITRE_STEP_FRACTION * maxStep)
    return [movePoint(center, startAngle + sweep / 2, radiusCm / Math.cos(sweep / 2))]

  const stepCount = Math.max(Math.ceil(sweep / maxStep), 2)
  const step = sweep / stepCount
  const equalAreaRadiusCm = radiusCm * Math.sqrt(step / Math.sin(step))
  const arc = [movePoint(center, startAngle, radiusCm)]
  for (let index = 1; index < stepCount; index++)
    arc.push(movePoint(center, startAngle + index * step, equalAreaRadiusCm))
  arc.push(movePoint(center, startAngle + sweep, radiusCm))
  return arc
}

function movePoint({ x, y }: Point64, angle: number, distanceCm: number): Point64 {
  return {
    x: Math.round(x + distanceCm * Math.cos(angle)),
    y: Math.round(y + distanceCm * Math.sin(angle)),
  }
}
