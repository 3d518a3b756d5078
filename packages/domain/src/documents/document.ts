import type { Discipline } from "../forms/template"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

export const DOCUMENT_STATUSES = ["draft", "in_review", "approved", "superseded"] as const

export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number]

export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  draft: "Draft",
  in_review: "In review",
  approved: "Approved",
  superseded: "Superseded",
}

export interface ProjectDocument extends ProjectChild, CreatedByUser {
  title: string
  discipline: Discipline
  linkedRecordIds: string[]
  /** The status of version `currentVersion`. */
  status: DocumentStatus
  /** The highest version number, or 0 before the first upload. */
  currentVersion: number
}

/** The values that the rules require of a new document in the fields that the server writes. */
export const NEW_DOCUMENT_STATE = {
  status: "draft",
  currentVersion: 0,
} satisfies Partial<ProjectDocument>

export interface DocumentVersion extends ProjectChild {
  documentId: string
  version: number
  status: DocumentStatus
  statusChangedAt: number
  /** The MediaItem that carries the file and its upload state. */
  mediaId: string
  storageKey: string
  sizeBytes: number
  mimeType: string
  uploadedBy: string
  uploadedAt: number
  approvedBy: string | null
}
