import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"
import { useConfirmDiscard } from "./use-confirm-discard"

/**
 * Asks before the screen closes with unsaved input, by any route including Android's back button.
 * Returns a function to call after saving, before navigating away. Passing false restores the prompt.
 */
export function useDiscardPrompt(hasUnsavedInput: boolean): (isSaved?: boolean) => void {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard(hasUnsavedInput)
  const isSavedRef = useRef(false)

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return function markSaved(isSaved = true) {
    isSavedRef.current = isSaved
  }
}
