import { readFile } from "node:fs/promises"
import path from "node:path"
import { gunzipSync } from "node:zlib"
import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { RasterGrid, RasterLayer, SlopeWindows } from "@acrewatt/domain/screening/constraints"
import { createGridTransform, findCellWindow, getCellSize } from "@acrewatt/geo/raster/raster-grid"
import { encodeSlopePct, readSlopePct } from "@acrewatt/geo/raster/slope"
import { countSlopes, getSlopeWindowKey } from "@acrewatt/geo/raster/slope-windows"
import { chunk, compact, groupBy, range, uniq } from "es-toolkit"
import { getTilePath, type RegionDataset, type StoredRasterLayer, TILE_CELL_COUNT } from "./dataset"

/** A larger window is subsampled, which bounds memory use and the size of a download. */
const MAX_VALUE_COUNT = 500_000
/** A slope is one character of JSON, so the time to compute it sets its limit. */
const ENCODED_SLOPES_PER_VALUE = 4
/** For all layers of one slope window together. A slope takes at most 2 bytes of a response. */
const MAX_WINDOW_SLOPE_COUNT = 8_000_000
/** A page ends with the window that reaches this count, which bounds its time and size. */
const PAGE_SLOPE_COUNT = 1_000_000
/** The slope of a cell needs its neighbours. */
const MARGIN_CELL_COUNT = 2
/** Bounds the elevations that are in memory while slopes are computed. */
const ROWS_PER_STRIP = 64
/** Values keep two decimals. */
const STEPS_PER_UNIT = 100
/** The fractional parts of its multiples are evenly distributed and have no period. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

/** The stored columns and rows to read, and the grid that they form. */
interface Sampling {
  columns: number[]
  rows: number[]
  stride: number
  grid: RasterGrid
}

interface DatasetRaster extends StoredRasterLayer {
  directory: string
}

export async function readRasterLayers(
  datasets: RegionDataset[],
  box: BoundingBox,
  maxValueCount = MAX_VALUE_COUNT,
): Promise<RasterLayer[]> {
  const reads = listRasters(datasets).map((raster) => readLayer(raster, box, maxValueCount))
  return compact(await Promise.all(reads))
}

/** Returns one page: the windows of the first of `boxes`. A repeated box is read once. */
export async function readSlopeWindows(
  datasets: RegionDataset[],
  boxes: BoundingBox[],
): Promise<SlopeWindows> {
  const windows: SlopeWindows = {}
  for (const box of boxes) {
    windows[getSlopeWindowKey(box)] ??= await readSlopeWindow(datasets, box)
    if (countSlopes(windows) >= PAGE_SLOPE_COUNT) break
  }
  return windows
}

/** Returns the encoded slopes of each elevation layer that reaches `box`. */
async function readSlopeWindow(
  datasets: RegionDataset[],
  box: BoundingBox,
): Promise<RasterLayer[]> {
  const rasters = listRasters(datasets).filter(
    ({ kind, grid }) => kind === "elevation" && findCellWindow(grid, box, 0),
  )
  const maxSlopeCount = Math.min(
    MAX_VALUE_COUNT * ENCODED_SLOPES_PER_VALUE,
    MAX_WINDOW_SLOPE_COUNT / rasters.length,
  )
  const reads = rasters.map((raster) => readSlopeLayer(raster, box, maxSlopeCount))
  return compact(await Promise.all(reads))
}

function listRasters(datasets: RegionDataset[]): DatasetRaster[] {
  return datasets.flatMap(({ directory, rasterLayers }) =>
    rasterLayers.map((layer) => ({
      ...layer,
      directory: path.join(directory, layer.directoryName),
    })),
  )
}

async function readLayer(
  raster: DatasetRaster,
  box: BoundingBox,
  maxValueCount: number,
): Promise<RasterLayer | null> {
  const { kind, source } = raster
  const sampling = findSampling(raster.grid, box, maxValueCount)
  if (!sampling) return null
  // Subsampled elevations understate slopes, so these are computed here from the stored cells.
  if (kind === "elevation" && sampling.stride > 1) {
    return readSlopeLayer(raster, box, maxValueCount * ENCODED_SLOPES_PER_VALUE)
  }
  const values = await readValues(raster.directory, sampling.columns, sampling.rows)
  return { kind, source, grid: sampling.grid, values }
}

async function readSlopeLayer(
  raster: DatasetRaster,
  box: BoundingBox,
  maxSlopeCount: number,
): Promise<RasterLayer | null> {
  const { kind, source } = raster
  const sampling = findSampling(raster.grid, box, maxSlopeCount)
  if (!sampling) return null
  const encodedSlopes = await readEncodedSlopes(raster, sampling)
  const isSubsampled = sampling.stride > 1
  return { kind, source, grid: sampling.grid, values: [], encodedSlopes, isSubsampled }
}

