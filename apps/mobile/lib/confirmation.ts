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
