import { groupBy } from "es-toolkit"
import type { ProjectChild } from "../sync/synced-document"
import type { DailyAggregates } from "./daily-aggregate"
import type { Metric } from "./metric"
import { packReadings, type Reading, type ReadingRun, unpackReadings } from "./reading"
import { getZoneClock } from "./zone-clock"

/**
 * The readings of one asset and metric in one period of the project's time zone. A month block holds
 * every reading. A year block holds the daily aggregates, which is all that most charts need.
 */
export interface ReadingBlock extends ProjectChild {
  assetId: string
  metric: Metric
  /** `YYYY-MM` or `YYYY`. */
  period: string
  /** JSON: `ReadingRun[]` for a month, `DailyAggregates` for a year. */
  values: string
}

type BlockKey = Pick<ReadingBlock, "assetId" | "metric" | "period">

/** Leaves room for the other fields within Firestore's limit of 1 MiB a document. */
export const MAX_BLOCK_VALUES_LENGTH = 900_000

export function getBlockId({ assetId, metric, period }: BlockKey): string {
  return `${assetId}_${metric}_${period}`
}

/** Returns the readings of each month block, by its `period`. */
export function groupByMonth(readings: Reading[], timeZone: string): Record<string, Reading[]> {
  const { getDate } = getZoneClock(timeZone)
  return groupBy(readings, ({ at }) => getDate(at).slice(0, 7))
}

export function encodeMonthValues(readings: Reading[]): string {
  return JSON.stringify(packReadings(readings))
}

export function decodeMonthValues(values = "[]"): Reading[] {
  return unpackReadings(JSON.parse(values) as ReadingRun[])
}

/** Dates are sorted, so that equal aggregates give equal text. */
export function encodeYearValues(aggregates: DailyAggregates): string {
  return JSON.stringify(aggregates, Object.keys(aggregates).sort())
}

export function decodeYearValues(values = "{}"): DailyAggregates {
  return JSON.parse(values) as DailyAggregates
}
