import type { PartialAnswers } from "@acrewatt/domain/forms/answers"
import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import type { Attachment } from "@acrewatt/domain/media/media-item"
import Joi from "joi"
import type { UnitSystem } from "@/lib/units"
import type { FileSystem } from "@/services/file-system"
import { type ItemStore, openItemStore } from "./item-store"

/** An unfinished form. Its id becomes the id of the field record. */
export interface Draft extends Pick<
  FieldRecord,
  | "id"
  | "projectId"
  | "templateId"
  | "templateVersion"
  | "parcelId"
  | "assetId"
  | "correctsRecordId"
  | "location"
  | "authorId"
  | "createdAt"
  | "recordDate"
> {
  /** While false, `parcelId` follows the location. */
  isParcelChosen: boolean
  /** The user's setting when the draft was started. A later change must not reinterpret `answers`. */
  unitSystem: UnitSystem
  /**
   * By field key. The answer to a number field is its text as typed in `unitSystem`, or the stored
   * number of the record from which it was copied.
   */
  answers: PartialAnswers
  attachments: Attachment[]
  /** The field whose picker is open. Android can terminate the app while it is. */
  pickerFieldKey: string | null
  /** Set from the tap on Submit until the draft is removed, so that a restart can complete the submission. */
  submissionId: string | null
}

/** The fields that the user can change. A new field of `Draft` is one unless it is excluded here. */
export type DraftInputField = Exclude<
  keyof Draft,
  | "id"
  | "projectId"
  | "templateId"
  | "templateVersion"
  | "correctsRecordId"
  | "authorId"
  | "createdAt"
  | "isParcelChosen"
  | "unitSystem"
  | "pickerFieldKey"
  | "submissionId"
>

export function listAttachmentIds({ attachments }: Pick<Draft, "attachments">): string[] {
  return attachments.map(({ id }) => id)
}

const optionalText = Joi.string().allow(null)

const draftSchema = Joi.object<Draft>({
  id: Joi.string(),
  projectId: Joi.string(),
  templateId: Joi.string(),
  templateVersion: Joi.number(),
  parcelId: optionalText,
  assetId: optionalText,
  correctsRecordId: optionalText,
  location: Joi.object().allow(null),
  authorId: Joi.string(),
  createdAt: Joi.number(),
  recordDate: Joi.string(),
  isParcelChosen: Joi.boolean(),
  unitSystem: Joi.valid("metric", "us").optional().default("metric"),
  answers: Joi.object(),
  attachments: Joi.array(),
  pickerFieldKey: optionalText,
  submissionId: optionalText,
})

export function openDraftStore(files: FileSystem): Promise<ItemStore<Draft>> {
  return openItemStore(files, "drafts", draftSchema)
}
