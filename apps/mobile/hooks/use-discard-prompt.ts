import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { requestConfirmation } from "@/lib/confirmation"

/**
 * Asks before the screen closes with unsaved input, by any route including Android's back button.
 * Returns a function to call after saving, before navigating away.
 */
export function useDiscardPrompt(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation()
  const isSaved = useRef(false)

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canClose =
      isSaved.current ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "What you entered on this screen has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }))
    if (canClose) navigation.dispatch(data.action)
  })

  return function markSaved() {
    isSaved.current = true
  }
}
