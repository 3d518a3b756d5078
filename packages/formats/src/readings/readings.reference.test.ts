import "../test-support/phone-runtime"
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { sumBy, uniqBy } from "es-toolkit"
import { describe, expect, test } from "vitest"
import { readTables } from "../tables/read-tables"
import { readColumnValues } from "./column-values"
import { findReadingTables } from "./reading-layout"
import { readRowTimes } from "./reading-times"

const importsDirectory = join(process.env.REFERENCE_DATA_DIRECTORY, "imports")
const expectedByPath = JSON.parse(
  readFileSync(join(importsDirectory, "expected.json"), "utf8"),
).files

const WORKBOOK_WITHOUT_MERIDIEM = "time-series/kelmarsh-scada-one-day.xlsx"

async function readRows(path, options) {
  const [readingTable] = findReadingTables(
    await readTables(readFileSync(join(importsDirectory, path))),
  )
  return { ...readingTable, ...(await readRowTimes(readingTable, options)) }
}

function parseExpectedTime(text) {
  return Date.parse(text.includes("+") ? text : `${text}Z`)
}

const readablePaths = Object.keys(expectedByPath).filter(
  (path) => path.startsWith("time-series/") && path !== WORKBOOK_WITHOUT_MERIDIEM,
)

describe.each(readablePaths)("%s", (path) => {
  const expected = expectedByPath[path]
  const options = { dateOrder: "mdy", timeZone: "UTC" }

  test("gives the expected count and sum", async () => {
    const { table, timedRows } = await readRows(path, options)

    const { rowValues } = readColumnValues(
      table,
      timedRows,
      table.columnNames.indexOf(expected.sumColumn),
    )

    expect(rowValues).toHaveLength(expected.rowCount - expected.missingValueCount)
    expect(sumBy(rowValues, ({ value }) => value)).toBeCloseTo(expected.sum, 3)
  })

  test("gives the expected times and duplicates", async () => {
    const { timedRows } = await readRows(path, options)

    const uniqueRows = uniqBy(timedRows, ({ assetLabel, at }) => `${assetLabel} ${at}`)
    expect(timedRows[0].at).toBe(parseExpectedTime(expected.firstTimestamp))
    expect(timedRows.at(-1).at).toBe(parseExpectedTime(expected.lastTimestamp))
    expect(timedRows.length - uniqueRows.length).toBe(expected.duplicateTimestampCount)
  })
})

test("names the lost AM and PM of the Kelmarsh workbook", async () => {
  await expect(readRows(WORKBOOK_WITHOUT_MERIDIEM, { timeZone: "UTC" })).rejects.toThrow(
    "no AM or PM",
  )
})

test("asks for the date order of the NREL inverter file", async () => {
  await expect(readRows("time-series/pv-nrel-rsf-ii-inverter.csv", {})).rejects.toThrow(
    "date order is ambiguous",
  )
})
