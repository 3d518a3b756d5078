import { createStore } from "zustand/vanilla"

export interface Toast {
  message: string
  isError: boolean
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }))

export function showToast(message: string): void {
  toastStore.setState({ toast: { message, isError: false } })
}

export function showErrorToast(message: string): void {
  toastStore.setState({ toast: { message, isError: true } })
}
