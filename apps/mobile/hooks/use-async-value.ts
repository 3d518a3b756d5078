import { useEffect, useEffectEvent, useState } from "react"
import { getErrorMessage } from "@/lib/error-message"

interface LoadResult<Value> {
  value?: Value
  errorMessage?: string
}

interface AsyncValue<Value> extends LoadResult<Value> {
  /** Clears `errorMessage`, and keeps `value` until the new one arrives. */
  reload: () => void
}

/** Loads a value of which no copy is stored: on mount, and again when `revision` changes. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
  revision?: unknown,
): AsyncValue<Value> {
  const [result, setResult] = useState<LoadResult<Value>>({})
  const [reloadCount, setReloadCount] = useState(0)
  const startLoad = useEffectEvent(loadValue)

  useEffect(() => {
    let isCurrent = true
    startLoad().then(
      (value) => isCurrent && setResult({ value }),
      (error) => isCurrent && setResult({ errorMessage: getErrorMessage(error) }),
    )
    return () => {
      isCurrent = false
    }
  }, [revision, reloadCount])

  function reloadValue(): void {
    setResult(({ value }) => ({ value }))
    setReloadCount((count) => count + 1)
  }

  return { ...result, reload: reloadValue }
}
