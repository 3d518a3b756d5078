import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { getBoundingBox, getBoundingBoxCenter } from "@acrewatt/geo/bounding-box"
import { getPolygons, toGeoPoint } from "@acrewatt/geo/positions"
import type { Position } from "geojson"

/** The share of the square that the longer side of the outline fills. */
const FILL_RATIO = 0.66

/** Returns SVG path data of `geometry`, north up, with `bounds` centred in a square of `size`. */
export function buildOutlinePath(
  geometry: AreaGeometry,
  size: number,
  bounds = getBoundingBox(geometry),
): string {
  const [west, south, east, north] = bounds
  const center = getBoundingBoxCenter(bounds)
  const longitudeScale = Math.cos((center.latitude * Math.PI) / 180)
  const scale = (size * FILL_RATIO) / Math.max((east - west) * longitudeScale, north - south)

  function formatPosition(position: Position): string {
    const { longitude, latitude } = toGeoPoint(position)
    const x = size / 2 + (longitude - center.longitude) * longitudeScale * scale
    const y = size / 2 - (latitude - center.latitude) * scale
    return `${x.toFixed(1)} ${y.toFixed(1)}`
  }

  return getPolygons(geometry)
    .flat()
    .map((ring) => `M${ring.map(formatPosition).join("L")}Z`)
    .join("")
}
