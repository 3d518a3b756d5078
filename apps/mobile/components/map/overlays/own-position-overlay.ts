import { getMetresPerPoint } from "@acrewatt/domain/maps/viewport"
import { toPointGeometry } from "@acrewatt/geo/positions"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import type { LocationFix } from "@/services/location"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData } from "./overlay-data"

const MAX_ZOOM = 22

export function createOwnPositionOverlay(
  position: LocationFix | null,
  colors: ThemeColors,
): MapOverlay {
  const radiusAtZoom0 = position
    ? (position.accuracyM ?? 0) / getMetresPerPoint({ center: position, zoom: 0 })
    : 0
  return {
    id: "own-position",
    data: createOverlayData(position ? [{ geometry: toPointGeometry(position) }] : []),
    layers: [
      {
        id: "own-position-accuracy",
        type: "circle",
        paint: {
          "circle-color": colors.info,
          "circle-opacity": 0.18,
          // oxfmt-ignore
          "circle-radius": [
            "interpolate", ["exponential", 2], ["zoom"],
            0, radiusAtZoom0,
            MAX_ZOOM, radiusAtZoom0 * 2 ** MAX_ZOOM,
          ],
        },
      },
      {
        id: "own-position-dot",
        type: "circle",
        paint: {
          "circle-color": colors.info,
          "circle-radius": 7,
          "circle-stroke-color": colors.background,
          "circle-stroke-width": 3,
        },
      },
    ],
  }
}
