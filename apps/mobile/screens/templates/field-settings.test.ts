import { BUILT_IN_TEMPLATES } from "@acrewatt/domain/forms/template-catalog"
import { expect, test } from "vitest"
import { toFieldSettings, toTemplateField } from "./field-settings"

const FIELD = { key: "depth", label: "Depth", required: false }

test("saves every built-in field unchanged", () => {
  const fields = BUILT_IN_TEMPLATES.flatMap((template) => template.fields)

  expect(fields.map(toFieldSettings).map(toTemplateField)).toStrictEqual(fields)
})

test("drops the limits and unit of a number that becomes a date", () => {
  const settings = toFieldSettings({ ...FIELD, type: "number", min: 0, max: 9, unit: "m" })

  expect(toTemplateField({ ...settings, type: "date" })).toStrictEqual({ ...FIELD, type: "date" })
})

test("reads pasted options without blank lines and extra whitespace", () => {
  const settings = {
    ...toFieldSettings({ ...FIELD, type: "choice" }),
    options: " Clay\r\n\r\nSand \n",
  }

  expect(toTemplateField(settings).options).toEqual(["Clay", "Sand"])
})
