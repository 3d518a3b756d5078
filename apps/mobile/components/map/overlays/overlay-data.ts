import type { GeoPoint } from "@acrewatt/domain/geometry"
import { toPosition } from "@acrewatt/geo/positions"
import type { FeatureCollection, GeoJsonProperties, Geometry, LineString } from "geojson"

export function createOverlayData(
  items: { geometry: Geometry; properties?: GeoJsonProperties }[],
): FeatureCollection {
  return {
    type: "FeatureCollection",
    features: items.map(({ geometry, properties = {} }) => ({
      type: "Feature",
      geometry,
      properties,
    })),
  }
}

export function toLineGeometry(points: GeoPoint[]): LineString {
  return { type: "LineString", coordinates: points.map(toPosition) }
}
