import type { VectorLayer } from "@acrewatt/domain/screening/constraints"
import { EndType, inflatePaths, JoinType } from "clipper2-ts"
import { isAreaInside } from "../outline/containment"
import { unprojectArea } from "../planar/paths"
import { CENTIMETRES_PER_METRE } from "../planar/projection"
import type { ProjectedSite } from "../planar/shapes"
import { getPolygons, toAreaGeometry } from "../positions"

/** Returns true if `layers` together list every feature within `marginM` of the site. */
export function isSiteCovered(site: ProjectedSite, layers: VectorLayer[], marginM = 0): boolean {
  if (layers.some(({ coverage }) => coverage === "everywhere")) return true

  const polygons = layers.flatMap(({ coverage }) =>
    typeof coverage === "string" ? [] : getPolygons(coverage),
  )
  if (polygons.length === 0) return false

  const paths = inflatePaths(
    site.paths,
    marginM * CENTIMETRES_PER_METRE,
    JoinType.Round,
    EndType.Polygon,
  )
  return isAreaInside(unprojectArea(paths, site.projection), toAreaGeometry(polygons))
}
