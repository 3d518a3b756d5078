import { compact, sortBy } from "es-toolkit"
import { getCellText, type TableRow } from "../tables/table"
import { type ColumnSample, findByHeading, matchesMostCells } from "./column-samples"
import type { TimestampPosition } from "./timestamp-position"
import { createTimestampParser, type ParsedTimestamp } from "./timestamp-text"

/** The columns that hold a date, a time or both, and how their cells join into one text. */
interface TimestampColumns {
  columns: ColumnSample[]
  getText: (row: TableRow) => string
  /** Set where a cell names a whole interval, of which `getText` gives the start. */
  position?: TimestampPosition
}

const DATE_HEADING_PATTERN = /time|date|stamp|epoch|zeit|datum|fecha|^(ts|at)$/
/** Dates that describe the asset or the export, not the reading. */
const METADATA_HEADING_PATTERN = /commission|install|creat|modif|updat|export/
const TIME_HEADING_PATTERN =
  /^((local|start)?(time|hour)(ofday|ending|beginning|utc)?|hr|hhmm|[ecmp]st|(uhr)?zeit|hora|heure)$/

const PLAIN_NUMBER_PATTERN = /^\d+([.,]\d+)?$/
const EXCEL_SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/
const TIME_RANGE_PATTERN = /^(\d\d?:\d\d) ?[-–] ?\d\d?:\d\d$/

export function findTimestampColumns(samples: ColumnSample[]): TimestampColumns | null {
  const date = findDateColumn(samples) ?? findDatePartColumns(samples)
  if (!date || date.columns.some(hasTimesOfDay)) return date
  const time = findClockColumn(samples, date) ?? findHourColumns(samples)
  if (!time) return date
  return {
    columns: [...date.columns, ...time.columns],
    getText: (row) => `${removeMidnight(date.getText(row))} ${time.getText(row)}`,
    position: time.position,
  }
}

function findDateColumn(samples: ColumnSample[]): TimestampColumns | null {
  const [column] = sortBy(
    samples.filter((sample) => parseSample(sample).length > sample.texts.length / 2),
    [
      ({ heading }) => METADATA_HEADING_PATTERN.test(heading),
      // A counter such as "Operating time" can look like an Excel date.
      (sample) => matchesMostCells(sample, EXCEL_SERIAL_PATTERN),
      (sample) => !hasTimesOfDay(sample),
    ],
  )
  return column ? { columns: [column], getText: (row) => readCell(row, column) } : null
}

/** Finds year, month and day, or year and day of the year. */
function findDatePartColumns(samples: ColumnSample[]): TimestampColumns | null {
  const year = findByHeading(samples, /^(year|yr|yyyy)$/)
  const month = findByHeading(samples, /^(month|mo)$/)
  const day = findByHeading(samples, /^(day|dy)$/)
  const dayOfYear = findByHeading(samples, /^(doy|dayofyear|julianday)$/)
  if (year && month && day) {
    const columns = [year, month, day]
    return { columns, getText: (row) => columns.map((column) => readCell(row, column)).join("-") }
  }
  if (!year || !dayOfYear) return null
  return {
    columns: [year, dayOfYear],
    getText: (row) => `${readCell(row, year)}-${readCell(row, dayOfYear).padStart(3, "0")}`,
  }
}

/** Finds a column of times such as `14:10`. A range such as `14:00-15:00` gives its start. */
function findClockColumn(samples: ColumnSample[], date: TimestampColumns): TimestampColumns | null {
  const isAdjacentToDate = ({ columnIndex }: ColumnSample): boolean =>
    date.columns.some((dateColumn) => Math.abs(dateColumn.columnIndex - columnIndex) === 1)
  const column = samples.find(
    (sample) =>
      (isAdjacentToDate(sample) || TIME_HEADING_PATTERN.test(sample.heading)) &&
      matchesMostCells(sample, /^\d\d?:\d\d/),
  )
  if (!column) return null
  return {
    columns: [column],
    getText: (row) => readCell(row, column).replace(TIME_RANGE_PATTERN, "$1"),
    position: matchesMostCells(column, TIME_RANGE_PATTERN) ? "start" : undefined,
  }
}

/** Finds a time written as whole numbers: an hour and a minute, `1410`, or only an hour. */
function findHourColumns(samples: ColumnSample[]): TimestampColumns | null {
  const integerSamples = samples.filter((sample) => matchesMostCells(sample, /^\d{1,4}$/))
  const hour = findByHeading(integerSamples, TIME_HEADING_PATTERN)
  const minute = findByHeading(integerSamples, /^minute$/)
  if (!hour) return null
  const includesMinutes = hour.texts.some((text) => text.length > 2)
  const isHourEnding = hour.heading === "hourending" && !minute && !includesMinutes

  return {
    columns: compact([hour, minute]),
    position: isHourEnding ? "start" : undefined,
    getText(row) {
      const text = readCell(row, hour)
      if (minute) return `${text}:${readCell(row, minute)}`
      if (includesMinutes) return `${text.slice(0, -2) || "0"}:${text.slice(-2)}`
      return `${isHourEnding ? Number(text) - 1 : text}:00`
    },
  }
}

function parseSample({ heading, texts }: ColumnSample): ParsedTimestamp[] {
  // A plain number is a date only under a heading that says so.
  const dateTexts = DATE_HEADING_PATTERN.test(heading)
    ? texts
    : texts.filter((text) => !PLAIN_NUMBER_PATTERN.test(text))
  return compact(dateTexts.map(createTimestampParser()))
}

function hasTimesOfDay(sample: ColumnSample): boolean {
  return parseSample(sample).some(({ timeOfDayMs }) => timeOfDayMs)
}

function readCell(row: TableRow, { columnIndex }: ColumnSample): string {
  return getCellText(row, columnIndex)
}

function removeMidnight(dateText: string): string {
  return dateText.replace(/[ T](00?:00(:00)?|12:00(:00)? AM)$/, "")
}
