import type { GeoPoint } from "@acrewatt/domain/geometry"
import { getAreaHa, getLengthM } from "@acrewatt/geo/measurement"
import { findOutlineProblem, type OutlineProblem } from "@acrewatt/geo/outline/validation"
import { toPosition } from "@acrewatt/geo/positions"
import type { Polygon } from "geojson"

export type MeasurementKind = "distance" | "area"

export interface Measurement {
  /** The length of the path, or the perimeter of the area. */
  lengthM: number
  polygon: Polygon | null
  /** Null unless `polygon` is valid: the lobes of a crossed outline would cancel each other. */
  areaHa: number | null
  problem: OutlineProblem | null
}

export function measurePoints(kind: MeasurementKind, points: GeoPoint[]): Measurement {
  const positions = points.map(toPosition)
  if (kind === "distance" || points.length < 3) {
    return { lengthM: getLengthM(positions), polygon: null, areaHa: null, problem: null }
  }
  const ring = [...positions, ...positions.slice(0, 1)]
  const polygon: Polygon = { type: "Polygon", coordinates: [ring] }
  const problem = findOutlineProblem(polygon)
  return {
    lengthM: getLengthM(ring),
    polygon,
    areaHa: problem ? null : getAreaHa(polygon),
    problem,
  }
}
