import {
  difference,
  EndType,
  FillRule,
  getBoundsPaths,
  inflatePaths,
  JoinType,
  type Paths64,
  type Point64,
  type Rect64,
  Rect64Utils,
  rectClip,
  rectClipLines,
} from "clipper2-ts"
import type { Computation } from "./computation"
import { isWithinDistance, simplifyLine } from "./planar"
import { createShape, expandBounds, getBoundsDistance, type Shape } from "./shapes"

/** As a fraction of the setback. It equals the error of an arc with 16 segments a quadrant. */
const RELATIVE_ARC_TOLERANCE = 0.0012
const MIN_ARC_TOLERANCE_CM = 20
/** Below the positional accuracy of public constraint data. */
const SIMPLIFICATION_TOLERANCE_CM = 100
/** Overlapping buffers intersect each other quadratically often, so few are subtracted at once. */
const BUFFERS_PER_BATCH = 6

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
  let buffers: Paths64 = []
  for (const { shape, center, radius } of candidates) {
    if (!isWithinDistance(center, remainingLand, radius + setbackCm)) continue
    buffers.push(...bufferShape(shape, setbackCm))
    if (buffers.length >= BUFFERS_PER_BATCH) {
      remainingLand = difference(remainingLand, buffers, FillRule.NonZero)
      buffers = []
    }
    yield
  }
  return buffers.length > 0 ? difference(remainingLand, buffers, FillRule.NonZero) : remainingLand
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
  const arcToleranceCm = Math.max(setbackCm * RELATIVE_ARC_TOLERANCE, MIN_ARC_TOLERANCE_CM)
  const endType = isPolygon ? EndType.Polygon : EndType.Round
  return inflatePaths(
    simplifiedPaths,
    setbackCm,
    JoinType.Round,
    endType,
    undefined,
    arcToleranceCm,
  )
}

function getCenter({ left, top, right, bottom }: Rect64): Point64 {
  return { x: (left + right) / 2, y: (top + bottom) / 2 }
}
