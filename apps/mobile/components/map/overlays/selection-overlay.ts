import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { Point } from "geojson"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData } from "./overlay-data"

/** Marks an area with a heavy outline, or a position with a ring. */
export function createSelectionOverlay(
  geometry: AreaGeometry | Point | null,
  colors: ThemeColors,
  centerColor = colors.foreground,
): MapOverlay {
  return {
    id: "selection",
    data: createOverlayData(geometry ? [{ geometry, properties: { shape: geometry.type } }] : []),
    layers: [
      {
        id: "selection-line",
        type: "line",
        paint: { "line-color": colors.foreground, "line-width": 3 },
      },
      {
        id: "selection-ring",
        type: "circle",
        filter: ["==", ["get", "shape"], "Point"],
        paint: {
          "circle-radius": 18,
          "circle-color": colors.foreground,
          "circle-opacity": 0.12,
          "circle-stroke-color": colors.foreground,
          "circle-stroke-width": 2.5,
        },
      },
      {
        id: "selection-center",
        type: "circle",
        filter: ["==", ["get", "shape"], "Point"],
        paint: {
          "circle-radius": 7,
          "circle-color": centerColor,
          "circle-stroke-color": colors.background,
          "circle-stroke-width": 3,
        },
      },
    ],
  }
}
