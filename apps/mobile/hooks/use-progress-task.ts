import type { ReportProgress } from "@acrewatt/formats/progress"
import { delay } from "es-toolkit"
import { useEffect, useRef, useState } from "react"
import { getErrorMessage } from "@/lib/error-message"

/** The longest that a task runs before the screen can draw and take a tap. */
const SLICE_DURATION_MS = 30

export interface TaskProgress {
  title: string
  /** From 0 to 1. */
  fraction: number
}

export interface ProgressTask {
  /** Null while no task runs. */
  progress: TaskProgress | null
  /** Why the last task failed. */
  errorMessage: string | null
  /** Ignored while another task runs. After a cancellation, `onProgress` throws to end `task`. */
  start: (title: string, task: (onProgress: ReportProgress) => Promise<void>) => void
  cancel: () => void
  clearError: () => void
}

/** Runs long work on the JavaScript thread in slices. Leaving the screen cancels it. */
export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<TaskProgress | null>(null)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  async function runTask(
    title: string,
    task: (onProgress: ReportProgress) => Promise<void>,
  ): Promise<void> {
    if (controllerRef.current) return
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    let sliceEndMs = 0

    async function endSlice(fraction: number): Promise<void> {
      setProgress({ title, fraction })
      await delay(0, { signal })
      sliceEndMs = performance.now() + SLICE_DURATION_MS
    }

    setErrorMessage(null)
    try {
      await endSlice(0)
      await task((fraction) =>
        signal.aborted || performance.now() > sliceEndMs ? endSlice(fraction) : undefined,
      )
    } catch (error) {
      if (!signal.aborted) setErrorMessage(getErrorMessage(error))
    } finally {
      controllerRef.current = null
      setProgress(null)
    }
  }

  return {
    progress,
    errorMessage,
    start: (title, task) => void runTask(title, task),
    cancel: () => controllerRef.current?.abort(),
    clearError: () => setErrorMessage(null),
  }
}
