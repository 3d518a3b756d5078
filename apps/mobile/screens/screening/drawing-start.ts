import type { AreaGeometry, BoundingBox, GeoPoint } from "@acrewatt/domain/geometry"
import { expandBoundingBox, getBoundingBox } from "@acrewatt/geo/bounding-box"
import { toPointGeometry } from "@acrewatt/geo/positions"

const START_RADIUS_M = 1200

/** The parameters of a screen that draws on the map. A position comes from a long press. */
export type DrawingParams = {
  projectId: string
  siteId?: string
  latitude?: number
  longitude?: number
}

export function getStartPoint({ latitude, longitude }: DrawingParams): GeoPoint | null {
  return latitude === undefined || longitude === undefined ? null : { latitude, longitude }
}

export function getStartBounds(point: GeoPoint | null, geometry: AreaGeometry): BoundingBox {
  return point
    ? expandBoundingBox(getBoundingBox(toPointGeometry(point)), START_RADIUS_M)
    : getBoundingBox(geometry)
}

/** Returns the first of "Site 1", "Site 2" and so on, counting from the number of `items`, that is unused. */
export function generateName(prefix: string, items: readonly { name: string }[]): string {
  const names = new Set(items.map(({ name }) => name))
  let number = items.length + 1
  while (names.has(`${prefix} ${number}`)) number++
  return `${prefix} ${number}`
}
