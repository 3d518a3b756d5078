import { useRef, useState } from "react"
import { getErrorMessage } from "@/lib/error-message"
import { showErrorToast } from "@/lib/toast"

interface AsyncAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void
  isPending: boolean
}

/** Wraps what a button does. A second tap is ignored while it runs, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError: (message: string) => void = showErrorToast,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false)
  // State lags by a render, which is longer than a double tap.
  const isRunning = useRef(false)

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunning.current) return
    isRunning.current = true
    setIsPending(true)
    try {
      await action(...args)
    } catch (error) {
      onError(getErrorMessage(error))
    } finally {
      isRunning.current = false
      setIsPending(false)
    }
  }

  return { run: (...args) => void runAction(...args), isPending }
}
