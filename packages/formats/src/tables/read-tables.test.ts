import "../test-support/phone-runtime"
import { strToU8, zipSync } from "fflate"
import { describe, expect, test } from "vitest"
import { readTables } from "./read-tables"
import { buildWorkbook } from "./test-support/build-workbook"
import { readTextTable } from "./test-support/read-text-table"

const HEADER = "Name,Latitude,Longitude"
const DATA = ["T01,48.4569,5.5847", "T02,48.4497,5.5869"]

function getContent(table) {
  return [table.columnNames, ...table.rows.map((row) => row.cells)].map((cells) => cells.join(","))
}

describe("a text table gives the same content as a clean one", () => {
  test.each([
    ["semicolons", [HEADER, ...DATA].map((line) => line.replaceAll(",", ";"))],
    ["tabs", [HEADER, ...DATA].map((line) => line.replaceAll(",", "\t"))],
    ["a byte-order mark", [`\uFEFF${HEADER}`, ...DATA]],
    ["mixed line endings", [`${HEADER}\r`, `${DATA[0]}\r${DATA[1]}`]],
    ["spaces around cells", [HEADER, ...DATA].map((line) => line.replaceAll(",", " , "))],
    ["title rows", ["Turbine layout", "Exported,2024-01-05", "", HEADER, ...DATA]],
    ["padded title rows", ["Turbine layout,,", "Count,2,", ",,", HEADER, ...DATA]],
    ["comment rows", ["# Made by A, B, and C", HEADER, DATA[0], "# moved, see log", DATA[1]]],
    ["a header in a comment", ["# Layout", "#", `# ${HEADER}`, ...DATA]],
    ["a unit row", [HEADER, ",deg,deg", ...DATA]],
    ["empty rows", ["", HEADER, "", DATA[0], ",,", DATA[1], "", ""]],
    ["a repeated header", [HEADER, DATA[0], HEADER, DATA[1]]],
  ])("with %s", async (_, lines) => {
    expect(getContent(await readTextTable(...lines))).toEqual([HEADER, ...DATA])
  })
})

test("splits at semicolons when every value has a decimal comma", async () => {
  const table = await readTextTable("Report, March", "Name;Power", "T01;1,5", "T02;2,5")

  expect(table.rows[0].cells).toEqual(["T01", "1,5"])
})

test("finds the header of a two-column table under key and value rows", async () => {
  const table = await readTextTable("Site,Cedar Ridge", "Time,Power", "2024-01-05 00:00,12")

  expect(table.columnNames).toEqual(["Time", "Power"])
})

test("finds the header under a logger's description row that is wider than the table", async () => {
  const table = await readTextTable(
    "TOA5,mast,CR1000,Std.22,Table1",
    "TIMESTAMP,RECORD,WS_Avg",
    "TS,RN,meters/second",
    ",,Avg",
    "2020-01-01 00:10:00,0,5.2",
  )

  expect(getContent(table)).toEqual(["TIMESTAMP,RECORD,WS_Avg", "2020-01-01 00:10:00,0,5.2"])
})

test("finds the header of a table whose last column is empty", async () => {
  const table = await readTextTable("Layout", `${HEADER},Notes`, ...DATA)

  expect(table.columnNames).toEqual(["Name", "Latitude", "Longitude", "Notes"])
})

test("accepts numbers as headings", async () => {
  const table = await readTextTable("Time,1,2,3", "2024-01-05 00:00,12,13,14")

  expect(table.columnNames).toEqual(["Time", "1", "2", "3"])
})

test("finds the header of a table with no numbers", async () => {
  const table = await readTextTable("Parcels", "Name,WKT", "North,POINT (1 2)")

  expect(getContent(table)).toEqual(["Name,WKT", "North,POINT (1 2)"])
})

test("keeps a first data row that has no values", async () => {
  const table = await readTextTable(HEADER, "T00,,", ...DATA)

  expect(table.rows).toHaveLength(3)
})

test("keeps every row of a table with no header", async () => {
  const table = await readTextTable(...DATA)

  expect(getContent(table)).toEqual(["Column 1,Column 2,Column 3", ...DATA])
})

test("numbers rows as a spreadsheet does", async () => {
  const table = await readTextTable("Layout", "", HEADER, DATA[0], "", DATA[1])

  expect(table.rows.map((row) => row.rowNumber)).toEqual([4, 6])
})

test("gives columns with the same heading different names", async () => {
  const table = await readTextTable("Name,Power,Power", "T01,1,2")

  expect(table.columnNames).toEqual(["Name", "Power", "Power (column 3)"])
})

test("reads quoted line breaks across chunk boundaries", async () => {
  const lines = Array.from({ length: 30_000 }, (_, index) => `"Gate, ""A""\nnorth",${index}`)

  const table = await readTextTable(`Note,Number\n${lines.join("\n")}`)

  expect(table.rows.map((row) => row.cells.join())).toEqual(
    lines.map((_, index) => `Gate, "A"\nnorth,${index}`),
  )
})

test("names the row of a quotation mark that is not closed", async () => {
  await expect(readTextTable(HEADER, `"${DATA[0]}`, DATA[1])).rejects.toThrow("Row 2")
})

test("refuses text that is not UTF-8", async () => {
  const latin1Bytes = strToU8("Name,Power\nMühle,1", true)

  await expect(readTables(latin1Bytes)).rejects.toThrow("encoding")
})

test("reads text in a named encoding", async () => {
  const [table] = await readTables(strToU8("Name,Power\nMühle,1", true), {
    encoding: "windows-1252",
  })

  expect(table.rows[0].cells[0]).toBe("Mühle")
})

test("reads UTF-16 text with no byte-order mark", async () => {
  const [table] = await readTables(strToU8("Name;Power\nT01;1".replace(/./gs, "$&\0")))

  expect(getContent(table)).toEqual(["Name,Power", "T01,1"])
})

test("refuses a file with only a header", async () => {
  await expect(readTextTable(HEADER)).rejects.toThrow("no rows of data")
})

test("returns the sheets of a workbook that have data", async () => {
  const workbook = buildWorkbook({
    Cover: [["Layout"]],
    Turbines: [
      ["Name", "Power"],
      ["T01", 2050],
    ],
  })

  const tables = await readTables(workbook)

  expect(tables).toMatchObject([{ name: "Turbines", rows: [{ cells: ["T01", 2050] }] }])
})

test("reads a date cell to the nearest second", async () => {
  const workbook = buildWorkbook({
    Data: [
      ["Time", "Power"],
      [new Date("2021-01-01T00:09:59.999Z"), 1],
    ],
  })

  const [table] = await readTables(workbook)

  expect(table.rows[0].cells[0]).toBe("2021-01-01 00:10:00")
})

test("reads a workbook of several megabytes", async () => {
  const rows = Array.from({ length: 25_000 }, (_, rowIndex) =>
    Array.from({ length: 8 }, (_, columnIndex) => Math.sin(rowIndex * 8 + columnIndex)),
  )
  const workbook = buildWorkbook({ Data: rows })

  const [table] = await readTables(workbook)

  expect(workbook.length).toBeGreaterThan(2_500_000)
  expect(table.rows.at(-1)).toEqual({ rowNumber: rows.length, cells: rows.at(-1) })
})

test("refuses a zip archive that is not a workbook", async () => {
  const archive = zipSync({ "notes.txt": strToU8("notes") })

  await expect(readTables(archive)).rejects.toThrow("readable Excel workbook")
})
