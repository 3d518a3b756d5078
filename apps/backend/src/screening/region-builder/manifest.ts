import { createHash } from "node:crypto"
import { readFile, stat } from "node:fs/promises"
import path from "node:path"
import type { MetricSource } from "@acrewatt/domain/screening/candidate-site"
import { CONSTRAINT_KINDS, type ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import { RASTER_KINDS, type RasterKind } from "@acrewatt/domain/screening/constraints"
import { decodeText } from "@acrewatt/formats/decode-text"
import Joi from "joi"
import { DATASET_FORMAT_VERSION } from "../regions/dataset"
import { addPathToErrors } from "./file-errors"
import { normalizeUnit, UNIT_FACTORS } from "./raster-units"

interface ManifestFileLayer {
  kind: ConstraintKind | RasterKind
  path: string
  attribution?: string
  date?: Date
  unit?: string
  coverage?: string
}

interface ManifestFile {
  name: string
  coverage?: string
  layers: ManifestFileLayer[]
}

const manifestFileSchema = Joi.object<ManifestFile>({
  name: Joi.string()
    .pattern(/[\p{L}\p{N}]/u, "letter or digit")
    .required(),
  coverage: Joi.string(),
  layers: Joi.array()
    .min(1)
    .items(
      Joi.object({
        kind: Joi.valid(...CONSTRAINT_KINDS, ...RASTER_KINDS).required(),
        path: Joi.string().required(),
        attribution: Joi.string(),
        date: Joi.date().iso(),
        unit: Joi.string(),
        coverage: Joi.string(),
      }),
    )
    .required(),
})

interface VectorSource {
  kind: ConstraintKind
  filePath: string
  coveragePath: string
  source: MetricSource
}

export interface RasterSource {
  kind: RasterKind
  filePath: string
  unitFactor: number
  source: MetricSource
}

/** A validated region.json, with absolute paths. */
export interface RegionManifest {
  name: string
  /** Changes with the manifest and with the size or modification time of any of its files. */
  fingerprint: string
  vectorSources: VectorSource[]
  rasterSources: RasterSource[]
}

export async function readManifest(manifestPath: string): Promise<RegionManifest> {
  const text = decodeText(await readFile(manifestPath))
  const file = await addPathToErrors(manifestPath, parseManifestFile(text))
  const hash = createHash("sha256").update(`${DATASET_FORMAT_VERSION} ${text}`)

  async function resolveFile(
    relativePath: string,
  ): Promise<{ filePath: string; modifiedAt: Date }> {
    const filePath = path.resolve(path.dirname(manifestPath), relativePath)
    const { size, mtime, mtimeMs } = await stat(filePath)
    hash.update(`${filePath} ${size} ${mtimeMs}`)
    return { filePath, modifiedAt: mtime }
  }

  const vectorSources: VectorSource[] = []
  const rasterSources: RasterSource[] = []
  for (const { kind, coverage = file.coverage, ...layer } of file.layers) {
    const { filePath, modifiedAt } = await resolveFile(layer.path)
    const source = {
      name: layer.attribution ?? file.name,
      at: (layer.date ?? modifiedAt).getTime(),
    }
    if (isRasterKind(kind)) {
      rasterSources.push({ kind, filePath, source, unitFactor: getUnitFactor(kind, layer) })
    } else if (coverage === undefined) {
      throw new Error(`coverage is required for the ${kind} layer ${layer.path}`)
    } else {
      vectorSources.push({
        kind,
        filePath,
        source,
        coveragePath: (await resolveFile(coverage)).filePath,
      })
    }
  }
  return { name: file.name, fingerprint: hash.digest("hex"), vectorSources, rasterSources }
}

async function parseManifestFile(text: string): Promise<ManifestFile> {
  return manifestFileSchema.validateAsync(JSON.parse(text), { allowUnknown: true })
}

function isRasterKind(kind: string): kind is RasterKind {
  return kind in UNIT_FACTORS
}

/** A layer without a unit is in the stored unit of its kind. */
function getUnitFactor(kind: RasterKind, layer: Pick<ManifestFileLayer, "path" | "unit">): number {
  const factor = layer.unit === undefined ? 1 : UNIT_FACTORS[kind][normalizeUnit(layer.unit)]
  if (factor === undefined) {
    const units = Object.keys(UNIT_FACTORS[kind]).join(", ")
    throw new Error(`unit of ${layer.path} must be one of ${units}, received ${layer.unit}`)
  }
  return factor
}
