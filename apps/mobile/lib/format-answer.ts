import { findAnswerError } from "@acrewatt/domain/forms/answer-validation"
import { isLocationAnswer, isSignatureAnswer } from "@acrewatt/domain/forms/answers"
import type { FieldValue, FieldValues } from "@acrewatt/domain/forms/field-record"
import { hasOptions, isFileFieldType, type TemplateField } from "@acrewatt/domain/forms/template"
import { format, parseISO } from "date-fns"
import { getAnswerUnit, toDisplayNumber } from "./answer-units"
import { formatCount, formatNumber } from "./format-number"
import { formatCoordinates, type UnitSystem } from "./units"

const MAX_FRACTION_DIGITS = 10
const SUMMARY_ANSWER_COUNT = 3

/** Returns an answer as text for a screen or a report, with its unit. */
export function formatAnswer(
  field: TemplateField,
  value: FieldValue,
  unitSystem: UnitSystem = "metric",
): string {
  if (typeof value === "boolean") return value ? "Yes" : "No"
  if (typeof value === "number") {
    const text = formatNumber(toDisplayNumber(field, value, unitSystem), MAX_FRACTION_DIGITS)
    return `${text} ${getAnswerUnit(field, unitSystem) ?? ""}`.trim()
  }
  if (Array.isArray(value))
    return isFileFieldType(field.type) ? formatCount(value.length, field.type) : value.join(", ")
  if (isLocationAnswer(value)) return formatCoordinates(value)
  if (isSignatureAnswer(value)) return "Signed"
  const isDate = field.type === "date" && !findAnswerError(field, value)
  return isDate ? format(parseISO(value), "d MMM yyyy") : value
}

/** Returns the first text and choice answers. */
export function listSummaryAnswers(
  fields: readonly TemplateField[],
  values: FieldValues,
): { field: TemplateField; text: string }[] {
  return fields
    .filter(({ type }) => type === "text" || hasOptions(type))
    .flatMap((field) => {
      const value = values[field.key]
      return value === undefined ? [] : [{ field, text: formatAnswer(field, value) }]
    })
    .slice(0, SUMMARY_ANSWER_COUNT)
}

/** Returns the summary answers without their labels, for the single line of a list row. */
export function summarizeAnswers(fields: readonly TemplateField[], values: FieldValues): string {
  return listSummaryAnswers(fields, values)
    .map(({ text }) => text)
    .join(" · ")
}
