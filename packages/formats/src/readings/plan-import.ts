import {
  isPossibleValue,
  type Metric,
  METRIC_DEFINITIONS,
  toStoredValue,
} from "@acrewatt/domain/operation/metric"
import { getEndTime, packReadings, type Reading } from "@acrewatt/domain/operation/reading"
import {
  encodeMonthValues,
  groupByMonth,
  MAX_BLOCK_VALUES_LENGTH,
} from "@acrewatt/domain/operation/reading-block"
import {
  type ImportReadingsInput,
  MAX_CALL_SPAN_MS,
  MAX_READINGS_PER_CALL,
  MIN_READING_TIME,
} from "@acrewatt/domain/operation/reading-call"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { millisecondsInDay } from "date-fns/constants"
import { groupBy, partition } from "es-toolkit"
import type { ReportProgress } from "../progress"
import type { TableRow } from "../tables/table"
import { alignReadings, detectPosition, type PositionOptions } from "./align-readings"
import { readColumnValues } from "./column-values"
import { isRunningTotal, toDifferences } from "./meter-totals"
import type { ReadingTable } from "./reading-layout"
import { buildReadingSeries } from "./reading-series"
import type { TimedRows } from "./reading-times"
import type { ColumnMapping } from "./suggest-mapping"
import { parsePosition } from "./timestamp-position"

/** Whether energy values are for one interval each, or a meter's running totals. */
export type EnergyKind = "detect" | "interval" | "meter_total"

export interface ReadingMapping extends PositionOptions {
  columns: ColumnMapping[]
  /** The asset for each label in the file; the label is null where the file names none. */
  assetIdsByLabel: ReadonlyMap<string | null, string | null>
  energyKind?: EnergyKind
}

export interface PlannedSeries {
  assetId: string
  metric: Metric
  readings: Reading[]
  isMeterTotal: boolean
}

export type SkipCause =
  | "undated"
  | "impossible_date"
  | "no_asset"
  | "missing"
  | "unreadable"
  | "duplicate"
  | "impossible_value"

export interface ReadingImportPlan {
  series: PlannedSeries[]
  skipped: Partial<Record<SkipCause, { count: number; firstRowNumber?: number }>>
}

interface PlanOptions {
  projectTimeZone: string
  nowMs: number
  onProgress?: ReportProgress
}

/**
 * Returns the readings that an import would store, and what it would leave out. Throws
 * `AmbiguousMappingError` for an unset option that cannot be inferred.
 */
