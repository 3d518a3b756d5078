import { METRIC_DEFINITIONS } from "@acrewatt/domain/operation/metric"
import { expect, test } from "vitest"
import { buildReadingSchema, toReading } from "./reading-form"

const TIME_ZONE = "America/Chicago"
const [, MEGAWATT] = METRIC_DEFINITIONS.power.units
const VALUES = { metric: "power", unit: MEGAWATT, value: "1,5", date: "2025-03-09", time: "1430" }

test("reads a spot value in the project's time zone and the stored unit", () => {
  expect(toReading(VALUES, TIME_ZONE)).toEqual({
    at: Date.parse("2025-03-09T14:30-05:00"),
    durationMs: 0,
    value: 1500,
  })
})

test("reads energy as the total of the whole day", () => {
  expect(toReading({ ...VALUES, metric: "energy" }, TIME_ZONE)).toMatchObject({
    at: Date.parse("2025-03-09T00:00-06:00"),
    durationMs: 23 * 3_600_000,
  })
})

test.each([
  [{ value: "" }, "Enter a number"],
  [{ value: "1500" }, "Enter at most 6 MW"],
  [{ date: "2025-06-02" }, "Choose today or an earlier date"],
  [{ time: "25:00" }, "Enter a 24-hour time, such as 14:30"],
])("refuses %j", (overrides, expected) => {
  const schema = buildReadingSchema({
    timeZone: TIME_ZONE,
    nowMs: Date.parse("2025-06-01"),
    ratedPowerKw: 4000,
  })

  expect(schema.validate({ ...VALUES, ...overrides }).error.message).toBe(expected)
})
