import { isEqual, takeWhile } from "es-toolkit"
import { findTableStart, getRowWidth, isCommentRow, isUnitRow } from "./row-kinds"
import type { Table, TableCell, TableRow } from "./table"

/** Every row of a sheet or text file, in file order. */
export interface Sheet extends Pick<Table, "name" | "delimiter"> {
  cellRows: TableCell[][]
}

export function buildTable({ name, delimiter, cellRows }: Sheet): Table {
  const filledRows = cellRows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter((row) => getRowWidth(row) > 0)
  const { startIndex, hasHeader } = findTableStart(filledRows)
  const header = hasHeader ? filledRows[startIndex] : undefined
  const bodyRows = filledRows
    .slice(hasHeader ? startIndex + 1 : startIndex)
    .filter((row) => !isCommentRow(row) && !isRepeatedHeader(row, header))
  const unitRows = takeWhile(bodyRows, isUnitRow)
  const rows = bodyRows.slice(unitRows.length)
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, getRowWidth(row)),
    header ? getRowWidth(header) : 0,
  )

  return {
    name,
    delimiter,
    hasHeader,
    columnNames: buildColumnNames(header?.cells ?? [], columnCount),
    columnUnits: unitRows[0]?.cells.map(String) ?? [],
    preambleLines: filledRows.slice(0, startIndex).map((row) => row.cells.join(" ").trim()),
    rows,
  }
}

function isRepeatedHeader(row: TableRow, header: TableRow | undefined): boolean {
  return row.cells[0] === header?.cells[0] && isEqual(row.cells, header?.cells)
}

function buildColumnNames(headerCells: TableCell[], columnCount: number): string[] {
  const names = new Set<string>()
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    const heading = String(headerCells[columnIndex] ?? "").replace(/\s+/g, " ")
    // Some exports write the header as the last comment line.
    const name = columnIndex === 0 ? heading.replace(/^# ?(?=.)/, "") : heading
    let uniqueName = name || `Column ${columnIndex + 1}`
    while (names.has(uniqueName)) uniqueName += ` (column ${columnIndex + 1})`
    names.add(uniqueName)
  }
  return [...names]
}
