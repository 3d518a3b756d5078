import { findTransform, type Transform, WGS84_TRANSFORM } from "../crs/transform"
import { GeometryError } from "../geometry-error"
import { checkFeatureCount } from "../limits"
import {
  type FeatureLayer,
  type FeatureProperties,
  type ReadOptions,
  UnknownCrsError,
} from "./feature-layer"
import { normalizeGeometry } from "./normalize-geometry"

/** A feature as its file has it, before any check. */
export interface SourceFeature {
  /** See `LayerFeature.id`. The default is the feature's number in its layer. */
  id?: string
  geometry: unknown
  properties: FeatureProperties
}

export function createLayer(name: string): FeatureLayer {
  return { name, features: [], skippedFeatures: [] }
}

/** Counts the features of `layer`, skipped ones included. */
export function countSourceFeatures(layer: FeatureLayer): number {
  return layer.features.length + layer.skippedFeatures.length
}

/** Adds `source` to the features of `layer`, or to its skipped features with the reason. */
export function addFeature(
  layer: FeatureLayer,
  source: SourceFeature,
  transform: Transform,
  options: ReadOptions,
): void {
  const featureNumber = countSourceFeatures(layer) + 1
  checkFeatureCount(featureNumber, options.maxFeatureCount)
  const { id = `Feature ${featureNumber}`, properties } = source
  try {
    const geometry = normalizeGeometry(source.geometry, transform)
    layer.features.push({ type: "Feature", id, geometry, properties })
  } catch (error) {
    if (!(error instanceof GeometryError)) throw error
    const label = source.id ?? String(properties.name ?? properties.Name ?? id)
    layer.skippedFeatures.push({ label, reason: error.message })
  }
}

/**
 * Returns the transform of the user's answer, for a file that states no usable coordinate system.
 * Without an answer, its first call throws `UnknownCrsError` with `message`.
 */
export function getAnsweredTransform(message: string, { crs }: ReadOptions): Transform {
  const transform = crs === undefined ? undefined : findTransform(crs)
  if (transform) return transform
  return (x, y) => {
    const cause = crs === undefined ? message : `The coordinate system ${crs} is not supported.`
    throw new UnknownCrsError(cause, [x, y])
  }
}

/**
 * Returns the transform for a format that implies WGS84. A first position far outside the range of
 * degrees shows that the file is projected after all, which needs the user's answer.
 */
export function createImpliedWgs84Transform(options: ReadOptions): Transform {
  const message =
    "The coordinates in this file are not latitude and longitude, " +
    "and it does not state its coordinate system."
  let transform: Transform | undefined
  return (x, y) => {
    transform ??=
      Math.max(Math.abs(x), Math.abs(y)) <= 360
        ? WGS84_TRANSFORM
        : getAnsweredTransform(message, options)
    return transform(x, y)
  }
}
