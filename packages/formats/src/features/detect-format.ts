import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js"
import { isZipArchive, listZipEntries } from "../zip-archive"

const SAMPLE_BYTE_COUNT = 8192

export const SUPPORTED_FORMATS_HINT =
  "Choose a KML, KMZ, GeoJSON, GPX, CSV or Excel file, or a zipped shapefile."

type FileFormat = "archive" | "table" | "geojson" | "kml" | "gpx"

/**
 * Detects by content, since mail and chat apps rename files. `path` affects only error messages.
 */
export function detectFormat(bytes: Uint8Array, path: string): FileFormat {
  if (isZipArchive(bytes)) {
    const isWorkbook = listZipEntries(bytes).some((entry) => entry.path.startsWith("xl/workbook."))
    return isWorkbook ? "table" : "archive"
  }
  if (/\.(shp|shx|dbf|prj|cpg)$/i.test(path)) {
    throw new UserFacingError(
      "A shapefile is several files. Zip the .shp, .dbf and .prj files together and choose the zip file.",
    )
  }
  if (/\.(dxf|dwg)$/i.test(path)) {
    throw new UserFacingError("CAD drawings are not supported. Export a shapefile or KML.")
  }
  const sample = legacyHookDecode(bytes.subarray(0, SAMPLE_BYTE_COUNT), "utf-8").trimStart()
  if (/^(\[\s*)?\{\s*["}]/.test(sample) || /json$/i.test(path)) return "geojson"
  if (/^<[?!\w]/.test(sample)) {
    if (/<(\w+:)?gpx[\s>]/.test(sample)) return "gpx"
    if (/<(\w+:)?(kml|Document|Folder|Placemark)[\s>]/.test(sample)) return "kml"
  } else if (/\.(csv|tsv|txt|xlsx?)$/i.test(path) || isPlainText(sample)) {
    return "table"
  }
  throw new UserFacingError(`This type of file is not supported. ${SUPPORTED_FORMATS_HINT}`)
}

function isPlainText(sample: string): boolean {
  return !sample.includes("\0") && !sample.startsWith("%PDF")
}
