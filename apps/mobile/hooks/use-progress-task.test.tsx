import { act, renderHook, waitFor } from "@testing-library/react-native"
import { useProgressTask } from "./use-progress-task"

test("a task that never waits for I/O still shows its progress and can be cancelled", async () => {
  const { result } = renderHook(useProgressTask)
  act(() =>
    result.current.start("Importing", async (onProgress) => {
      for (;;) await onProgress(0.5)
    }),
  )
  await waitFor(() => expect(result.current.progress.fraction).toBe(0.5))

  result.current.cancel()

  await waitFor(() => expect(result.current.progress).toBeNull())
})
