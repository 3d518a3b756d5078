import { mapInSteps, type ReportProgress } from "../progress"
import type { ExportLayer } from "./export-layer"
import { orientRings } from "./orient-rings"

/** Writes an RFC 7946 FeatureCollection, one feature a line. */
export async function writeGeoJson(
  layer: ExportLayer,
  onProgress?: ReportProgress,
): Promise<string> {
  const lines = await mapInSteps(layer.features, onProgress, ({ properties, geometry }) =>
    JSON.stringify({ type: "Feature", properties, geometry: geometry && orientRings(geometry) }),
  )
  const name = JSON.stringify(layer.name)
  return `{"type":"FeatureCollection","name":${name},"features":[\n${lines.join(",\n")}\n]}\n`
}
