import type { Action } from "../accounts/permissions"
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

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  text: "Text",
  number: "Number",
  choice: "Single choice",
  multi_choice: "Multiple choice",
  boolean: "Yes or no",
  date: "Date",
  photo: "Photo",
  video: "Video",
  document: "Document",
  location: "Location",
  signature: "Signature",
}

/** The answer to such a field is a list of media ids. Its type is also their `MediaKind`. */
type FileFieldType = "photo" | "video" | "document"

export function isFileFieldType(type: FieldType): type is FileFieldType {
  return type === "photo" || type === "video" || type === "document"
}

export function hasOptions(type: FieldType): boolean {
  return type === "choice" || type === "multi_choice"
}

/** The `max` of a text field that takes a single line. */
export const SHORT_TEXT_LENGTH = 200

export interface TemplateField {
  /** The same in every version of the template, whatever the label becomes. */
  key: string
  label: string
  type: FieldType
  required: boolean
  options?: string[]
  min?: number
  /** The largest number, or the length limit of a single-line text. */
  max?: number
  unit?: string
  hint?: string
  /** The field is shown only while the earlier field `key` has, or includes, `value`. */
  visibleWhen?: { key: string; value: string | boolean }
}

/** Returns the fixed answers that `field` offers. A later field's `visibleWhen` can name one. */
export function listOptionValues({ type, options = [] }: TemplateField): (string | boolean)[] {
  return type === "boolean" ? [true, false] : options
}

export const TEMPLATE_PURPOSES = ["general", "lease", "issue", "inspection"] as const

/** What submitting the form does besides filing a record. */
export type TemplatePurpose = (typeof TEMPLATE_PURPOSES)[number]

/** Returns the permission that submitting a form of this purpose needs. */
export function getSubmitAction(purpose: TemplatePurpose): Action {
  return purpose === "inspection" ? "logInspections" : "addRecords"
}

export interface TemplateContent {
  name: string
  discipline: Discipline
  purpose: TemplatePurpose
  fields: TemplateField[]
}

export interface TemplateDefinition extends TemplateContent {
  /** The same for all versions of one template. */
  templateId: string
  version: number
}

/** One published version of an organisation's template. Built-in templates are bundled instead. */
export interface Template extends SyncedDocument, TemplateDefinition {
  orgId: string
  isArchived: boolean
}
