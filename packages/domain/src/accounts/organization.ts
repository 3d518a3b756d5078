import type { SyncedDocument } from "../sync/synced-document"

export type PlanStatus = "none" | "active" | "grace" | "expired"

export interface Organization extends SyncedDocument {
  name: string
  /** Written by the scheduler, so it can lag. Decide with `getPlanStatus`. */
  planStatus: PlanStatus
  planExpiresAt: number | null
  planId: string | null
}
