import type { StyleSpecification } from "@maplibre/maplibre-react-native"
import { once } from "es-toolkit"
import type { MultiLineString, Position } from "geojson"
import { mesh } from "topojson-client"
import type { Topology } from "topojson-specification"
import countries from "world-atlas/countries-110m.json"
import type { ThemeColors } from "@/hooks/use-theme-colors"

/** The outlines are generalised to tens of kilometres, and would mislead at a higher zoom. */
const MAX_OUTLINE_ZOOM = 7

/** The atlas is spherical. On a flat map, a line across the antimeridian would span the world. */
function splitAtAntimeridian(line: Position[]): Position[][] {
  const index = line.findIndex(
    ([longitude = 0], index) => Math.abs(longitude - (line[index - 1]?.[0] ?? longitude)) > 180,
  )
  return index === -1 ? [line] : [line.slice(0, index), ...splitAtAntimeridian(line.slice(index))]
}

const getCountryOutlines = once((): MultiLineString => {
  const lines = mesh(countries as unknown as Topology).coordinates.flatMap(splitAtAntimeridian)
  return { type: "MultiLineString", coordinates: lines.filter((line) => line.length > 1) }
})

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
