import type { BoundingBox } from "../geometry"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

export interface MapView extends ProjectChild, CreatedByUser {
  name: string
  bounds: BoundingBox
  baseStyle: "street" | "satellite"
  /** Opacity from 0 to 1 by layer name. A layer at 0 is hidden. */
  layerOpacities: Record<string, number>
}
