import { expect, test } from "vitest"
import { DISCIPLINES, FIELD_TYPES } from "./template"
import { BUILT_IN_TEMPLATES, findTemplate, listActiveTemplates } from "./template-catalog"

const VERSION_1 = { templateId: "pile-log", version: 1, name: "Pile log", isArchived: false }
const VERSION_2 = { ...VERSION_1, version: 2 }

function listOwnTemplates(versions) {
  return listActiveTemplates(versions).filter(({ templateId }) => templateId === "pile-log")
}

test("has a built-in template for every discipline", () => {
  expect(new Set(BUILT_IN_TEMPLATES.map((template) => template.discipline))).toEqual(
    new Set(DISCIPLINES),
  )
})

test("uses every field type in the site survey", () => {
  const { fields } = findTemplate([], { templateId: "site-survey", templateVersion: 1 })

  expect(new Set(fields.map((field) => field.type))).toEqual(new Set(FIELD_TYPES))
})

test("offers only the latest version for a new record", () => {
  expect(listOwnTemplates([VERSION_1, VERSION_2])).toEqual([VERSION_2])
})

test("offers no version of an archived template", () => {
  expect(listOwnTemplates([VERSION_1, { ...VERSION_2, isArchived: true }])).toEqual([])
})

test("finds the earlier version that a record was filled in with", () => {
  expect(findTemplate([VERSION_2, VERSION_1], { templateId: "pile-log", templateVersion: 1 })).toBe(
    VERSION_1,
  )
})
