import Joi from "joi"
import { type Discipline, DISCIPLINES } from "../forms/template"
import type { FieldEdits } from "../sync/field-edits"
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

export type DocumentDetails = Pick<ProjectDocument, "title" | "discipline">

/** firestore.rules repeats these limits. */
export const MAX_DOCUMENT_TITLE_LENGTH = 200
export const MAX_LINKED_RECORD_COUNT = 200

export const documentDetailsSchema = Joi.object<DocumentDetails>({
  title: Joi.string().trim().max(MAX_DOCUMENT_TITLE_LENGTH).required().messages({
    "string.empty": "Enter a title",
    "string.max": "Use at most {#limit} characters",
  }),
  discipline: Joi.valid(...DISCIPLINES)
    .required()
    .messages({ "any.required": "Choose a folder" }),
})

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
  fieldEdits: FieldEdits
  /** The MediaItem that carries the file and its upload state. */
  mediaId: string
  storageKey: string
  sizeBytes: number
  mimeType: string
  uploadedBy: string
  uploadedAt: number
  approvedBy: string | null
}
