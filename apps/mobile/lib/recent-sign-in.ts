import { createStore } from "zustand/vanilla"
import { StaleSignInError } from "@/services/auth"

/** `resolve` is set while the user is asked to confirm their identity. */
export const reauthenticationStore = createStore<{
  resolve: ((isConfirmed: boolean) => void) | null
}>(() => ({ resolve: null }))

/** Runs `request`. If it needs a recent sign-in, reauthenticates the user and runs it again. */
export async function runWithRecentSignIn<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request()
  } catch (error) {
    if (!(error instanceof StaleSignInError)) throw error
    const isConfirmed = await new Promise<boolean>((resolve) => {
      reauthenticationStore.setState({ resolve })
    })
    reauthenticationStore.setState({ resolve: null })
    if (!isConfirmed) throw error
    return request()
  }
}
