import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { checkFileSize } from "../limits"
import { isZipArchive } from "../zip-archive"
import { buildTable } from "./build-table"
import { readDelimitedText } from "./delimited-text"
import type { ReadTableOptions, Table } from "./table"
import { readWorkbook } from "./workbook"

/** The signature of a compound file: an .xls workbook, or an .xlsx workbook with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0]

/**
 * Reads a CSV, TSV or XLSX file, and returns one table for each sheet that has data rows.
 * Throws `UserFacingError` if there is none or the file cannot be read.
 */
export async function readTables(
  bytes: Uint8Array,
  options: ReadTableOptions = {},
): Promise<Table[]> {
  checkFileSize(bytes.length)
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new UserFacingError(
      "This workbook has a password or is in the old .xls format. Save it as .xlsx with no password, or as CSV.",
    )
  }
  const sheets = isZipArchive(bytes)
    ? await readWorkbook(bytes, options)
    : [await readDelimitedText(bytes, options)]
  const tables = sheets.map(buildTable).filter((table) => table.rows.length > 0)
  if (tables.length === 0) throw new UserFacingError("This file has no rows of data.")
  return tables
}
