import path from "node:path"
import { parseArgs } from "node:util"
import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { SiteMetrics } from "@acrewatt/domain/screening/candidate-site"
import { CONSTRAINT_KINDS } from "@acrewatt/domain/screening/constraint-layer"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { runToCompletion } from "@acrewatt/geo/computation"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { findSiteSizeProblem } from "@acrewatt/geo/outline/containment"
import { findOutlineProblem } from "@acrewatt/geo/outline/validation"
import { getGeometryParts, toAreaGeometry } from "@acrewatt/geo/positions"
import {
  type BuildLimits,
  createBuildableAreaCalculator,
} from "@acrewatt/geo/screening/buildable-area"
import { computeSiteMetrics } from "@acrewatt/geo/screening/site-metrics"
import { attempt, round } from "es-toolkit"
import Joi from "joi"
import { buildRegion, findCurrentDataset } from "../src/screening/region-builder/build-region"
import { addPathToErrors } from "../src/screening/region-builder/file-errors"
import { readManifest } from "../src/screening/region-builder/manifest"
import { findFeatureName, readVectorFile } from "../src/screening/region-builder/vector-file"
import type { RegionDataset } from "../src/screening/regions/dataset"
import { readConstraints } from "../src/screening/regions/read-constraints"
// Screens each outline of a file against a region, with the code of the phone and the functions.
import { reportFailure } from "./report-failure"

const USAGE =
  "Usage: npm run -s screen-sites -- <region.json> <sites file> " +
  `[--setbacks '{"dwellings":420,"roads":60}'] [--max-slope <percent>]`

const limitsSchema = Joi.object<BuildLimits>({
  setbacksM: Joi.object(
    Object.fromEntries(CONSTRAINT_KINDS.map((kind) => [kind, Joi.number().min(0).default(0)])),
  ),
  maxSlopePct: Joi.number().min(0).default(null),
})

interface Site {
  name: string
  geometry: AreaGeometry
}

interface SiteResult {
  name: string
  areaHa: number
  metrics: SiteMetrics
  buildableHa: number
  buildableDurationMs: number
}

function parseLimits(setbacksJson: string, maxSlopePct: string | undefined): Promise<BuildLimits> {
  const [error, setbacksM] = attempt((): unknown => JSON.parse(setbacksJson))
  if (error) throw new Error(`--setbacks must be JSON, received ${setbacksJson}`)
  return limitsSchema.validateAsync({ setbacksM, maxSlopePct })
}

async function readSites(filePath: string): Promise<Site[]> {
  const { features, skippedFeatures } = await readVectorFile(filePath)
  const [skippedFeature] = skippedFeatures
  if (skippedFeature) throw new Error(`${skippedFeature.label}: ${skippedFeature.reason}`)

  return features.map((feature) => {
    const name = findFeatureName(feature) ?? String(feature.properties.id ?? feature.id)
    const geometry = toAreaGeometry(getGeometryParts(feature.geometry).polygons)
    const problem = findOutlineProblem(geometry)?.message ?? findSiteSizeProblem(geometry)
    if (problem) throw new Error(`${name}: ${problem}`)
    return { name, geometry }
  })
}

/** A region that has not been built for deployment is built into a cache directory. */
async function loadDataset(manifestPath: string): Promise<RegionDataset> {
  const manifest = await readManifest(manifestPath)
  const cacheDirectory = path.join(".cache/screen-sites", manifest.fingerprint)
  return (
    (await findCurrentDataset(manifest, "apps/backend/regions")) ??
    (await findCurrentDataset(manifest, cacheDirectory)) ??
    (await buildRegion(manifest, cacheDirectory, { onWarning: console.error }))
  )
}

async function screenSite(
  { name, geometry }: Site,
  dataset: RegionDataset,
  limits: BuildLimits,
): Promise<SiteResult> {
  const maxSetbackM = Math.max(...Object.values(limits.setbacksM))
  const constraints = await readConstraints([dataset], getBoundingBox(geometry), maxSetbackM)
  const { metrics } = runToCompletion(computeSiteMetrics(geometry, constraints))

  const startMs = performance.now()
  const buildableArea = runToCompletion(
    createBuildableAreaCalculator(geometry)(constraints, limits),
  )
  const durationMs = performance.now() - startMs

  return {
    name,
    areaHa: round(getAreaHa(geometry), 3),
    metrics,
    buildableHa: round(buildableArea.areaHa, 3),
    buildableDurationMs: round(durationMs, 2),
  }
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { setbacks: { type: "string", default: "{}" }, "max-slope": { type: "string" } },
  })
  const [manifestPath, sitesPath] = positionals
  if (!manifestPath || !sitesPath || positionals.length > 2) throw new Error(USAGE)

  const limits = await parseLimits(values.setbacks, values["max-slope"])
  const sites = await addPathToErrors(sitesPath, readSites(sitesPath))
  const dataset = await loadDataset(manifestPath)
  const results: SiteResult[] = []
  for (const site of sites) results.push(await screenSite(site, dataset, limits))
  console.log(JSON.stringify(results, null, 2))
}

await main().catch(reportFailure)
