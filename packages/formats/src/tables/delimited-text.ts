import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { maxBy } from "es-toolkit"
import Papa from "papaparse"
import { decodeText, UnknownEncodingError } from "../decode-text"
import type { ReportProgress } from "../progress"
import type { Sheet } from "./build-table"
import type { ReadTableOptions } from "./table"

/** In order of precedence. A comma is last because it also occurs in names and numbers. */
const DELIMITERS = ["\t", ";", "|", ","] as const

const QUOTED_FIELD_PATTERN = /(^|[\t;|,])"[^"]*(?:""[^"]*)*"/gm

const DELIMITER_SAMPLE_LENGTH = 200_000

/** Characters parsed between two progress reports. */
const CHUNK_LENGTH = 250_000

export async function readDelimitedText(
  bytes: Uint8Array,
  { encoding, onProgress }: ReadTableOptions,
): Promise<Sheet> {
  // SMA Sunny Explorer writes UTF-16 with no byte-order mark.
  const isUtf16 = bytes[1] === 0 && bytes[3] === 0
  const text = decodeText(bytes, isUtf16 ? "utf-16le" : encoding).replace(/\r\n?/g, "\n")
  // Any other UTF-16 with no byte-order mark is valid UTF-8, with a NUL beside each letter.
  if (text.includes("\0")) throw new UnknownEncodingError()
  const delimiter = detectDelimiter(text)
  return { name: "", delimiter, cellRows: await parseRows(text, delimiter, onProgress) }
}

/** Papa Parse's own guess reads only the first ten rows, which can all be title rows. */
function detectDelimiter(text: string): string {
  const lines = text
    .slice(0, DELIMITER_SAMPLE_LENGTH)
    .replace(QUOTED_FIELD_PATTERN, "$1")
    .split("\n")
    .filter((line) => line.trim() !== "")
  return maxBy(DELIMITERS, (delimiter) => getLongestConsistentRun(lines, delimiter))
}

/** Returns the most consecutive lines that `delimiter` splits into the same number of fields. */
function getLongestConsistentRun(lines: string[], delimiter: string): number {
  let longestRun = 0
  let currentRun = 0
  let previousFieldCount = 0
  for (const line of lines) {
    const fieldCount = line.split(delimiter).length
    if (fieldCount === 1) currentRun = 0
    else currentRun = fieldCount === previousFieldCount ? currentRun + 1 : 1
    longestRun = Math.max(longestRun, currentRun)
    previousFieldCount = fieldCount
  }
  return longestRun
}

function parseRows(
  text: string,
  delimiter: string,
  onProgress?: ReportProgress,
): Promise<string[][]> {
  const rows: string[][] = []
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        // An error past the last complete row belongs to a row that the next chunk parses again.
        const quoteError = errors.find(({ row = 0 }) => row < data.length)
        if (quoteError) {
          const rowNumber = rows.length + (quoteError.row ?? 0) + 1
          reject(new UserFacingError(`Row ${rowNumber} has a quotation mark that is not closed.`))
          parser.abort()
          return
        }
        for (const cells of data) rows.push(cells.map((cell) => cell.trim()))
        parser.pause()
        Promise.resolve(meta.cursor / text.length)
          .then(onProgress)
          .then(() => parser.resume(), reject)
      },
      complete: () => resolve(rows),
    })
  })
}
