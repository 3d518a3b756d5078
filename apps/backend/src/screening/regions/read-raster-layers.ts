import { readFile } from "node:fs/promises"
import path from "node:path"
import { gunzipSync } from "node:zlib"
import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { RasterLayer } from "@acrewatt/domain/screening/constraints"
import { findCellWindow } from "@acrewatt/geo/raster-grid"
import { groupBy, range, round } from "es-toolkit"
import { getTilePath, type RegionDataset, type StoredRasterLayer, TILE_CELL_COUNT } from "./dataset"

/** A larger window is subsampled, which bounds memory use and the size of a download. */
const MAX_CELL_COUNT = 500_000
/** The slope of a cell needs its neighbours. */
const MARGIN_CELL_COUNT = 2
const DECIMAL_COUNT = 2

export async function readRasterLayers(
  datasets: RegionDataset[],
  box: BoundingBox,
): Promise<RasterLayer[]> {
  const layers = await Promise.all(
    datasets.flatMap(({ directory, rasterLayers }) =>
      rasterLayers.map((layer) =>
        readWindow(path.join(directory, layer.directoryName), layer, box),
      ),
    ),
  )
  return layers.filter((layer) => layer !== null)
}

async function readWindow(
  layerDirectory: string,
  { kind, source, grid }: StoredRasterLayer,
  box: BoundingBox,
): Promise<RasterLayer | null> {
  const boxWindow = findCellWindow(grid, box, 0)
  if (!boxWindow) return null
  const cellCount =
    (boxWindow.endColumn - boxWindow.startColumn) * (boxWindow.endRow - boxWindow.startRow)
  const stride = Math.ceil(Math.sqrt(cellCount / MAX_CELL_COUNT))
  const window = findCellWindow(grid, box, MARGIN_CELL_COUNT * stride) ?? boxWindow
  const columns = listAxisSamples(window.startColumn, window.endColumn, stride)
  const rows = listAxisSamples(window.startRow, window.endRow, stride)

  const values = new Float32Array(columns.length * rows.length)
  for (const [tileRow, tileRows] of groupByTile(rows)) {
    for (const [tileColumn, tileColumns] of groupByTile(columns)) {
      const tile = gunzipSync(await readFile(getTilePath(layerDirectory, tileColumn, tileRow)))
      for (const row of tileRows) {
        for (const column of tileColumns) {
          const cellIndex = row.indexInTile * TILE_CELL_COUNT + column.indexInTile
          values[row.outputIndex * columns.length + column.outputIndex] = tile.readFloatLE(
            cellIndex * Float32Array.BYTES_PER_ELEMENT,
          )
        }
      }
    }
  }

  // Each output cell is centred on the stored cell that it samples.
  const cornerOffset = (1 - stride) / 2
  return {
    kind,
    source,
    grid: {
      crs: grid.crs,
      originX: grid.originX + (window.startColumn + cornerOffset) * grid.stepX,
      originY: grid.originY + (window.startRow + cornerOffset) * grid.stepY,
      stepX: grid.stepX * stride,
      stepY: grid.stepY * stride,
      columnCount: columns.length,
      rowCount: rows.length,
    },
    values: Array.from(values, (value) =>
      Number.isNaN(value) ? null : round(value, DECIMAL_COUNT),
    ),
  }
}

interface AxisSample {
  outputIndex: number
  tileIndex: number
  indexInTile: number
}

function listAxisSamples(start: number, end: number, stride: number): AxisSample[] {
  return range(start, end, stride).map((index, outputIndex) => ({
    outputIndex,
    tileIndex: Math.floor(index / TILE_CELL_COUNT),
    indexInTile: index % TILE_CELL_COUNT,
  }))
}

function groupByTile(samples: AxisSample[]): [tileIndex: number, samples: AxisSample[]][] {
  return Object.entries(groupBy(samples, ({ tileIndex }) => tileIndex)).map(
    ([tileIndex, group]) => [Number(tileIndex), group],
  )
}