export async function planReadingImport(
  { table, layout, timedRows, undatedRows }: ReadingTable & TimedRows,
  { columns, assetIdsByLabel, energyKind = "detect", ...positions }: ReadingMapping,
  { projectTimeZone, nowMs, onProgress }: PlanOptions,
): Promise<ReadingImportPlan> {
  const plan: ReadingImportPlan = { series: [], skipped: {} }
  const duplicateRows = new Set<TableRow>()

  function recordSkipped(cause: SkipCause, count: number, firstRow?: TableRow): void {
    if (count === 0) return
    const earlier = plan.skipped[cause] ?? { count: 0, firstRowNumber: firstRow?.rowNumber }
    plan.skipped[cause] = { ...earlier, count: earlier.count + count }
  }

  const [datedRows, misdatedRows] = partition(
    timedRows,
    ({ at }) => at >= MIN_READING_TIME + millisecondsInDay && at <= nowMs + millisecondsInDay,
  )
  recordSkipped("undated", undatedRows.length, undatedRows[0])
  recordSkipped("impossible_date", misdatedRows.length, misdatedRows[0]?.row)
  const timestampPosition =
    positions.timestampPosition ??
    layout.statedPosition ??
    detectPosition(datedRows, projectTimeZone)

  for (const [index, { columnIndex, metric, unit, assetId: columnAssetId }] of columns.entries()) {
    const heading = table.columnNames[columnIndex] ?? ""
    if (unit === null) throw new UserFacingError(`Choose the unit of “${heading}”.`)
    const { rowValues, missingCount, unreadableRows } = readColumnValues(
      table,
      datedRows,
      columnIndex,
    )
    const { "": unassignedValues = [], ...valuesByAssetId } = groupBy(
      rowValues,
      ({ timedRow }) => columnAssetId ?? assetIdsByLabel.get(timedRow.assetLabel) ?? "",
    )
    recordSkipped("missing", missingCount)
    recordSkipped("unreadable", unreadableRows.length, unreadableRows[0])
    recordSkipped("no_asset", unassignedValues.length, unassignedValues[0]?.timedRow.row)

    const assetSeries = []
    for (const [assetId, assetValues] of Object.entries(valuesByAssetId)) {
      await onProgress?.(index / columns.length)
      assetSeries.push({ assetId, ...buildReadingSeries(assetValues, metric) })
    }
    const isMeterTotal =
      metric === "energy" &&
      (energyKind === "detect"
        ? isRunningTotal(
            assetSeries.map(({ readings }) => readings),
            heading,
          )
        : energyKind === "meter_total")

    for (const series of assetSeries) {
      const { assetId, duplicates } = series
      await onProgress?.(index / columns.length)
      checkSingleSource(plan, assetId, metric)
      const fileReadings = alignReadings(series, {
        layout,
        timeZone: projectTimeZone,
        isMeterTotal,
        timestampPosition,
        meterPosition: positions.meterPosition ?? parsePosition(heading),
      })
      const readings = isMeterTotal ? toDifferences(fileReadings) : fileReadings
      const storedReadings = readings
        .map(({ at, durationMs, value }) => ({ at, durationMs, value: toStoredValue(value, unit) }))
        .filter(({ value }) => isPossibleValue(metric, value))
      checkBlockSizes(storedReadings, heading, projectTimeZone)
      for (const { timedRow } of duplicates) duplicateRows.add(timedRow.row)
      recordSkipped("impossible_value", readings.length - storedReadings.length)
      if (storedReadings.length > 0)
        plan.series.push({ assetId, metric, readings: storedReadings, isMeterTotal })
    }
  }
  const [firstDuplicateRow] = duplicateRows
  recordSkipped("duplicate", duplicateRows.size, firstDuplicateRow)
  return plan
}

function checkSingleSource({ series }: ReadingImportPlan, assetId: string, metric: Metric): void {
  if (series.some((other) => other.assetId === assetId && other.metric === metric)) {
    throw new UserFacingError(
      `Two columns give the ${METRIC_DEFINITIONS[metric].label.toLowerCase()} of the same asset. Remove one of them.`,
    )
  }
}

function exceedsBlockSize(readings: Reading[]): boolean {
  return encodeMonthValues(readings).length > MAX_BLOCK_VALUES_LENGTH
}

/** The server repeats this check with the readings that it already has. */
function checkBlockSizes(readings: Reading[], heading: string, timeZone: string): void {
  if (!exceedsBlockSize(readings)) return
  if (Object.values(groupByMonth(readings, timeZone)).some(exceedsBlockSize)) {
    throw new UserFacingError(
      `“${heading}” has too many unevenly spaced readings in one month. Import 5- or 10-minute averages.`,
    )
  }
}

/** Splits a series into calls of `importReadings` that are within its limits. */
export function listImportCalls({
  assetId,
  metric,
  readings,
}: Omit<PlannedSeries, "isMeterTotal">): ImportReadingsInput[] {
  const batches: Reading[][] = []
  for (const reading of readings) {
    const batch = batches.at(-1) ?? []
    const spanMs = getEndTime(reading) - (batch[0]?.at ?? -Infinity)
    if (batch.length < MAX_READINGS_PER_CALL && spanMs < MAX_CALL_SPAN_MS) batch.push(reading)
    else batches.push([reading])
  }
  return batches.map((batch) => ({ assetId, metric, runs: packReadings(batch) }))
}
