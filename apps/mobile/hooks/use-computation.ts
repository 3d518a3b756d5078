import { type Computation, runInSlices } from "@acrewatt/geo/computation"
import { useEffect, useState } from "react"
import { getErrorMessage } from "@/lib/error-message"
import { showErrorToast } from "@/lib/toast"

type ComputationFactory<Result> = () => Computation<Result>

interface ComputationState<Result> {
  /** The result of the last computation that finished. */
  result: Result | null
  /** True while `result` does not reflect the current inputs. */
  isComputing: boolean
}

/**
 * Runs a computation between frames, and abandons it when `createComputation` changes. Memoise
 * `createComputation`, and pass null while its inputs are loading.
 */
export function useComputation<Result>(
  createComputation: ComputationFactory<Result> | null,
): ComputationState<Result> {
  const [finished, setFinished] = useState<{
    createComputation: ComputationFactory<Result>
    result: Result
  }>()

  useEffect(() => {
    if (!createComputation) return
    const controller = new AbortController()
    runInSlices(createComputation(), controller.signal).then(
      (result) => setFinished({ createComputation, result }),
      (error: unknown) => {
        if (!controller.signal.aborted) showErrorToast(getErrorMessage(error))
      },
    )
    return () => controller.abort()
  }, [createComputation])

  return {
    result: finished?.result ?? null,
    isComputing: finished?.createComputation !== createComputation,
  }
}
