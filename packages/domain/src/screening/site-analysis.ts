import type { MultiPolygon } from "geojson"
import type { GeoPoint } from "../geometry"
import type { SourcedMetrics } from "./candidate-site"
import type { ConstraintKind } from "./constraint-layer"
import type { GenerationType } from "./screening-settings"

export type ExclusionCause = ConstraintKind | "slope"

/** The land of a site that one cause removes. The exclusions of different causes may overlap. */
export interface Exclusion {
  cause: ExclusionCause
  areaHa: number
  /** Computed on the first call, since only the map of one site needs it. */
  getGeometry: () => MultiPolygon
}

export interface BuildableArea {
  areaHa: number
  geometry: MultiPolygon
  exclusions: Exclusion[]
}

export interface CapacityEstimate {
  capacityMw: number
  /** Empty for solar. */
  turbinePositions: GeoPoint[]
}

export const TURBINE_POSITIONS_MESSAGE =
  "The positions are indicative: they ignore wakes, noise and access. Setbacks are measured to the tower, which may stand on the site's outline, so blades may overhang neighbouring land."

/** What fits on a site under the setbacks of one generation type. */
export interface SiteLayout extends CapacityEstimate {
  type: GenerationType
  buildableArea: BuildableArea
}

/** The geometric results for one outline. They are derived on demand and never stored. */
export interface SiteAnalysis extends SourcedMetrics {
  layouts: SiteLayout[]
  /** The causes whose data does not cover the site, so that they may remove more than is shown. */
  uncoveredCauses: ExclusionCause[]
  /** True while a slope window of the site is missing, so that subsampled slopes are used. */
  hasSparseSlopes: boolean
}
