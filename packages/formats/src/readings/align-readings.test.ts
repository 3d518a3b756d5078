import "../test-support/phone-runtime"
import { aggregateByDay } from "@acrewatt/domain/operation/daily-aggregate"
import { mapValues, range } from "es-toolkit"
import { expect, test } from "vitest"
import { readTextTable } from "../tables/test-support/read-text-table"
import { planReadingImport } from "./plan-import"
import { findReadingTables } from "./reading-layout"
import { readRowTimes } from "./reading-times"
import { suggestColumns } from "./suggest-mapping"

const TIME_ZONE = "Europe/Berlin"

async function planReadings(lines, options = {}) {
  const [readingTable] = findReadingTables([await readTextTable(...lines)])
  const rows = await readRowTimes(readingTable, { timeZone: TIME_ZONE })
  const columns = suggestColumns(readingTable, [])
  const { series } = await planReadingImport(
    { ...readingTable, ...rows },
    { columns, assetIdsByLabel: new Map([[null, "t01"]]), energyKind: "interval", ...options },
    { projectTimeZone: TIME_ZONE, nowMs: Date.parse("2025-01-01") },
  )
  return series[0].readings
}

async function getDailyEnergy(lines, options) {
  const context = { metric: "energy", assetType: "turbine", timeZone: TIME_ZONE }
  return mapValues(aggregateByDay(await planReadings(lines, options), context), ([value]) => value)
}

function getDailyMeterEnergy(lines, options = {}) {
  return getDailyEnergy(lines, { energyKind: "meter_total", ...options })
}

/** Hours count from the start of 1 February. Both ends are included. */
function buildHourlyLines(firstHour, lastHour, value = 1) {
  return range(firstHour, lastHour + 1).map(
    (hour) => `${new Date(Date.UTC(2024, 1, 1, hour)).toISOString().slice(0, 16)},${value}`,
  )
}

function buildMeterLines(timeText = "") {
  return [9000, 9010, 9030].map((total, index) => `2024-02-0${index + 1}${timeText},${total}`)
}

test.each([
  ["a heading", ["Interval end,Energy (kWh)"]],
  ["a heading in camel case", ["PeriodEnd,Energy (kWh)"]],
  ["a comment row", ["# Time stamps indicate the end of the time step.", "Time,Energy (kWh)"]],
])("counts midnight for the day before where %s states interval ends", async (_, header) => {
  expect(await getDailyEnergy([...header, ...buildHourlyLines(22, 26)])).toEqual({
    "2024-02-01": 3,
    "2024-02-02": 2,
  })
})

test("takes the timestamps of a TOA5 file for interval ends", async () => {
  const readings = await planReadings([
    "TOA5,mast,CR1000,38961,CR1000.Std.26,CPU:mast.CR1,50269,Table1",
    "TIMESTAMP,RECORD,WS_Avg",
    "TS,RN,m/s",
    ",,Avg",
    "2024-02-01 14:10:00,0,5.2",
    "2024-02-01 14:20:00,1,5.4",
  ])

  expect(readings[0].at).toBe(Date.parse("2024-02-01T14:00+01:00"))
})

test.each([
  ["00:00 to 23:00", buildHourlyLines(0, 23)],
  ["01:00 to 00:00", buildHourlyLines(1, 24)],
  ["01:00 to 24:00", range(1, 25).map((hour) => `2024-02-01 ${hour}:00,1`)],
])("puts the rows from %s on one day", async (_, lines) => {
  expect(await getDailyEnergy(["Time,Energy (kWh)", ...lines])).toEqual({ "2024-02-01": 24 })
})

test.each(["", ":00"])("puts the hours ending 1%s to 24 on one day", async (minutesText) => {
  const lines = range(1, 25).map((hour) => `2024-02-01,${hour}${minutesText},1`)

  expect(await getDailyEnergy(["Date,Hour ending,Energy (kWh)", ...lines])).toEqual({
    "2024-02-01": 24,
  })
})

