import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { range } from "es-toolkit"
import { expect, test, vi } from "vitest"
import { saveEach, saveProgressStore } from "./save-each"

const ERROR = new UserFacingError("Storage is full.")

test("reports how many items were saved before a failure", async () => {
  const saveItem = vi.fn().mockResolvedValueOnce(undefined).mockRejectedValue(ERROR)

  await expect(saveEach([1, 2, 3], saveItem)).rejects.toThrow("Only 1 of 3 saved. Storage is full.")
})

test("publishes the progress of a large save, and then clears it", async () => {
  const savedCounts = []

  await saveEach(range(10), async () => savedCounts.push(saveProgressStore.getState().savedCount))

  expect(savedCounts).toEqual(range(10))
  expect(saveProgressStore.getState()).toBeNull()
})

test("clears the progress after a failure", async () => {
  await expect(saveEach(range(10), vi.fn().mockRejectedValue(ERROR))).rejects.toBe(ERROR)

  expect(saveProgressStore.getState()).toBeNull()
})

test("rethrows the error of the first item unchanged", async () => {
  await expect(saveEach([1, 2, 3], vi.fn().mockRejectedValue(ERROR))).rejects.toBe(ERROR)
})
