import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  EndType,
  FillRule,
  getBoundsPaths,
  inflatePaths,
  JoinType,
  type Paths64,
  type Rect64,
  union,
} from "clipper2-ts"
import { projectArea } from "../planar/paths"
import { simplifyLine } from "../planar/planar"
import type { Projection } from "../planar/projection"

/**
 * Neighbouring outlines rarely meet exactly. Each is widened by this margin, and each setback
 * likewise, so that a gap of up to twice the margin does not count as land that is not signed.
 */
export const GAP_MARGIN_CM = 250

const SIMPLIFICATION_TOLERANCE_CM = 25

export interface ProjectedParcel {
  paths: Paths64
  widenedPaths: Paths64
  /** The bounds of `widenedPaths`. */
  bounds: Rect64
}

export function projectParcel(geometry: AreaGeometry, projection: Projection): ProjectedParcel {
  const paths = projectArea(geometry, projection).map((path) =>
    simplifyLine(path, SIMPLIFICATION_TOLERANCE_CM),
  )
  const widenedPaths = inflatePaths(paths, GAP_MARGIN_CM, JoinType.Miter, EndType.Polygon)
  return { paths, widenedPaths, bounds: getBoundsPaths(widenedPaths) }
}

/** Returns the widened land of `parcels`, without the property lines between them. */
export function mergeParcels(parcels: ProjectedParcel[]): Paths64 {
  const paths = parcels.flatMap((parcel) => parcel.widenedPaths)
  return parcels.length > 1 ? union(paths, FillRule.NonZero) : paths
}
