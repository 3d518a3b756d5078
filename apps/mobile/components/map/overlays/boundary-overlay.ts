import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData } from "./overlay-data"

export function createBoundaryOverlay(boundary: AreaGeometry, colors: ThemeColors): MapOverlay {
  return {
    id: "project-boundary",
    data: createOverlayData([{ geometry: boundary }]),
    layers: [
      {
        // Keeps the line visible on satellite imagery.
        id: "project-boundary-casing",
        type: "line",
        paint: { "line-color": colors.background, "line-width": 4, "line-opacity": 0.6 },
      },
      {
        id: "project-boundary-line",
        type: "line",
        paint: { "line-color": colors.foreground, "line-width": 2, "line-dasharray": [3, 2] },
      },
    ],
  }
}
