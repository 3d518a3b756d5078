// Prints what the app's importer reads from a file, as one WGS84 GeoJSON FeatureCollection.
import { readFile, stat } from "node:fs/promises"
import { parseArgs } from "node:util"
import { UnknownEncodingError } from "@acrewatt/formats/decode-text"
import {
  UnknownCoordinateColumnsError,
  UnknownCrsError,
} from "@acrewatt/formats/features/feature-layer"
import { readFeatures } from "@acrewatt/formats/features/read-features"
import { checkFileSize } from "@acrewatt/formats/limits"

const USAGE =
  "Usage: npm run -s read-features -- <file> [--crs <EPSG code>] " +
  "[--x-column <name> --y-column <name>] [--encoding <label>]"

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      crs: { type: "string" },
      "x-column": { type: "string" },
      "y-column": { type: "string" },
      encoding: { type: "string" },
    },
  })
  const [filePath] = positionals
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE)
  const { crs, encoding, "x-column": x, "y-column": y } = values

  checkFileSize((await stat(filePath)).size)
  const layers = await readFeatures(
    { name: filePath, bytes: await readFile(filePath) },
    { crs, encoding, coordinateColumns: x && y ? { x, y } : undefined },
  )

  for (const layer of layers) {
    for (const { label, reason } of layer.skippedFeatures) {
      console.error(`Skipped ${label} in ${layer.name}: ${reason}`)
    }
  }
  const features = layers.flatMap((layer) =>
    layer.features.map(({ type, properties, geometry }) => ({
      type,
      ...(layers.length > 1 && { layer: layer.name }),
      properties,
      geometry,
    })),
  )
  console.log(JSON.stringify({ type: "FeatureCollection", features }))
}

function getOptionHint(error: unknown): string {
  if (error instanceof UnknownCrsError) return " Pass --crs <EPSG code>."
  if (error instanceof UnknownEncodingError)
    return " Pass --encoding <label>, such as windows-1252."
  if (error instanceof UnknownCoordinateColumnsError) {
    const names = error.columns.map((column) => JSON.stringify(column.name)).join(", ")
    return ` Pass --crs <EPSG code>, and --x-column and --y-column from ${names}.`
  }
  return ""
}

try {
  await main()
} catch (error) {
  console.error((error instanceof Error ? error.message : String(error)) + getOptionHint(error))
  process.exitCode = 1
}
