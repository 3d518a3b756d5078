import { delay } from "es-toolkit"

/** A long computation. It yields wherever it can be suspended. */
export type Computation<Result> = Generator<void, Result, void>

/** Half of a frame at 60 Hz. */
const SLICE_DURATION_MS = 8

export function runToCompletion<Result>(computation: Computation<Result>): Result {
  for (;;) {
    const step = computation.next()
    if (step.done) return step.value
  }
}

/** Returns to the event loop between slices. Rejects with an `AbortError` once `signal` aborts. */
export async function runInSlices<Result>(
  computation: Computation<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await delay(0, { signal })
    const sliceEndMs = performance.now() + SLICE_DURATION_MS
    do {
      const step = computation.next()
      if (step.done) return step.value
    } while (performance.now() < sliceEndMs)
  }
}
