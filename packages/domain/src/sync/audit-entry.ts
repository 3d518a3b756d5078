import type { SyncedDocument } from "./synced-document"

export type AuditDetails = Record<string, string | number | boolean | null>

/** One call of a Cloud Function. For a queued call, its id is the call's `mutationId`. */
export interface AuditEntry extends SyncedDocument {
  functionName: string
  actorId: string
  /** Kept here so that the history stays readable after the member has left. */
  actorName: string
  /** When the user acted. For work done offline, this is before the call. */
  at: number
  subjectIds: string[]
  /** For users, in the past tense and without the actor: "Shortlisted East Bench". */
  summary: string
  /** `superseded` means that a colleague's later change was kept instead. */
  outcome: "applied" | "superseded"
  details: AuditDetails
}
