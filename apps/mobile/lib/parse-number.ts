import { formatNumber } from "./format-number"

type Separator = "." | ","

/** One separator before exactly three digits: `1,500` is 1500 or 1.5, depending on the locale. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/

const PATTERNS_BY_DECIMAL_SEPARATOR: Record<Separator, RegExp> = {
  ".": /^-?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/,
  ",": /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
}

function getDeviceDecimalSeparator(): Separator {
  return formatNumber(1.5, 1).includes(",") ? "," : "."
}

function normalizeText(text: string): string {
  return text.replace(/\s/g, "").replace("−", "-")
}

export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(normalizeText(text))
}

/**
 * Reads a typed number with either decimal separator. `localeSeparator` decides only where both
 * readings are possible. Returns null for empty `text`, and NaN if it is not a number.
 */
export function parseNumber(
  text: string,
  localeSeparator = getDeviceDecimalSeparator(),
): number | null {
  const normalized = normalizeText(text)
  if (normalized === "") return null
  const candidates: Separator[] = localeSeparator === "." ? [".", ","] : [",", "."]
  const separator = candidates.find((candidate) =>
    PATTERNS_BY_DECIMAL_SEPARATOR[candidate].test(normalized),
  )
  if (!separator) return Number.NaN
  return Number(normalized.replaceAll(separator === "." ? "," : ".", "").replace(",", "."))
}

/** Returns the text with which a number field starts. `parseNumber` reads it back as `value`. */
export function toNumberText(value: number | null | undefined): string {
  const text = value?.toLocaleString("en-US", { useGrouping: false, maximumSignificantDigits: 15 })
  return (text ?? "").replace(".", getDeviceDecimalSeparator())
}
