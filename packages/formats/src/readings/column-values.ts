import { isMissingValue, type Table, type TableRow } from "../tables/table"
import { createNumberReader } from "../tables/table-numbers"
import type { TimedRow } from "./reading-times"

/** What data loggers write in place of a missing value. */
const NO_DATA_VALUES = new Set([-999, -999.9, -999.99, -7999, -9999, -9999.9, -99_999])

export interface RowValue {
  timedRow: TimedRow
  value: number
}

interface ColumnValues {
  /** In the order of `timedRows`, with duplicate times. */
  rowValues: RowValue[]
  missingCount: number
  /** Rows whose cell is neither a number nor a marker for a missing value. */
  unreadableRows: TableRow[]
}

export function readColumnValues(
  table: Table,
  timedRows: TimedRow[],
  columnIndex: number,
): ColumnValues {
  const readNumber = createNumberReader(table, columnIndex)
  const result: ColumnValues = { rowValues: [], missingCount: 0, unreadableRows: [] }
  for (const timedRow of timedRows) {
    const value = readNumber(timedRow.row)
    if (value === null && !isMissingValue(timedRow.row.cells[columnIndex])) {
      result.unreadableRows.push(timedRow.row)
    } else if (value === null || NO_DATA_VALUES.has(value)) {
      result.missingCount++
    } else {
      result.rowValues.push({ timedRow, value })
    }
  }
  return result
}
