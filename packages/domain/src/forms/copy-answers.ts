import { pick } from "es-toolkit"
import { findAnswerError } from "./answer-validation"
import { compareRecordRecency, type FieldValues, type RecordEntry } from "./field-record"
import { isPurposeField } from "./purpose-fields"
import type { FieldType, TemplateContent, TemplateDefinition, TemplateField } from "./template"

const REPEATABLE_TYPES: readonly FieldType[] = ["text", "number", "choice", "multi_choice"]

/**
 * Returns the author's latest record of `template` up to `recordDate`. A lease form or inspection
 * must share its subject.
 */
export function findPreviousRecord(
  records: readonly RecordEntry[],
  { templateId, purpose }: TemplateDefinition,
  {
    authorId,
    parcelId,
    assetId,
    recordDate,
  }: Pick<RecordEntry, "authorId" | "parcelId" | "assetId" | "recordDate">,
): RecordEntry | undefined {
  const candidates = records.filter(
    (record) =>
      record.templateId === templateId &&
      record.authorId === authorId &&
      record.recordDate <= recordDate &&
      (purpose !== "lease" || (parcelId !== null && record.parcelId === parcelId)) &&
      (purpose !== "inspection" || record.assetId === assetId),
  )
  return candidates.sort(compareRecordRecency)[0]
}

/** An answer from another version of the template may no longer fit its field. */
function pickValidAnswers(fields: TemplateField[], values: FieldValues): FieldValues {
  const validFields = fields.filter((field) => !findAnswerError(field, values[field.key]))
  return pick(
    values,
    validFields.map((field) => field.key),
  )
}

/**
 * Returns the answers that a new report copies from the previous one. Yes-or-no answers and
 * conditional fields describe one event, such as an incident, so they are asked again. Access notes
 * would replace the parcel's current ones.
 */
export function getRepeatableAnswers(
  { fields, purpose }: TemplateContent,
  previous: FieldValues,
): FieldValues {
  const repeatableFields = fields.filter(
    ({ key, type, visibleWhen }) =>
      REPEATABLE_TYPES.includes(type) &&
      !visibleWhen &&
      !isPurposeField(purpose, key) &&
      key !== "accessNotes",
  )
  return pickValidAnswers(repeatableFields, previous)
}

/** Returns the answers that a correction starts with. It refers to the original's files, and is signed again. */
export function getCorrectionAnswers(
  { fields }: TemplateContent,
  original: FieldValues,
): FieldValues {
  return pickValidAnswers(
    fields.filter(({ type }) => type !== "signature"),
    original,
  )
}
