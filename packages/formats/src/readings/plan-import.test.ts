import "../test-support/phone-runtime"
import { importReadings } from "@acrewatt/domain/operation/reading-transitions"
import { range } from "es-toolkit"
import { expect, test } from "vitest"
import { readTextTable } from "../tables/test-support/read-text-table"
import { listImportCalls, planReadingImport } from "./plan-import"
import { findReadingTables } from "./reading-layout"
import { readRowTimes } from "./reading-times"
import { suggestAssetId, suggestColumns } from "./suggest-mapping"

const ASSETS = [
  { id: "first", label: "T01" },
  { id: "second", label: "T02" },
]
const MS_PER_MINUTE = 60_000

function planImport(...lines) {
  return planImportAs("detect", ...lines)
}

async function planImportAs(energyKind, ...lines) {
  const [readingTable] = findReadingTables([await readTextTable(...lines)])
  const rows = await readRowTimes(readingTable, { timeZone: "UTC" })
  const assetIdsByLabel = new Map(
    rows.timedRows.map(({ assetLabel }) => [
      assetLabel,
      suggestAssetId(assetLabel ?? "T01", ASSETS),
    ]),
  )
  return planReadingImport(
    { ...readingTable, ...rows },
    { columns: suggestColumns(readingTable, ASSETS), assetIdsByLabel, energyKind },
    { projectTimeZone: "America/Chicago", nowMs: Date.parse("2025-01-01") },
  )
}

function listValues(plan) {
  return plan.series.map(({ assetId, metric, readings }) => [
    assetId,
    metric,
    readings.map(({ value }) => value),
  ])
}

test("converts the unit that a heading states", async () => {
  const plan = await planImport("Time,ac_power_w,Temp (°F)", "2024-03-24 14:00,1500,50")

  expect(listValues(plan)).toEqual([
    ["first", "power", [1.5]],
    ["first", "temperature", [10]],
  ])
})

test("converts the unit that a unit row states", async () => {
  const plan = await planImport("Time,Output", ",MW", "2024-03-24 14:00,1.5")

  expect(listValues(plan)).toEqual([["first", "power", [1500]]])
})

test("asks for a unit that the file does not state", async () => {
  await expect(planImport("Time,P_avg", "2024-03-24 14:00,1")).rejects.toThrow(
    "Choose the unit of “P_avg”",
  )
})

test("prefers a mean to its statistics and related quantities", async () => {
  const plan = await planImport(
    "Time,Max power (kW),DC power (kW),ActivePower (kW)",
    "2024-03-24 14:00,3,2,1",
  )

  expect(listValues(plan)).toEqual([["first", "power", [1]]])
})

test("matches the labels of interleaved rows in any spelling", async () => {
  const plan = await planImport(
    "Turbine,Time,kW",
    "t-1,2024-03-24 14:00,1",
    "T 02,2024-03-24 14:00,2",
  )

  expect(listValues(plan)).toEqual([
    ["first", "power", [1]],
    ["second", "power", [2]],
  ])
})

test("reads a file with one column for each asset", async () => {
  const plan = await planImport("Time,T01 power (kW),T02 power (kW)", "2024-03-24 14:00,1,2")

  expect(listValues(plan)).toEqual([
    ["first", "power", [1]],
    ["second", "power", [2]],
  ])
})

test("keeps the first of duplicate timestamps", async () => {
  const plan = await planImport("Time,Power (kW)", "2024-03-24 14:00,1", "2024-03-24 14:00,2")

  expect(listValues(plan)).toEqual([["first", "power", [1]]])
})

test.each([
  ["duplicate", "T01,2024-03-24 14:10,9"],
  ["no_asset", "T99,2024-03-24 14:20,9"],
  ["missing", "T01,2024-03-24 14:20,-9999"],
  ["unreadable", "T01,2024-03-24 14:20,iced"],
  ["impossible_value", "T01,2024-03-24 14:20,900"],
  ["impossible_date", "T01,1970-01-01 00:00,9"],
])("reports a row that is skipped as %s", async (cause, line) => {
  const plan = await planImport(
    "Turbine,Time,Wind speed (m/s)",
    "T01,2024-03-24 14:00,7",
    "T01,2024-03-24 14:10,8",
    line,
  )

  expect(plan.skipped).toEqual({ [cause]: expect.objectContaining({ count: 1 }) })
})

test("counts a duplicate row once for all of its columns", async () => {
  const plan = await planImport(
    "Time,Power (kW),Wind (m/s)",
    "2024-03-24 14:00,1,7",
    "2024-03-24 14:00,2,8",
  )

  expect(plan.skipped).toEqual({ duplicate: { count: 1, firstRowNumber: 3 } })
})

