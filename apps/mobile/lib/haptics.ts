import { noop } from "es-toolkit"
import * as Haptics from "expo-haptics"

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(noop)
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop)
}
