import type { Geometry } from "geojson"
import type { FeatureProperties } from "../features/feature-layer"

export interface ExportFeature {
  /** The label that Google Earth shows. */
  name: string
  geometry: Geometry | null
  /** By column heading. */
  properties: FeatureProperties
  /** `#rrggbb`, for formats that carry a style. */
  color?: string
}

export interface ExportLayer {
  name: string
  features: ExportFeature[]
}
