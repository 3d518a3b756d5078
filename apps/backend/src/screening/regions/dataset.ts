// The stored form of a region: one directory with an index file and a directory for each layer.
import { existsSync } from "node:fs"
import { readdir, readFile } from "node:fs/promises"
import path from "node:path"
import type { AreaGeometry, BoundingBox } from "@acrewatt/domain/geometry"
import type { MetricSource } from "@acrewatt/domain/screening/candidate-site"
import type { ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import type { RasterGrid, RasterKind } from "@acrewatt/domain/screening/constraints"

export const DATASET_FORMAT_VERSION = 1
export const INDEX_FILE_NAME = "dataset.json"

/** The width and height of a raster tile. A tile holds gzipped Float32 values; NaN is nodata. */
export const TILE_CELL_COUNT = 256

interface StoredLayer {
  directoryName: string
  source: MetricSource
}

export interface StoredVectorLayer extends StoredLayer {
  kind: ConstraintKind
  coverage: AreaGeometry
  coverageAreaHa: number
  /** The bounding box of the features in each partition file. */
  partitionBoxes: BoundingBox[]
}

export interface StoredRasterLayer extends StoredLayer {
  kind: RasterKind
  grid: RasterGrid
}

export interface DatasetIndex {
  formatVersion: number
  name: string
  /** Identifies the manifest and the source files from which the dataset was built. */
  fingerprint: string
  vectorLayers: StoredVectorLayer[]
  rasterLayers: StoredRasterLayer[]
}

export interface RegionDataset extends DatasetIndex {
  directory: string
}

export function getPartitionPath(layerDirectory: string, partitionIndex: number): string {
  return path.join(layerDirectory, `${partitionIndex}.json`)
}

export function getTilePath(layerDirectory: string, tileColumn: number, tileRow: number): string {
  return path.join(layerDirectory, `${tileColumn}-${tileRow}.f32.gz`)
}

/** Returns null if `directory` holds no dataset. */
export async function findDataset(directory: string): Promise<RegionDataset | null> {
  const indexPath = path.join(directory, INDEX_FILE_NAME)
  if (!existsSync(indexPath)) return null
  return { ...(JSON.parse(await readFile(indexPath, "utf8")) as DatasetIndex), directory }
}

/** Reads the index of each dataset in `regionsDirectory`. A deployment may have none. */
export async function listDatasets(regionsDirectory: string): Promise<RegionDataset[]> {
  const names = existsSync(regionsDirectory) ? await readdir(regionsDirectory) : []
  const results = await Promise.all(
    names.map((name) => findDataset(path.join(regionsDirectory, name))),
  )
  const datasets = results.filter((dataset) => dataset !== null)
  for (const { directory, formatVersion } of datasets) {
    if (formatVersion !== DATASET_FORMAT_VERSION) {
      throw new Error(
        `formatVersion of ${directory} must be ${DATASET_FORMAT_VERSION}, received ${formatVersion}`,
      )
    }
  }
  return datasets
}
