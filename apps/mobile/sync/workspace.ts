import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { createScopedFileSystem } from "@/services/file-system"
import type { SyncServices } from "@/services/services"
import { readDeviceId } from "@/stores/device-id"
import { FLUSH_DELAY_MS } from "@/stores/item-store"
import { SCOPES_DIRECTORY } from "@/stores/local-paths"
import { openUserStores } from "@/stores/user-stores"
import { type Connection, type ConnectionOptions, openConnection } from "./connection"
import { startDiscards } from "./discards"
import { type OfflineDocuments, openOfflineDocuments } from "./offline-documents"
import { type Pull, startPull } from "./pull"
import { startPush } from "./push"
import { openServerClock } from "./server-clock"
import { resumeSubmissions } from "./submit-draft"
import { isProjectDeleted, type SyncContext } from "./sync-context"
import type { TaskRunner } from "./task-runner"
import { startUploads } from "./uploads"
import { createWriter, type Writer } from "./writer"

/** The local data and the running sync engine of one user in one organisation. */
export interface Workspace extends SyncContext {
  connection: Connection
  writer: Writer
  pull: Pull
  pushRunner: TaskRunner
  uploadRunner: TaskRunner
  offlineDocuments: OfflineDocuments
  close: () => void
}

type WorkspaceOptions = ConnectionOptions &
  Pick<SyncContext, "userId" | "orgId" | "requestTimeoutMs">

/** Retries refused work when the plan is renewed, and clears a project when it is deleted. */
function watchOrganization(context: SyncContext, connection: Connection, pull: Pull): void {
  const { cache, files, orgId } = context

  async function clearDeletedProjects(): Promise<void> {
    try {
      for (const scopeId of await files.listNames(SCOPES_DIRECTORY)) {
        if (isProjectDeleted(context, scopeId)) await pull.clearProject(scopeId)
      }
    } catch (error) {
      console.warn("Cannot clear the deleted projects", error)
    }
  }

  cache.subscribe((state, previousState) => {
    const current = state.scopes[ORG_SCOPE]
    const previous = previousState.scopes[ORG_SCOPE]
    if (!current || !previous) return
    if (previous.orgs?.has(orgId) && current.orgs !== previous.orgs)
      void connection.refreshConnection()
    if (current.projects !== previous.projects) void clearDeletedProjects()
  })
  void clearDeletedProjects()
}

/** Resolves once the local data is readable. It never waits for the network. */
export async function openWorkspace(
  services: SyncServices,
  options: WorkspaceOptions,
): Promise<Workspace> {
  const { userId, orgId, requestTimeoutMs } = options
  const files = createScopedFileSystem(services.fileSystem, `users/${userId}/${orgId}`)
  const [stores, clock, deviceId] = await Promise.all([
    openUserStores(files, services.createId),
    openServerClock(files, services.getDeviceTimeMs),
    readDeviceId(files, services.createId),
  ])
  await stores.cache.loadScope(ORG_SCOPE)

  const context: SyncContext = {
    ...stores,
    services,
    userId,
    orgId,
    deviceId,
    clock,
    requestTimeoutMs,
  }
  const connection = openConnection(context, options)
  const writer = createWriter(context, connection)
  await resumeSubmissions({ ...context, writer, connection })
  startDiscards(context, connection, writer)
  const pull = startPull(context, connection)
  pull.retainScope(ORG_SCOPE)
  watchOrganization(context, connection, pull)
  const purgeTimer = setInterval(() => {
    for (const store of [stores.drafts, stores.discards, stores.mutations, stores.uploads])
      void store.purgeObsoleteFiles()
  }, FLUSH_DELAY_MS / 4)

  return {
    ...context,
    connection,
    writer,
    pull,
    pushRunner: startPush(context, connection, writer),
    uploadRunner: startUploads(context, connection, writer),
    offlineDocuments: await openOfflineDocuments(context, connection),
    close() {
      clearInterval(purgeTimer)
      pull.close()
      connection.close()
    },
  }
}