/** Returns null if `box` is outside `grid`. */
function findSampling(grid: RasterGrid, box: BoundingBox, maxCellCount: number): Sampling | null {
  const boxWindow = findCellWindow(grid, box, 0)
  if (!boxWindow) return null
  const cellCount =
    (boxWindow.endColumn - boxWindow.startColumn) * (boxWindow.endRow - boxWindow.startRow)
  const stride = Math.ceil(Math.sqrt(cellCount / maxCellCount))
  const window = findCellWindow(grid, box, MARGIN_CELL_COUNT * stride) ?? boxWindow
  const columns = listSampleIndexes(window.startColumn, window.endColumn, stride)
  const rows = listSampleIndexes(window.startRow, window.endRow, stride)
  return {
    columns,
    rows,
    stride,
    grid: {
      crs: grid.crs,
      originX: grid.originX + window.startColumn * grid.stepX,
      originY: grid.originY + window.startRow * grid.stepY,
      stepX: grid.stepX * stride,
      stepY: grid.stepY * stride,
      columnCount: columns.length,
      rowCount: rows.length,
    },
  }
}

/**
 * Returns one index from each block of `stride` cells. The offset within the block varies, because a
 * constant one aliases with the periodic stripes that resampling leaves in an elevation model.
 */
function listSampleIndexes(startIndex: number, endIndex: number, stride: number): number[] {
  return range(startIndex, endIndex, stride).map((blockStart, blockIndex) => {
    const offset = Math.floor(((blockIndex * GOLDEN_RATIO) % 1) * stride)
    return Math.min(blockStart + offset, endIndex - 1)
  })
}

async function readEncodedSlopes(
  { directory, kind, source, grid }: DatasetRaster,
  { columns, rows }: Sampling,
): Promise<string> {
  const transform = createGridTransform(grid)
  const middleColumn = columns[Math.floor(columns.length / 2)] ?? 0
  const stripColumns = addNeighbours(columns, grid.columnCount)
  const columnOffsets = columns.map((column) => stripColumns.indexOf(column))
  const stripGrid = { ...grid, columnCount: stripColumns.length }

  const encodedRows: string[] = []
  for (const sampledRows of chunk(rows, ROWS_PER_STRIP)) {
    const stripRows = addNeighbours(sampledRows, grid.rowCount)
    const values = await readValues(directory, stripColumns, stripRows)
    for (const row of sampledRows) {
      const cellSize = getCellSize(transform, transform.toPosition([middleColumn, row + 0.5]))
      const strip = { layer: { kind, source, grid: stripGrid, values }, ...transform, ...cellSize }
      const rowOffset = stripRows.indexOf(row)
      const slopes = columnOffsets.map((offset) => readSlopePct(strip, offset, rowOffset))
      encodedRows.push(slopes.map(encodeSlopePct).join(""))
    }
  }
  return encodedRows.join("")
}

/** Returns the ascending `indexes` together with those beside them, on an axis of `cellCount`. */
function addNeighbours(indexes: number[], cellCount: number): number[] {
  return uniq(indexes.flatMap((index) => [index - 1, index, index + 1])).filter(
    (index) => index >= 0 && index < cellCount,
  )
}

/** Returns the cells at `columns` and `rows`, row by row. Null is nodata. */
async function readValues(
  layerDirectory: string,
  columns: number[],
  rows: number[],
): Promise<(number | null)[]> {
  const values = Array<number | null>(columns.length * rows.length).fill(null)
  for (const [tileRow, tileRows] of groupByTile(rows)) {
    for (const [tileColumn, tileColumns] of groupByTile(columns)) {
      const tile = gunzipSync(await readFile(getTilePath(layerDirectory, tileColumn, tileRow)))
      for (const row of tileRows) {
        for (const column of tileColumns) {
          const cellIndex = row.indexInTile * TILE_CELL_COUNT + column.indexInTile
          const value = tile.readFloatLE(cellIndex * Float32Array.BYTES_PER_ELEMENT)
          if (Number.isNaN(value)) continue
          values[row.outputIndex * columns.length + column.outputIndex] =
            Math.round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT
        }
      }
    }
  }
  return values
}

interface AxisSample {
  outputIndex: number
  tileIndex: number
  indexInTile: number
}

function groupByTile(indexes: number[]): [tileIndex: number, samples: AxisSample[]][] {
  const samples = indexes.map((index, outputIndex) => ({
    outputIndex,
    tileIndex: Math.floor(index / TILE_CELL_COUNT),
    indexInTile: index % TILE_CELL_COUNT,
  }))
  return Object.entries(groupBy(samples, ({ tileIndex }) => tileIndex)).map(
    ([tileIndex, group]) => [Number(tileIndex), group],
  )
}
