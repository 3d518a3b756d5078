import { getZoneClock, isValidTimeZone } from "@acrewatt/domain/operation/zone-clock"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { millisecondsInHour } from "date-fns/constants"
import { chunk, groupBy, uniqBy } from "es-toolkit"
import type { ReportProgress } from "../progress"
import type { TableRow } from "../tables/table"
import { getAssetLabel, type ReadingLayout, type ReadingTable } from "./reading-layout"
import { createTimestampParser, type DateOrder, type ParsedTimestamp } from "./timestamp-text"

export interface TimeOptions {
  dateOrder?: DateOrder
  /** An IANA zone or a fixed offset, for times that have no offset. It overrides a stated zone. */
  timeZone?: string
}

export interface TimedRow {
  row: TableRow
  assetLabel: string | null
  at: number
  /** Midnight of the date as the file writes it, encoded as if it were UTC. */
  writtenDateMs: number
  /** The time of day as the file writes it, up to 24:00. Null where it writes only a date. */
  writtenTimeMs: number | null
}

export interface TimedRows {
  /** In file order. */
  timedRows: TimedRow[]
  /** Rows with no readable date, such as a totals row. */
  undatedRows: TableRow[]
}

/** The file can be read in more than one way. Setting `option` resolves that. */
export class AmbiguousTimeError extends UserFacingError {
  readonly option: keyof TimeOptions

  constructor(option: keyof TimeOptions, message: string) {
    super(message)
    this.option = option
  }
}

interface ParsedRow {
  row: TableRow
  assetLabel: string | null
  timestamp: ParsedTimestamp
}

const ROWS_PER_STEP = 5000

/** Finds the instant of each row. Throws `AmbiguousTimeError` where `options` must say more. */
export async function readRowTimes(
  { table, layout }: ReadingTable,
  options: TimeOptions,
  onProgress?: ReportProgress,
): Promise<TimedRows> {
  const parseTimestamp = createTimestampParser()
  const parsedRows: ParsedRow[] = []
  const undatedRows: TableRow[] = []
  for (const rows of chunk(table.rows, ROWS_PER_STEP)) {
    await onProgress?.((parsedRows.length + undatedRows.length) / table.rows.length)
    for (const row of rows) {
      const timestamp = parseTimestamp(layout.getTimestampText(row))
      if (timestamp) parsedRows.push({ row, assetLabel: getAssetLabel(row, layout), timestamp })
      else undatedRows.push(row)
    }
  }

  checkMeridiem(parsedRows)
  const dateOrder = resolveDateOrder(parsedRows, layout, options.dateOrder)
  const timeZone = resolveTimeZone(parsedRows, layout, options.timeZone)
  return { timedRows: resolveInstants(parsedRows, layout, { dateOrder, timeZone }), undatedRows }
}

/** Refuses 12-hour times that have lost AM and PM. */
function checkMeridiem(parsedRows: ParsedRow[]): void {
  const getHour = ({ timestamp }: ParsedRow): number =>
    Math.floor((timestamp.timeOfDayMs ?? 0) / millisecondsInHour)
  const isTwelveHour = (row: ParsedRow): boolean =>
    !row.timestamp.hasMeridiem && getHour(row) >= 1 && getHour(row) <= 12
  if (!parsedRows.every(isTwelveHour)) return

  for (const rows of Object.values(
    groupBy(parsedRows, ({ assetLabel }) => `asset ${assetLabel}`),
  )) {
    const wrapsAtOne = rows.some((row, index) => {
      const next = rows[index + 1]
      return (
        next?.timestamp.dateMs === row.timestamp.dateMs &&
        getHour(row) === 12 &&
        getHour(next) === 1
      )
    })
    const uniqueTimeCount = uniqBy(rows, ({ timestamp }) => JSON.stringify(timestamp)).length
    const repeatsEveryHour =
      new Set(rows.map(getHour)).size === 12 && uniqueTimeCount < rows.length * 0.6
    if (wrapsAtOne || repeatsEveryHour) {
      throw new UserFacingError(
        "The times in this file are on a 12-hour clock with no AM or PM, so morning and afternoon are ambiguous. Export it again with 24-hour times.",
      )
    }
  }
}

