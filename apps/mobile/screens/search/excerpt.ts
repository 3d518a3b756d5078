import { compact, maxBy } from "es-toolkit"
import { normalizeSearchText } from "@/lib/search"

const LEADING_WORD_COUNT = 2
const MAX_WORD_COUNT = 12

/**
 * Returns the words around the first match, from the one of `texts` that holds the most words of
 * `query`. Returns undefined if none holds any.
 */
export function findExcerpt(texts: readonly string[], query: string): string | undefined {
  const queryWords = compact(normalizeSearchText(query).split(/\s+/))

  function countMatches(text: string): number {
    const normalizedText = normalizeSearchText(text)
    return queryWords.filter((word) => normalizedText.includes(word)).length
  }

  const words = compact((maxBy(texts, countMatches) ?? "").split(/\s+/))
  const matchIndex = words.findIndex((word) => countMatches(word) > 0)
  if (matchIndex === -1) return undefined

  const startIndex = Math.max(matchIndex - LEADING_WORD_COUNT, 0)
  const endIndex = startIndex + MAX_WORD_COUNT
  const excerpt = words.slice(startIndex, endIndex).join(" ")
  return `${startIndex > 0 ? "…" : ""}${excerpt}${endIndex < words.length ? "…" : ""}`
}
