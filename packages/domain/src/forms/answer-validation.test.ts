import { expect, test } from "vitest"
import { findAnswerError } from "./answer-validation"
import { FIELD_TYPES } from "./template"

const WIDTH_FIELD = { key: "width", type: "number", required: true, min: 1, max: 30, unit: "m" }

test.each(FIELD_TYPES)("refuses a missing answer to a required %s field", (type) => {
  expect(findAnswerError({ type, required: true }, undefined)).toEqual(expect.any(String))
})

test("accepts a missing answer to an optional field", () => {
  expect(findAnswerError({ ...WIDTH_FIELD, required: false }, undefined)).toBeUndefined()
})

test.each([1, 30])("accepts %d, which is on a limit", (width) => {
  expect(findAnswerError(WIDTH_FIELD, width)).toBeUndefined()
})

test.each([0.99, 30.01, Number.NaN, Infinity])("names the range when it refuses %d", (width) => {
  expect(findAnswerError(WIDTH_FIELD, width)).toBe("Enter a number from 1 to 30 m")
})

test("accepts No as the answer to a required yes-or-no field", () => {
  expect(findAnswerError({ type: "boolean", required: true }, false)).toBeUndefined()
})

test("refuses a choice that the field does not offer", () => {
  expect(findAnswerError({ type: "choice", options: ["Firm", "Soft"] }, "Wet")).toBe("Choose one")
})

test("refuses a date that does not exist", () => {
  expect(findAnswerError({ type: "date" }, "2027-02-30")).toBe("Choose a date")
})

test("names the limit when a text is too long", () => {
  expect(findAnswerError({ type: "text", max: 200 }, "x".repeat(201))).toBe(
    "Use at most 200 characters",
  )
})
