import { expect, test } from "vitest"
import { runInSlices } from "./computation"

test("lets timers run during a long computation", async () => {
  function* waitForTimer() {
    let hasTimerRun = false
    setTimeout(() => (hasTimerRun = true), 0)
    while (!hasTimerRun) yield
    return "done"
  }

  await expect(runInSlices(waitForTimer())).resolves.toBe("done")
})

test("stops a computation once its signal aborts", async () => {
  const controller = new AbortController()
  function* abortAndLoop() {
    controller.abort()
    for (;;) yield
  }

  await expect(runInSlices(abortAndLoop(), controller.signal)).rejects.toThrow(/abort/i)
})