function resolveDateOrder(
  parsedRows: ParsedRow[],
  layout: ReadingLayout,
  chosenOrder?: DateOrder,
): DateOrder {
  const dayFirstRow = parsedRows.find(({ timestamp }) => Number.isNaN(timestamp.dateMs.mdy))
  const monthFirstRow = parsedRows.find(({ timestamp }) => Number.isNaN(timestamp.dateMs.dmy))
  if (dayFirstRow && monthFirstRow) {
    throw new UserFacingError(
      `This file mixes date orders: ${describeRow(dayFirstRow, layout)} has the day first, and ${describeRow(monthFirstRow, layout)} has the month first. Export it again with one date format.`,
    )
  }
  if (dayFirstRow) return "dmy"
  if (monthFirstRow) return "mdy"

  const ambiguousRow = parsedRows.find(
    ({ timestamp }) => timestamp.dateMs.dmy !== timestamp.dateMs.mdy,
  )
  const knownOrder = chosenOrder ?? layout.statedDateOrder
  if (knownOrder) return knownOrder
  // Every locale that writes dates with dots puts the day first.
  if (!ambiguousRow || /^\d+\./.test(layout.getTimestampText(ambiguousRow.row))) return "dmy"
  throw new AmbiguousTimeError(
    "dateOrder",
    `The date order is ambiguous: ${describeRow(ambiguousRow, layout)} could have the day or the month first.`,
  )
}

function resolveTimeZone(
  parsedRows: ParsedRow[],
  layout: ReadingLayout,
  chosenZone?: string,
): string {
  const timeZone = chosenZone ?? layout.statedTimeZone
  if (timeZone !== null) {
    if (isValidTimeZone(timeZone)) return timeZone
    throw new AmbiguousTimeError("timeZone", `“${timeZone}” is not a known time zone.`)
  }
  const localRow = parsedRows.find(
    ({ timestamp }) => timestamp.timeOfDayMs !== null && timestamp.utcOffsetMs === null,
  )
  if (!localRow) return "UTC"
  throw new AmbiguousTimeError(
    "timeZone",
    `The time zone is ambiguous: the file doesn't say which clock ${describeRow(localRow, layout)} is on.`,
  )
}

function resolveInstants(
  parsedRows: ParsedRow[],
  layout: ReadingLayout,
  { dateOrder, timeZone }: Required<TimeOptions>,
): TimedRow[] {
  const clock = getZoneClock(timeZone)
  const getWallTimeMs = (parsedRow: ParsedRow | undefined): number =>
    (parsedRow?.timestamp.dateMs[dateOrder] ?? 0) + (parsedRow?.timestamp.timeOfDayMs ?? 0)
  const isNewestFirst = getWallTimeMs(parsedRows[0]) > getWallTimeMs(parsedRows.at(-1))
  const seenRepeatedTimes = new Set<string>()

  function getInstant(parsedRow: ParsedRow): number {
    const wallTimeMs = getWallTimeMs(parsedRow)
    if (parsedRow.timestamp.utcOffsetMs !== null)
      return wallTimeMs - parsedRow.timestamp.utcOffsetMs

    const [earlier, later] = clock.listInstants(wallTimeMs)
    if (earlier === undefined) {
      throw new AmbiguousTimeError(
        "timeZone",
        `The time ${describeRow(parsedRow, layout)} doesn't exist in the time zone ${timeZone}, because the clocks went forward. The logger probably keeps standard time all year: choose a fixed UTC offset.`,
      )
    }
    if (later === undefined) return earlier
    // The hour in which the clocks go back occurs twice, and only the row order distinguishes the
    // two.
    const key = `${wallTimeMs} ${parsedRow.assetLabel}`
    const isSecondOccurrence = seenRepeatedTimes.has(key)
    seenRepeatedTimes.add(key)
    return isSecondOccurrence === isNewestFirst ? earlier : later
  }

  return parsedRows.map((parsedRow) => ({
    row: parsedRow.row,
    assetLabel: parsedRow.assetLabel,
    at: getInstant(parsedRow),
    writtenDateMs: parsedRow.timestamp.dateMs[dateOrder],
    writtenTimeMs: parsedRow.timestamp.timeOfDayMs,
  }))
}

function describeRow({ row }: ParsedRow, layout: ReadingLayout): string {
  return `“${layout.getTimestampText(row)}” in row ${row.rowNumber}`
}
