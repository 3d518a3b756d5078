import { BUILT_IN_TEMPLATES } from "@acrewatt/domain/forms/template-catalog"
import { keyBy } from "es-toolkit"
import fc from "fast-check"
import { expect, test } from "vitest"
import { findInputError, toDisplayNumber, toStoredNumber } from "./answer-units"
import { formatAnswer } from "./format-answer"

const NUMBER_FIELDS = BUILT_IN_TEMPLATES.flatMap(({ fields }) =>
  fields.filter(({ type }) => type === "number"),
)
const FIELDS = keyBy(NUMBER_FIELDS, ({ key }) => key)

test.each([
  ["roadWidthM", 6.5, "21.33 ft"],
  ["surveyedHa", 40, "98.84 ac"],
  ["surveyedHa", 0.001, "0.00247 ac"],
  ["temperatureC", 10, "50 °F"],
  ["hotSpotDeltaC", 10, "18 °F"],
  ["spillVolumeL", 20, "5.28 gal"],
  ["torqueNm", 100, "73.76 ft·lb"],
])("shows %s of %d to a US user as %s", (key, storedValue, expected) => {
  expect(formatAnswer(FIELDS[key], storedValue, "us")).toBe(expected)
})

test.each([
  ["roadWidthM", 42.05, "12.82 m"],
  ["roadWidthM", 42, "12.8 m"],
  ["surveyedHa", 100, "40.47 ha"],
  ["temperatureC", 70, "21.11 °C"],
])("shows %s of %d in US units to a metric user as %s", (key, typedValue, expected) => {
  const storedValue = toStoredNumber(FIELDS[key], typedValue, "us")

  expect(formatAnswer(FIELDS[key], storedValue, "metric")).toBe(expected)
})

test.each([
  ["metric", 3],
  ["us", 6],
])("shows a number as it was typed in %s units", (unitSystem, maxFractionDigits) => {
  const typedValues = fc
    .tuple(fc.integer({ min: -99_999_999, max: 99_999_999 }), fc.nat(maxFractionDigits))
    .map(([digits, fractionDigitCount]) => digits / 10 ** fractionDigitCount)

  fc.assert(
    fc.property(typedValues, (typedValue) => {
      for (const field of NUMBER_FIELDS) {
        const storedValue = toStoredNumber(field, typedValue, unitSystem)
        expect(toDisplayNumber(field, storedValue, unitSystem)).toBe(typedValue)
      }
    }),
    { seed: 1, examples: [[0], [12.05], [12.3456], [12.345_678_91]] },
  )
})

test("does not convert °C in an organisation's own field, which may be a difference", () => {
  expect(formatAnswer({ key: "rise", type: "number", unit: "°C" }, 10, "us")).toBe("10 °C")
})

test.each([
  ["roadWidthM", "Enter a number from 3.29 to 98.42 ft"],
  ["temperatureC", "Enter a number from -76 to 140 °F"],
  ["torqueNm", "Enter a number of at least 0 ft·lb"],
])("names the limits of %s in US units", (key, expected) => {
  expect(findInputError(FIELDS[key], -100, "us")).toBe(expected)
})

test.each([
  ["roadWidthM", 3.29],
  ["roadWidthM", 98.42],
  ["temperatureC", -76],
  ["temperatureC", 140],
  ["hotSpotDeltaC", 360],
])("accepts %s at its US limit of %d", (key, limit) => {
  const storedValue = toStoredNumber(FIELDS[key], limit, "us")

  expect(findInputError(FIELDS[key], storedValue, "us")).toBeUndefined()
})
