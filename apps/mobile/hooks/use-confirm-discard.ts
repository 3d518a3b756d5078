import { useEffect, useRef } from "react"
import { cancelConfirmation, confirmDiscard } from "@/lib/confirmation"

/**
 * Returns a `confirmDiscard` whose prompt is cancelled on unmount and when `isEditing` turns false.
 * A pending save can end the edit beneath the prompt, whose answer would then close something else.
 */
export function useConfirmDiscard(isEditing: boolean): typeof confirmDiscard {
  const isPromptOpenRef = useRef(false)

  useEffect(
    () => () => {
      if (isEditing && isPromptOpenRef.current) cancelConfirmation()
    },
    [isEditing],
  )

  return async function showPrompt(prompt) {
    isPromptOpenRef.current = true
    const isConfirmed = await confirmDiscard(prompt)
    isPromptOpenRef.current = false
    return isConfirmed
  }
}
