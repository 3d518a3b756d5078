import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { isAreaInside } from "@acrewatt/geo/outline/containment"

const MAX_NAMED_SITE_COUNT = 3

/** Returns a message that names the sites outside `boundary`, or null if there are none. */
export function describeExcludedSites(
  boundary: AreaGeometry,
  sites: readonly Pick<CandidateSite, "name" | "geometry">[],
): string | null {
  const names = sites
    .filter((site) => !isAreaInside(site.geometry, boundary))
    .map((site) => `“${site.name}”`)
  if (names.length === 0) return null
  if (names.length === 1) return `The site ${names[0]} would be outside the boundary.`
  const listedNames = names.slice(0, MAX_NAMED_SITE_COUNT).join(", ")
  const remainder =
    names.length > MAX_NAMED_SITE_COUNT ? ` and ${names.length - MAX_NAMED_SITE_COUNT} more` : ""
  return `${names.length} sites would be outside the boundary: ${listedNames}${remainder}.`
}
