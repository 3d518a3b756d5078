import { type ReactNode, useEffect, useState } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"
import { useStore } from "zustand"
import { lastTapStore } from "./double-tap-guard"

/** Android's default for the longest gap between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300
/** The side of the blocked square around a tap, in points. */
const TAP_AREA_SIZE = 64
/** Also spans the second tap itself, because a browser selects a click's target on release. */
const TAP_AREA_TIMEOUT_MS = 500

/** Returns the square around the latest guarded tap, or null after `TAP_AREA_TIMEOUT_MS`. */
function useLastTapArea(): ViewStyle | null {
  const { tap } = useStore(lastTapStore)

  // The timer starts after the render that the tap caused, which can outlast the timeout.
  useEffect(() => {
    if (!tap) return undefined
    const timer = setTimeout(() => lastTapStore.setState({ tap: null }), TAP_AREA_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [tap])

  if (!tap) return null
  return {
    left: tap.x - TAP_AREA_SIZE / 2,
    top: tap.y - TAP_AREA_SIZE / 2,
    width: TAP_AREA_SIZE,
    height: TAP_AREA_SIZE,
  }
}

/**
 * Blocks touches on its parent until that has been mounted and uncovered for the timeout. A double
 * tap that opens or closes a sheet would otherwise press the button that appears under the finger.
 * From then on, it blocks only the area around a tap that `guardAgainstDoubleTap` has reported.
 */
export function TouchBlocker({ isCovered }: { isCovered: boolean }): ReactNode {
  const lastTapArea = useLastTapArea()
  const [isBlocking, setIsBlocking] = useState(true)
  if (isCovered && !isBlocking) setIsBlocking(true)

  useEffect(() => {
    if (isCovered) return undefined
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [isCovered])

  const blockedArea = isBlocking ? StyleSheet.absoluteFill : lastTapArea
  if (!blockedArea) return null
  return (
    <View
      testID="touch-blocker"
      collapsable={false}
      className="absolute web:pointer-events-auto"
      style={blockedArea}
    />
  )
}
