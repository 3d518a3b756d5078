import type { GeoPoint } from "@acrewatt/domain/geometry"
import {
  getMetresPerPoint,
  type MapViewport,
  projectPoint,
  toViewPixel,
  unprojectPixel,
} from "@acrewatt/domain/maps/viewport"
import { clamp } from "es-toolkit"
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
/** The vertical offsets that are tried, in order, so that an area's label overlaps no pin. */
const AREA_LABEL_OFFSETS = [0, -16, 16, -32, 32]

/** A rectangle on screen, by its centre. */
interface Box {
  x: number
  y: number
  width: number
  height: number
}

function hasOverlap(box: Box, others: Box[]): boolean {
  return others.some(
    (other) =>
      Math.abs(other.x - box.x) < (other.width + box.width) / 2 &&
      Math.abs(other.y - box.y) < (other.height + box.height) / 2,
  )
}

function shiftPoint(point: GeoPoint, offsetX: number, zoom: number): GeoPoint {
  const { x, y } = projectPoint(point, zoom)
  return unprojectPixel({ x: x + offsetX, y }, zoom)
}

/** Returns the labels in view that do not overlap an earlier one, each at its final position. */
export function layOutLabels(
  labels: readonly MapLabel[],
  pinPoints: GeoPoint[],
  viewport: MapViewport,
): (MapLabel & { offsetY: number })[] {
  const pinBoxes = pinPoints.map((point) => ({
    ...toViewPixel(point, viewport),
    width: PIN_SIZE,
    height: PIN_SIZE,
  }))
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
    // An area's label is not clamped to the viewport, because it could move into another area.
    const centerX =
      label.offsetY === undefined ? x : clamp(x, width / 2, viewport.width - width / 2)
    const point = centerX === x ? label.point : shiftPoint(label.point, centerX - x, viewport.zoom)
    const getBox = (offset: number): Box => ({
      x: centerX,
      y: y + offset,
      width,
      height: LABEL_HEIGHT,
    })
    const offsetY =
      label.offsetY ??
      AREA_LABEL_OFFSETS.find((offset) => !hasOverlap(getBox(offset), pinBoxes)) ??
      0
    if (hasOverlap(getBox(offsetY), labelBoxes)) continue
    labelBoxes.push(getBox(offsetY))
    visibleLabels.push({ ...label, point, offsetY })
    if (visibleLabels.length === MAX_LABEL_COUNT) break
  }
  return visibleLabels
}
