import type { FieldValue, FieldValues, RecordLocation, Signature } from "./field-record"
import { isFileFieldType, type TemplateField } from "./template"

export const MAX_FILES_PER_RECORD = 100

/** Answers in an open form, where a cleared field is null or empty. */
export type PartialAnswers = Record<string, FieldValue | null | undefined>

export function isAnswered(value: PartialAnswers[string]): value is FieldValue {
  if (typeof value === "string") return value.trim() !== ""
  return Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined
}

/** Returns the chosen options or media ids of an answer. */
export function toAnswerList(value: PartialAnswers[string]): string[] {
  return Array.isArray(value) ? value : []
}

export function isLocationAnswer(value: PartialAnswers[string]): value is RecordLocation {
  return typeof value === "object" && value !== null && "latitude" in value
}

export function isSignatureAnswer(value: PartialAnswers[string]): value is Signature {
  return typeof value === "object" && value !== null && "path" in value
}

/** A field that depends on a hidden field is hidden too, whatever answer that field still holds. */
export function listVisibleFields(
  fields: readonly TemplateField[],
  answers: PartialAnswers,
): TemplateField[] {
  const visibleKeys = new Set<string>()

  function isConditionMet({ key, value }: NonNullable<TemplateField["visibleWhen"]>): boolean {
    return visibleKeys.has(key) && [answers[key]].flat().includes(value)
  }

  for (const { key, visibleWhen } of fields) {
    if (!visibleWhen || isConditionMet(visibleWhen)) visibleKeys.add(key)
  }
  return fields.filter((field) => visibleKeys.has(field.key))
}

/** Returns what a record stores: the answers to the visible fields, with text trimmed. */
export function pickVisibleAnswers(
  fields: readonly TemplateField[],
  answers: PartialAnswers,
): FieldValues {
  const values: FieldValues = {}
  for (const { key } of listVisibleFields(fields, answers)) {
    const value = answers[key]
    if (isAnswered(value)) values[key] = typeof value === "string" ? value.trim() : value
  }
  return values
}

export function listMediaIds(fields: readonly TemplateField[], values: FieldValues): string[] {
  return fields.flatMap(({ key, type }) => (isFileFieldType(type) ? toAnswerList(values[key]) : []))
}
