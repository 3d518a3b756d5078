import { useRef, useState } from "react"
import { getErrorMessage } from "@/lib/error-message"
import { showErrorToast } from "@/lib/toast"

interface AsyncAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void
  isPending: boolean
}

/**
 * Runs `action` at most once at a time, and passes the message of a rejection to `onError`.
 * `action` continues if the user leaves the screen. After a slow step it must therefore check
 * `navigation.isFocused()`, because `goBack` and `popTo` act on whichever screen is on top.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError: (message: string) => void = showErrorToast,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false)
  // `isPending` changes only on the next render, which can follow the second tap of a double tap.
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
