import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import { areaPaths, FillRule, type Paths64, union } from "clipper2-ts"
import { sumBy } from "es-toolkit"
import { getBoundingBox } from "../bounding-box"
import { projectArea } from "../planar/paths"
import { DEGREE_GRID } from "../planar/projection"
import { getPolygons, getRingVertices } from "../positions"
import { findSelfIntersection } from "./self-intersection"

export const MAX_BOUNDARY_VERTEX_COUNT = 500

/** About one square metre. */
const MIN_AREA_GRID_UNITS = 10_000
const RELATIVE_AREA_TOLERANCE = 1e-4

export interface OutlineProblem {
  kind:
    | "too_few_vertices"
    | "too_many_vertices"
    | "out_of_range"
    | "antimeridian"
    | "self_intersection"
    | "invalid_nesting"
    | "no_area"
  /** Written for users. */
  message: string
  /** Where the outline crosses itself. */
  position?: GeoPoint
}

/** Returns null for a valid outline. Rings may be open or closed and have either orientation. */
export function findOutlineProblem(
  geometry: AreaGeometry,
  maxVertexCount = Infinity,
): OutlineProblem | null {
  const polygons = getPolygons(geometry)
  const rings = polygons.flat().map(getRingVertices)
  const hasEmptyPart = polygons.length === 0 || polygons.some((polygon) => polygon.length === 0)
  if (hasEmptyPart || rings.some((ring) => ring.length < 3)) {
    return { kind: "too_few_vertices", message: "An outline needs at least 3 points." }
  }
  const vertexCount = sumBy(rings, (ring) => ring.length)
  if (vertexCount > maxVertexCount) {
    return {
      kind: "too_many_vertices",
      message: `The outline has ${vertexCount} points. The limit is ${maxVertexCount}.`,
    }
  }
  if (!rings.every((ring) => ring.every(isInRange))) {
    return {
      kind: "out_of_range",
      message: "The outline has a point that is not a valid longitude and latitude.",
    }
  }
  const [west, , east] = getBoundingBox(geometry)
  if (east - west > 180) {
    return {
      kind: "antimeridian",
      message: "An outline cannot cross the 180th meridian or span half the globe.",
    }
  }
  const position = findSelfIntersection(rings)
  if (position) {
    return { kind: "self_intersection", message: "The outline crosses itself.", position }
  }
  const paths = projectArea(geometry, DEGREE_GRID)
  if (paths.length > 1 && !hasValidNesting(paths)) {
    return {
      kind: "invalid_nesting",
      message: "Parts of the outline overlap, or a hole lies outside it.",
    }
  }
  if (areaPaths(paths) < MIN_AREA_GRID_UNITS) {
    return { kind: "no_area", message: "The outline encloses no land." }
  }
  return null
}

function isInRange({ longitude, latitude }: GeoPoint): boolean {
  return Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90
}

/** The signed ring areas add up to the filled area only if every winding number is 0 or 1. */
function hasValidNesting(paths: Paths64): boolean {
  const filledArea = areaPaths(union(paths, FillRule.NonZero))
  return Math.abs(areaPaths(paths) - filledArea) <= filledArea * RELATIVE_AREA_TOLERANCE
}
