import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect, useRef } from "react"
import { cancelConfirmation, confirmDiscard } from "@/lib/confirmation"

/**
 * Asks before the screen closes with unsaved input, by any route including Android's back button.
 * Returns a function to call after saving, before navigating away. Passing false restores the prompt.
 */
export function useDiscardPrompt(hasUnsavedInput: boolean): (isSaved?: boolean) => void {
  const navigation = useNavigation()
  const isSavedRef = useRef(false)
  const isPromptOpenRef = useRef(false)

  async function showPrompt(): Promise<boolean> {
    isPromptOpenRef.current = true
    const isConfirmed = await confirmDiscard()
    isPromptOpenRef.current = false
    return isConfirmed
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await showPrompt())) navigation.dispatch(data.action)
  })

  // A pending save can close the screen under the prompt, whose answer would then close the next one.
  useEffect(
    () => () => {
      if (isPromptOpenRef.current) cancelConfirmation()
    },
    [],
  )

  return function markSaved(isSaved = true) {
    isSavedRef.current = isSaved
  }
}
