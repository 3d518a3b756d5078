import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { expandBoundingBox, getBoundingBox } from "@acrewatt/geo/bounding-box"
import { getInteriorPoint } from "@acrewatt/geo/point-in-area"
import lookUpTimeZone from "@photostructure/tz-lookup"
import { clamp, uniq } from "es-toolkit"

/** The lookup table is approximate near the borders of a zone. */
const BORDER_TOLERANCE_M = 30_000

export function getTimeZone(boundary: AreaGeometry): string {
  const { latitude, longitude } = getInteriorPoint(boundary)
  return lookUpTimeZone(latitude, longitude)
}

/** Returns the zone of `boundary`, followed by the zones that it may be in instead. */
export function listNearbyTimeZones(boundary: AreaGeometry): string[] {
  const [west, south, east, north] = expandBoundingBox(getBoundingBox(boundary), BORDER_TOLERANCE_M)
  const cornerZones = [south, north].flatMap((latitude) =>
    [west, east].map((longitude) =>
      lookUpTimeZone(clamp(latitude, -90, 90), clamp(longitude, -180, 180)),
    ),
  )
  return uniq([getTimeZone(boundary), ...cornerZones.filter((zone) => !zone.startsWith("Etc/"))])
}

/** Returns "Chicago" for America/Chicago. Zones at sea are named with the sign reversed. */
export function formatTimeZone(timeZone: string): string {
  const name = timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ")
  return name.replace("GMT+", "UTC−").replace("GMT-", "UTC+")
}
