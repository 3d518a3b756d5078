import type { BoundingBox } from "../geometry"
import { countTiles } from "./viewport"

/** About one metre a point, at which field boundaries and tracks are distinct. */
const MAX_OFFLINE_ZOOM = 16

/** Lower zoom levels add a third to this, and a source of 256-pixel tiles needs four times as many. */
const MAX_TILE_COUNT_PER_ZOOM = 1000

/** Returns the highest zoom level at which a download of `bounds` stays within the tile limit. */
export function getOfflineMaxZoom(bounds: BoundingBox): number {
  let zoom = MAX_OFFLINE_ZOOM
  while (countTiles(bounds, zoom) > MAX_TILE_COUNT_PER_ZOOM) zoom -= 1
  return zoom
}
