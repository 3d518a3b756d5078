import { deburr } from "es-toolkit"

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g
/** After decomposition, this range holds letters such as ß, ø and ł. */
const LATIN_LETTER_PATTERN = /[\u00DF-\u017F]/g

/** Returns `text` in the form that searches compare: lower case and without accents. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase()
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText
  // `deburr` loops in JavaScript, so it is given only the letters that do not decompose.
  return lowerCaseText
    .normalize("NFD")
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(LATIN_LETTER_PATTERN, deburr)
}

/** Returns a test of whether a normalized text holds every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean)
  // A loop, because a callback would be allocated for each of thousands of texts.
  return function matchesQuery(normalizedText) {
    for (const word of words) if (!normalizedText.includes(word)) return false
    return true
  }
}
