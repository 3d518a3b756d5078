import type { Position } from "geojson"
import type { GeoPoint } from "../geometry"

export function toPosition(point: GeoPoint): [longitude: number, latitude: number] {
  return [point.longitude, point.latitude]
}

export function toGeoPoint(position: Position): GeoPoint {
  const [longitude, latitude] = position
  if (longitude === undefined || latitude === undefined) {
    throw new RangeError(`position must have at least 2 elements, received ${position.length}`)
  }
  return { latitude, longitude }
}
