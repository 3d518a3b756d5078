import { writeFile } from "node:fs/promises"
import { constants, gzipSync } from "node:zlib"
import type { RasterGrid } from "@acrewatt/domain/screening/constraints"
import type { ReportProgress } from "@acrewatt/formats/progress"
import { range } from "es-toolkit"
import { fromFile, type GeoTIFFImage, type TypedArrayWithDimensions } from "geotiff"
import { getTilePath, TILE_CELL_COUNT } from "../regions/dataset"
import { readGrid } from "./geotiff-grid"
import type { RasterSource } from "./manifest"
import { PLAUSIBLE_RANGES } from "./raster-units"

/** Converts a sample of the file to the stored unit, or to NaN for nodata. */
type SampleConverter = (sample: number) => number

/** Writes the first band of a GeoTIFF on its native grid, since resampling would smooth slopes. */
export async function writeRasterTiles(
  source: RasterSource,
  outputDirectory: string,
  onProgress: ReportProgress,
): Promise<RasterGrid> {
  const file = await fromFile(source.filePath)
  try {
    const image = await file.getImage()
    const grid = readGrid(image)
    const convertSample = await createSampleConverter(image, source)
    let hasData = false

    for (const [tileRow, startRow] of range(0, grid.rowCount, TILE_CELL_COUNT).entries()) {
      const endRow = Math.min(startRow + TILE_CELL_COUNT, grid.rowCount)
      const window = [0, startRow, grid.columnCount, endRow]
      const strip = await image.readRasters({ window, samples: [0], interleave: true })
      for (const [tileColumn, startColumn] of range(
        0,
        grid.columnCount,
        TILE_CELL_COUNT,
      ).entries()) {
        const tile = extractTile(strip, startColumn, convertSample)
        hasData ||= tile.some(Number.isFinite)
        await writeFile(
          getTilePath(outputDirectory, tileColumn, tileRow),
          gzipSync(tile, { level: constants.Z_BEST_SPEED }),
        )
      }
      await onProgress(endRow / grid.rowCount)
    }
    if (!hasData) {
      const { min, max } = PLAUSIBLE_RANGES[source.kind]
      throw new Error(
        `no ${source.kind} value is between ${min} and ${max} after conversion; check the layer's unit`,
      )
    }
    return grid
  } finally {
    await file.close()
  }
}

async function createSampleConverter(
  image: GeoTIFFImage,
  { kind, unitFactor }: RasterSource,
): Promise<SampleConverter> {
  const metadata = await image.getGDALMetadata(0)
  const scale = Number(metadata?.SCALE ?? 1)
  const offset = Number(metadata?.OFFSET ?? 0)
  const nodata = Math.fround(image.getGDALNoData() ?? NaN)
  const { min, max } = PLAUSIBLE_RANGES[kind]
  return (sample) => {
    const value = (sample * scale + offset) * unitFactor
    return Math.fround(sample) !== nodata && value >= min && value <= max ? value : NaN
  }
}

function extractTile(
  strip: TypedArrayWithDimensions,
  startColumn: number,
  convertSample: SampleConverter,
): Float32Array {
  const { width, height } = strip
  const columnCount = Math.min(TILE_CELL_COUNT, width - startColumn)
  const tile = new Float32Array(TILE_CELL_COUNT ** 2).fill(NaN)
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < columnCount; column++) {
      tile[row * TILE_CELL_COUNT + column] = convertSample(
        strip[row * width + startColumn + column] ?? NaN,
      )
    }
  }
  return tile
}
