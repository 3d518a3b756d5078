import type { AreaGeometry } from "../geometry"
import type { MetricSource } from "./candidate-site"
import {
  type ConstraintFeature,
  type ConstraintKind,
  type ConstraintLayer,
  getLayerKey,
  isPartial,
} from "./constraint-layer"

export interface VectorLayer {
  kind: ConstraintKind
  source: MetricSource
  /** The area in which the layer lists every feature. */
  coverage: AreaGeometry | "everywhere" | "nowhere"
  features: ConstraintFeature[]
}

export const RASTER_KINDS = ["elevation", "windSpeed", "irradiance"] as const

/** Values are in metres, m/s and kWh/m² a year respectively. */
export type RasterKind = (typeof RASTER_KINDS)[number]

export interface RasterGrid {
  /** A proj4 definition, or null for WGS84 degrees. */
  crs: string | null
  /** The outer corner of the first cell, in the units of `crs`. */
  originX: number
  originY: number
  /** The offset from one column or row to the next. `stepY` is negative where north is up. */
  stepX: number
  stepY: number
  columnCount: number
  rowCount: number
}

export interface RasterLayer {
  kind: RasterKind
  source: MetricSource
  grid: RasterGrid
  /** Row by row. Null is nodata. */
  values: (number | null)[]
  /** Replaces `values` in a large elevation layer: one `encodeSlopePct` character for each cell. */
  encodedSlopes?: string
  /** True if `encodedSlopes` holds only every n-th cell of the source. */
  isSubsampled?: boolean
}

/** Elevation layers at full resolution, by the `getSlopeWindowKey` of the box that they cover. */
export type SlopeWindows = Record<string, RasterLayer[]>

/** The data from which the sites of one area are screened. It is serializable as JSON. */
export interface Constraints {
  vectorLayers: VectorLayer[]
  rasterLayers: RasterLayer[]
  /** Where an elevation layer is subsampled, these replace the elevation layers at each site. */
  slopeWindows?: SlopeWindows
}

export const EMPTY_CONSTRAINTS: Constraints = { vectorLayers: [], rasterLayers: [] }

/** Returns the region data together with a project's own layers. */
export function addProjectLayers(
  constraints: Constraints,
  layers: readonly ConstraintLayer[],
): Constraints {
  const incompleteKeys = new Set(layers.filter(isPartial).map(getLayerKey))
  const projectLayers = layers.map((layer): VectorLayer => ({
    kind: layer.kind,
    source: { name: layer.origin === "sketch" ? "Added on site" : layer.name, at: layer.updatedAt },
    coverage:
      layer.origin === "sketch" || incompleteKeys.has(getLayerKey(layer))
        ? "nowhere"
        : "everywhere",
    features: layer.features,
  }))
  return { ...constraints, vectorLayers: [...constraints.vectorLayers, ...projectLayers] }
}

export function getVectorLayers(constraints: Constraints, kind: ConstraintKind): VectorLayer[] {
  return constraints.vectorLayers.filter((layer) => layer.kind === kind)
}

export function getRasterLayers(constraints: Constraints, kind: RasterKind): RasterLayer[] {
  return constraints.rasterLayers.filter((layer) => layer.kind === kind)
}
