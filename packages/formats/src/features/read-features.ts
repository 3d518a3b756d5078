import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { sumBy } from "es-toolkit"
import { checkFeatureCount, checkFileSize, checkUnpackedSize } from "../limits"
import { scaleProgress } from "../progress"
import { listZipEntries, unzipEntries } from "../zip-archive"
import { getSidecars, isShapefileSidecar, selectMemberPaths } from "./archive-members"
import { detectFormat } from "./detect-format"
import type { FeatureLayer, ReadOptions } from "./feature-layer"
import { readGeoJson } from "./geojson"
import { readGpx } from "./gpx"
import { readKml } from "./kml"
import { countSourceFeatures } from "./layer-builder"
import { readShapefile } from "./shapefile"
import { readTableFeatures } from "./table-features"

/** A download can be a zip file of zipped shapefiles or KMZ files. */
const MAX_ARCHIVE_DEPTH = 2

/** The share of the progress that unpacking an archive takes. */
const UNPACK_FRACTION = 0.2

export interface SourceFile {
  name: string
  bytes: Uint8Array
}

interface ArchiveContext {
  depth: number
  /** The files that are read from the enclosing archive. */
  memberPaths: string[]
  /** Shared by all nested archives, so that the limit holds for their sum. */
  unpacked: { byteCount: number }
}

/**
 * Reads any supported file as WGS84 layers. Throws `UserFacingError` where it has no usable feature,
 * or one of its subclasses where `ReadAnswers` can supply a missing value.
 */
export async function readFeatures(
  file: SourceFile,
  options: ReadOptions = {},
): Promise<FeatureLayer[]> {
  checkFileSize(file.bytes.length)
  const context = { depth: 0, memberPaths: [], unpacked: { byteCount: 0 } }
  const layers = await readLayers(file, options, context)
  checkFeatureCount(sumBy(layers, countSourceFeatures), options.maxFeatureCount)

  if (layers.every((layer) => layer.features.length === 0)) {
    const [skipped] = layers.flatMap((layer) => layer.skippedFeatures)
    const cause = skipped ? ` ${skipped.label}: ${skipped.reason}` : ""
    throw new UserFacingError(`This file has no features with a usable position.${cause}`)
  }
  return layers.filter((layer) => countSourceFeatures(layer) > 0)
}

async function readLayers(
  { name, bytes }: SourceFile,
  options: ReadOptions,
  context: ArchiveContext,
): Promise<FeatureLayer[]> {
  switch (detectFormat(bytes, name)) {
    case "archive":
      return readArchive({ name, bytes }, options, context)
    case "table":
      return readTableFeatures(bytes, getBaseName(name), options)
    case "geojson":
      return [await readGeoJson(bytes, getBaseName(name), options)]
    case "kml":
      return readKml(bytes, getBaseName(name), context.memberPaths, options)
    case "gpx":
      return readGpx(bytes, options)
  }
}

async function readArchive(
  archive: SourceFile,
  options: ReadOptions,
  { depth, unpacked }: ArchiveContext,
): Promise<FeatureLayer[]> {
  if (depth === MAX_ARCHIVE_DEPTH) {
    throw new UserFacingError("This zip file holds zip files within zip files. Unpack it first.")
  }
  const entries = listZipEntries(archive.bytes)
  const memberPaths = selectMemberPaths(entries.map((entry) => entry.path))
  const isNeeded = (path: string): boolean => isShapefileSidecar(path) || memberPaths.includes(path)
  unpacked.byteCount += sumBy(entries, (entry) => (isNeeded(entry.path) ? entry.unpackedBytes : 0))
  checkUnpackedSize(unpacked.byteCount)
  const files = await unzipEntries(
    archive.bytes,
    isNeeded,
    scaleProgress(options.onProgress, 0, UNPACK_FRACTION),
  )

  const members = [...files].filter(([path]) => !isShapefileSidecar(path))
  const onProgress = scaleProgress(options.onProgress, UNPACK_FRACTION, 1)
  const layers: FeatureLayer[] = []
  for (const [index, [name, bytes]] of members.entries()) {
    const memberOptions = {
      ...options,
      onProgress: scaleProgress(onProgress, index / members.length, (index + 1) / members.length),
    }
    if (/\.shp$/i.test(name)) {
      const parts = { shp: bytes, ...getSidecars(files, name) }
      layers.push(await readShapefile(parts, getBaseName(name), memberOptions))
    } else {
      const context = { depth: depth + 1, memberPaths, unpacked }
      // The main file of every KMZ has this name, so it does not identify a layer.
      const member = { name: name === "doc.kml" ? archive.name : name, bytes }
      layers.push(...(await readLayers(member, memberOptions, context)))
    }
    checkFeatureCount(sumBy(layers, countSourceFeatures), options.maxFeatureCount)
  }
  return layers
}

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1).replace(/\.\w+$/, "")
}
