import type { BoundingBox } from "@acrewatt/domain/geometry"
import { toGeoPoint } from "@acrewatt/geo/positions"
import { randomLcg } from "d3-random"
import { range, windowed } from "es-toolkit"
import type { Feature, FeatureCollection, Geometry, LineString, Polygon } from "geojson"
import { createNoise2D } from "simplex-noise"
import { type CountyOffset, toCountyPolygon, toCountyPosition } from "../seed/demo-projects"

export const COUNTY_ATTRIBUTION = "Alder County (fictional)"

/** The side of a survey section. Roads follow section lines, and fields are quarter sections. */
export const SECTION_KM = 1.6

export const SECTIONS_TO_EDGE = 13

export const COUNTY_HALF_WIDTH_KM = SECTIONS_TO_EDGE * SECTION_KM

const southWest = toGeoPoint(toCountyPosition([-COUNTY_HALF_WIDTH_KM, -COUNTY_HALF_WIDTH_KM]))
const northEast = toGeoPoint(toCountyPosition([COUNTY_HALF_WIDTH_KM, COUNTY_HALF_WIDTH_KM]))

export const COUNTY_BOUNDS: BoundingBox = [
  southWest.longitude,
  southWest.latitude,
  northEast.longitude,
  northEast.latitude,
]

/** Smooth seeded noise from -1 to 1, with a wavelength of about 2. */
export const getNoise = createNoise2D(randomLcg(0.41))

export function createFeature<G extends Geometry, P>(geometry: G, properties: P): Feature<G, P> {
  return { type: "Feature", geometry, properties }
}

export function createCollection<G extends Geometry, P>(
  features: Feature<G, P>[],
): FeatureCollection<G, P> {
  return { type: "FeatureCollection", features }
}

export function createLine(offsets: CountyOffset[]): LineString {
  return { type: "LineString", coordinates: offsets.map(toCountyPosition) }
}

export function createRectangle(
  [west, south]: CountyOffset,
  widthKm: number,
  heightKm: number,
): Polygon {
  return toCountyPolygon([
    [west, south],
    [west + widthKm, south],
    [west + widthKm, south + heightKm],
    [west, south + heightKm],
  ])
}

/** Returns a circle whose radius varies by up to `irregularity` times `radiusKm`. */
export function createDisc(
  [east, north]: CountyOffset,
  radiusKm: number,
  irregularity: number,
): Polygon {
  const vertexCount = radiusKm > 0.5 ? 72 : 36
  return toCountyPolygon(
    range(vertexCount).map((index) => {
      const x = Math.cos((2 * Math.PI * index) / vertexCount)
      const y = Math.sin((2 * Math.PI * index) / vertexCount)
      const radius = radiusKm * (1 + irregularity * getNoise(east + x * 0.6, north + y * 0.6))
      return [east + x * radius, north + y * radius]
    }),
  )
}

/** Returns offsets about `stepKm` apart along the straight segments between `waypoints`. */
export function interpolatePath(waypoints: CountyOffset[], stepKm: number): CountyOffset[] {
  return windowed(waypoints, 2).flatMap(([start, end]) => {
    if (!start || !end) return []
    const [deltaEast, deltaNorth] = [end[0] - start[0], end[1] - start[1]]
    const stepCount = Math.ceil(Math.hypot(deltaEast, deltaNorth) / stepKm)
    return range(stepCount).map((step): CountyOffset => [
      start[0] + (deltaEast * step) / stepCount,
      start[1] + (deltaNorth * step) / stepCount,
    ])
  })
}

export function getDistanceKm(from: CountyOffset, to: CountyOffset): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1])
}
