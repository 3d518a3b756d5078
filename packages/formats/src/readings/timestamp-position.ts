import type { Table } from "../tables/table"

/** Which end of its interval a timestamp marks. */
export type TimestampPosition = "start" | "end"

/** Matches `From`, `From date` and `Time from (UTC)`, but not `Energy from PV`. */
const START_PATTERN =
  /\b(start(ing|time|date)?|begin(ning|n)?|opening|^from|^von|(from|von)(?! \w))\b/i
const END_PATTERN = /\b(end(ing|time|date|e)?|closing|bis)\b/i

/** As in Windographer's "Time stamps indicate the end of the time step." */
const STATEMENT_PATTERN = /time ?stamps?\b(.*)\b(?:interval|period|step)/i

/** Reads a heading such as `PeriodEnd` or `Opening reading`. Null if it names neither end, or both. */
export function parsePosition(text: string): TimestampPosition | null {
  const words = text.replace(/([a-z])([A-Z])/g, "$1 $2").replaceAll("_", " ")
  const namesEnd = END_PATTERN.test(words)
  if (namesEnd === START_PATTERN.test(words)) return null
  return namesEnd ? "end" : "start"
}

/** Returns the position that the title and comment rows state. */
export function findStatedPosition({ preambleLines }: Table): TimestampPosition | null {
  // A Campbell Scientific logger writes a record, with the current time, when its interval ends.
  if (preambleLines[0]?.startsWith("TOA5")) return "end"
  return parsePosition(STATEMENT_PATTERN.exec(preambleLines.join("\n"))?.[1] ?? "")
}
