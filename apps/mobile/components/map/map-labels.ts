import type { GeoPoint } from "@acrewatt/domain/geometry"
import {
  getMetresPerPoint,
  type MapViewport,
  projectPoint,
  toViewPixel,
  unprojectPixel,
} from "@acrewatt/domain/maps/viewport"
import { clamp, minBy, sumBy } from "es-toolkit"
import type { LucideIcon } from "lucide-react-native"
import type { Tone } from "@/lib/tones"

export interface MapLabel {
  id: string
  point: GeoPoint
  text: string
  icon?: LucideIcon
  iconTone?: Tone
  /** The distance below `point`, in points, for a label that names a dot. */
  offsetY?: number
  /** The label is hidden while the map is zoomed out further than this. */
  maxMetresPerPoint?: number
  onPress?: () => void
}

/** Each label is a native view. */
const MAX_LABEL_COUNT = 40
const LABEL_HEIGHT = 26
const LABEL_PADDING = 20
const ICON_WIDTH = 16
const MAX_LABEL_WIDTH = 160
const MEAN_CHARACTER_WIDTH = 7
const PIN_SIZE = 32
/** A dot's label is omitted if it covers more of the pins than this, in square points. */
const MAX_PIN_OVERLAP_AREA = PIN_SIZE ** 2 / 4
/** An area's label takes the first of these offsets at which it covers the least of the pins. */
const AREA_LABEL_OFFSETS = [0, -24, 24].flatMap((x) => [0, -16, 16, -32, 32].map((y) => ({ x, y })))

/** A rectangle on screen, by its centre. */
interface Box {
  x: number
  y: number
  width: number
  height: number
}

function getOverlapLength(distance: number, firstLength: number, secondLength: number): number {
  const length = (firstLength + secondLength) / 2 - Math.abs(distance)
  return clamp(length, 0, Math.min(firstLength, secondLength))
}

function getOverlapArea(box: Box, others: Box[]): number {
  return sumBy(
    others,
    (other) =>
      getOverlapLength(other.x - box.x, other.width, box.width) *
      getOverlapLength(other.y - box.y, other.height, box.height),
  )
}

/** It is not clamped to the viewport, because it could move into another area. */
function positionAreaLabel(box: Box, pinBoxes: Box[], viewportWidth: number): Box | undefined {
  const offsets = AREA_LABEL_OFFSETS.filter(
    ({ x }) => x === 0 || Math.min(box.x + x, viewportWidth - box.x - x) >= box.width / 2,
  )
  const candidates = offsets.map(({ x, y }) => ({ ...box, x: box.x + x, y: box.y + y }))
  return minBy(candidates, (candidate) => getOverlapArea(candidate, pinBoxes))
}

function positionDotLabel(box: Box, pinBoxes: Box[], viewportWidth: number): Box | undefined {
  const clampedBox = { ...box, x: clamp(box.x, box.width / 2, viewportWidth - box.width / 2) }
  return getOverlapArea(clampedBox, pinBoxes) > MAX_PIN_OVERLAP_AREA ? undefined : clampedBox
}

function shiftPoint(point: GeoPoint, offsetX: number, zoom: number): GeoPoint {
  const { x, y } = projectPoint(point, zoom)
  return unprojectPixel({ x: x + offsetX, y }, zoom)
}

/** Returns the labels in view that do not overlap an earlier one, each at its final position. */
export function layOutLabels(
  labels: readonly MapLabel[],
  pinPoints: (GeoPoint & { offsetY?: number })[],
  viewport: MapViewport,
): (MapLabel & { offsetY: number })[] {
  const pinBoxes = pinPoints.map((point) => {
    const { x, y } = toViewPixel(point, viewport)
    return { x, y: y + (point.offsetY ?? 0), width: PIN_SIZE, height: PIN_SIZE }
  })
  const labelBoxes: Box[] = []
  const visibleLabels = []
  const metresPerPoint = getMetresPerPoint(viewport)
  for (const label of labels) {
    if (metresPerPoint > (label.maxMetresPerPoint ?? Infinity)) continue
    const { x, y } = toViewPixel(label.point, viewport)
    if (x < 0 || x > viewport.width || y < 0 || y > viewport.height) continue
    const width = Math.min(
      label.text.length * MEAN_CHARACTER_WIDTH + LABEL_PADDING + (label.icon ? ICON_WIDTH : 0),
      MAX_LABEL_WIDTH,
    )
    const preferredBox = { x, y: y + (label.offsetY ?? 0), width, height: LABEL_HEIGHT }
    const box =
      label.offsetY === undefined
        ? positionAreaLabel(preferredBox, pinBoxes, viewport.width)
        : positionDotLabel(preferredBox, pinBoxes, viewport.width)
    if (!box || getOverlapArea(box, labelBoxes) > 0) continue
    labelBoxes.push(box)
    const point = box.x === x ? label.point : shiftPoint(label.point, box.x - x, viewport.zoom)
    visibleLabels.push({ ...label, point, offsetY: Math.round(box.y - y) })
    if (visibleLabels.length === MAX_LABEL_COUNT) break
  }
  return visibleLabels
}
