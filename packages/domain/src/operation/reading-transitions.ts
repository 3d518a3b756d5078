import { millisecondsInDay, millisecondsInHour } from "date-fns/constants"
import { sumBy } from "es-toolkit"
import Joi from "joi"
import { calendarDateSchema } from "../calendar-date-schema"
import { buildUpdate } from "../sync/document-write"
import { idSchema } from "../sync/id-schema"
import type { Transition, TransitionContext } from "../sync/transition"
import { UserFacingError } from "../user-facing-error"
import { type Asset, ASSETS_CLOSED_MESSAGE, isAssetPhase } from "./asset"
import { buildBlockWrites, listBlockQueries } from "./block-changes"
import { type DateRange, listMonths } from "./date-range"
import { isPossibleValue, type Metric, METRIC_DEFINITIONS, METRICS } from "./metric"
import { mergeReadings, type ReadingRun, unpackReadings } from "./reading"
import { groupByMonth } from "./reading-block"
import {
  type ImportReadingsInput,
  MAX_CALL_SPAN_MS,
  MAX_READINGS_PER_CALL,
  MIN_READING_TIME,
} from "./reading-call"
import { getZoneClock } from "./zone-clock"

interface DeleteReadingsInput extends DateRange {
  assetId: string
  metric: Metric
}

function getRunEndTime([startAt, durationMs, values]: ReadingRun): number {
  return startAt + Math.max(1, durationMs * values.length)
}

/**
 * Validated without joi, because a schema for each of 60,000 values would take seconds on a phone.
 */
function isValidRun(run: unknown, metric: Metric): run is ReadingRun {
  if (!Array.isArray(run) || run.length !== 3) return false
  const [startAt, durationMs, values] = run
  return (
    Number.isInteger(startAt) &&
    startAt >= MIN_READING_TIME &&
    startAt < Date.UTC(2200, 0) &&
    Number.isInteger(durationMs) &&
    durationMs >= (metric === "energy" ? 1 : 0) &&
    durationMs <= 25 * millisecondsInHour &&
    Array.isArray(values) &&
    (durationMs === 0 ? values.length === 1 : values.length > 0) &&
    values.every((value) => typeof value === "number" && isPossibleValue(metric, value))
  )
}

function checkRuns(input: ImportReadingsInput): ImportReadingsInput {
  let endTime = 0
  for (const [index, run] of input.runs.entries()) {
    if (!isValidRun(run, input.metric) || run[0] < endTime) {
      throw new RangeError(`runs[${index}] is invalid or overlaps the previous run`)
    }
    endTime = getRunEndTime(run)
  }
  const spanMs = endTime - (input.runs[0]?.[0] ?? endTime)
  if (countReadings(input) > MAX_READINGS_PER_CALL || spanMs > MAX_CALL_SPAN_MS) {
    throw new RangeError(`runs exceeds ${MAX_READINGS_PER_CALL} readings or ${MAX_CALL_SPAN_MS} ms`)
  }
  return input
}

function checkDateRange(input: DeleteReadingsInput): DeleteReadingsInput {
  const spanMs = Date.parse(input.endDate) - Date.parse(input.startDate)
  if (spanMs >= 0 && spanMs <= MAX_CALL_SPAN_MS) return input
  throw new RangeError(`endDate ${input.endDate} must be within a year after ${input.startDate}`)
}

export function countReadings({ runs }: ImportReadingsInput): number {
  return sumBy(runs, ([, , values]) => values.length)
}

/** The project's time zone is not known yet, so this includes a day on either side. */
function listPossibleMonths(runs: ReadingRun[]): string[] {
  const [firstRun] = runs
  const lastRun = runs.at(-1)
  if (!firstRun || !lastRun) return []
  const { getDate } = getZoneClock("UTC")
  return listMonths({
    startDate: getDate(firstRun[0] - millisecondsInDay),
    endDate: getDate(getRunEndTime(lastRun) + millisecondsInDay),
  })
}

function getMonitoredAsset(assetId: string, { project, getDocument }: TransitionContext): Asset {
  if (!isAssetPhase(project.phase)) throw new UserFacingError(ASSETS_CLOSED_MESSAGE)
  return getDocument("assets", assetId)
}

function describeImport(input: ImportReadingsInput, asset: Asset): string {
  const readingCount = countReadings(input)
  const metricName = METRIC_DEFINITIONS[input.metric].label.toLowerCase()
  const noun = readingCount === 1 ? "reading" : "readings"
  return `Added ${readingCount.toLocaleString("en-US")} ${metricName} ${noun} to ${asset.label}`
}

const seriesKeys = { assetId: idSchema, metric: Joi.valid(...METRICS) }

export const importReadings: Transition<ImportReadingsInput> = {
  name: "importReadings",
  action: "addReadings",
  inputSchema: Joi.object({ ...seriesKeys, runs: Joi.array().min(1) }).custom(checkRuns),
  listQueries: (input) => listBlockQueries({ ...input, months: listPossibleMonths(input.runs) }),
  apply(input, context) {
    const asset = getMonitoredAsset(input.assetId, context)
    const readingsByMonth = groupByMonth(unpackReadings(input.runs), context.project.timeZone)
    const writes = buildBlockWrites(
      { ...input, months: Object.keys(readingsByMonth) },
      (stored, month) => mergeReadings(stored, readingsByMonth[month] ?? []),
      context,
    )
    const summary =
      writes.length > 0
        ? describeImport(input, asset)
        : `Imported readings that ${asset.label} already had`
    return { writes, subjectIds: [asset.id], summary }
  },
}

/**
 * The phone's side of `importReadings`. It has no stored blocks to merge with, so it only marks the
 * asset as waiting to sync, which also keeps the calls for one asset in order.
 */
export const queueReadings: Transition<ImportReadingsInput> = {
  ...importReadings,
  apply(input, context) {
    const asset = getMonitoredAsset(input.assetId, context)
    const writes = [buildUpdate("assets", asset.id, {})]
    return { writes, subjectIds: [asset.id], summary: describeImport(input, asset) }
  },
}

export const deleteReadings: Transition<DeleteReadingsInput> = {
  name: "deleteReadings",
  action: "addReadings",
  inputSchema: Joi.object({
    ...seriesKeys,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
  }).custom(checkDateRange),
  listQueries: (input) => listBlockQueries({ ...input, months: listMonths(input) }),
  apply(input, context) {
    const { startDate, endDate } = input
    const asset = getMonitoredAsset(input.assetId, context)
    const { getDate } = getZoneClock(context.project.timeZone)
    const writes = buildBlockWrites(
      { ...input, months: listMonths(input) },
      (stored) => stored.filter(({ at }) => getDate(at) < startDate || getDate(at) > endDate),
      context,
    )
    const metricName = METRIC_DEFINITIONS[input.metric].label.toLowerCase()
    return {
      // The phone has no blocks, and needs a write to keep the calls for one asset in order.
      writes: writes.length > 0 ? writes : [buildUpdate("assets", asset.id, {})],
      subjectIds: [asset.id],
      summary: `Deleted ${metricName} readings of ${asset.label}`,
      details: { startDate, endDate },
    }
  },
}
