// The real session and sync engine against the emulators, with no screens. For vitest.
import "./web-channel-setup"
import { randomUUID } from "node:crypto"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { deleteApp } from "firebase/app"
import { inMemoryPersistence } from "firebase/auth"
import { onTestFinished, vi } from "vitest"
import { createFirebaseServices } from "@/services/firebase/firebase-clients"
import type { SyncServices } from "@/services/services"
import { listQueueItems } from "@/sync/queue-items"
import { openSession } from "@/sync/session"
import { createEmulatorClients } from "../../../dev/emulator-clients"
import { createFakeMediaStore } from "../../../dev/fakes/fake-media-store"
import { createFakeNetwork } from "../../../dev/fakes/fake-network"
import { createMemoryFileSystem } from "../../../dev/fakes/memory-file-system"
import { getDevUrl } from "../../../dev/settings"
import { TEST_PASSWORD } from "../../../dev/test-logins"

export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 50_000, interval: 25 })
}

interface TestClientOptions {
  /** Returns the services to replace, to inject faults. */
  overrideServices?: (services: SyncServices) => Partial<SyncServices>
  requestTimeoutMs?: number
}

/** Signs `member` in on a new phone, which is closed when the test ends. */
export async function startTestClient(member: { email: string }, options: TestClientOptions = {}) {
  const firebase = createEmulatorClients(inMemoryPersistence, randomUUID())
  const fileSystem = createMemoryFileSystem()
  const network = createFakeNetwork()
  const defaultServices: SyncServices = {
    ...createFirebaseServices(firebase),
    fileSystem,
    network,
    mediaStore: createFakeMediaStore({
      fileSystem,
      demoFilesUrl: getDevUrl("demoFiles"),
      shouldFailUpload: async () => !(await network.getState()).isConnected,
    }),
    map: { offlineMaps: null },
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
  }
  const services = { ...defaultServices, ...options.overrideServices?.(defaultServices) }

  const client = {
    services,
    fileSystem,
    network,
    session: await openSession(services, options.requestTimeoutMs),

    get workspace() {
      return client.session.getState().workspace!
    },

    async signIn({ email }: { email: string }) {
      await services.auth.signInWithPassword(email, TEST_PASSWORD)
      await waitUntil(() => client.session.getState().user?.email === email)
      await client.openScope(ORG_SCOPE)
    },

    /** Resolves once the project has been pulled and is kept current. */
    async openScope(scopeId: string) {
      client.workspace.pull.retainScope(scopeId)
      await waitUntil(() => client.workspace.pull.getState().statuses[scopeId] === "live")
    },

    goOffline: () => network.setState({ isConnected: false }),
    goOnline: () => network.setState({ isConnected: true }),

    async restartApp() {
      client.session.close()
      client.session = await openSession(services, options.requestTimeoutMs)
    },

    async waitUntilSynced() {
      await waitUntil(() => listQueueItems(client.workspace).length === 0)
    },
  }

  onTestFinished(async () => {
    client.session.close()
    await deleteApp(firebase.app)
  })
  await client.signIn(member)
  return client
}
