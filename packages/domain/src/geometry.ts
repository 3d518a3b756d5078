import type { MultiPolygon, Polygon } from "geojson"

/** An outline in WGS84 degrees. It may have holes and several parts. */
export type AreaGeometry = Polygon | MultiPolygon

/** West, south, east and north, in WGS84 degrees. */
export type BoundingBox = [west: number, south: number, east: number, north: number]

/** A WGS84 position in degrees. */
export interface GeoPoint {
  latitude: number
  longitude: number
}

export const RADIANS_PER_DEGREE = Math.PI / 180
