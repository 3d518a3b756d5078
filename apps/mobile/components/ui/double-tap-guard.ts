import type { GestureResponderEvent } from "react-native"
import { createStore } from "zustand"

/** The position of the latest guarded tap in the root view, until `TouchBlocker` clears it. */
export const lastTapStore = createStore<{ tap: { x: number; y: number } | null }>(() => ({
  tap: null,
}))

/**
 * Returns a press handler that calls `onPress` and has `TouchBlocker` cover the tap's position. The
 * second tap of a double tap would otherwise press the control that replaces the pressed one.
 */
export function guardAgainstDoubleTap(
  onPress: () => void,
): (event?: Partial<GestureResponderEvent>) => void {
  return (event) => {
    // A press by keyboard or screen reader has no position.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
    if (x && y) lastTapStore.setState({ tap: { x, y } })
    onPress()
  }
}
