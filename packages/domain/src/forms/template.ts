import type { SyncedDocument } from "../sync/synced-document"

export const DISCIPLINES = [
  "land",
  "survey",
  "environmental",
  "civil",
  "electrical",
  "operations",
] as const

export type Discipline = (typeof DISCIPLINES)[number]

export const DISCIPLINE_LABELS: Record<Discipline, string> = {
  land: "Land",
  survey: "Survey",
  environmental: "Environmental",
  civil: "Civil",
  electrical: "Electrical",
  operations: "Operations",
}

export const FIELD_TYPES = [
  "text",
  "number",
  "choice",
  "multi_choice",
  "boolean",
  "date",
  "photo",
  "video",
  "document",
  "location",
  "signature",
] as const

export type FieldType = (typeof FIELD_TYPES)[number]

export interface TemplateField {
  key: string
  label: string
  type: FieldType
  required: boolean
  options?: string[]
  min?: number
  max?: number
  unit?: string
  hint?: string
  /** The field is shown only while the earlier field `key` has, or includes, `value`. */
  visibleWhen?: { key: string; value: string | boolean }
}

/** What submitting the form does besides filing a record. */
export type TemplatePurpose = "general" | "lease" | "issue" | "inspection"

export interface TemplateDefinition {
  /** The same for all versions of one template. */
  templateId: string
  version: number
  name: string
  discipline: Discipline
  purpose: TemplatePurpose
  fields: TemplateField[]
}

/** One published version of an organisation's template. Built-in templates are bundled instead. */
export interface Template extends SyncedDocument, TemplateDefinition {
  orgId: string
  isArchived: boolean
}
