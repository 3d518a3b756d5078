import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { zipSync } from "fflate"
import readXlsxFile from "read-excel-file/universal"
import { scaleProgress } from "../progress"
import { unzipEntries } from "../zip-archive"
import type { Sheet } from "./build-table"
import type { ReadTableOptions, TableCell } from "./table"

/** Excel stores a time with no date as a fraction of day 0 of its 1900 or 1904 calendar. */
const TIME_ONLY_DATES = ["1899-12-30", "1904-01-01"]

export async function readWorkbook(
  bytes: Uint8Array,
  { onProgress }: ReadTableOptions,
): Promise<Sheet[]> {
  // read-excel-file inflates large entries in a Worker, which Hermes lacks. An uncompressed archive
  // needs none, and inflating here enforces the limit on unpacked size.
  const entries = await unzipEntries(
    bytes,
    (path) => /\.(xml|rels)$/.test(path),
    scaleProgress(onProgress, 0, 0.5),
  )
  const storedArchive = zipSync(Object.fromEntries(entries), { level: 0 })
  const sheets = await readXlsxFile(storedArchive).catch((cause: unknown) => {
    throw new UserFacingError(
      "This file isn't a readable Excel workbook. Open it and save it again as .xlsx or CSV.",
      { cause },
    )
  })
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    delimiter: null,
    cellRows: data.map((row) => row.map(toTableCell)),
  }))
}

function toTableCell(value: string | number | boolean | Date | null): TableCell {
  if (value instanceof Date) return formatDateCell(value)
  return typeof value === "number" ? value : String(value ?? "")
}

/** `cell` holds the displayed date and time in its UTC fields, with floating-point error. */
function formatDateCell(cell: Date): string {
  const isoText = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString()
  const date = isoText.slice(0, 10)
  const time = isoText.slice(11, 19)
  if (TIME_ONLY_DATES.includes(date)) return time
  return time === "00:00:00" ? date : `${date} ${time}`
}
