import { compact, delay } from "es-toolkit"
import type { FileSystem } from "@/services/file-system"
import type { ChangePage, RemoteDocument, RemoteWrite } from "@/services/remote-database"
import { RemoteError } from "@/services/remote-error"
import type { SyncServices } from "@/services/services"

export const REQUEST_TIMEOUT_MS = 4000

export const FAULT_KINDS = [
  "stall",
  "slowLink",
  "lateDelivery",
  "lostAcknowledgement",
  "failedPull",
  "crash",
  "powerLoss",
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
  /** Push requests are delayed until this resolves. */
  slowLink: Promise<unknown> | undefined
  /** The non-empty pull request at this count from now fails. */
  pullRequestsUntilFailure: number
  /** The process ends at this many file changes from now. */
  fileChangesUntilCrash: number
  failingWriteCount: number
}

export function createPendingFaults(): PendingFaults {
  return {
    pushFaults: [],
    slowLink: undefined,
    pullRequestsUntilFailure: 0,
    fileChangesUntilCrash: 0,
    failingWriteCount: 0,
  }
}

/** One run of the app. After it has ended, nothing that it started has any effect or settles. */
export interface AppProcess {
  hasEnded: boolean
  /** No fault ends the process during a stall, so that the stalled request reaches its timeout. */
  stallCount: number
  end: () => void
}

export interface FaultObserver {
  onFault: (kind: FaultKind) => void
  /** `stored` is the document that an update replaced. */
  onCommit: (write: RemoteWrite, stored?: RemoteDocument) => void
  /** A read also reveals a commit whose response the emulator itself has lost. */
  onRead: (stored: RemoteDocument) => void
}

const waitForever = () => new Promise<never>(() => {})

function injectFileFaults(
  files: FileSystem,
  faults: PendingFaults,
  process: AppProcess,
  { onFault }: FaultObserver,
): FileSystem {
  function isCrashDue() {
    if (process.stallCount > 0 || --faults.fileChangesUntilCrash !== 0) return false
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

/** `requests` holds the requests that the emulators have yet to answer. */
export function injectFaults(
  services: SyncServices,
  faults: PendingFaults,
  process: AppProcess,
  observer: FaultObserver,
  requests: Set<Promise<unknown>>,
): SyncServices {
  const { auth, database, functions } = services

  function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    requests.add(request)
    return request.finally(() => requests.delete(request))
  }

  async function stallRequest(): Promise<never> {
    process.stallCount++
    await delay(REQUEST_TIMEOUT_MS + 500)
    process.stallCount--
    observer.onFault("stall")
    return waitForever()
  }

  async function pullPage(getPage: () => Promise<ChangePage>): Promise<ChangePage> {
    if (process.hasEnded) return waitForever()
    const { documents, getNextPage } = await trackRequest(getPage())
    if (documents.length > 0 && --faults.pullRequestsUntilFailure === 0) {
      observer.onFault("failedPull")
      throw new RemoteError("unavailable", "The response was lost")
    }
    return { documents, getNextPage: getNextPage && ((size) => pullPage(() => getNextPage(size))) }
  }

  async function sendRequest<Result>(send: () => Promise<Result>): Promise<Result> {
    if (process.hasEnded) return waitForever()
    const fault = faults.pushFaults.shift()
    if (fault === "stall") return stallRequest()
    if (fault) observer.onFault(fault)
    if (fault === "lateDelivery") await delay(REQUEST_TIMEOUT_MS + 500)
    if (faults.slowLink) {
      observer.onFault("slowLink")
      await faults.slowLink
    }
    const result = await trackRequest(send())
    if (fault === "lostAcknowledgement")
      throw new RemoteError("unavailable", "The acknowledgement was lost")
    return result
  }

  return {
    ...services,
    fileSystem: injectFileFaults(services.fileSystem, faults, process, observer),
    auth: { ...auth, refreshUser: () => trackRequest(auth.refreshUser()) },
    functions: { call: (...args) => sendRequest(() => functions.call(...args)) },
    database: {
      ...database,
      getChanges: (...args) => pullPage(() => database.getChanges(...args)),
      commitBatch: (writes) =>
        sendRequest(async () => {
          await database.commitBatch(writes)
          for (const write of writes) observer.onCommit(write)
        }),
      runTransaction: (paths, buildPlan) =>
        sendRequest(async () => {
          let stored = []
          const plan = await database.runTransaction(paths, (documents) => {
            stored = documents
            compact(documents).forEach(observer.onRead)
            return buildPlan(documents)
          })
          for (const write of plan.writes)
            observer.onCommit(write, stored[paths.indexOf(write.path)])
          return plan
        }),
    },
  }
}
