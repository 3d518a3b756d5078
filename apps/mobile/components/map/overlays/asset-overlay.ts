import type { Asset } from "@acrewatt/domain/operation/asset"
import { toPointGeometry } from "@acrewatt/geo/positions"
import { sortBy } from "es-toolkit"
import { getToneColor, type ThemeColors } from "@/hooks/use-theme-colors"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData } from "./overlay-data"

/** From this many assets, full-size dots would merge in a view of the whole plant. */
export const DENSE_ASSET_COUNT = 100

export function createAssetOverlay(
  assets: readonly Pick<Asset, "id" | "location" | "health">[],
  colors: ThemeColors,
): MapOverlay {
  const isDense = assets.length >= DENSE_ASSET_COUNT
  const [minZoom, maxZoom] = isDense ? [12, 16] : [9, 13]
  return {
    id: "project-assets",
    data: createOverlayData(
      // Later features are drawn on top, so that a healthy asset does not cover a fault.
      sortBy(assets, [({ health }) => health !== "ok"]).map(({ id, location, health }) => ({
        geometry: toPointGeometry(location),
        properties: { kind: "asset", id, color: getToneColor(colors, ASSET_HEALTH_TONES[health]) },
      })),
    ),
    layers: [
      {
        id: "project-assets-touch-target",
        type: "circle",
        paint: { "circle-radius": 24, "circle-opacity": 0 },
      },
      {
        id: "project-assets-dot",
        type: "circle",
        paint: {
          "circle-color": ["get", "color"],
          "circle-radius": ["interpolate", ["linear"], ["zoom"], minZoom, 3, maxZoom, 8],
          "circle-stroke-color": colors.background,
          "circle-stroke-width": isDense ? 1 : 2,
        },
      },
    ],
  }
}
