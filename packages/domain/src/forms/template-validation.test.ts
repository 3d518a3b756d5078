import { expect, test } from "vitest"
import { BUILT_IN_TEMPLATES } from "./template-catalog"
import { findTemplateProblem } from "./template-validation"

const SOIL = {
  key: "soil",
  label: "Soil",
  type: "choice",
  required: true,
  options: ["Clay", "Sand"],
}
const DEPTH = { key: "depth", label: "Depth", type: "number", required: false }
const CONTENT = { name: "Pile log", discipline: "civil", purpose: "general", fields: [SOIL, DEPTH] }

test.each(BUILT_IN_TEMPLATES)(
  "accepts a clone of $name",
  ({ name, discipline, purpose, fields }) => {
    expect(findTemplateProblem({ name, discipline, purpose, fields })).toBeNull()
  },
)

test.each([
  ["", "Enter a name"],
  ["x".repeat(81), "Use at most 80 characters"],
])("refuses the name %j", (name, message) => {
  expect(findTemplateProblem({ ...CONTENT, name })).toEqual({ property: "name", message })
})

// oxfmt-ignore
test.each([
  ["no fields", [], "Add at least one field"],
  ["101 fields", Array(101).fill(DEPTH), "at most 100 fields"],
  ["an empty label", [{ ...DEPTH, label: "" }], "Field 1: Enter a label"],
  ["an unknown type", [{ ...DEPTH, type: "barcode" }], '"type" must be one of'],
  ["a repeated key", [SOIL, { ...DEPTH, key: "soil" }], "Field 2: Another field has the same key"],
  ["a repeated label", [SOIL, { ...DEPTH, label: "soil" }], "Another field has the same label"],
  ["a key that every object inherits", [{ ...DEPTH, key: "constructor" }], '"key" contains an invalid value'],
  ["a choice with one option", [{ ...SOIL, options: ["Clay"] }], "List 2 to 50 options"],
  ["a repeated option", [{ ...SOIL, options: ["Clay", "Clay"] }], "List each option only once"],
  ["a maximum below the minimum", [{ ...DEPTH, min: 5, max: 4 }], "The maximum must not be below the minimum"],
  ["a limit that is not a number", [{ ...DEPTH, min: Number.NaN }], "Enter a number"],
  ["a condition on a later field", [{ ...DEPTH, visibleWhen: { key: "soil", value: "Clay" } }, SOIL], "does not come before it"],
  ["a condition on a removed option", [SOIL, { ...DEPTH, visibleWhen: { key: "soil", value: "Peat" } }], "“Soil” does not offer"],
  ["asset health outside an inspection", [{ ...SOIL, key: "condition" }], "Only an inspection"],
])("refuses %s with the reason", (_title, fields, reason) => {
  expect(findTemplateProblem({ ...CONTENT, fields })?.message).toContain(reason)
})

test.each([
  ["lease", "Lease status"],
  ["issue", "Title"],
  ["inspection", "Condition"],
])("refuses the purpose %s without its %s field", (purpose, label) => {
  expect(findTemplateProblem({ ...CONTENT, purpose })?.message).toContain(`“${label}”`)
})
