import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { compact } from "es-toolkit"
import { getCellText, type Table, type TableRow } from "../tables/table"
import { type ColumnSample, findByHeading, matchesMostCells, sampleColumns } from "./column-samples"
import { findTimestampColumns } from "./timestamp-columns"
import { findStatedPosition, parsePosition, type TimestampPosition } from "./timestamp-position"
import type { DateOrder } from "./timestamp-text"

/** Where a table holds the time, the asset and the values of its readings. */
export interface ReadingLayout {
  getTimestampText: (row: TableRow) => string
  assetColumnIndex: number | null
  valueColumnIndexes: number[]
  /** What the title rows or headings state, if anything. */
  statedAssetLabel: string | null
  statedDateOrder: DateOrder | null
  statedTimeZone: string | null
  statedPosition: TimestampPosition | null
}

export interface ReadingTable {
  table: Table
  layout: ReadingLayout
}

const NUMBER_PATTERN = /^[-+−(]?[\d.,][\d.,\s'’]*(e[-+]?\d+)?[-)]?$/i

/** In order of precedence. */
const ASSET_HEADING_PATTERNS = [
  /^(wind)?(turbine|turb|wtg|wt|wec|wea|inverter|inv|asset|device|mast|equipment|anlage)(name|id|label|no|nr|number|code)?$/,
  /^(alternativetitle|title|name|sourcekey|manageobject|serial(no|number)?|(unit|system|station)(name|id|no))$/,
]

/** In an NRG met-mast export, a plain `Device:` row names a sensor. */
const STATED_ASSET_PATTERN =
  /^#?\s*(?:turbine|inverter|asset|device(?= \w)|mast)(?: name| id)?\s*[:=]\s*(.+)/i
const STATED_ZONE_PATTERN = /^#?\s*time ?zone\s*[:=]?\s*(.+)/i

/** Returns the tables that have a date column. Throws `UserFacingError` if there are none. */
export function findReadingTables(tables: Table[]): [ReadingTable, ...ReadingTable[]] {
  const [first, ...others] = tables.flatMap((table) => {
    const layout = detectLayout(table)
    return layout ? [{ table, layout }] : []
  })
  if (!first) {
    throw new UserFacingError(
      "No column of this file holds dates. Each row needs a date and time, such as 2026-03-24 14:10.",
    )
  }
  return [first, ...others]
}

export function getAssetLabel(row: TableRow, layout: ReadingLayout): string | null {
  return layout.assetColumnIndex === null
    ? layout.statedAssetLabel
    : getCellText(row, layout.assetColumnIndex)
}

function detectLayout(table: Table): ReadingLayout | null {
  const samples = sampleColumns(table)
  const timestamp = findTimestampColumns(samples)
  if (!timestamp) return null
  const timestampHeading = timestamp.columns
    .flatMap(({ columnIndex }) => [table.columnNames[columnIndex], table.columnUnits[columnIndex]])
    .join(" ")

  return {
    getTimestampText: timestamp.getText,
    assetColumnIndex: findAssetColumn(samples),
    valueColumnIndexes: samples
      .filter((sample) => !timestamp.columns.includes(sample))
      .filter((sample) => matchesMostCells(sample, NUMBER_PATTERN))
      .map(({ columnIndex }) => columnIndex),
    statedAssetLabel: findStatement(table, STATED_ASSET_PATTERN),
    statedDateOrder: parseDateOrder(timestampHeading),
    statedTimeZone:
      parseTimeZone(timestampHeading) ??
      parseTimeZone(findStatement(table, STATED_ZONE_PATTERN) ?? ""),
    statedPosition:
      timestamp.position ?? parsePosition(timestampHeading) ?? findStatedPosition(table),
  }
}

function findAssetColumn(samples: ColumnSample[]): number | null {
  const [column] = compact(ASSET_HEADING_PATTERNS.map((pattern) => findByHeading(samples, pattern)))
  return column?.columnIndex ?? null
}

/** Reads a format such as `MM/DD/YYYY`. */
function parseDateOrder(heading: string): DateOrder | null {
  if (/dd\Wmm\Wyy/i.test(heading)) return "dmy"
  return /mm\Wdd\Wyy/i.test(heading) ? "mdy" : null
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
