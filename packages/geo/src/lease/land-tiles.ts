import type { SiteLayout } from "@acrewatt/domain/screening/site-analysis"
import { FillRule, intersect, type Paths64, type Rect64, Rect64Utils, union } from "clipper2-ts"
import { sumBy } from "es-toolkit"
import type { Computation } from "../computation"
import { projectArea } from "../paths"
import { CENTIMETRES_PER_METRE, type Projection } from "../projection"
import { createShape, type Shape } from "../shapes"

const MAX_TILE_SIZE_CM = 1500 * CENTIMETRES_PER_METRE
const MIN_TILE_SIZE_CM = 200 * CENTIMETRES_PER_METRE
const MAX_TILE_VERTEX_COUNT = 48

/**
 * Returns the buildable land of `layouts` as tiles that do not overlap. Each is small and simple,
 * so the cost of measuring a parcel does not depend on the size of the project.
 */
export function* computeLandTiles(
  layouts: SiteLayout[],
  projection: Projection,
): Computation<Shape[]> {
  const paths = layouts.flatMap((layout) => projectArea(layout.buildableArea.geometry, projection))
  return yield* splitLand(union(paths, FillRule.NonZero))
}

function clipPaths(paths: Paths64, bounds: Rect64): Paths64 {
  return intersect(paths, [Rect64Utils.asPath(bounds)], FillRule.NonZero)
}

function* splitLand(paths: Paths64): Computation<Shape[]> {
  if (paths.length === 0) return []
  const tile = createShape(true, paths)
  const { left, top, right, bottom } = tile.bounds
  const isSimple = sumBy(paths, (path) => path.length) <= MAX_TILE_VERTEX_COUNT
  if (Math.max(right - left, bottom - top) <= (isSimple ? MAX_TILE_SIZE_CM : MIN_TILE_SIZE_CM))
    return [tile]

  const tiles: Shape[] = []
  for (const half of halveBounds(tile.bounds)) {
    yield
    tiles.push(...(yield* splitLand(clipPaths(paths, half))))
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
