import { createStore } from "zustand/vanilla"

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** A third button, which cancels and then calls `onPress`. */
  alternative?: { label: string; onPress: () => void }
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void
}

export const confirmationStore = createStore<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}))

/** Closes the pending confirmation, if any, as if the user had cancelled it. */
export function cancelConfirmation(): void {
  confirmationStore.getState().pending?.resolve(false)
}

/** Asks the user in a sheet. Resolves with false if they cancel it or another request replaces it. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  cancelConfirmation()
  return new Promise((resolve) => {
    const pending: PendingConfirmation = {
      ...confirmation,
      resolve(isConfirmed) {
        if (confirmationStore.getState().pending === pending)
          confirmationStore.setState({ pending: null })
        resolve(isConfirmed)
      },
    }
    confirmationStore.setState({ pending })
  })
}

export type DiscardPrompt = Pick<Confirmation, "title" | "message">

/** Resolves with true if the user agrees to lose unsaved input. */
export function confirmDiscard(prompt?: DiscardPrompt): Promise<boolean> {
  return requestConfirmation({
    title: "Discard your changes?",
    message: "What you entered has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
    ...prompt,
  })
}
