import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { ConstraintFeature } from "@acrewatt/domain/screening/constraint-layer"
import type { VectorLayer } from "@acrewatt/domain/screening/constraints"
import Flatbush from "flatbush"
import { getBoundingBox } from "../bounding-box"

const indexCache = new WeakMap<ConstraintFeature[], Flatbush>()

/** Returns the features whose bounding box intersects `box`. A layer is indexed on first use. */
export function searchFeatures(layers: VectorLayer[], box: BoundingBox): ConstraintFeature[] {
  return layers
    .filter(({ features }) => features.length > 0)
    .flatMap(({ features }) =>
      getIndex(features)
        .search(...box)
        .flatMap((featureIndex) => features[featureIndex] ?? []),
    )
}

function getIndex(features: ConstraintFeature[]): Flatbush {
  const cachedIndex = indexCache.get(features)
  if (cachedIndex) return cachedIndex

  const index = new Flatbush(features.length)
  for (const { geometry } of features) index.add(...getBoundingBox(geometry))
  index.finish()
  indexCache.set(features, index)
  return index
}
