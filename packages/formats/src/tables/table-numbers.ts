import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { once } from "es-toolkit"
import type { Table, TableCell, TableRow } from "./table"

type DecimalSeparator = "." | ","

const DECIMAL_POINT_PATTERN =
  /^[-+]?((\d+|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i
const DECIMAL_COMMA_PATTERN = /^[-+]?((\d+|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d+)?|,\d+)(e[-+]?\d+)?$/i

/** A number that has a different value in each convention, such as `1,234` or `1.234`. */
const AMBIGUOUS_PATTERN = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/

/** A typographic minus, an accountant's brackets, or a trailing minus. */
const NEGATIVE_PATTERN = /^(?:−(.+)|\((.+)\)|(.+)-)$/

const TABLE_SAMPLE_ROW_COUNT = 200

/**
 * Returns a function that reads a row's number in `columnIndex`, or null where the cell is not a
 * number. The meaning of `1,234` follows the other numbers of the column, then those of the table.
 * Where nothing decides it, the function throws `UserFacingError`.
 */
export function createNumberReader(
  table: Table,
  columnIndex: number,
): (row: TableRow) => number | null {
  const getSeparator = once(
    () =>
      detectSeparator(table.rows.map((row) => row.cells[columnIndex] ?? "")) ??
      detectSeparator(table.rows.slice(0, TABLE_SAMPLE_ROW_COUNT).flatMap((row) => row.cells)),
  )
  // Spreadsheet programs write semicolons where the locale has a decimal comma.
  const expectedSeparator = table.delimiter === ";" ? "," : "."

  return (row) => {
    const cell = row.cells[columnIndex] ?? ""
    if (typeof cell === "number") return cell
    const text = normalizeMinusSign(cell)
    if (!AMBIGUOUS_PATTERN.test(text)) return parseNumber(text, ".") ?? parseNumber(text, ",")

    const separator = getSeparator()
    if (separator === null && !text.includes(expectedSeparator)) {
      throw new UserFacingError(
        `“${text}” in row ${row.rowNumber}, column “${table.columnNames[columnIndex]}”, could mean ${parseNumber(text, ".")} or ${parseNumber(text, ",")}. Save the file with no thousands separators, or as .xlsx.`,
      )
    }
    return parseNumber(text, separator ?? expectedSeparator)
  }
}

export function normalizeMinusSign(text: string): string {
  return text.replace(NEGATIVE_PATTERN, "-$1$2$3")
}

function parseNumber(text: string, separator: DecimalSeparator): number | null {
  const pattern = separator === "." ? DECIMAL_POINT_PATTERN : DECIMAL_COMMA_PATTERN
  if (!pattern.test(text)) return null
  const groupSeparators = separator === "." ? /[,\s'’]/g : /[.\s'’]/g
  const value = Number(text.replace(groupSeparators, "").replace(",", "."))
  return Number.isFinite(value) ? value : null
}

/** Returns null when no cell shows the separator, or when the cells disagree. */
function detectSeparator(cells: TableCell[]): DecimalSeparator | null {
  const separators = new Set<DecimalSeparator>()
  for (const cell of cells) {
    if (typeof cell === "number") continue
    const fitsPoint = DECIMAL_POINT_PATTERN.test(cell)
    if (fitsPoint !== DECIMAL_COMMA_PATTERN.test(cell)) separators.add(fitsPoint ? "." : ",")
  }
  const [separator = null] = separators
  return separators.size === 1 ? separator : null
}
