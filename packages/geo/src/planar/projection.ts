import { type GeoPoint, RADIANS_PER_DEGREE } from "@acrewatt/domain/geometry"
import type { Point64 } from "clipper2-ts"
import type { Position } from "geojson"
import { getMetresPerDegree } from "../wgs84"

/** Maps WGS84 positions to the integer coordinates on which Clipper operates, and back. */
export interface Projection {
  project: (position: Position) => Point64
  unproject: (point: Point64) => Position
}

export const CENTIMETRES_PER_METRE = 100

const GRID_UNITS_PER_DEGREE = 1e7
const INVERSE_ITERATION_COUNT = 5

/** Units of 1e-7 degrees (at most 1.1 cm). A straight GeoJSON edge of any length stays straight. */
export const DEGREE_GRID: Projection = {
  project: (position) => ({
    x: Math.round((position[0] ?? NaN) * GRID_UNITS_PER_DEGREE),
    y: Math.round((position[1] ?? NaN) * GRID_UNITS_PER_DEGREE),
  }),
  unproject: ({ x, y }) => [x / GRID_UNITS_PER_DEGREE, y / GRID_UNITS_PER_DEGREE],
}

/**
 * Returns the second-order expansion of the plane tangent to the ellipsoid at `origin`, in
 * centimetres. It needs no trigonometry per position, and its scale error is below 0.05% within
 * 50 km of an origin at up to 70 degrees of latitude.
 */
export function createLocalProjection(origin: GeoPoint): Projection {
  const metresPerDegree = getMetresPerDegree(origin.latitude)
  const xScale = metresPerDegree.longitude * CENTIMETRES_PER_METRE
  const yScale = metresPerDegree.latitude * CENTIMETRES_PER_METRE
  const convergence = Math.sin(origin.latitude * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE
  const xScaleGradient = -yScale * convergence
  const parallelCurvature = (xScale * convergence) / 2

  return {
    project(position) {
      const longitudeOffset = (position[0] ?? NaN) - origin.longitude
      const latitudeOffset = (position[1] ?? NaN) - origin.latitude
      return {
        x: Math.round(longitudeOffset * (xScale + xScaleGradient * latitudeOffset)),
        y: Math.round(
          latitudeOffset * yScale + parallelCurvature * longitudeOffset * longitudeOffset,
        ),
      }
    },
    unproject({ x, y }) {
      let longitudeOffset = 0
      let latitudeOffset = 0
      for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
        latitudeOffset = (y - parallelCurvature * longitudeOffset * longitudeOffset) / yScale
        longitudeOffset = x / (xScale + xScaleGradient * latitudeOffset)
      }
      const position = [origin.longitude + longitudeOffset, origin.latitude + latitudeOffset]
      return DEGREE_GRID.unproject(DEGREE_GRID.project(position))
    },
  }
}
