import { readFile } from "node:fs/promises"
import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { FeatureLayer, LayerFeature } from "@acrewatt/formats/features/feature-layer"
import { readGeoJson } from "@acrewatt/formats/features/geojson"
import { readFeatures } from "@acrewatt/formats/features/read-features"
import type { ReportProgress } from "@acrewatt/formats/progress"
import { getGeometryParts, toAreaGeometry } from "@acrewatt/geo/positions"

/** The name attributes of OpenStreetMap, Natura 2000, CDDA, WDPA and PAD-US. */
const NAME_PROPERTY_PATTERN = /^(name|site_?name|unit_nm)$/i

/** Reads all layers of a file as one. GeoJSON may be empty or exceed the phone's size limit. */
export async function readVectorFile(
  filePath: string,
  onProgress?: ReportProgress,
): Promise<FeatureLayer> {
  const bytes = await readFile(filePath)
  const options = { maxFeatureCount: Infinity, onProgress }
  if (/\.(geo)?json$/i.test(filePath)) return readGeoJson(bytes, filePath, options)

  const layers = await readFeatures({ name: filePath, bytes }, options)
  return {
    name: filePath,
    features: layers.flatMap((layer) => layer.features),
    skippedFeatures: layers.flatMap((layer) => layer.skippedFeatures),
  }
}

export async function readCoverage(filePath: string): Promise<AreaGeometry> {
  const { features } = await readVectorFile(filePath)
  const polygons = features.flatMap(({ geometry }) => getGeometryParts(geometry).polygons)
  if (polygons.length === 0) throw new Error("coverage must contain a polygon")
  return toAreaGeometry(polygons)
}

export function findFeatureName({ properties }: LayerFeature): string | undefined {
  const key = Object.keys(properties).find(
    (name) => NAME_PROPERTY_PATTERN.test(name) && properties[name],
  )
  return key && String(properties[key])
}
