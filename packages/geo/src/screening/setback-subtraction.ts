import {
  difference,
  FillRule,
  getBoundsPaths,
  type Paths64,
  type Point64,
  type Rect64,
  Rect64Utils,
  rectClip,
  rectClipLines,
} from "clipper2-ts"
import { sumBy } from "es-toolkit"
import type { Computation } from "../computation"
import { bufferLine, bufferRing } from "../planar/buffer"
import { isWithinDistance, simplifyLine, trimRing } from "../planar/planar"
import { createShape, expandBounds, getBoundsDistance, type Shape } from "../planar/shapes"

/** Below the positional accuracy of public constraint data. */
const SIMPLIFICATION_TOLERANCE_CM = 100
/**
 * A batch of buffers is subtracted once it has this many vertices, and as many as the land. A
 * smaller one repeats the work on the land, and a larger one intersects itself quadratically often.
 */
const MIN_BATCH_VERTEX_COUNT = 300

/**
 * Returns the part of `land` that is more than `setbackCm` from every shape. The nearest shapes
 * are subtracted first, so that most of those behind them are out of range and need no buffer.
 */
export function* subtractSetback(
  land: Paths64,
  shapes: Shape[],
  setbackCm: number,
): Computation<Paths64> {
  const landBounds = getBoundsPaths(land)
  const landCenter = getCenter(landBounds)
  const clipBounds = expandBounds(landBounds, setbackCm + 2 * SIMPLIFICATION_TOLERANCE_CM)
  const candidates = shapes
    .filter((shape) => shape.isPolygon || setbackCm > 0)
    .filter((shape) => getBoundsDistance(shape.bounds, landBounds) <= setbackCm)
    .flatMap((shape) => clipShape(shape, clipBounds))
    .map((shape) => {
      const center = getCenter(shape.bounds)
      const radius = Math.hypot(shape.bounds.right - center.x, shape.bounds.bottom - center.y)
      const distance = Math.hypot(center.x - landCenter.x, center.y - landCenter.y) - radius
      return { shape, center, radius, distance }
    })
    .sort((first, second) => first.distance - second.distance)

  let remainingLand = land
  let remainingBounds = landBounds
  let batch: Paths64 = []
  for (const { shape, center, radius } of candidates) {
    if (!isWithinDistance(center, remainingLand, radius + setbackCm)) continue
    batch.push(...bufferShape(shape, setbackCm).map((ring) => trimRing(ring, remainingBounds)))
    if (
      countPathVertices(batch) >= Math.max(countPathVertices(remainingLand), MIN_BATCH_VERTEX_COUNT)
    ) {
      remainingLand = difference(remainingLand, batch, FillRule.NonZero)
      remainingBounds = getBoundsPaths(remainingLand)
      batch = []
    }
    yield
  }
  return batch.length > 0 ? difference(remainingLand, batch, FillRule.NonZero) : remainingLand
}

function clipShape(shape: Shape, bounds: Rect64): Shape[] {
  if (Rect64Utils.containsRect(bounds, shape.bounds)) return [shape]
  const { isPolygon, paths } = shape
  if (!isPolygon) return rectClipLines(bounds, paths).map((line) => createShape(false, [line]))
  const rings = rectClip(bounds, paths)
  return rings.length > 0 ? [createShape(true, rings)] : []
}

function bufferShape({ isPolygon, paths }: Shape, setbackCm: number): Paths64 {
  const simplifiedPaths = paths.map((path) => simplifyLine(path, SIMPLIFICATION_TOLERANCE_CM))
  if (setbackCm === 0) return simplifiedPaths
  const bufferPath = isPolygon ? bufferRing : bufferLine
  return simplifiedPaths.map((path) => bufferPath(path, setbackCm))
}

function countPathVertices(paths: Paths64): number {
  return sumBy(paths, (path) => path.length)
}

function getCenter({ left, top, right, bottom }: Rect64): Point64 {
  return { x: (left + right) / 2, y: (top + bottom) / 2 }
}
