import type { StyleSpecification } from "@maplibre/maplibre-react-native"
import type { ThemeColors } from "@/hooks/use-theme-colors"
import { getCountryOutlines, MAX_OUTLINE_ZOOM } from "./country-outlines"

/** Returns a style of coasts and borders that needs no network. */
export function createFallbackStyle(colors: ThemeColors): StyleSpecification {
  return {
    version: 8,
    sources: {
      countries: { type: "geojson", data: getCountryOutlines(), attribution: "Natural Earth" },
    },
    layers: [
      { id: "ground", type: "background", paint: { "background-color": colors.mapLand } },
      {
        id: "countries",
        type: "line",
        source: "countries",
        maxzoom: MAX_OUTLINE_ZOOM,
        paint: { "line-color": colors.mutedForeground, "line-width": 0.8 },
      },
    ],
  }
}
