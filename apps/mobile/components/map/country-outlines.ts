import { once } from "es-toolkit"
import type { MultiLineString, Position } from "geojson"
import { mesh } from "topojson-client"
import type { Topology } from "topojson-specification"
import countries from "world-atlas/countries-110m.json"

/** The outlines are generalised to tens of kilometres, and would mislead at a higher zoom. */
export const MAX_OUTLINE_ZOOM = 7

/** The atlas is spherical. On a flat map, a line across the antimeridian would span the world. */
function splitAtAntimeridian(line: Position[]): Position[][] {
  const splitIndex = line.findIndex(
    ([longitude = 0], index) => Math.abs(longitude - (line[index - 1]?.[0] ?? longitude)) > 180,
  )
  return splitIndex === -1
    ? [line]
    : [line.slice(0, splitIndex), ...splitAtAntimeridian(line.slice(splitIndex))]
}

export const getCountryOutlines = once((): MultiLineString => {
  const lines = mesh(countries as unknown as Topology).coordinates.flatMap(splitAtAntimeridian)
  return { type: "MultiLineString", coordinates: lines.filter((line) => line.length > 1) }
})
