import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { compact, range } from "es-toolkit"
import { getCellText, isMissingValue, type Table, type TableRow } from "../tables/table"
import { createTimestampParser } from "./timestamp-text"

/** Where a table holds the time, the asset and the values of its readings. */
export interface ReadingLayout {
  /** One column; a date and a time column; or year, month, day and optionally hour and minute. */
  timestampColumnIndexes: number[]
  assetColumnIndex: number | null
  valueColumnIndexes: number[]
  /** What the title rows or headings state, if anything. */
  statedAssetLabel: string | null
  statedTimeZone: string | null
}

export interface ReadingTable {
  table: Table
  layout: ReadingLayout
}

const SAMPLE_ROW_COUNT = 200

const TIME_HEADING_PATTERN = /time|date|stamp|epoch|zeit|datum|fecha|^(ts|at)$/i
const NUMBER_PATTERN = /^[-+−(]?[\d.,][\d.,\s'’]*(e[-+]?\d+)?[-)]?$/i
const TIME_OF_DAY_PATTERN = /^\d\d?:\d\d/
const DATE_PART_HEADINGS = ["year", "month", "day", "hour", "minute"]

/** In order of precedence. */
const ASSET_HEADING_PATTERNS = [
  /^(wind)?(turbine|turb|wtg|wt|wec|wea|inverter|inv|asset|device|mast|equipment|anlage)(name|id|label|no|nr|number|code)?$/,
  /^(alternativetitle|title|name|label|sourcekey|serial(no|number)?|(unit|system|station)(name|id|no))$/,
]

const STATED_ASSET_PATTERN =
  /^#?\s*(?:turbine|inverter|asset|device|mast)(?: name| id)?\s*[:=]\s*(.+)/i
const STATED_ZONE_PATTERN = /^#?\s*time ?zone\s*[:=]?\s*(.+)/i

/** Returns the tables that have a date column. Throws `UserFacingError` if there are none. */
export function findReadingTables(tables: Table[]): [ReadingTable, ...ReadingTable[]] {
  const [first, ...others] = tables
    .map((table) => ({ table, layout: detectLayout(table) }))
    .filter(({ layout }) => layout.timestampColumnIndexes.length > 0)
  if (!first) {
    throw new UserFacingError(
      "No column of this file holds dates. Each row needs a date and time, such as 2026-03-24 14:10.",
    )
  }
  return [first, ...others]
}

export function getTimestampText(row: TableRow, { timestampColumnIndexes }: ReadingLayout): string {
  const texts = timestampColumnIndexes.map((columnIndex) => getCellText(row, columnIndex))
  if (texts.length > 2) {
    const [year, month, day, hour, minute = "0"] = texts
    return `${year}-${month}-${day}${hour ? ` ${hour}:${minute}` : ""}`
  }
  const [date = "", time] = texts
  return time === undefined ? date : `${removeMidnight(date)} ${time}`
}

export function getAssetLabel(row: TableRow, layout: ReadingLayout): string | null {
  return layout.assetColumnIndex === null
    ? layout.statedAssetLabel
    : getCellText(row, layout.assetColumnIndex)
}

function detectLayout(table: Table): ReadingLayout {
  const rowStep = Math.ceil(table.rows.length / SAMPLE_ROW_COUNT)
  const sampleRows = compact(range(0, table.rows.length, rowStep).map((index) => table.rows[index]))
  const columnSamples = table.columnNames.map((_, columnIndex) =>
    sampleRows.map((row) => getCellText(row, columnIndex)).filter((text) => !isMissingValue(text)),
  )
  const headings = table.columnNames.map((name) => name.toLowerCase().replace(/[^a-z\d]/g, ""))
  const timestampColumnIndexes = findTimestampColumns(headings, columnSamples)
  const assetColumnIndex = findAssetColumn(headings)
  const timestampHeadings = timestampColumnIndexes.map(
    (columnIndex) => `${table.columnNames[columnIndex]} ${table.columnUnits[columnIndex] ?? ""}`,
  )

  return {
    timestampColumnIndexes,
    assetColumnIndex,
    valueColumnIndexes: range(headings.length).filter(
      (columnIndex) =>
        !timestampColumnIndexes.includes(columnIndex) &&
        isMajority(columnSamples[columnIndex], (text) => NUMBER_PATTERN.test(text)),
    ),
    statedAssetLabel: findStatement(table, STATED_ASSET_PATTERN),
    statedTimeZone:
      parseTimeZone(timestampHeadings.join(" ")) ??
      parseTimeZone(findStatement(table, STATED_ZONE_PATTERN) ?? ""),
  }
}

function findTimestampColumns(headings: string[], columnSamples: string[][]): number[] {
  const parseTimestamp = createTimestampParser()
  const dateIndex = columnSamples.findIndex((texts, columnIndex) => {
    // A plain number is a date only under a heading that says so.
    const allowsNumbers = TIME_HEADING_PATTERN.test(headings[columnIndex] ?? "")
    return isMajority(
      texts,
      (text) => (allowsNumbers || !/^\d+([.,]\d+)?$/.test(text)) && parseTimestamp(text) !== null,
    )
  })
  if (dateIndex === -1) {
    const partIndexes = DATE_PART_HEADINGS.map((heading) => headings.indexOf(heading))
    return partIndexes.slice(0, 3).includes(-1) ? [] : partIndexes.filter((index) => index !== -1)
  }

  const hasTimes = columnSamples[dateIndex]?.some((text) => parseTimestamp(text)?.timeOfDayMs)
  const timeIndex = columnSamples.findIndex(
    (texts, columnIndex) =>
      Math.abs(columnIndex - dateIndex) === 1 &&
      isMajority(texts, (text) => TIME_OF_DAY_PATTERN.test(text)),
  )
  return hasTimes || timeIndex === -1 ? [dateIndex] : [dateIndex, timeIndex]
}

function findAssetColumn(headings: string[]): number | null {
  const columnIndexes = ASSET_HEADING_PATTERNS.map((pattern) =>
    headings.findIndex((heading) => pattern.test(heading)),
  )
  return columnIndexes.find((columnIndex) => columnIndex !== -1) ?? null
}

function findStatement({ preambleLines }: Table, pattern: RegExp): string | null {
  return compact(preambleLines.map((line) => pattern.exec(line)?.[1]))[0] ?? null
}

/**
 * Reads an IANA zone, `UTC` or `UTC-06:00`. A Windows name such as `(UTC+01:00) Berlin` gives null,
 * because its offset does not hold in summer.
 */
function parseTimeZone(text: string): string | null {
  const [ianaZone] =
    /\b(Africa|America|Asia|Atlantic|Australia|Europe|Pacific)\/[\w/-]+/.exec(text) ?? []
  if (ianaZone) return ianaZone
  const match = /(?:^|[^a-z])(?:UTC|GMT) ?(?:([-+])(\d\d?):?(\d\d)?)?[\s)\]]*$/i.exec(text)
  if (!match) return null
  const [, sign, hours, minutes = "00"] = match
  return hours ? `${sign}${hours.padStart(2, "0")}:${minutes}` : "UTC"
}

function removeMidnight(dateText: string): string {
  return dateText.replace(/[ T]00?:00(:00)?$/, "")
}

function isMajority(texts: string[] = [], predicate: (text: string) => boolean): boolean {
  return texts.filter(predicate).length > texts.length / 2
}
