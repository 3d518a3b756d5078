import type { ReportProgress } from "../progress"

/**
 * Trimmed text, or a workbook's numeric cell. An empty cell is `""`. A workbook's date cell is the
 * text `YYYY-MM-DD`, `YYYY-MM-DD HH:mm:ss` or `HH:mm:ss`.
 */
export type TableCell = string | number

export interface TableRow {
  /** 1-based, as a spreadsheet program shows it. */
  rowNumber: number
  /** It can be shorter than `Table.columnNames`. */
  cells: TableCell[]
}

export interface Table {
  /** The sheet name, or `""` for a text file. */
  name: string
  /** The field delimiter, or null for a workbook. */
  delimiter: string | null
  hasHeader: boolean
  /** Unique. A column with no heading is `Column <number>`. */
  columnNames: string[]
  /** The cells of the unit row under the header. Empty when there is none. */
  columnUnits: string[]
  /** The title and comment rows above the header. */
  preambleLines: string[]
  /** Data rows only: no empty, comment, unit or repeated header rows. */
  rows: TableRow[]
}

export interface ReadTableOptions {
  /** The WHATWG encoding of a text file with no byte-order mark. The default is UTF-8. */
  encoding?: string
  onProgress?: ReportProgress
}

const MISSING_VALUE_PATTERN = /^(|-+|[–—?]|nan|n\/?a|null|none|#[a-z/0]+[!?]?)$/i

/** Returns true for an empty cell and for the markers that exports use, such as `NaN` and `#N/A`. */
export function isMissingValue(cell: TableCell | undefined): boolean {
  return cell === undefined || (typeof cell === "string" && MISSING_VALUE_PATTERN.test(cell))
}

export function getCellText(row: TableRow, columnIndex: number): string {
  return String(row.cells[columnIndex] ?? "")
}
