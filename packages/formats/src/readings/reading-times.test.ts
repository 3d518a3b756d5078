import "../test-support/phone-runtime"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { readTextTable } from "../tables/test-support/read-text-table"
import { findReadingTables } from "./reading-layout"
import { readRowTimes } from "./reading-times"

async function readRows(lines, options = {}) {
  const [readingTable] = findReadingTables([await readTextTable(...lines)])
  return readRowTimes(readingTable, options)
}

async function readIsoTimes(lines, options) {
  const { timedRows } = await readRows(lines, options)
  return timedRows.map(({ at }) => new Date(at).toISOString().slice(0, 16))
}

function buildLines(...timestamps) {
  return ["Time\tPower", ...timestamps.map((timestamp) => `${timestamp}\t1`)]
}

test.each([
  "2024-03-24 14:10",
  "2024-03-24T14:10:00.000Z",
  "2024-03-24T15:10:00+01:00",
  "2024-03-24 08:10:00 -0600",
  "2024-03-24 14:10:00 UTC",
  "2024-03-24 14:10:00 DST",
  "2024/3/24 14:10",
  "03.24.2024 14:10",
  "24/03/2024 14:10",
  "24.03.24 14:10",
  "3/24/2024 2:10:00 PM",
  "24-Mar-2024 14:10",
  "March 24, 2024 2:10 pm",
  "202403241410",
  "20240324T141000Z",
  "1711289400",
  "1711289400000",
  "45375.590277778",
])("reads the timestamp %s", async (text) => {
  expect(await readIsoTimes(buildLines(text), { timeZone: "UTC" })).toEqual(["2024-03-24T14:10"])
})

test.each([
  ["3/24/2024 12:10 AM", "2024-03-24T00:10"],
  ["3/24/2024 12:10 PM", "2024-03-24T12:10"],
  ["2024-03-24 24:00", "2024-03-25T00:00"],
])("reads %s as %s", async (text, expected) => {
  expect(await readIsoTimes(buildLines(text), { timeZone: "UTC" })).toEqual([expected])
})

test.each([
  ["date and time", ["Date,Time,Power", "2024-03-24,14:10,1"]],
  ["year to minute", ["Year,Month,Day,Hour,Minute,GHI", "2024,3,24,14,10,1"]],
  ["a date and a time that are apart", ["Date,Turbine,Time,Power", "2024-03-24,T01,14:10,1"]],
  ["a date and a time range", ["Date,Time,Power", "2024-03-24,14:10-14:20,1"]],
  ["a date and a time with no colon", ["Date,Time,Power", "20240324,1410,1"]],
  ["year, day of the year and time", ["Year,DOY,MST,GHI", "2024,84,1410,1"]],
])("joins the columns for %s", async (_, lines) => {
  expect(await readIsoTimes(lines, { timeZone: "UTC" })).toEqual(["2024-03-24T14:10"])
})

test.each([
  ["Hour", "2024-03-24T14:00"],
  ["Hour ending", "2024-03-24T13:00"],
])("reads 14 in the column %s as %s", async (heading, expected) => {
  const lines = [`Date,${heading},Power`, "2024-03-24,14,1"]

  expect(await readIsoTimes(lines, { timeZone: "UTC" })).toEqual([expected])
})

test.each([
  ["Commissioned", "2016-04-15 09:00"],
  ["Date", "2024-03-24"],
  ["Operating time", "45000.5"],
])("prefers the timestamp to an earlier column %s", async (heading, text) => {
  const lines = [`${heading},Timestamp,Power`, `${text},2024-03-24 14:10,1`]

  expect(await readIsoTimes(lines, { timeZone: "UTC" })).toEqual(["2024-03-24T14:10"])
})

test("uses the date order stated in the heading", async () => {
  expect(await readIsoTimes(["DATE (MM/DD/YYYY),GHI", "1/2/2022,1"])).toEqual(["2022-01-02T00:00"])
})

test("reads an ambiguous date with dots as day first", async () => {
  expect(await readIsoTimes(buildLines("01.02.2022"))).toEqual(["2022-02-01T00:00"])
})

test("asks for the date order when no date shows it", async () => {
  await expect(readRows(buildLines("1/2/2022 0:00", "1/3/2022 0:00"))).rejects.toMatchObject({
    option: "dateOrder",
  })
})

test("applies the date order that one row shows to all rows", async () => {
  const times = await readIsoTimes(buildLines("1/2/2022", "1/13/2022"))

  expect(times).toEqual(["2022-01-02T00:00", "2022-01-13T00:00"])
})

test("refuses a file that mixes date orders", async () => {
  await expect(readRows(buildLines("13/1/2022", "1/14/2022"))).rejects.toThrow("mixes date orders")
})

test("asks for the time zone when the file states none", async () => {
  await expect(readRows(buildLines("2024-03-24 14:10"))).rejects.toMatchObject({
    option: "timeZone",
  })
})

test.each([
  ["a comment row", ["# Time zone: Europe/Paris", ...buildLines("2024-03-24 15:10")]],
  ["the heading", ["Time (UTC-06:00),Power", "2024-03-24 08:10,1"]],
])("uses the time zone stated in %s", async (_, lines) => {
  expect(await readIsoTimes(lines)).toEqual(["2024-03-24T14:10"])
})

test("distinguishes the two occurrences of the hour in which the clocks go back", async () => {
  const lines = buildLines("2024-11-03 00:30", "2024-11-03 01:30", "2024-11-03 01:30")

  expect(await readIsoTimes(lines, { timeZone: "America/Chicago" })).toEqual([
    "2024-11-03T05:30",
    "2024-11-03T06:30",
    "2024-11-03T07:30",
  ])
})

test("refuses a zone in which a time of the file does not exist", async () => {
  const rows = readRows(buildLines("2024-03-10 02:30"), { timeZone: "America/Chicago" })

  await expect(rows).rejects.toThrow("fixed UTC offset")
})

test("refuses 12-hour times that have lost AM and PM", async () => {
  const lines = buildLines(...range(24).map((hour) => `2021-01-01 ${hour % 12 || 12}:00`))

  await expect(readRows(lines, { timeZone: "UTC" })).rejects.toThrow("no AM or PM")
})

test("accepts a file that covers only a morning", async () => {
  const lines = buildLines(...range(1, 13).map((hour) => `2021-01-01 ${hour}:00`))

  expect(await readIsoTimes(lines, { timeZone: "UTC" })).toHaveLength(12)
})

test("reports rows that have no valid date", async () => {
  const { undatedRows } = await readRows(
    buildLines("2024-02-27", "2024-02-28", "2024-02-29", "2024-02-30", "Total"),
  )

  expect(undatedRows.map((row) => row.rowNumber)).toEqual([5, 6])
})

test("refuses a table that has no date column", async () => {
  await expect(readRows(["Name,Serial", "T01,45375"])).rejects.toThrow(
    "No column of this file holds dates",
  )
})
