// Prints one column of a SCADA, inverter or met-mast export as the app's importer reads it.
import { isUtf8 } from "node:buffer"
import { readFile, stat } from "node:fs/promises"
import { parseArgs } from "node:util"
import { UnknownEncodingError } from "@acrewatt/formats/decode-text"
import { checkFileSize } from "@acrewatt/formats/limits"
import { readColumnValues } from "@acrewatt/formats/readings/column-values"
import { findReadingTables, type ReadingTable } from "@acrewatt/formats/readings/reading-layout"
import { AmbiguousTimeError, readRowTimes } from "@acrewatt/formats/readings/reading-times"
import { readTables } from "@acrewatt/formats/tables/read-tables"
import type { TableRow } from "@acrewatt/formats/tables/table"

const USAGE =
  "Usage: npm run -s read-readings -- <file> --column <name> [--date-order dmy|mdy] [--time-zone <zone>] [--encoding <name>]"

const OPTION_HINTS = {
  dateOrder: "Pass --date-order dmy or --date-order mdy.",
  timeZone: "Pass --time-zone, for example --time-zone Europe/Paris or --time-zone -06:00.",
  encoding: "Pass --encoding, for example --encoding windows-1252.",
}

function normalizeName(name: string): string {
  return name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_-]/g, "")
}

function findColumn(readingTables: ReadingTable[], name: string): [ReadingTable, number] {
  for (const readingTable of readingTables) {
    const { columnNames } = readingTable.table
    const columnIndex = columnNames.includes(name)
      ? columnNames.indexOf(name)
      : columnNames.map(normalizeName).indexOf(normalizeName(name))
    if (columnIndex !== -1) return [readingTable, columnIndex]
  }
  const names = readingTables.flatMap(({ table }) => table.columnNames)
  throw new Error(`--column "${name}" is not in the file. Its columns are: ${names.join(", ")}`)
}

function warnOfSkippedRows(rows: TableRow[], cause: string): void {
  if (rows[0])
    console.error(`Rows skipped for ${cause}: ${rows.length}, first at row ${rows[0].rowNumber}`)
}

/** `parseArgs` takes a separate value that starts with a dash, such as `-06:00`, for an option. */
function joinNegativeOffset(args: string[]): string[] {
  const index = args.indexOf("--time-zone")
  const value = args[index + 1] ?? ""
  if (index === -1 || !/^-\d/.test(value)) return args
  return [...args.slice(0, index), `--time-zone=${value}`, ...args.slice(index + 2)]
}

async function printReadings(): Promise<void> {
  const { positionals, values } = parseArgs({
    args: joinNegativeOffset(process.argv.slice(2)),
    allowPositionals: true,
    options: {
      column: { type: "string" },
      "date-order": { type: "string" },
      "time-zone": { type: "string" },
      encoding: { type: "string" },
    },
  })
  const [filePath] = positionals
  const { column, "date-order": dateOrder, "time-zone": timeZone, encoding } = values
  if (filePath === undefined || column === undefined) throw new Error(USAGE)
  if (dateOrder !== undefined && dateOrder !== "dmy" && dateOrder !== "mdy") {
    throw new Error(`--date-order must be dmy or mdy, received "${dateOrder}"`)
  }

  checkFileSize((await stat(filePath)).size)
  const bytes = await readFile(filePath)
  // Numbers and dates are the same in every Windows code page. Only asset labels can differ.
  const assumesEncoding = encoding === undefined && !isUtf8(bytes) && !bytes.includes(0)
  const tables = await readTables(bytes, { encoding: assumesEncoding ? "windows-1252" : encoding })
  const [readingTable, columnIndex] = findColumn(findReadingTables(tables), column)
  const { timedRows, undatedRows } = await readRowTimes(readingTable, { dateOrder, timeZone })
  if (assumesEncoding && timedRows.some(({ assetLabel }) => /[^ -~]/.test(assetLabel ?? ""))) {
    throw new UnknownEncodingError()
  }
  const { rowValues, unreadableRows } = readColumnValues(readingTable.table, timedRows, columnIndex)
  warnOfSkippedRows(undatedRows, "an unreadable date")
  warnOfSkippedRows(unreadableRows, "a value that is not a number")
  if (rowValues.length === 0) throw new Error(`--column "${column}" has no numbers`)

  const readings = rowValues.map(({ timedRow, value }) => ({
    assetLabel: timedRow.assetLabel ?? undefined,
    at: new Date(timedRow.at).toISOString(),
    value,
  }))
  console.log(JSON.stringify(readings, null, 2))
}

try {
  await printReadings()
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  if (error instanceof AmbiguousTimeError) console.error(OPTION_HINTS[error.option])
  if (error instanceof UnknownEncodingError) console.error(OPTION_HINTS.encoding)
  process.exitCode = 1
}
