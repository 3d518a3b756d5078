import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { SyncServices } from "@/services/services"
import type { UserStores } from "@/stores/user-stores"
import type { ServerClock } from "./server-clock"

/** The stores, services and state that all modules of the sync engine share. */
export interface SyncContext extends UserStores {
  services: SyncServices
  userId: string
  orgId: string
  deviceId: string
  clock: ServerClock
  requestTimeoutMs: number
}

export function isProjectDeleted({ view }: Pick<SyncContext, "view">, projectId: string): boolean {
  return Boolean(view.getDocument(ORG_SCOPE, "projects", projectId)?.deletedAt)
}
