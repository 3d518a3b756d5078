import { writeFile } from "node:fs/promises"
import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { ConstraintFeature } from "@acrewatt/domain/screening/constraint-layer"
import type { LayerFeature } from "@acrewatt/formats/features/feature-layer"
import type { ReportProgress } from "@acrewatt/formats/progress"
import { getBoundingBox, mergeBoundingBoxes } from "@acrewatt/geo/bounding-box"
import { repairGeometry } from "@acrewatt/geo/outline/repair"
import { groupBy, round } from "es-toolkit"
import { getPartitionPath } from "../regions/dataset"
import { findFeatureName } from "./vector-file"

/** About 5 km. */
const PARTITION_SIZE_DEGREES = 0.05
/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6

/** Writes each feature whole to one partition, and returns the bounding box of each partition. */
export async function writeVectorPartitions(
  features: LayerFeature[],
  outputDirectory: string,
  onProgress: ReportProgress,
): Promise<BoundingBox[]> {
  const partitions = Object.values(groupBy(features, getPartitionKey))
  const partitionBoxes: BoundingBox[] = []
  for (const [index, partition] of partitions.entries()) {
    const text = JSON.stringify(partition.map(toConstraintFeature), roundNumber)
    await writeFile(getPartitionPath(outputDirectory, index), text)
    partitionBoxes.push(
      mergeBoundingBoxes(partition.map(({ geometry }) => getBoundingBox(geometry))),
    )
    await onProgress((index + 1) / partitions.length)
  }
  return partitionBoxes
}

/** Large features go to coarser grids, so that they do not enlarge the partitions of small ones. */
function getPartitionKey({ geometry }: LayerFeature): string {
  const [west, south, east, north] = getBoundingBox(geometry)
  let sizeDegrees = PARTITION_SIZE_DEGREES
  while (sizeDegrees < Math.max(east - west, north - south)) sizeDegrees *= 2
  return `${sizeDegrees} ${Math.floor(west / sizeDegrees)} ${Math.floor(south / sizeDegrees)}`
}

function toConstraintFeature(feature: LayerFeature): ConstraintFeature {
  return {
    type: "Feature",
    geometry: repairGeometry(feature.geometry),
    properties: { name: findFeatureName(feature) },
  }
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === "number" ? round(value, COORDINATE_DECIMAL_COUNT) : value
}
