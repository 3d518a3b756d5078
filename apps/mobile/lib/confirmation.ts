import { createStore } from "zustand/vanilla"

interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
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
