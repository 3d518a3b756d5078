import { contours } from "d3-contour"
import { range } from "es-toolkit"
import type { FeatureCollection } from "geojson"
import type { CountyOffset } from "../seed/demo-projects"
import {
  COUNTY_HALF_WIDTH_KM,
  createCollection,
  createFeature,
  createLine,
  getNoise,
} from "./county-geometry"

const CONTOUR_GRID_SIZE = 480
const CONTOUR_INTERVAL_M = 10

export function getElevationM([east, north]: CountyOffset): number {
  const ridges = 46 * getNoise(east / 11 + 3, north / 8)
  const hills = 17 * getNoise(east / 3.4, north / 4 + 20)
  const knolls = 2.5 * getNoise(east / 1.3 + 40, north / 1.3)
  return 600 - 0.8 * east + ridges + hills + knolls
}

/** Returns the mean wind speed at 100 m, which is higher on high ground and in the north. */
export function getWindSpeedMs([east, north]: CountyOffset): number {
  const exposure = (getElevationM([east, north]) - 600) / 90
  return 7.7 + 0.02 * north + exposure + 0.25 * getNoise(east / 5 + 60, north / 5)
}

/** Returns the yearly global horizontal irradiation, which is higher in the south-west. */
export function getIrradianceKwhM2([east, north]: CountyOffset): number {
  return 1630 - 3 * north - 1.2 * east + 18 * getNoise(east / 9, north / 9 + 80)
}

/**
 * Samples a surface at the cell centres of a `size` by `size` grid over `COUNTY_BOUNDS`, row by row
 * from the north-west corner.
 */
export function sampleSurface(
  getValue: (offset: CountyOffset) => number,
  size: number,
): Float32Array {
  return Float32Array.from({ length: size * size }, (_, index) =>
    getValue(toGridOffset((index % size) + 0.5, Math.floor(index / size) + 0.5, size)),
  )
}

function toGridOffset(column: number, row: number, size: number): CountyOffset {
  const cellKm = (2 * COUNTY_HALF_WIDTH_KM) / size
  return [column * cellKm - COUNTY_HALF_WIDTH_KM, COUNTY_HALF_WIDTH_KM - row * cellKm]
}

export function generateContours(): FeatureCollection {
  const elevations = Array.from(sampleSurface(getElevationM, CONTOUR_GRID_SIZE))
  const levels = contours()
    .size([CONTOUR_GRID_SIZE, CONTOUR_GRID_SIZE])
    .thresholds(range(520, 690, CONTOUR_INTERVAL_M))(elevations)
  const lines = levels
    .flatMap((level) => level.coordinates.flat())
    .map((ring) => ring.map(([x = 0, y = 0]) => toGridOffset(x, y, CONTOUR_GRID_SIZE)))
  return createCollection(lines.map((line) => createFeature(createLine(line), {})))
}
