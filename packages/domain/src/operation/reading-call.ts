import { millisecondsInDay } from "date-fns/constants"
import type { Metric } from "./metric"
import type { ReadingRun } from "./reading"

export const MAX_READINGS_PER_CALL = 60_000
export const MAX_CALL_SPAN_MS = 367 * millisecondsInDay

/** An earlier time comes from a logger whose clock was never set. */
export const MIN_READING_TIME = Date.UTC(1990, 0)

export interface ImportReadingsInput {
  assetId: string
  metric: Metric
  /** In time order, with no overlap. */
  runs: ReadingRun[]
}