test.each([
  ["cross midnight", buildHourlyLines(22, 26)],
  ["start and end at midnight", buildHourlyLines(0, 24)],
  ["are daily at midnight", ["2024-02-01 00:00,20", "2024-02-02 00:00,10"]],
])("asks for the position of timestamps that %s", async (_, lines) => {
  await expect(planReadings(["Time,Energy (kWh)", ...lines])).rejects.toMatchObject({
    option: "timestampPosition",
  })
})

test.each([
  ["start", { "2024-02-01": 2, "2024-02-02": 3 }],
  ["end", { "2024-02-01": 3, "2024-02-02": 2 }],
])("applies the chosen timestamp position %s", async (timestampPosition, expected) => {
  const lines = ["Time,Energy (kWh)", ...buildHourlyLines(22, 26)]

  expect(await getDailyEnergy(lines, { timestampPosition })).toEqual(expected)
})

test("does not ask when the value at midnight is zero", async () => {
  expect(await planReadings(["Time,Energy (kWh)", ...buildHourlyLines(22, 26, 0)])).toHaveLength(5)
})

test("does not stretch a reading over the gap that precedes it", async () => {
  const lines = [...buildHourlyLines(1, 3), ...buildHourlyLines(9, 9)]

  const readings = await planReadings(["Interval end,Energy (kWh)", ...lines])

  expect(readings.at(-1).at).toBe(Date.parse("2024-02-01T08:00+01:00"))
})

test.each([
  ["Period end", "2024-02-02 00:00", "2024-02-03 00:00"],
  ["Period start", "2024-01-31T23:00Z", "2024-02-01T23:00Z"],
  ["Time", "2024-02-01 23:59", "2024-02-02 23:59"],
  ["End date", "2024-02-01", "2024-02-02"],
])("puts the daily value with the %s %s on 1 February", async (heading, firstText, secondText) => {
  const lines = [`${heading},Energy (kWh)`, `${firstText},20`, `${secondText},10`]

  expect(await getDailyEnergy(lines)).toEqual({ "2024-02-01": 20, "2024-02-02": 10 })
})

test("keeps each daily value when daylight saving moves UTC timestamps across midnight", async () => {
  const lines = ["2024-03-30T00:00Z,30", "2024-03-31T00:00Z,20", "2024-03-31T23:00Z,10"]

  expect(await getDailyEnergy(["Period start,Energy (kWh)", ...lines])).toEqual({
    "2024-03-30": 30,
    "2024-03-31": 20,
    "2024-04-01": 10,
  })
})

test("keeps each daily meter total when its timestamp drifts across midnight", async () => {
  const lines = ["2024-02-01 23:58,9000", "2024-02-02 23:59,9010", "2024-02-04 00:01,9030"]

  expect(await getDailyMeterEnergy(["Time,Energy (kWh)", ...lines])).toEqual({
    "2024-02-02": 10,
    "2024-02-03": 20,
  })
})

test.each([
  ["a late time", ["Time,Energy (kWh)", ...buildMeterLines(" 23:59")], {}],
  ["the heading", ["Date,Closing meter (kWh)", ...buildMeterLines()], {}],
  ["the user", ["Date,Energy (kWh)", ...buildMeterLines()], { meterPosition: "end" }],
])("takes a daily meter total for the end of its day if %s says so", async (_, lines, options) => {
  expect(await getDailyMeterEnergy(lines, options)).toEqual({ "2024-02-02": 10, "2024-02-03": 20 })
})

test("takes a morning's meter total for the start of its day", async () => {
  expect(await getDailyMeterEnergy(["Time,Energy (kWh)", ...buildMeterLines(" 06:00")])).toEqual({
    "2024-02-01": 10,
    "2024-02-02": 20,
  })
})

test.each(["Energy", "Energy from PV"])("asks when a daily %s total was read", async (heading) => {
  await expect(
    getDailyMeterEnergy([`Date,${heading} (kWh)`, ...buildMeterLines()]),
  ).rejects.toMatchObject({
    option: "meterPosition",
  })
})

test("does not shift hourly meter totals under a heading that states interval ends", async () => {
  const lines = range(3).map((hour) => `2024-02-01 0${hour}:00,${9000 + hour * 10}`)

  expect(await getDailyMeterEnergy(["Interval end,Energy (kWh)", ...lines])).toEqual({
    "2024-02-01": 20,
  })
})
