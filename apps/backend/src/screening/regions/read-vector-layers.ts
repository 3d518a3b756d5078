import { readFile } from "node:fs/promises"
import path from "node:path"
import type { AreaGeometry, BoundingBox } from "@acrewatt/domain/geometry"
import type { ConstraintFeature } from "@acrewatt/domain/screening/constraint-layer"
import type { VectorLayer } from "@acrewatt/domain/screening/constraints"
import {
  doBoundingBoxesIntersect,
  expandBoundingBox,
  getBoundingBox,
  getBoundingBoxPolygon,
} from "@acrewatt/geo/bounding-box"
import { runToCompletion } from "@acrewatt/geo/computation"
import { getDiagonalM } from "@acrewatt/geo/measurement"
import { clipArea } from "@acrewatt/geo/outline/clipping"
import { projectSite } from "@acrewatt/geo/planar/shapes"
import { isPointInArea } from "@acrewatt/geo/point-in-area"
import { getGeometryParts, toGeoPoint } from "@acrewatt/geo/positions"
import { findNearestFeature, SEARCH_RADII_M } from "@acrewatt/geo/screening/proximity"
import { sortBy } from "es-toolkit"
import { getPartitionPath, type RegionDataset, type StoredVectorLayer } from "./dataset"

interface LayerLocation {
  dataset: RegionDataset
  layer: StoredVectorLayer
}

/**
 * Reads the features within `marginM` of `box`. The layers of one dataset add up. Where datasets
 * overlap, the one with the smaller coverage is taken as finer and replaces the others there.
 */
export async function readVectorLayers(
  datasets: RegionDataset[],
  box: BoundingBox,
  marginM: number,
): Promise<VectorLayer[]> {
  const readBox = expandBoundingBox(box, marginM)
  const locations = datasets
    .flatMap((dataset) =>
      dataset.vectorLayers.map((layer) => ({
        dataset,
        layer,
        coverage: clipArea(layer.coverage, readBox),
      })),
    )
    .filter(({ coverage }) => coverage.coordinates.length > 0)
  const sortedLocations = sortBy(locations, [({ layer }) => layer.coverageAreaHa])

  return Promise.all(
    sortedLocations.map(async (location, index) => {
      const { dataset, layer, coverage } = location
      const finerCoverages = sortedLocations
        .slice(0, index)
        .filter((finer) => finer.layer.kind === layer.kind && finer.dataset !== dataset)
        .map((finer) => finer.layer.coverage)
      const readFeatures = async (searchBox: BoundingBox): Promise<ConstraintFeature[]> =>
        (await readPartitions(location, searchBox)).filter(
          (feature) =>
            !finerCoverages.some((finerCoverage) => isFeatureInside(feature, finerCoverage)),
        )

      const emptyLayer = { kind: layer.kind, source: layer.source, coverage, features: [] }
      const features =
        layer.kind === "powerLines"
          ? await readToNearestFeature(emptyLayer, readBox, readFeatures)
          : (await readFeatures(readBox)).flatMap((feature) => clipFeature(feature, readBox))
      return { ...emptyLayer, features }
    }),
  )
}

async function readPartitions(
  { dataset, layer }: LayerLocation,
  box: BoundingBox,
): Promise<ConstraintFeature[]> {
  const layerDirectory = path.join(dataset.directory, layer.directoryName)
  const partitions: ConstraintFeature[][] = []
  for (const [partitionIndex, partitionBox] of layer.partitionBoxes.entries()) {
    if (!doBoundingBoxesIntersect(partitionBox, box)) continue
    const text = await readFile(getPartitionPath(layerDirectory, partitionIndex), "utf8")
    const features = JSON.parse(text) as ConstraintFeature[]
    partitions.push(
      features.filter(({ geometry }) => doBoundingBoxesIntersect(getBoundingBox(geometry), box)),
    )
  }
  return partitions.flat()
}

/** Reads far enough around `box` to include the nearest feature of every position in it. */
async function readToNearestFeature(
  layer: VectorLayer,
  box: BoundingBox,
  readFeatures: (box: BoundingBox) => Promise<ConstraintFeature[]>,
): Promise<ConstraintFeature[]> {
  const area = projectSite(getBoundingBoxPolygon(box))
  const diagonalM = getDiagonalM(box)
  for (const radiusM of SEARCH_RADII_M) {
    const features = await readFeatures(expandBoundingBox(box, radiusM))
    const nearest = runToCompletion(findNearestFeature(area, [{ ...layer, features }]))
    if (nearest) return readFeatures(expandBoundingBox(box, nearest.distanceM + diagonalM))
  }
  return []
}

function isFeatureInside({ geometry }: ConstraintFeature, coverage: AreaGeometry): boolean {
  const { points, lines, polygons } = getGeometryParts(geometry)
  return [points, ...lines, ...polygons.flat()].every((positions) =>
    positions.every((position) => isPointInArea(toGeoPoint(position), coverage)),
  )
}

/** A protected area can extend far beyond `box`. */
function clipFeature(feature: ConstraintFeature, box: BoundingBox): ConstraintFeature[] {
  if (feature.geometry.type !== "Polygon" && feature.geometry.type !== "MultiPolygon")
    return [feature]
  const geometry = clipArea(feature.geometry, box)
  return geometry.coordinates.length > 0 ? [{ ...feature, geometry }] : []
}
