import { isEqual } from "es-toolkit"
import Joi from "joi"
import { MAX_TEXT_LENGTH } from "./answer-validation"
import { CONDITION_FIELD } from "./built-in/inspection-templates"
import { PURPOSE_FIELDS } from "./purpose-fields"
import {
  DISCIPLINES,
  FIELD_TYPES,
  hasOptions,
  listOptionValues,
  TEMPLATE_PURPOSES,
  type TemplateContent,
  type TemplateField,
} from "./template"

const MAX_TEMPLATE_NAME_LENGTH = 80
const MAX_FIELD_COUNT = 100
const MAX_OPTION_COUNT = 50

/** Answers are stored in plain objects by key. */
const RESERVED_KEYS = [...Object.getOwnPropertyNames(Object.prototype), "prototype"]

function buildTextSchema(maxLength: number, emptyMessage: string): Joi.StringSchema {
  return Joi.string()
    .trim()
    .max(maxLength)
    .messages({ "string.max": `Use at most ${maxLength} characters`, "*": emptyMessage })
}

const optionsSchema = Joi.array()
  .items(buildTextSchema(80, "An option cannot be empty"))
  .min(2)
  .max(MAX_OPTION_COUNT)
  .unique()
  .messages({
    "array.unique": "List each option only once",
    "*": `List 2 to ${MAX_OPTION_COUNT} options`,
  })

const limitSchema = Joi.number().messages({
  "number.min": "The maximum must not be below the minimum",
  "*": "Enter a number",
})

const commonFieldSchema = Joi.object({
  key: Joi.string()
    .pattern(/^[a-z][A-Za-z0-9]{0,39}$/)
    .invalid(...RESERVED_KEYS)
    .required(),
  label: buildTextSchema(120, "Enter a label").required(),
  type: Joi.valid(...FIELD_TYPES).required(),
  required: Joi.boolean().required(),
  hint: buildTextSchema(200, "Enter a hint or remove it"),
  visibleWhen: Joi.object({ key: Joi.string().required(), value: Joi.any().required() }),
})

function getFieldSchema({ type, min }: TemplateField): Joi.ObjectSchema {
  if (hasOptions(type)) return commonFieldSchema.keys({ options: optionsSchema.required() })
  if (type === "text")
    return commonFieldSchema.keys({ max: Joi.number().integer().min(1).max(MAX_TEXT_LENGTH) })
  if (type !== "number") return commonFieldSchema
  return commonFieldSchema.keys({
    min: limitSchema,
    max: min === undefined ? limitSchema : limitSchema.min(Joi.ref("min")),
    unit: buildTextSchema(12, "Enter a unit or remove it"),
  })
}

/** Checks everything but the content of each field. */
const contentSchema = Joi.object({
  name: buildTextSchema(MAX_TEMPLATE_NAME_LENGTH, "Enter a name").required(),
  discipline: Joi.valid(...DISCIPLINES).required(),
  purpose: Joi.valid(...TEMPLATE_PURPOSES).required(),
  fields: Joi.array()
    .items(Joi.object())
    .min(1)
    .max(MAX_FIELD_COUNT)
    .required()
    .messages({
      "array.max": `A template can have at most ${MAX_FIELD_COUNT} fields`,
      "array.min": "Add at least one field",
    }),
})

interface DefinitionProblem<Definition> {
  property: keyof Definition
  /** For users. */
  message: string
}

function findSchemaProblem<Definition>(
  schema: Joi.ObjectSchema,
  definition: Definition,
): DefinitionProblem<Definition> | null {
  const [detail] = schema.validate(definition, { convert: false }).error?.details ?? []
  return detail ? { property: detail.path[0] as keyof Definition, message: detail.message } : null
}

export function findFieldProblem(
  field: TemplateField,
  earlierFields: TemplateField[],
): DefinitionProblem<TemplateField> | null {
  const schemaProblem = findSchemaProblem(getFieldSchema(field), field)
  if (schemaProblem) return schemaProblem
  if (earlierFields.some(({ key }) => key === field.key)) {
    return { property: "key", message: "Another field has the same key" }
  }
  if (earlierFields.some(({ label }) => label.toLowerCase() === field.label.toLowerCase())) {
    return { property: "label", message: "Another field has the same label" }
  }

  const { visibleWhen } = field
  if (!visibleWhen) return null
  const source = earlierFields.find(({ key }) => key === visibleWhen.key)
  if (!source)
    return {
      property: "visibleWhen",
      message: "It depends on a field that does not come before it",
    }
  if (listOptionValues(source).includes(visibleWhen.value)) return null
  return {
    property: "visibleWhen",
    message: `It depends on an answer that “${source.label}” does not offer`,
  }
}

function findPurposeProblem({ purpose, fields }: TemplateContent): string | null {
  if (purpose !== "inspection" && fields.some(({ key }) => key === CONDITION_FIELD.key)) {
    return "Only an inspection can have the field that sets asset health"
  }
  for (const expectedField of PURPOSE_FIELDS[purpose]) {
    const field = fields.find(({ key }) => key === expectedField.key)
    const isUnchanged =
      field?.type === expectedField.type &&
      isEqual(field.options, expectedField.options) &&
      (field.required || !expectedField.required) &&
      !field.visibleWhen
    if (!isUnchanged)
      return `This template needs its “${expectedField.label}” field unchanged and always shown`
  }
  return null
}

/** Returns the first reason why `content` cannot be published. */
export function findTemplateProblem(
  content: TemplateContent,
): DefinitionProblem<TemplateContent> | null {
  const contentProblem = findSchemaProblem(contentSchema, content)
  if (contentProblem) return contentProblem
  for (const [index, field] of content.fields.entries()) {
    const problem = findFieldProblem(field, content.fields.slice(0, index))
    if (problem) return { property: "fields", message: `Field ${index + 1}: ${problem.message}` }
  }
  const message = findPurposeProblem(content)
  return message ? { property: "fields", message } : null
}
