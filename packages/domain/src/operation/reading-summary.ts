import { isEmptyObject, omit, omitBy, pick } from "es-toolkit"
import type { CalendarDate } from "../calendar-date"
import type { Asset } from "./asset"
import { type DailyAggregates, replacePeriod } from "./daily-aggregate"
import { getDailyEnergy } from "./energy"
import { type Metric, METRICS } from "./metric"
import { decodeYearValues, encodeYearValues } from "./reading-block"

export const RECENT_DAY_COUNT = 30

/** The metrics that energy is computed from. */
export const OUTPUT_METRICS: readonly Metric[] = ["energy", "power"]

/** What the server keeps on an asset about its readings. It syncs with the asset. */
export interface ReadingSummary {
  /** The last date with a reading, by metric and then by year. Only those with readings are present. */
  lastDates: Partial<Record<Metric, Record<string, CalendarDate>>>
  /** The last `RECENT_DAY_COUNT` days of each output metric, encoded like a year block. */
  recentValues: Partial<Record<Metric, string>>
  /** Increases with each change. A cached block of an earlier revision may be stale. */
  revision: number
}

export const EMPTY_READING_SUMMARY: ReadingSummary = {
  lastDates: {},
  recentValues: {},
  revision: 0,
}

type SummarizedAsset = Pick<Asset, "readingSummary">

/** Returns `summary` after the daily aggregates of one metric and year have become `aggregates`. */
export function updateReadingSummary(
  summary: ReadingSummary,
  { metric, year, aggregates }: { metric: Metric; year: string; aggregates: DailyAggregates },
): ReadingSummary {
  const lastDate = Object.keys(aggregates).sort().at(-1)
  const otherYears = omit(summary.lastDates[metric] ?? {}, [year])
  const metricLastDates = lastDate ? { ...otherYears, [year]: lastDate } : otherYears

  const mergedDays = replacePeriod(decodeYearValues(summary.recentValues[metric]), year, aggregates)
  const recentDays = pick(mergedDays, Object.keys(mergedDays).sort().slice(-RECENT_DAY_COUNT))

  return {
    lastDates: omitBy({ ...summary.lastDates, [metric]: metricLastDates }, isEmptyObject),
    recentValues: pick(
      { ...summary.recentValues, [metric]: encodeYearValues(recentDays) },
      OUTPUT_METRICS,
    ),
    revision: summary.revision + 1,
  }
}

/** Returns the last date with a reading in each year and metric that has any, in ascending order. */
export function listLastReadingDates(
  assets: readonly SummarizedAsset[],
  metrics: readonly Metric[] = METRICS,
): CalendarDate[] {
  return assets
    .flatMap(({ readingSummary }) =>
      metrics.flatMap((metric) => Object.values(readingSummary?.lastDates[metric] ?? {})),
    )
    .sort()
}

export function getLastReadingDate(
  assets: readonly SummarizedAsset[],
  metrics?: readonly Metric[],
): CalendarDate | undefined {
  return listLastReadingDates(assets, metrics).at(-1)
}

export function getRecentDailyEnergy({ readingSummary }: SummarizedAsset): DailyAggregates {
  const { energy, power } = readingSummary?.recentValues ?? {}
  return getDailyEnergy(decodeYearValues(energy), decodeYearValues(power))
}
