import { strToU8 } from "fflate"
import type { ReportProgress } from "../progress"
import { writeCsv } from "./csv"
import type { ExportLayer } from "./export-layer"
import { writeGeoJson } from "./geojson"
import { writeKml } from "./kml"

/** Each is also the file extension. */
export const EXPORT_FORMATS = ["csv", "geojson", "kml"] as const

export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export const EXPORT_MIME_TYPES: Record<ExportFormat | "zip", string> = {
  csv: "text/csv",
  geojson: "application/geo+json",
  kml: "application/vnd.google-earth.kml+xml",
  zip: "application/zip",
}

const WRITERS = { csv: writeCsv, geojson: writeGeoJson, kml: writeKml }

export async function writeLayer(
  layer: ExportLayer,
  format: ExportFormat,
  onProgress?: ReportProgress,
): Promise<Uint8Array> {
  return strToU8(await WRITERS[format](layer, onProgress))
}
