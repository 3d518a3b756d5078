import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import { projectPoint } from "@acrewatt/domain/maps/viewport"
import { getDistanceM } from "@acrewatt/geo/measurement"
import { getDistanceToLine } from "@acrewatt/geo/planar/planar"
import {
  getPolygons,
  getRingVertices,
  isSamePoint,
  toAreaGeometry,
  toPosition,
} from "@acrewatt/geo/positions"
import { groupBy, minBy, round } from "es-toolkit"

/** An open ring. The first ring with a given `partIndex` is an exterior, and the others are holes. */
interface DraftRing {
  partIndex: number
  points: GeoPoint[]
}

/** An outline being edited. It has at least one ring, and need not be valid. */
export type OutlineDraft = DraftRing[]

export interface DraftVertex {
  ringIndex: number
  pointIndex: number
  point: GeoPoint
  previous: GeoPoint
  next: GeoPoint
}

/** About one centimetre. */
const COORDINATE_DECIMALS = 7

export function createOutlineDraft(geometry: AreaGeometry | null): OutlineDraft {
  if (!geometry) return [{ partIndex: 0, points: [] }]
  return getPolygons(geometry).flatMap((rings, partIndex) =>
    rings.map((ring) => ({ partIndex, points: getRingVertices(ring) })),
  )
}

export function toDraftGeometry(draft: OutlineDraft): AreaGeometry {
  const parts = Object.values(groupBy(draft, (ring) => ring.partIndex))
  return toAreaGeometry(
    parts.map((rings) =>
      rings.map(({ points }) => [...points, ...points.slice(0, 1)].map(toPosition)),
    ),
  )
}

export function listVertices(draft: OutlineDraft): DraftVertex[] {
  return draft.flatMap(({ points }, ringIndex) =>
    points.map((point, pointIndex) => ({
      ringIndex,
      pointIndex,
      point,
      previous: points.at(pointIndex - 1) ?? point,
      next: points[(pointIndex + 1) % points.length] ?? point,
    })),
  )
}

export function findNearestVertex(
  draft: OutlineDraft,
  point: GeoPoint,
  maxDistanceM: number,
): DraftVertex | undefined {
  const nearest = minBy(listVertices(draft), (vertex) => getDistanceM(vertex.point, point))
  return nearest && getDistanceM(nearest.point, point) <= maxDistanceM ? nearest : undefined
}

/** Returns the vertex at which the edge nearest to `point` starts. */
export function findNearestEdge(draft: OutlineDraft, point: GeoPoint): DraftVertex | undefined {
  const pixel = projectPoint(point, 0)
  return minBy(listVertices(draft), (vertex) =>
    getDistanceToLine(pixel, [projectPoint(vertex.point, 0), projectPoint(vertex.next, 0)]),
  )
}

/** Inserts `point` after `edgeStart`. Returns `draft` itself if it already has that point. */
export function insertVertex(
  draft: OutlineDraft,
  edgeStart: DraftVertex | undefined,
  point: GeoPoint,
): OutlineDraft {
  const newPoint = roundPoint(point)
  if (draft.some((ring) => ring.points.some((other) => isSamePoint(other, newPoint)))) return draft
  const index = edgeStart ? edgeStart.pointIndex + 1 : 0
  return updateRing(draft, edgeStart?.ringIndex ?? 0, (points) => [
    ...points.slice(0, index),
    newPoint,
    ...points.slice(index),
  ])
}

export function moveVertex(
  draft: OutlineDraft,
  vertex: DraftVertex,
  point: GeoPoint,
): OutlineDraft {
  return updateRing(draft, vertex.ringIndex, (points) =>
    points.map((other, index) => (index === vertex.pointIndex ? roundPoint(point) : other)),
  )
}

/** A hole or an additional part that is left with fewer than three points is removed entirely. */
export function removeVertex(draft: OutlineDraft, vertex: DraftVertex): OutlineDraft {
  const nextDraft = updateRing(draft, vertex.ringIndex, (points) =>
    points.filter((_, index) => index !== vertex.pointIndex),
  )
  const ring = nextDraft[vertex.ringIndex]
  if (!ring || ring.points.length >= 3) return nextDraft
  const isExterior = nextDraft.find(({ partIndex }) => partIndex === ring.partIndex) === ring
  const remainingRings = nextDraft.filter((other) =>
    isExterior ? other.partIndex !== ring.partIndex : other !== ring,
  )
  return remainingRings.length > 0 ? remainingRings : [ring]
}

function updateRing(
  draft: OutlineDraft,
  ringIndex: number,
  updatePoints: (points: GeoPoint[]) => GeoPoint[],
): OutlineDraft {
  return draft.map((ring, index) =>
    index === ringIndex ? { ...ring, points: updatePoints(ring.points) } : ring,
  )
}

function roundPoint({ latitude, longitude }: GeoPoint): GeoPoint {
  return {
    latitude: round(latitude, COORDINATE_DECIMALS),
    longitude: round(longitude, COORDINATE_DECIMALS),
  }
}
