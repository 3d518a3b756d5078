import { createStore, type StoreApi } from "zustand/vanilla"
import { isRemoteError } from "@/services/remote-error"
import { getRetryDelayMs } from "./backoff"
import type { Connection } from "./connection"

export interface TaskFailure {
  error: unknown
  attemptCount: number
}

export interface TaskRunnerState {
  /** The progress of each running task, from 0 to 1, by task id. */
  progress: ReadonlyMap<string, number>
  /** The last failure of each task that has not succeeded since, by task id. */
  failures: ReadonlyMap<string, TaskFailure>
}

export interface TaskRunner extends StoreApi<TaskRunnerState> {
  startReadyTasks: () => void
}

interface TaskRunnerOptions<Task> {
  connection: Connection
  concurrency: number
  /** Lists the tasks that may run now, most urgent first. */
  listReadyTasks: () => Iterable<Task>
  runTask: (task: Task, onProgress: (fraction: number) => void) => Promise<void>
}

/** Runs tasks while online. A failed task waits for its backoff or for the next connection. */
export function createTaskRunner<Task extends { id: string }>({
  connection,
  concurrency,
  listReadyTasks,
  runTask,
}: TaskRunnerOptions<Task>): TaskRunner {
  const progress = new Map<string, number>()
  const failures = new Map<string, TaskFailure>()
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>()
  const copyState = (): TaskRunnerState => ({
    progress: new Map(progress),
    failures: new Map(failures),
  })
  const store = createStore(copyState)

  function startReadyTasks(): void {
    if (connection.getState().status !== "online") return
    for (const task of listReadyTasks()) {
      if (progress.size >= concurrency) return
      if (!progress.has(task.id) && !retryTimers.has(task.id)) void attemptTask(task)
    }
  }

  function scheduleRetry(id: string, attemptCount: number): void {
    const timer = setTimeout(() => {
      retryTimers.delete(id)
      startReadyTasks()
    }, getRetryDelayMs(attemptCount))
    retryTimers.set(id, timer)
  }

  function setProgress(id: string, fraction: number): void {
    progress.set(id, fraction)
    store.setState(copyState())
  }

  async function attemptTask(task: Task): Promise<void> {
    const { connectionCount } = connection.getState()
    setProgress(task.id, 0)
    try {
      await runTask(task, (fraction) => progress.has(task.id) && setProgress(task.id, fraction))
      failures.delete(task.id)
    } catch (error) {
      if (!isRemoteError(error, "unavailable")) await connection.checkMembership()
      const attemptCount = (failures.get(task.id)?.attemptCount ?? 0) + 1
      failures.set(task.id, { error, attemptCount })
      const current = connection.getState()
      const isSameConnection =
        current.status === "online" && current.connectionCount === connectionCount
      if (isSameConnection) scheduleRetry(task.id, attemptCount)
    }
    progress.delete(task.id)
    store.setState(copyState())
    startReadyTasks()
  }

  connection.subscribe((state, previous) => {
    if (state.status !== "online" || state.connectionCount !== previous.connectionCount) {
      retryTimers.forEach((timer) => clearTimeout(timer))
      retryTimers.clear()
    }
    startReadyTasks()
  })
  startReadyTasks()

  return { ...store, startReadyTasks }
}
