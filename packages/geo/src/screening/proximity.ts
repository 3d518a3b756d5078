import type { ConstraintFeature } from "@acrewatt/domain/screening/constraint-layer"
import type { VectorLayer } from "@acrewatt/domain/screening/constraints"
import { Clipper64, ClipType, FillRule, getBoundsPaths, type Paths64 } from "clipper2-ts"
import { sortBy } from "es-toolkit"
import { expandBoundingBox } from "../bounding-box"
import type { Computation } from "../computation"
import { getDistanceToLine, isWithinDistance } from "../planar/planar"
import { CENTIMETRES_PER_METRE } from "../planar/projection"
import { getBoundsDistance, type ProjectedSite, projectShapes, type Shape } from "../planar/shapes"
import { searchFeatures } from "./feature-search"

/** Searches for the nearest feature widen through these distances and end at the last. */
export const SEARCH_RADII_M = [500, 2000, 8000, 32_000, 128_000, 256_000]

export interface NearestFeature {
  feature: ConstraintFeature
  /** 0 where the feature touches the site. */
  distanceM: number
}

export function* findNearestFeature(
  site: ProjectedSite,
  layers: VectorLayer[],
): Computation<NearestFeature | null> {
  const siteBounds = getBoundsPaths(site.paths)
  let nearest: NearestFeature | null = null
  for (const radiusM of SEARCH_RADII_M) {
    const candidates = searchFeatures(layers, expandBoundingBox(site.box, radiusM)).flatMap(
      (feature) =>
        projectShapes(feature.geometry, site.projection).map((shape) => ({
          feature,
          shape,
          minDistanceM: getBoundsDistance(shape.bounds, siteBounds) / CENTIMETRES_PER_METRE,
        })),
    )
    for (const { feature, shape, minDistanceM } of sortBy(candidates, ["minDistanceM"])) {
      if (nearest && nearest.distanceM <= minDistanceM) break
      const distanceM = (yield* measureDistance(site.paths, shape)) / CENTIMETRES_PER_METRE
      if (!nearest || distanceM < nearest.distanceM) nearest = { feature, distanceM }
    }
    if (nearest && nearest.distanceM <= radiusM) break
  }
  return nearest
}

/** The shortest segment between two disjoint shapes ends at a vertex of one of them. */
function* measureDistance(siteRings: Paths64, shape: Shape): Computation<number> {
  if (doesShapeIntersect(siteRings, shape)) return 0

  let minDistance = Infinity
  for (const ring of siteRings) {
    for (const path of shape.paths) {
      for (const vertex of path)
        minDistance = Math.min(minDistance, getDistanceToLine(vertex, ring))
      for (const vertex of ring)
        minDistance = Math.min(minDistance, getDistanceToLine(vertex, path))
      yield
    }
  }
  return minDistance
}

function doesShapeIntersect(siteRings: Paths64, { isPolygon, paths, bounds }: Shape): boolean {
  if (getBoundsDistance(bounds, getBoundsPaths(siteRings)) > 0) return false
  const firstVertex = paths[0]?.[0]
  if (firstVertex && isWithinDistance(firstVertex, siteRings, 0)) return true

  const clipper = new Clipper64()
  if (isPolygon) clipper.addSubject(paths)
  else clipper.addOpenSubject(paths)
  clipper.addClip(siteRings)
  const commonRings: Paths64 = []
  const commonLines: Paths64 = []
  clipper.execute(ClipType.Intersection, FillRule.NonZero, commonRings, commonLines)
  return commonRings.length > 0 || commonLines.length > 0
}
