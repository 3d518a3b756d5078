import { getVisibleBounds, type MapViewport } from "@acrewatt/domain/maps/viewport"
import { range } from "es-toolkit"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { createOverlayData, toLineGeometry } from "./overlay-data"

/** Gives cells 64 to 128 points wide. */
const STEP_DEGREES_AT_ZOOM_0 = 45

function listMultiples(step: number, min: number, max: number): number[] {
  return range(Math.ceil(min / step), Math.ceil(max / step)).map((index) => index * step)
}

/** A graticule around the view. Without tiles, nothing else would show that the map is moving. */
export function createGridOverlay(viewport: MapViewport, colors: ThemeColors): MapOverlay {
  const [west, south, east, north] = getVisibleBounds(viewport, viewport.height)
  const step = STEP_DEGREES_AT_ZOOM_0 / 2 ** Math.floor(viewport.zoom)
  const meridians = listMultiples(step, west, east).map((longitude) =>
    [south, north].map((latitude) => ({ latitude, longitude })),
  )
  const parallels = listMultiples(step, south, north).map((latitude) =>
    [west, east].map((longitude) => ({ latitude, longitude })),
  )
  return {
    id: "grid",
    data: createOverlayData(
      [...meridians, ...parallels].map((line) => ({ geometry: toLineGeometry(line) })),
    ),
    layers: [
      {
        id: "grid-line",
        type: "line",
        paint: { "line-color": colors.mutedForeground, "line-opacity": 0.16 },
      },
    ],
  }
}
