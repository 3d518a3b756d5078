import { expect, test } from "vitest"
import { listVisibleFields, pickVisibleAnswers } from "./answers"

const FIELDS = [
  { key: "hasDamage", type: "boolean" },
  { key: "parts", type: "multi_choice", visibleWhen: { key: "hasDamage", value: true } },
  { key: "crackLength", type: "number", visibleWhen: { key: "parts", value: "Blade" } },
  { key: "notes", type: "text" },
]

function listVisibleKeys(answers) {
  return listVisibleFields(FIELDS, answers).map((field) => field.key)
}

test("hides a field until its condition is met", () => {
  expect(listVisibleKeys({})).toEqual(["hasDamage", "notes"])
})

test("shows a field when a multiple choice includes its value", () => {
  expect(listVisibleKeys({ hasDamage: true, parts: ["Tower", "Blade"] })).toContain("crackLength")
})

test("hides a field that depends on a hidden field", () => {
  expect(listVisibleKeys({ hasDamage: false, parts: ["Blade"] })).not.toContain("crackLength")
})

test("drops the answers to hidden fields", () => {
  const answers = { hasDamage: false, parts: ["Blade"], crackLength: 4 }

  expect(pickVisibleAnswers(FIELDS, answers)).toStrictEqual({ hasDamage: false })
})

test("drops blank text and empty lists", () => {
  const answers = { hasDamage: true, parts: [], notes: " \n" }

  expect(pickVisibleAnswers(FIELDS, answers)).toStrictEqual({ hasDamage: true })
})

test("keeps an answer of zero", () => {
  const answers = { hasDamage: true, parts: ["Blade"], crackLength: 0 }

  expect(pickVisibleAnswers(FIELDS, answers)).toStrictEqual(answers)
})
