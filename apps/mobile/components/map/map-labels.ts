import type { GeoPoint } from "@acrewatt/domain/geometry"
import { type MapViewport, toViewPixel } from "@acrewatt/domain/maps/viewport"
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
  onPress?: () => void
}

/** Each label is a native view. */
const MAX_LABEL_COUNT = 40
const LABEL_HEIGHT = 26
const LABEL_PADDING = 20
const MAX_LABEL_WIDTH = 160
const MEAN_CHARACTER_WIDTH = 7

/** Returns the labels in view that do not overlap an earlier one. */
export function selectVisibleLabels(
  labels: readonly MapLabel[],
  viewport: MapViewport,
): MapLabel[] {
  const boxes: { label: MapLabel; x: number; y: number; width: number }[] = []
  for (const label of labels) {
    const { x, y } = toViewPixel(label.point, viewport)
    if (x < 0 || x > viewport.width || y < 0 || y > viewport.height) continue
    const width = Math.min(
      label.text.length * MEAN_CHARACTER_WIDTH + LABEL_PADDING,
      MAX_LABEL_WIDTH,
    )
    const hasOverlap = boxes.some(
      (box) => Math.abs(box.x - x) < (box.width + width) / 2 && Math.abs(box.y - y) < LABEL_HEIGHT,
    )
    if (!hasOverlap) boxes.push({ label, x, y, width })
    if (boxes.length === MAX_LABEL_COUNT) break
  }
  return boxes.map((box) => box.label)
}
