import type { BoundingBox } from "@acrewatt/domain/geometry"
import { FillRule, type Paths64, Rect64Utils, union } from "clipper2-ts"
import { chunk, clamp, range, sumBy } from "es-toolkit"
import type { Position } from "geojson"
import { getBoundingBox } from "../bounding-box"
import type { Computation } from "../computation"
import { getAreaHa } from "../measurement"
import { createShape, type ProjectedSite, projectSite, type Shape } from "../planar/shapes"
import { findCellWindow } from "./raster-grid"
import {
  findSample,
  listSiteRasters,
  type Measurement,
  measureRasterMean,
  MIN_COVERED_FRACTION,
  readCellValue,
  type SiteRaster,
} from "./raster-sampling"
import type { SlopeSource } from "./slope-windows"

const ROWS_PER_SHAPE = 64

/** A comparison with a slope limit is exact where the limit is a multiple of this width. */
const SLOPE_CLASS_WIDTH_PCT = 0.25
const MAX_ENCODED_SLOPE_PCT = 200
/** "#" follows the control characters and the quote, which JSON escapes. */
const FLAT_CHAR_CODE = 35
const NODATA_CHARACTER = " "

export function encodeSlopePct(slopePct: number | null): string {
  if (slopePct === null) return NODATA_CHARACTER
  const slopeClass = Math.ceil(Math.min(slopePct, MAX_ENCODED_SLOPE_PCT) / SLOPE_CLASS_WIDTH_PCT)
  return String.fromCharCode(FLAT_CHAR_CODE + slopeClass)
}

/** Returns null where the raster has no data. An encoded slope is the midpoint of its class. */
export function readSlopePct(raster: SiteRaster, column: number, row: number): number | null {
  const { encodedSlopes, grid } = raster.layer
  if (encodedSlopes === undefined) return computeSlopePct(raster, column, row)
  if (column < 0 || column >= grid.columnCount) return null
  const slopeClass = encodedSlopes.charCodeAt(row * grid.columnCount + column) - FLAT_CHAR_CODE
  return slopeClass >= 0 ? Math.max(slopeClass - 0.5, 0) * SLOPE_CLASS_WIDTH_PCT : null
}

/** Horn's method, as in `gdaldem slope`. Returns null unless all nine cells have data. */
function computeSlopePct(raster: SiteRaster, column: number, row: number): number | null {
  if (readCellValue(raster, column, row) === null) return null

  let columnGradient = 0
  let rowGradient = 0
  for (let offset = -1; offset <= 1; offset++) {
    const left = readCellValue(raster, column - 1, row + offset)
    const right = readCellValue(raster, column + 1, row + offset)
    const above = readCellValue(raster, column + offset, row - 1)
    const below = readCellValue(raster, column + offset, row + 1)
    if (left === null || right === null || above === null || below === null) return null
    const weight = offset === 0 ? 2 : 1
    columnGradient += (weight * (right - left)) / (8 * raster.widthM)
    rowGradient += (weight * (below - above)) / (8 * raster.heightM)
  }
  return 100 * Math.hypot(columnGradient, rowGradient)
}

/** Returns the mean of the slopes of `sources`, weighted by their areas. */
export function* measureMeanSlope(sources: SlopeSource[]): Computation<Measurement | null> {
  const parts: (Measurement & { areaHa: number })[] = []
  for (const { geometry, layers } of sources) {
    const part = projectSite(geometry)
    const measurement = yield* measureRasterMean(part, listSiteRasters(part, layers), readSlopePct)
    if (measurement) parts.push({ ...measurement, areaHa: getAreaHa(geometry) })
  }

  const coveredHa = sumBy(parts, ({ areaHa }) => areaHa)
  const totalHa = sumBy(sources, ({ geometry }) => getAreaHa(geometry))
  if (coveredHa === 0 || coveredHa < totalHa * MIN_COVERED_FRACTION) return null
  return {
    value: sumBy(parts, ({ value, areaHa }) => value * areaHa) / coveredHa,
    sources: parts.flatMap((part) => part.sources),
  }
}

/** Returns the cells around the site that are steeper than `maxSlopePct` in the finest raster. */
export function* findSteepLand(
  site: ProjectedSite,
  sources: SlopeSource[],
  maxSlopePct: number,
): Computation<Shape[]> {
  const shapes: Shape[] = []
  for (const source of sources) shapes.push(...(yield* findSteepCells(site, source, maxSlopePct)))
  return shapes
}

function* findSteepCells(
  site: ProjectedSite,
  { geometry, layers }: SlopeSource,
  maxSlopePct: number,
): Computation<Shape[]> {
  const box = getBoundingBox(geometry)
  const rasters = listSiteRasters(site, layers)
  const shapes: Shape[] = []
  for (const [rasterIndex, raster] of rasters.entries()) {
    const window = findCellWindow(raster.layer.grid, box, 0)
    if (!window) continue
    const finerRasters = rasters.slice(0, rasterIndex)
    // The finer rasters may be cropped to `box`, which the centre of a coarser cell can lie beyond.
    const getSamplePosition = (column: number, row: number): Position =>
      clampPosition(raster.toPosition([column + 0.5, row + 0.5]), box)
    const isSteep = (column: number, row: number): boolean =>
      (readSlopePct(raster, column, row) ?? 0) > maxSlopePct &&
      (finerRasters.length === 0 ||
        !findSample(finerRasters, getSamplePosition(column, row), readSlopePct))

    for (const rows of chunk(range(window.startRow, window.endRow), ROWS_PER_SHAPE)) {
      const rectangles: Paths64 = []
      for (const row of rows) {
        const columns = range(window.startColumn, window.endColumn).filter((column) =>
          isSteep(column, row),
        )
        rectangles.push(...mergeAdjacentCells(columns, row))
        yield
      }
      const paths = union(rectangles, FillRule.NonZero).map((path) =>
        path.map(({ x, y }) => site.projection.project(raster.toPosition([x, y]))),
      )
      // The second union restores the ring orientation, which a north-up grid reverses.
      if (paths.length > 0) shapes.push(createShape(true, union(paths, FillRule.NonZero)))
    }
  }
  return shapes
}

function clampPosition(
  [longitude = NaN, latitude = NaN]: Position,
  [west, south, east, north]: BoundingBox,
): Position {
  return [clamp(longitude, west, east), clamp(latitude, south, north)]
}

/** Returns one rectangle, in cell coordinates, for each run of consecutive `columns`. */
function mergeAdjacentCells(columns: number[], row: number): Paths64 {
  const firstColumns = columns.filter((column, index) => columns[index - 1] !== column - 1)
  const lastColumns = columns.filter((column, index) => columns[index + 1] !== column + 1)
  return firstColumns.map((left, index) =>
    Rect64Utils.asPath({
      left,
      top: row,
      right: (lastColumns[index] ?? left) + 1,
      bottom: row + 1,
    }),
  )
}
