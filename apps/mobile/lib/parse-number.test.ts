import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { isAmbiguousNumber, parseNumber, toNumberText } from "./parse-number"

describe.each([".", ","] as const)("with the locale separator %s", (separator) => {
  test.each([
    ["1,5", 1.5],
    ["1.5", 1.5],
    ["-0,5", -0.5],
    ["−0.5", -0.5],
    ["12.05", 12.05],
    ["0,125", 0.125],
    [",5", 0.5],
    ["12,", 12],
    ["1,234.5", 1234.5],
    ["1.234,5", 1234.5],
    ["1 234", 1234],
    ["1,234,567", 1_234_567],
  ])("reads %s as %d", (text, expected) => {
    expect(parseNumber(text, separator)).toBe(expected)
  })

  test("reads empty text as null", () => {
    expect(parseNumber(" ", separator)).toBeNull()
  })

  test.each(["-", ".", "1.2.3", "1e5", "0x10", "12 m", "1-2"])("reads %s as NaN", (text) => {
    expect(parseNumber(text, separator)).toBeNaN()
  })
})

test("reads 1,500 as 1500 where the decimal separator is a point", () => {
  expect(parseNumber("1,500", ".")).toBe(1500)
})

test("reads 1,500 as 1.5 where the decimal separator is a comma", () => {
  expect(parseNumber("1,500", ",")).toBe(1.5)
})

test("calls a text ambiguous exactly when the locale changes its value", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{0,3}[.,]\d{1,4}$/), (text) => {
      expect(isAmbiguousNumber(text)).toBe(parseNumber(text, ".") !== parseNumber(text, ","))
    }),
    { seed: 1 },
  )
})

test("reads back the text that a field starts with", () => {
  expect(parseNumber(toNumberText(1.125))).toBe(1.125)
})
