import { delay } from "es-toolkit"
import type { FileSystem } from "@/services/file-system"
import type { RemoteWrite } from "@/services/remote-database"
import { RemoteError } from "@/services/remote-error"
import type { SyncServices } from "@/services/services"

export const REQUEST_TIMEOUT_MS = 4000

export const FAULT_KINDS = [
  "stall",
  "lateDelivery",
  "lostAcknowledgement",
  "failedPull",
  "crash",
  "fullStorage",
  "disconnection",
  "clockChange",
  "demotion",
  "expiry",
  "userSwitch",
] as const

export type FaultKind = (typeof FAULT_KINDS)[number]

/** The faults that are injected into the next operations of one phone. */
export interface PendingFaults {
  pushFaults: ("stall" | "lateDelivery" | "lostAcknowledgement")[]
  /** The pull request at this count from now fails. */
  pullRequestsUntilFailure: number
  /** The process ends at this many file changes from now. */
  fileChangesUntilCrash: number
  failingWriteCount: number
}

export function createPendingFaults(): PendingFaults {
  return {
    pushFaults: [],
    pullRequestsUntilFailure: 0,
    fileChangesUntilCrash: 0,
    failingWriteCount: 0,
  }
}

/** One run of the app. After it has ended, nothing that it started has any effect or settles. */
export interface AppProcess {
  hasEnded: boolean
  end: () => void
}

export interface FaultObserver {
  onFault: (kind: FaultKind) => void
  onCommit: (write: RemoteWrite) => void
}

const waitForever = () => new Promise<never>(() => {})

function injectFileFaults(
  files: FileSystem,
  faults: PendingFaults,
  process: AppProcess,
  { onFault }: FaultObserver,
): FileSystem {
  function isCrashDue() {
    if (--faults.fileChangesUntilCrash !== 0) return false
    onFault("crash")
    process.end()
    return true
  }

  return {
    ...files,

    async writeFile(path, content) {
      if (process.hasEnded) return waitForever()
      if (isCrashDue()) {
        await files.writeFile(path, content.slice(0, content.length / 2))
        return waitForever()
      }
      if (faults.failingWriteCount <= 0) return files.writeFile(path, content)
      faults.failingWriteCount--
      onFault("fullStorage")
      await files.writeFile(path, "")
      throw new Error(`ENOSPC while writing ${path}`)
    },

    removePath: (path) =>
      process.hasEnded || isCrashDue() ? waitForever() : files.removePath(path),
  }
}

export function injectFaults(
  services: SyncServices,
  faults: PendingFaults,
  process: AppProcess,
  observer: FaultObserver,
): SyncServices {
  const { database, functions } = services

  async function sendRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    if (process.hasEnded) return waitForever()
    const fault = faults.pushFaults.shift()
    if (fault) observer.onFault(fault)
    if (fault === "stall") return waitForever()
    if (fault === "lateDelivery") await delay(REQUEST_TIMEOUT_MS + 500)
    const result = await send()
    if (fault === "lostAcknowledgement")
      throw new RemoteError("unavailable", "The acknowledgement was lost")
    return result
  }

  return {
    ...services,
    fileSystem: injectFileFaults(services.fileSystem, faults, process, observer),
    functions: { call: (name, data) => sendRequest(() => functions.call(name, data)) },
    database: {
      ...database,
      async getChanges(...args) {
        if (process.hasEnded) return waitForever()
        if (--faults.pullRequestsUntilFailure !== 0) return database.getChanges(...args)
        observer.onFault("failedPull")
        throw new RemoteError("unavailable", "The response was lost")
      },
      commitBatch: (writes) =>
        sendRequest(async () => {
          await database.commitBatch(writes)
          writes.forEach(observer.onCommit)
        }),
      runTransaction: (paths, buildPlan) =>
        sendRequest(async () => {
          const plan = await database.runTransaction(paths, buildPlan)
          plan.writes.forEach(observer.onCommit)
          return plan
        }),
    },
  }
}
