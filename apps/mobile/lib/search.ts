import { deburr } from "es-toolkit"

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]+/g

/** Returns `text` in the form that searches compare: lower case and without accents. */
export function normalizeSearchText(text: string): string {
  // `deburr` loops in JavaScript, so it is given only the characters outside ASCII.
  return text.toLowerCase().replace(NON_ASCII_PATTERN, deburr)
}

/** Returns a test of whether a normalized text holds every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean)
  return (normalizedText) => words.every((word) => normalizedText.includes(word))
}
