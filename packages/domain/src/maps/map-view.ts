import type { BoundingBox } from "../geometry"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

export const MAX_VIEW_NAME_LENGTH = 80

export type BaseStyle = "street" | "satellite"

export interface MapView extends ProjectChild, CreatedByUser {
  name: string
  bounds: BoundingBox
  baseStyle: BaseStyle
  /** Opacity from 0 to 1 by layer name. A layer at 0 is hidden. */
  layerOpacities: Record<string, number>
}
