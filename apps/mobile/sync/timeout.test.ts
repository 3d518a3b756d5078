import { afterEach, beforeEach, expect, test, vi } from "vitest"
import { runWithTimeout } from "./timeout"

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

test("rejects a stalled request as unavailable", async () => {
  const request = runWithTimeout(() => new Promise(() => {}), 1000)

  vi.advanceTimersByTime(1000)

  await expect(request).rejects.toMatchObject({ kind: "unavailable" })
})

test("lets a slow request finish while it reports progress", async () => {
  const request = runWithTimeout((restartTimeout) => {
    setTimeout(restartTimeout, 900)
    return new Promise((resolve) => setTimeout(resolve, 1800, "done"))
  }, 1000)

  await vi.advanceTimersByTimeAsync(1800)

  await expect(request).resolves.toBe("done")
})
