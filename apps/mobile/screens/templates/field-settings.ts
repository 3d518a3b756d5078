import {
  type FieldType,
  hasOptions,
  SHORT_TEXT_LENGTH,
  type TemplateField,
} from "@acrewatt/domain/forms/template"
import { compact } from "es-toolkit"
import { getAnswerUnit } from "@/lib/answer-units"
import { parseNumber, toNumberText } from "@/lib/parse-number"

/** The values of the field editor. Each has the name of the `TemplateField` property that it sets. */
export interface FieldSettings {
  key: string
  label: string
  type: FieldType
  required: boolean
  hint: string
  isMultiline: boolean
  /** One option per line. */
  options: string
  min: string
  max: string
  unit: string
  visibleWhen: TemplateField["visibleWhen"] | null
}

export function toFieldSettings(field: TemplateField): FieldSettings {
  const {
    key,
    label,
    type,
    required,
    hint = "",
    options = [],
    min,
    max,
    unit = "",
    visibleWhen = null,
  } = field
  return {
    key,
    label,
    type,
    required,
    hint,
    isMultiline: type === "text" && max === undefined,
    options: options.join("\n"),
    min: toNumberText(min),
    max: type === "number" ? toNumberText(max) : "",
    unit,
    visibleWhen,
  }
}

/** Leaves out the settings that are empty or do not apply to the chosen type. */
export function toTemplateField(settings: FieldSettings): TemplateField {
  const { key, type, required } = settings
  const field: TemplateField = { key, label: settings.label.trim(), type, required }
  if (settings.hint.trim()) field.hint = settings.hint.trim()
  if (settings.visibleWhen) field.visibleWhen = settings.visibleWhen
  if (hasOptions(type))
    field.options = compact(settings.options.split("\n").map((line) => line.trim()))
  if (type === "text" && !settings.isMultiline) field.max = SHORT_TEXT_LENGTH
  if (type === "number") {
    const [min, max] = [parseNumber(settings.min), parseNumber(settings.max)]
    if (min !== null) field.min = min
    if (max !== null) field.max = max
    if (settings.unit.trim()) field.unit = settings.unit.trim()
  }
  return field
}

export function describeUnitConversion(settings: FieldSettings): string {
  const field = toTemplateField(settings)
  if (!field.unit) return ""
  const usUnit = getAnswerUnit(field, "us")
  return usUnit === field.unit
    ? "Everyone sees the same unit."
    : `Members who use US units enter and read this in ${usUnit}.`
}
