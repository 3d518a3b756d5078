import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { getPositionsBoundingBox } from "@acrewatt/geo/bounding-box"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { clipArea } from "@acrewatt/geo/outline/clipping"
import { range } from "es-toolkit"
import { type CountyOffset, toCountyPosition } from "../demo-projects"
import type { SeededRandom } from "../demo-values"

const GRID_HALF_WIDTH_KM = 14.4
const MIN_PARCEL_AREA_HA = 10

type Cell = [southWest: CountyOffset, northEast: CountyOffset]

/** Returns the cell whole, or as two halves. */
// oxfmt-ignore
function splitCell([west, south]: CountyOffset, sizeKm: number, random: SeededRandom): Cell[] {
  const [east, north] = [west + sizeKm, south + sizeKm]
  const [centerEast, centerNorth] = [west + sizeKm / 2, south + sizeKm / 2]
  switch (random.getInteger(1, 7)) {
    case 1:
      return [[[west, south], [centerEast, north]], [[centerEast, south], [east, north]]]
    case 2:
      return [[[west, south], [east, centerNorth]], [[west, centerNorth], [east, north]]]
    default:
      return [[[west, south], [east, north]]]
  }
}

/** Divides `boundary` along the county's survey grid, column by column from the west. */
export function listParcelOutlines(
  boundary: AreaGeometry,
  cellSizeKm: number,
  random: SeededRandom,
): AreaGeometry[] {
  const cellsToEdge = Math.ceil(GRID_HALF_WIDTH_KM / cellSizeKm)
  const offsetsKm = range(-cellsToEdge, cellsToEdge).map((index) => index * cellSizeKm)
  return offsetsKm
    .flatMap((west) => offsetsKm.flatMap((south) => splitCell([west, south], cellSizeKm, random)))
    .map((cell) => clipArea(boundary, getPositionsBoundingBox(cell.map(toCountyPosition))))
    .filter((outline) => getAreaHa(outline) >= MIN_PARCEL_AREA_HA)
}
