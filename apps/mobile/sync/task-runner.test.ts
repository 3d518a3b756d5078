import { afterEach, beforeEach, expect, test, vi } from "vitest"
import { createStore } from "zustand/vanilla"
import { RemoteError } from "@/services/remote-error"
import { createTaskRunner } from "./task-runner"

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function startRunner(taskIds: string[], run: () => Promise<void>) {
  const connection = createStore(() => ({ status: "online", connectionCount: 1 }))
  const runTask = vi.fn(run)
  const listReadyTasks = () => taskIds.map((id) => ({ id }))
  createTaskRunner({ connection, concurrency: 2, listReadyTasks, runTask })
  return { connection, runTask }
}

const rejectAsUnavailable = () => Promise.reject(new RemoteError("unavailable", "No response"))

test("runs no more tasks at once than its concurrency", () => {
  const { runTask } = startRunner(["a", "b", "c"], () => new Promise(() => {}))

  expect(runTask).toHaveBeenCalledTimes(2)
})

test.each([
  [29, 1],
  [30, 2],
  [89, 2],
  [90, 3],
])("after %i seconds a failing task has had %i attempts", async (elapsedS, attemptCount) => {
  const { runTask } = startRunner(["a"], rejectAsUnavailable)

  await vi.advanceTimersByTimeAsync(elapsedS * 1000)

  expect(runTask).toHaveBeenCalledTimes(attemptCount)
})

test("a new connection ends the backoff", async () => {
  const { connection, runTask } = startRunner(["a"], rejectAsUnavailable)
  await vi.advanceTimersByTimeAsync(1000)

  connection.setState({ connectionCount: 2 })

  expect(runTask).toHaveBeenCalledTimes(2)
})

test("makes no attempt while offline", async () => {
  const { connection, runTask } = startRunner(["a"], rejectAsUnavailable)

  connection.setState({ status: "offline" })
  await vi.advanceTimersByTimeAsync(3_600_000)

  expect(runTask).toHaveBeenCalledTimes(1)
})