test("does not stretch a reading over the gap that follows it", async () => {
  const lines = ["14:00", "14:10", "14:20", "18:00"].map((time) => `2024-03-24 ${time},1`)

  const { series } = await planImport("Time,Power (kW)", ...lines)

  expect(series[0].readings.map(({ durationMs }) => durationMs / MS_PER_MINUTE)).toEqual([
    10, 10, 10, 10,
  ])
})

test("puts a daily value on the written date in the project's zone", async () => {
  const { series } = await planImport("Date,Energy (kWh)", "2024-03-09,30", "2024-03-10,20")

  expect(series[0].readings[1]).toEqual({
    at: Date.parse("2024-03-10T00:00-06:00"),
    durationMs: 23 * 60 * MS_PER_MINUTE,
    value: 20,
  })
})

test("imports the differences of a meter's running total", async () => {
  const lines = range(8).map((hour) => `2024-03-24 0${hour}:00,${123_456_000 + hour * 2.5}`)

  const plan = await planImport("Time,Total yield (kWh)", ...lines)

  expect(listValues(plan)).toEqual([["first", "energy", Array(7).fill(2.5)]])
})

test("gives no energy to an asset whose meter total is constant", async () => {
  const lines = range(8).flatMap((hour) => [
    `T01,2024-03-24 0${hour}:00,${hour * 100}`,
    `T02,2024-03-24 0${hour}:00,5000`,
  ])

  const plan = await planImport("Turbine,Time,Energy (kWh)", ...lines)

  expect(listValues(plan)[1]).toEqual(["second", "energy", Array(7).fill(0)])
})

test("recognises a lifetime total from three rows", async () => {
  const lines = range(3).map((hour) => `2024-03-24 0${hour}:00,${70_000 + hour * 15}`)

  const plan = await planImport("Time,Energy (kWh)", ...lines)

  expect(listValues(plan)).toEqual([["first", "energy", [15, 15]]])
})

test.each([
  ["are constant", [4000, 4000, 4000]],
  ["rise steeply over a few rows", [900, 2000, 2600]],
])("asks for the kind of energy values that %s", async (_, values) => {
  const lines = values.map((value, hour) => `2024-03-24 0${hour}:00,${value}`)

  await expect(planImport("Time,Energy (kWh)", ...lines)).rejects.toMatchObject({
    option: "energyKind",
  })
})

test("does not count a meter's return from zero as energy", async () => {
  const lines = [9000, 9010, 0, 9030, 9040].map((total, hour) => `2024-03-24 0${hour}:00,${total}`)

  const plan = await planImportAs("meter_total", "Time,Energy (kWh)", ...lines)

  expect(listValues(plan)).toEqual([["first", "energy", [10, 10]]])
})

test("keeps a morning's rising values when the user says they are per interval", async () => {
  const lines = range(8).map((hour) => `2024-03-24 0${hour}:00,${hour}`)

  const plan = await planImportAs("interval", "Time,Energy (kWh)", ...lines)

  expect(listValues(plan)).toEqual([["first", "energy", range(8)]])
})

test("does not map an insolation column to energy", async () => {
  const plan = await planImport("Time,Ch303_Avg_kWh/m^2", "2024-03-24 14:00,1")

  expect(plan.series).toEqual([])
})

test("refuses monthly energy totals", async () => {
  await expect(planImport("Date,Energy (kWh)", "2024-01-01,10", "2024-02-01,20")).rejects.toThrow(
    "a value for each day",
  )
})

/** Plans 29 days of one-minute readings. Every second row is 1 s late. */
function planJitteredImport(startDate) {
  const lines = range(29 * 1440).map((index) => {
    const time = new Date(Date.parse(startDate) + index * MS_PER_MINUTE + (index % 2) * 1000)
    return `${time.toISOString()},1500.5`
  })
  return planImport("Time,Power (kW)", lines.join("\n"))
}

test("refuses readings that exceed the block of their month", async () => {
  await expect(planJitteredImport("2024-01-02")).rejects.toThrow("5- or 10-minute averages")
})

test("accepts as many readings when they span two months", async () => {
  expect((await planJitteredImport("2024-01-17")).series).toHaveLength(1)
})

test("splits three years of readings into calls that the function accepts", () => {
  const durationMs = 60 * MS_PER_MINUTE
  const readings = range(3 * 8760).map((index) => ({
    at: Date.parse("2021-01-01") + index * durationMs,
    durationMs,
    value: 1,
  }))

  const calls = listImportCalls({ assetId: "first", metric: "power", readings })

  expect(calls.map((call) => importReadings.inputSchema.validate(call).error)).toEqual([
    undefined,
    undefined,
    undefined,
  ])
})
