import { useState } from "react"
import { useAction } from "./use-action"

interface FormAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void
  isPending: boolean
  /** Why the last run failed. */
  errorMessage: string | undefined
}

/** A `useAction` whose failure stays on screen until the next run, instead of in a toast. */
export function useFormAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): FormAction<Arguments> {
  const [errorMessage, setErrorMessage] = useState<string>()
  const { run, isPending } = useAction((...args: Arguments) => {
    setErrorMessage(undefined)
    return action(...args)
  }, setErrorMessage)
  return { run, isPending, errorMessage }
}
