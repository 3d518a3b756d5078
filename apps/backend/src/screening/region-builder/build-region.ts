import { randomUUID } from "node:crypto"
import { mkdir, rename, rm, writeFile } from "node:fs/promises"
import path from "node:path"
import { type ReportProgress, scaleProgress } from "@acrewatt/formats/progress"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { kebabCase, memoize } from "es-toolkit"
import {
  DATASET_FORMAT_VERSION,
  type DatasetIndex,
  findDataset,
  INDEX_FILE_NAME,
  type RegionDataset,
} from "../regions/dataset"
import { addPathToErrors } from "./file-errors"
import type { RegionManifest } from "./manifest"
import { readCoverage, readVectorFile } from "./vector-file"
import { writeRasterTiles } from "./write-raster-tiles"
import { writeVectorPartitions } from "./write-vector-partitions"

interface BuildListener {
  onProgress?: (filePath: string, fraction: number) => void
  onWarning?: (message: string) => void
}

/** Returns the dataset in `regionsDirectory` that was built from the same files, if there is one. */
export async function findCurrentDataset(
  manifest: RegionManifest,
  regionsDirectory: string,
): Promise<RegionDataset | null> {
  const dataset = await findDataset(getDatasetDirectory(manifest, regionsDirectory))
  return dataset?.fingerprint === manifest.fingerprint ? dataset : null
}

/** Replaces the dataset of the same name, but only once the new one is complete. */
export async function buildRegion(
  manifest: RegionManifest,
  regionsDirectory: string,
  listener: BuildListener = {},
): Promise<RegionDataset> {
  const stagingDirectory = path.join(regionsDirectory, `.staging-${randomUUID()}`)
  await mkdir(stagingDirectory, { recursive: true })
  try {
    const index = await writeLayers(manifest, stagingDirectory, listener)
    await writeFile(path.join(stagingDirectory, INDEX_FILE_NAME), JSON.stringify(index))
    const directory = getDatasetDirectory(manifest, regionsDirectory)
    await rm(directory, { recursive: true, force: true })
    await rename(stagingDirectory, directory)
    return { ...index, directory }
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true })
  }
}

function getDatasetDirectory({ name }: RegionManifest, regionsDirectory: string): string {
  return path.join(regionsDirectory, name.toLowerCase().replaceAll(/[^\p{L}\p{N}]+/gu, "-"))
}

async function writeLayers(
  { name, fingerprint, vectorSources, rasterSources }: RegionManifest,
  outputDirectory: string,
  listener: BuildListener,
): Promise<DatasetIndex> {
  const index: DatasetIndex = {
    formatVersion: DATASET_FORMAT_VERSION,
    name,
    fingerprint,
    vectorLayers: [],
    rasterLayers: [],
  }
  const readCoverageOnce = memoize(readCoverage)

  async function writeLayer<Result>(
    filePath: string,
    directoryName: string,
    writeFiles: (directory: string, onProgress: ReportProgress) => Promise<Result>,
  ): Promise<Result> {
    const directory = path.join(outputDirectory, directoryName)
    await mkdir(directory)
    return addPathToErrors(
      filePath,
      writeFiles(directory, (fraction) => listener.onProgress?.(filePath, fraction)),
    )
  }

  for (const [layerIndex, { kind, source, filePath, coveragePath }] of vectorSources.entries()) {
    const directoryName = `${kebabCase(kind)}-${layerIndex}`
    const coverage = await addPathToErrors(coveragePath, readCoverageOnce(coveragePath))
    const partitionBoxes = await writeLayer(
      filePath,
      directoryName,
      async (directory, onProgress) => {
        const { features, skippedFeatures } = await readVectorFile(
          filePath,
          scaleProgress(onProgress, 0, 0.5),
        )
        for (const { label, reason } of skippedFeatures)
          listener.onWarning?.(`${filePath}: skipped ${label}. ${reason}`)
        return writeVectorPartitions(features, directory, scaleProgress(onProgress, 0.5, 1))
      },
    )
    index.vectorLayers.push({
      kind,
      source,
      directoryName,
      coverage,
      coverageAreaHa: getAreaHa(coverage),
      partitionBoxes,
    })
  }
  for (const [layerIndex, rasterSource] of rasterSources.entries()) {
    const { kind, source, filePath } = rasterSource
    const directoryName = `${kebabCase(kind)}-${layerIndex}`
    const grid = await writeLayer(filePath, directoryName, (directory, onProgress) =>
      writeRasterTiles(rasterSource, directory, onProgress),
    )
    index.rasterLayers.push({ kind, source, directoryName, grid })
  }
  return index
}
