import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import {
  areaPaths,
  EndType,
  getBoundsPaths,
  inflatePaths,
  JoinType,
  type Paths64,
  type Point64,
} from "clipper2-ts"
import { clamp } from "es-toolkit"
import type { Computation } from "../computation"
import { CENTIMETRES_PER_METRE } from "../planar/projection"
import { projectSite } from "../planar/shapes"
import { getInteriorSpans } from "../point-in-area"
import { forEachRingEdge, toGeoPoint } from "../positions"

/** A tower stands wholly inside the area, so narrower slivers hold none. */
const TOWER_RADIUS_CM = 250
const TARGET_CANDIDATE_COUNT = 10_000
const MAX_CANDIDATES_PER_SPACING = 8
const SWEEP_DIRECTIONS: Point64[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
]

/**
 * Returns tower positions inside `area` that are at least `spacingM` apart: the best of four greedy
 * sweeps. The result is deterministic and feasible, but not necessarily the maximum.
 */
export function* computeTurbinePositions(
  area: AreaGeometry,
  spacingM: number,
): Computation<GeoPoint[]> {
  if (!(spacingM > 0)) throw new RangeError(`spacingM must be positive, received ${spacingM}`)
  if (area.coordinates.length === 0) return []

  const { paths, projection } = projectSite(area)
  const spacingCm = Math.ceil(spacingM * CENTIMETRES_PER_METRE)
  const rings = inflatePaths(paths, -TOWER_RADIUS_CM, JoinType.Miter, EndType.Polygon)
  const candidates = yield* listCandidates(rings, spacingCm)

  let bestLayout: Point64[] = []
  for (const direction of SWEEP_DIRECTIONS) {
    const layout = yield* selectSpacedPoints(candidates, direction, spacingCm)
    if (layout.length > bestLayout.length) bestLayout = layout
  }
  return bestLayout.map((point) => toGeoPoint(projection.unproject(point)))
}

/** Returns points along the edges of `rings` and on a grid inside them. */
function* listCandidates(rings: Paths64, spacing: number): Computation<Point64[]> {
  if (rings.length === 0) return []
  const minStep = Math.sqrt(areaPaths(rings) / TARGET_CANDIDATE_COUNT)
  const step = Math.ceil(
    spacing / clamp(Math.floor(spacing / minStep), 1, MAX_CANDIDATES_PER_SPACING),
  )

  const candidates: Point64[] = []
  for (const ring of rings) {
    forEachRingEdge(ring, (start, end) => {
      const length = Math.hypot(end.x - start.x, end.y - start.y)
      for (let offset = 0; offset < length; offset += step) {
        candidates.push({
          x: start.x + ((end.x - start.x) * offset) / length,
          y: start.y + ((end.y - start.y) * offset) / length,
        })
      }
    })
  }
  const positionRings = rings.map((ring) => ring.map(({ x, y }) => [x, y]))
  const { top, bottom } = getBoundsPaths(rings)
  for (let y = top + step; y < bottom; y += step) {
    for (const { min, max } of getInteriorSpans(positionRings, y)) {
      for (let x = min; x < max; x += step) candidates.push({ x, y })
    }
    yield
  }
  return candidates
}

function* selectSpacedPoints(
  candidates: Point64[],
  direction: Point64,
  spacing: number,
): Computation<Point64[]> {
  const sortedCandidates = candidates
    .map(({ x, y }) => ({ x, y, sweepOffset: x * direction.x + y * direction.y }))
    .sort(
      (first, second) =>
        first.sweepOffset - second.sweepOffset || first.x - second.x || first.y - second.y,
    )

  const selected: Point64[] = []
  let neighbors: typeof sortedCandidates = []
  for (const candidate of sortedCandidates) {
    const isTooClose = neighbors.some(
      ({ x, y }) => (x - candidate.x) ** 2 + (y - candidate.y) ** 2 < spacing * spacing,
    )
    if (isTooClose) continue
    selected.push(candidate)
    neighbors = [
      candidate,
      ...neighbors.filter(({ sweepOffset }) => candidate.sweepOffset - sweepOffset < spacing),
    ]
    yield
  }
  return selected
}
