import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"
import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { ConstraintKind } from "@acrewatt/domain/screening/constraint-layer"
import type { RasterKind } from "@acrewatt/domain/screening/constraints"
import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import type { Feature } from "geojson"
import { type GeotiffWriterMetadata, writeArrayBuffer } from "geotiff"

interface GeneratedVectorLayer {
  kind: ConstraintKind
  features: Feature[]
}

interface GeneratedRasterLayer {
  kind: RasterKind
  unit?: string
  /** A square grid over the region's box, row by row from the north-west. */
  values: Float32Array
  /** GeoTIFF tags that replace the defaults. */
  tags?: GeotiffWriterMetadata
}

export interface GeneratedRegion {
  name: string
  box: BoundingBox
  attribution?: string
  layers: (GeneratedVectorLayer | GeneratedRasterLayer)[]
}

/** Writes generated data as the GIS files of a region, and returns the path of its manifest. */
export async function writeRegionFiles(
  { name, box, attribution, layers }: GeneratedRegion,
  outputDirectory: string,
): Promise<string> {
  await mkdir(outputDirectory, { recursive: true })
  async function writeOutput(fileName: string, content: string | Uint8Array): Promise<string> {
    await writeFile(path.join(outputDirectory, fileName), content)
    return fileName
  }

  const manifestLayers = await Promise.all(
    layers.map(async (layer, index) => {
      const { kind } = layer
      if ("values" in layer) {
        const fileName = await writeOutput(`${kind}-${index}.tif`, encodeGeoTiff(layer, box))
        return { kind, attribution, unit: layer.unit, path: fileName }
      }
      const text = JSON.stringify({ type: "FeatureCollection", features: layer.features })
      return { kind, attribution, path: await writeOutput(`${kind}-${index}.geojson`, text) }
    }),
  )
  const coverage = await writeOutput("coverage.geojson", JSON.stringify(getBoundingBoxPolygon(box)))
  const manifest = JSON.stringify({ name, coverage, layers: manifestLayers }, null, 2)
  return path.join(outputDirectory, await writeOutput("region.json", manifest))
}

function encodeGeoTiff(
  { values, tags }: GeneratedRasterLayer,
  [west, south, east, north]: BoundingBox,
): Uint8Array {
  const size = Math.sqrt(values.length)
  const defaultTags = {
    ModelPixelScale: [(east - west) / size, (north - south) / size, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
  }
  return new Uint8Array(
    writeArrayBuffer(values, { width: size, height: size, ...defaultTags, ...tags }),
  )
}
