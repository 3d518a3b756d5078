import type { Asset } from "@acrewatt/domain/operation/asset"
import { toPointGeometry } from "@acrewatt/geo/positions"
import { getToneColor, type ThemeColors } from "@/hooks/use-theme-colors"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData } from "./overlay-data"

export function createAssetOverlay(
  assets: readonly Pick<Asset, "id" | "location" | "health">[],
  colors: ThemeColors,
): MapOverlay {
  return {
    id: "project-assets",
    data: createOverlayData(
      assets.map(({ id, location, health }) => ({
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
          "circle-radius": ["interpolate", ["linear"], ["zoom"], 9, 3, 13, 8],
          "circle-stroke-color": colors.background,
          "circle-stroke-width": 2,
        },
      },
    ],
  }
}
