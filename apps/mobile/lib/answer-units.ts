// A record stores a number in the unit of its template. A user enters and reads it in a display unit.
import { describeNumberRange, findAnswerError } from "@acrewatt/domain/forms/answer-validation"
import type { FieldValue } from "@acrewatt/domain/forms/field-record"
import type { TemplateField } from "@acrewatt/domain/forms/template"
import { round } from "es-toolkit"
import { HECTARES_PER_ACRE, METRES_PER_FOOT, METRES_PER_MILE, type UnitSystem } from "./units"

/** A value in this unit is stored as `(value - offset) * factor`. */
interface UsUnit {
  symbol: string
  factor: number
  offset?: number
}

/** By template unit. */
const US_UNITS = new Map<string | undefined, UsUnit>([
  ["mm", { symbol: "in", factor: 25.4 }],
  ["cm", { symbol: "in", factor: 2.54 }],
  ["m", { symbol: "ft", factor: METRES_PER_FOOT }],
  ["km", { symbol: "mi", factor: METRES_PER_MILE / 1000 }],
  ["m²", { symbol: "ft²", factor: METRES_PER_FOOT ** 2 }],
  ["ha", { symbol: "ac", factor: HECTARES_PER_ACRE }],
  ["m/s", { symbol: "mph", factor: METRES_PER_MILE / 3600 }],
  ["km/h", { symbol: "mph", factor: METRES_PER_MILE / 1000 }],
  ["L", { symbol: "gal", factor: 3.785411784 }],
  ["N·m", { symbol: "ft·lb", factor: 1.3558179483314 }],
])

/** By built-in field key, because "°C" alone can be a temperature or a temperature difference. */
const FAHRENHEIT_UNITS = new Map<string, UsUnit>([
  ["temperatureC", { symbol: "°F", factor: 5 / 9, offset: 32 }],
  ["hotSpotDeltaC", { symbol: "°F", factor: 5 / 9 }],
])

/** A number with this many more fraction digits than in the other unit system is a conversion. */
const CONVERSION_FRACTION_DIGITS = 2
const ROUNDED_FRACTION_DIGITS = 2

function findUsUnit({ key, unit }: TemplateField): UsUnit | undefined {
  return unit === "°C" ? FAHRENHEIT_UNITS.get(key) : US_UNITS.get(unit)
}

/** Adding 0 turns -0 into 0. */
function removeFloatError(value: number): number {
  return Number(Number(value.toPrecision(13)).toFixed(10)) + 0
}

function toUsValue(storedValue: number, { factor, offset = 0 }: UsUnit): number {
  return removeFloatError(storedValue / factor + offset)
}

/** Formats no string, because search indexing calls it for each number. */
function hasAtMostThreeFractionDigits(value: number): boolean {
  return Math.round(value * 1000) / 1000 === value
}

function countFractionDigits(value: number): number {
  return String(value).split(".")[1]?.length ?? 0
}

export function getAnswerUnit(field: TemplateField, unitSystem: UnitSystem): string | undefined {
  return unitSystem === "us" ? (findUsUnit(field)?.symbol ?? field.unit) : field.unit
}

export function toStoredNumber(
  field: TemplateField,
  displayValue: number,
  unitSystem: UnitSystem,
): number {
  const usUnit = findUsUnit(field)
  if (unitSystem !== "us" || !usUnit) return displayValue
  const { factor, offset = 0 } = usUnit
  return Number(((displayValue - offset) * factor).toPrecision(15))
}

/** The inverse of `toStoredNumber`, without rounding. */
export function fromStoredNumber(
  field: TemplateField,
  storedValue: number,
  unitSystem: UnitSystem,
): number {
  const usUnit = unitSystem === "us" && findUsUnit(field)
  return usUnit ? storedValue / usUnit.factor + (usUnit.offset ?? 0) : storedValue
}

/**
 * Returns the number as it was typed, or rounds a long one that was typed in the other unit system.
 * A record does not name the system: it is the one in which the number has fewer fraction digits.
 */
export function toDisplayNumber(
  field: TemplateField,
  storedValue: number,
  unitSystem: UnitSystem,
): number {
  const usUnit = findUsUnit(field)
  if (!usUnit) return storedValue
  const value = unitSystem === "us" ? toUsValue(storedValue, usUnit) : storedValue
  if (hasAtMostThreeFractionDigits(value)) return value
  const otherValue = unitSystem === "us" ? storedValue : toUsValue(storedValue, usUnit)
  const extraDigitCount = countFractionDigits(value) - countFractionDigits(otherValue)
  if (extraDigitCount < CONVERSION_FRACTION_DIGITS) return value
  return Math.abs(value) < 1 ? Number(value.toPrecision(3)) : round(value, ROUNDED_FRACTION_DIGITS)
}

/** As `findAnswerError` for a stored `value`, but names the limits of a number in its display unit. */
export function findInputError(
  field: TemplateField,
  value: FieldValue | undefined,
  unitSystem: UnitSystem,
): string | undefined {
  const message = findAnswerError(field, value)
  const usUnit = unitSystem === "us" && findUsUnit(field)
  if (!message || !usUnit || value === undefined) return message

  const scale = 10 ** ROUNDED_FRACTION_DIGITS
  const scaleLimit = (limit: number): number => removeFloatError(toUsValue(limit, usUnit) * scale)
  // Limits are rounded inwards, so that each number in the message is accepted.
  return describeNumberRange({
    min: field.min === undefined ? undefined : Math.ceil(scaleLimit(field.min)) / scale,
    max: field.max === undefined ? undefined : Math.floor(scaleLimit(field.max)) / scale,
    unit: usUnit.symbol,
  })
}
