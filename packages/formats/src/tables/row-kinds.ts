import { maxBy, median, range } from "es-toolkit"
import { getCellText, isMissingValue, type TableCell, type TableRow } from "./table"

/** Logger exports have up to a few hundred preamble rows. */
const MAX_PREAMBLE_ROW_COUNT = 1000

const SAMPLE_ROW_COUNT = 50

/** A number, a date or a time. */
const VALUE_PATTERN = /^[-+−(]?[.,]?\d[\d\s.,:/+\-TZEAPM]*\)?$|\d:\d\d(:\d\d)?( ?[a-z]{2,3})?$/i

const UNIT_PATTERN =
  /^([[(].*[\])]|[kmg]?wh?|kvar?|m\/s|met(er|re)s\/second|km\/h|mph|k?wh?\/m\^?[2²]|[°º][cf]?|deg(rees)? ?[cfne]?|%|m|ft|ha|acres|hpa|rpm|hz|utc|ts|avg|smp|std|wvc)$/i

/** Returns the number of cells up to the last one that is not empty. */
export function getRowWidth({ cells }: TableRow): number {
  let width = cells.length
  while (cells[width - 1] === "") width--
  return width
}

/** A label such as `#12` beside other cells is data, not a comment. */
export function isCommentRow(row: TableRow): boolean {
  const text = getCellText(row, 0)
  return text.startsWith("#") && (getRowWidth(row) === 1 || /^#+ \D/.test(text))
}

export function isUnitRow({ cells }: TableRow): boolean {
  const texts = cells.filter((cell) => !isMissingValue(cell)).map(String)
  const unitCount = texts.filter((text) => UNIT_PATTERN.test(text)).length
  return unitCount >= texts.length / 3 && !cells.some(isValue)
}

/** Finds the header among non-empty `rows`, or the first data row where there is no header. */
export function findTableStart(rows: TableRow[]): { startIndex: number; hasHeader: boolean } {
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROW_COUNT + SAMPLE_ROW_COUNT)
  const sampleRows = sampleDataRows(leadingRows)
  const filledCellCount = median(sampleRows.map(countFilledCells))
  const valueColumnIndexes = listValueColumnIndexes(sampleRows)
  const firstDataIndex = leadingRows.findIndex((row) => isDataRow(row, valueColumnIndexes))
  const candidates = firstDataIndex === -1 ? leadingRows : leadingRows.slice(0, firstDataIndex)
  const dataWidth = firstDataIndex === -1 ? Infinity : Math.max(...sampleRows.map(getRowWidth))

  // `maxBy` returns the first of equals. Above a two-column table, a "Site, Name" row ties with the
  // header, so there the row nearest to the data takes precedence.
  const prefersLast = firstDataIndex !== -1 && filledCellCount <= 2
  const header = maxBy(prefersLast ? [...candidates].reverse() : candidates, (row) =>
    scoreHeader(row, dataWidth),
  )
  const minHeadingCount = Math.max(filledCellCount / 2, Math.min(filledCellCount, 2))
  return header && getRowWidth(header) >= minHeadingCount
    ? { startIndex: rows.indexOf(header), hasHeader: true }
    : { startIndex: Math.max(firstDataIndex, 0), hasHeader: false }
}

/** Samples the end of `rows`, which is past the preamble, and leaves out sparse rows such as footers. */
function sampleDataRows(rows: TableRow[]): TableRow[] {
  const lastRows = rows.slice(-2 * SAMPLE_ROW_COUNT).filter((row) => !isCommentRow(row))
  const maxFilledCount = Math.max(...lastRows.map(countFilledCells))
  const fullRows = lastRows.filter((row) => countFilledCells(row) > Math.min(maxFilledCount / 2, 2))
  const rowsWithValues = fullRows.filter((row) => row.cells.some(isValue))
  const dataRows = rowsWithValues.length > 0 ? rowsWithValues : fullRows
  return dataRows.slice(Math.floor(dataRows.length / 2))
}

function listValueColumnIndexes(sampleRows: TableRow[]): number[] {
  return range(Math.max(0, ...sampleRows.map(getRowWidth))).filter(
    (columnIndex) =>
      sampleRows.filter((row) => isValue(row.cells[columnIndex])).length >= sampleRows.length / 2,
  )
}

/** The first value column must hold a value, because other headings can be numbers too. */
function isDataRow(row: TableRow, valueColumnIndexes: number[]): boolean {
  const cells = valueColumnIndexes.map((columnIndex) => row.cells[columnIndex] ?? "")
  const dataCells = cells.filter((cell) => isValue(cell) || (cell !== "" && isMissingValue(cell)))
  return isValue(cells[0]) && dataCells.length > cells.length / 2 && !isCommentRow(row)
}

/**
 * Counts distinct headings. Numbers count for less, and so does a row that is a comment, holds units
 * or is wider than the data.
 */
function scoreHeader(row: TableRow, dataWidth: number): number {
  const cells = row.cells.slice(0, dataWidth).filter((cell) => !isMissingValue(cell))
  const headingCount = new Set(cells).size - cells.filter(isValue).length / 4
  if (isCommentRow(row) || isUnitRow(row)) return headingCount - 0.5
  return getRowWidth(row) > dataWidth ? headingCount - 0.1 : headingCount
}

function countFilledCells({ cells }: TableRow): number {
  return cells.filter((cell) => cell !== "").length
}

function isValue(cell: TableCell | undefined): boolean {
  return typeof cell === "number" || VALUE_PATTERN.test(cell ?? "")
}
