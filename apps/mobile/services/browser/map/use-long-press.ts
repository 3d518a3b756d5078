import type { GeoPoint } from "@acrewatt/domain/geometry"
import { useEffect, useRef } from "react"

const LONG_PRESS_DELAY_MS = 500

interface LongPressRecognizer {
  start: (point: GeoPoint) => void
  cancel: () => void
  /** Whether the last press was long, in which case the click that ends it is not a tap. */
  hasFired: () => boolean
}

/** maplibre-gl has no long-press event. */
export function useLongPress(onLongPress?: (point: GeoPoint) => void): LongPressRecognizer {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined)
  const hasFiredRef = useRef(false)

  useEffect(() => () => clearTimeout(timerRef.current), [])

  return {
    start(point) {
      clearTimeout(timerRef.current)
      hasFiredRef.current = false
      if (!onLongPress) return
      timerRef.current = setTimeout(() => {
        hasFiredRef.current = true
        onLongPress(point)
      }, LONG_PRESS_DELAY_MS)
    },
    cancel: () => clearTimeout(timerRef.current),
    hasFired: () => hasFiredRef.current,
  }
}
