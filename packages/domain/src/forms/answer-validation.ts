import Joi from "joi"
import { calendarDateSchema } from "../calendar-date-schema"
import type { FieldValue } from "./field-record"
import type { FieldType, TemplateField } from "./template"

export const MAX_TEXT_LENGTH = 10_000

const REQUIRED_MESSAGES: Record<FieldType, string> = {
  text: "Enter an answer",
  number: "Enter a number",
  choice: "Choose one",
  multi_choice: "Choose at least one",
  boolean: "Choose yes or no",
  date: "Choose a date",
  photo: "Add at least 1 photo",
  video: "Add at least 1 video",
  document: "Add at least 1 document",
  location: "Use your position or drop a pin",
  signature: "Add a signature",
}

type NumberRange = Pick<TemplateField, "min" | "max" | "unit">

export function describeNumberRange({ min, max, unit }: NumberRange): string {
  const suffix = unit ? ` ${unit}` : ""
  if (min !== undefined && max !== undefined) return `Enter a number from ${min} to ${max}${suffix}`
  if (min !== undefined) return `Enter a number of at least ${min}${suffix}`
  if (max !== undefined) return `Enter a number of at most ${max}${suffix}`
  return REQUIRED_MESSAGES.number
}

/** Returns the schema of a present answer to `field`, and the message for one that breaks it. */
function getAnswerRule(field: TemplateField): { schema: Joi.Schema; message?: string } {
  const { type, options = [], min, max } = field
  switch (type) {
    case "text": {
      const maxLength = max ?? MAX_TEXT_LENGTH
      return { schema: Joi.string().max(maxLength), message: `Use at most ${maxLength} characters` }
    }
    case "number": {
      const schema = Joi.number()
        .min(min ?? Number.MIN_SAFE_INTEGER)
        .max(max ?? Number.MAX_SAFE_INTEGER)
      return { schema, message: describeNumberRange(field) }
    }
    case "choice":
      return { schema: Joi.valid(...options) }
    case "multi_choice":
      return { schema: Joi.array().items(Joi.valid(...options)) }
    case "boolean":
      return { schema: Joi.boolean() }
    case "date":
      return { schema: calendarDateSchema }
    case "photo":
    case "video":
    case "document":
      return { schema: Joi.array().items(Joi.string()).min(1) }
    case "location":
    case "signature":
      return { schema: Joi.object() }
  }
}

/** Returns the message to show under `field`, or undefined if `value` is acceptable. */
export function findAnswerError(
  field: TemplateField,
  value: FieldValue | undefined,
): string | undefined {
  if (value === undefined) return field.required ? REQUIRED_MESSAGES[field.type] : undefined
  const { schema, message = REQUIRED_MESSAGES[field.type] } = getAnswerRule(field)
  return schema.validate(value, { convert: false }).error ? message : undefined
}
