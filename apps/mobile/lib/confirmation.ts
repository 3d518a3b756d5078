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

/** Asks the user in a sheet. Resolves with false if they cancel or dismiss it. */
export async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((resolve) => {
    confirmationStore.setState({ pending: { ...confirmation, resolve } })
  })
  confirmationStore.setState({ pending: null })
  return isConfirmed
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
