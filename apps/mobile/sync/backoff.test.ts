import { expect, test } from "vitest"
import { getRetryDelayMs } from "./backoff"

test("doubles the delay from 30 seconds up to 15 minutes", () => {
  const delaysS = [1, 2, 3, 4, 5, 6, 100].map(
    (attemptCount) => getRetryDelayMs(attemptCount) / 1000,
  )

  expect(delaysS).toEqual([30, 60, 120, 240, 480, 900, 900])
})
