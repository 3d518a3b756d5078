import path from "node:path"
import { parseArgs } from "node:util"
import { buildRegion } from "../src/screening/region-builder/build-region"
import { readManifest } from "../src/screening/region-builder/manifest"
// Builds the dataset of a region.json into apps/backend/regions, which is deployed with the functions.
import { reportFailure } from "./report-failure"

const USAGE = "Usage: npm run build-region -- <region.json> [--output-directory <directory>]"
const PROGRESS_STEP_PCT = 20

let lastProgressLine = ""

function printProgress(filePath: string, fraction: number): void {
  const percentage = Math.floor((100 * fraction) / PROGRESS_STEP_PCT) * PROGRESS_STEP_PCT
  const line = `${path.basename(filePath)}: ${percentage}%`
  if (line !== lastProgressLine) console.error(line)
  lastProgressLine = line
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { "output-directory": { type: "string", default: "apps/backend/regions" } },
  })
  const [manifestPath] = positionals
  if (manifestPath === undefined || positionals.length > 1) throw new Error(USAGE)

  const dataset = await buildRegion(await readManifest(manifestPath), values["output-directory"], {
    onProgress: printProgress,
    onWarning: console.error,
  })
  console.log(`Built ${dataset.name} in ${dataset.directory}`)
}

await main().catch(reportFailure)
