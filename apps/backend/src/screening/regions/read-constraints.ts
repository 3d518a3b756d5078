import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { Constraints } from "@acrewatt/domain/screening/constraints"
import { DWELLING_RADIUS_M } from "@acrewatt/geo/screening/site-metrics"
import type { RegionDataset } from "./dataset"
import { readRasterLayers } from "./read-raster-layers"
import { readVectorLayers } from "./read-vector-layers"

/** An extra clip margin, so that no setback buffer reaches the clipped edge of a layer. */
const CLIP_CLEARANCE_M = 50

/** Reads what is needed to screen any site in `box` with setbacks of up to `maxSetbackM`. */
export async function readConstraints(
  datasets: RegionDataset[],
  box: BoundingBox,
  maxSetbackM = 0,
): Promise<Constraints> {
  const marginM = Math.max(maxSetbackM, DWELLING_RADIUS_M) + CLIP_CLEARANCE_M
  const [vectorLayers, rasterLayers] = await Promise.all([
    readVectorLayers(datasets, box, marginM),
    readRasterLayers(datasets, box),
  ])
  return { vectorLayers, rasterLayers }
}
