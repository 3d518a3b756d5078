import { randomUUID } from "node:crypto"
import { delay } from "es-toolkit"
import { deleteApp } from "firebase/app"
import { inMemoryPersistence } from "firebase/auth"
import { createFirebaseServices } from "@/services/firebase/firebase-clients"
import { openSession, type Session } from "@/sync/session"
import type { Workspace } from "@/sync/workspace"
import { serializeCalls } from "@/test-support/serialize-calls"
import { waitUntil } from "@/test-support/test-client"
import { createEmulatorClients } from "../../../../dev/emulator-clients"
import { createFakeNetwork } from "../../../../dev/fakes/fake-network"
import type { SeededMember } from "../../../../dev/seed/seed-organization"
import { TEST_PASSWORD } from "../../../../dev/test-logins"
import {
  type AppProcess,
  createPendingFaults,
  type FaultObserver,
  injectFaults,
  REQUEST_TIMEOUT_MS,
} from "./faulty-services"
import { createModelDatabase } from "./model-database"
import { createModelDisk } from "./model-disk"

/** The true time. It is constant within a step, so that the model knows the time of each edit. */
interface ModelClock {
  timeMs: number
}

/** A phone that runs the real sync engine against the emulators, on services that fail on demand. */
export class ModelPhone {
  readonly network = createFakeNetwork()
  readonly faults = createPendingFaults()
  readonly fileSystem = createModelDisk()
  clockErrorMs = 0
  requestTimeoutMs: number | undefined = REQUEST_TIMEOUT_MS
  private readonly firebase = createEmulatorClients(inMemoryPersistence, randomUUID())
  private readonly services = {
    ...createFirebaseServices(this.firebase),
    fileSystem: this.fileSystem,
    network: this.network,
    mediaStore: { put: async () => {}, getUrl: async () => "", remove: async () => {} },
    map: { offlineMaps: null },
    createId: randomUUID,
    getDeviceTimeMs: () => this.clock.timeMs + this.clockErrorMs,
  }
  private readonly requests = new Set<Promise<unknown>>()
  private session?: Session
  private process?: AppProcess
  private processEnd = Promise.resolve()

  constructor(
    readonly member: SeededMember,
    private readonly projectId: string,
    private readonly clock: ModelClock,
    private readonly observer: FaultObserver,
    private readonly hasQueryListeners: boolean,
  ) {}

  get workspace() {
    return this.session!.getState().workspace!
  }

  get isStalled() {
    return this.process!.stallCount > 0
  }

  /** Resolves once the emulators have answered every request and no other has followed. */
  async waitUntilIdle() {
    do {
      await Promise.allSettled(this.requests)
      await delay(0)
    } while (this.requests.size > 0)
  }

  /** Restarts the app until one start completes without an injected termination. */
  async ensureRunning() {
    while (!this.process || this.process.hasEnded) {
      const appProcess = this.startProcess()
      const database = createModelDatabase(this.services.database, this.hasQueryListeners)
      const functions = serializeCalls(this.services.functions)
      const auth = { ...this.services.auth, refreshUser: () => this.refreshUser() }
      const services = injectFaults(
        { ...this.services, auth, database, functions },
        this.faults,
        appProcess,
        this.observer,
        this.requests,
      )
      const startup = openSession(services, this.requestTimeoutMs).then(async (session) => {
        if (appProcess.hasEnded) return session.close()
        this.session = session
        if (this.workspace) await this.openProject()
      })
      await Promise.race([startup, this.processEnd])
    }
  }

  /** Returns false if the user saw an error, or the app ended before `save` had resolved. */
  async trySave(save: (workspace: Workspace) => Promise<unknown>) {
    await this.ensureRunning()
    const result = save(this.workspace).then(
      () => true,
      () => false,
    )
    return Promise.race([result, this.processEnd.then(() => false)])
  }

  /** Pending faults are deferred until the member is signed in. */
  async signIn({ email }: SeededMember) {
    const deferredFaults = { ...this.faults }
    this.clearFaults()
    await this.ensureRunning()
    await this.session!.signOut()
    await this.services.auth.signInWithPassword(email, TEST_PASSWORD)
    await waitUntil(() => this.session!.getState().user?.email === email)
    await this.openProject()
    this.fileSystem.flushWrites()
    Object.assign(this.faults, deferredFaults)
  }

  clearFaults() {
    Object.assign(this.faults, createPendingFaults())
  }

  endProcess() {
    this.process?.end()
  }

  async dispose() {
    this.endProcess()
    await deleteApp(this.firebase.app)
  }

  /** A token's time has a resolution of one second, and the model's edits are milliseconds apart. */
  private async refreshUser() {
    const { user } = await this.services.auth.refreshUser()
    return { user, serverTimeMs: this.clock.timeMs }
  }

  private startProcess() {
    this.processEnd = new Promise((resolve) => {
      const appProcess = {
        hasEnded: false,
        stallCount: 0,
        end: () => {
          appProcess.hasEnded = true
          this.session?.close()
          // A save whose file was already complete resolves first.
          setImmediate(resolve)
        },
      }
      this.process = appProcess
    })
    return this.process!
  }

  private openProject() {
    this.workspace.pull.retainScope(this.projectId)
    return this.workspace.cache.loadScope(this.projectId)
  }
}
