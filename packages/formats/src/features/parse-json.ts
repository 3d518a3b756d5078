import type { ReportProgress } from "../progress"

/** The nesting depth of a feature, counted in objects: the collection is at depth 1. */
const FEATURE_DEPTH = 2

/**
 * Gives the result of `JSON.parse(text)` in many short steps. Each object directly below the root,
 * such as a GeoJSON feature, is parsed by itself. Throws `SyntaxError` for invalid JSON.
 */
export async function parseJsonInSteps(
  text: string,
  onProgress?: ReportProgress,
): Promise<unknown> {
  const objects: unknown[] = []
  const outlineParts: string[] = []
  const tokenPattern = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/g
  let depth = 0
  let partStart = 0

  while (tokenPattern.test(text)) {
    const tokenEnd = tokenPattern.lastIndex
    const lastCharacter = text[tokenEnd - 1]
    if (lastCharacter === "{" && ++depth === FEATURE_DEPTH) {
      outlineParts.push(text.slice(partStart, tokenEnd - 1), `{"$index":${objects.length}}`)
      partStart = tokenEnd - 1
    } else if (lastCharacter === "}" && depth-- === FEATURE_DEPTH) {
      objects.push(JSON.parse(text.slice(partStart, tokenEnd)))
      partStart = tokenEnd
      await onProgress?.(tokenEnd / text.length)
    }
  }
  if (depth !== 0) throw new SyntaxError(`text ends at object depth ${depth}`)

  const outline = outlineParts.join("") + text.slice(partStart)
  return JSON.parse(outline, (_key, value: { $index?: number } | null) =>
    value?.$index === undefined ? value : objects[value.$index],
  )
}
