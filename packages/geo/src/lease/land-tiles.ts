import type { SiteLayout } from "@acrewatt/domain/screening/site-analysis"
import { FillRule, getBoundsPaths, type Paths64, type Rect64, rectClip, union } from "clipper2-ts"
import { sumBy } from "es-toolkit"
import type { Computation } from "../computation"
import { projectArea } from "../planar/paths"
import { CENTIMETRES_PER_METRE, type Projection } from "../planar/projection"
import { createShape, type Shape } from "../planar/shapes"

const MAX_TILE_SIZE_CM = 1500 * CENTIMETRES_PER_METRE
const MIN_TILE_SIZE_CM = 200 * CENTIMETRES_PER_METRE
const MAX_TILE_VERTEX_COUNT = 32

/**
 * Returns the buildable land of `layouts` as tiles that do not overlap. Each is small and simple,
 * so the cost of measuring a parcel does not depend on the size of the project.
 */
export function* computeLandTiles(
  layouts: SiteLayout[],
  projection: Projection,
): Computation<Shape[]> {
  const paths = layouts.flatMap((layout) => projectArea(layout.buildableArea.geometry, projection))
  return yield* splitLand(paths)
}

/** `paths` may overlap. They are merged tile by tile, since a union costs more than linear time. */
function* splitLand(paths: Paths64): Computation<Shape[]> {
  if (paths.length === 0) return []
  const bounds = getBoundsPaths(paths)
  const sizeCm = Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top)
  const isSimple = sumBy(paths, (path) => path.length) <= MAX_TILE_VERTEX_COUNT
  if (sizeCm <= (isSimple ? MAX_TILE_SIZE_CM : MIN_TILE_SIZE_CM)) {
    const land = union(paths, FillRule.NonZero)
    return land.length > 0 ? [createShape(true, land)] : []
  }

  const tiles: Shape[] = []
  for (const half of halveBounds(bounds)) {
    yield
    tiles.push(...(yield* splitLand(rectClip(half, paths))))
  }
  return tiles
}

function halveBounds(bounds: Rect64): Rect64[] {
  const { left, top, right, bottom } = bounds
  const centerX = Math.round((left + right) / 2)
  const centerY = Math.round((top + bottom) / 2)
  return right - left > bottom - top
    ? [
        { ...bounds, right: centerX },
        { ...bounds, left: centerX },
      ]
    : [
        { ...bounds, bottom: centerY },
        { ...bounds, top: centerY },
      ]
}
