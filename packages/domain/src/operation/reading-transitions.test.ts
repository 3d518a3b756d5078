import { describe, expect, test } from "vitest"
import { getServerWriteFields, mergeFields } from "../sync/document-write"
import { applyTransition } from "../sync/transition"
import { NEW_ASSET_STATE } from "./asset"
import { getDailyEnergy, getProduction } from "./energy"
import { decodeYearValues } from "./reading-block"
import { getLastReadingDate, getRecentDailyEnergy } from "./reading-summary"
import { deleteReadings, importReadings } from "./reading-transitions"

const MS_PER_HOUR = 3_600_000
const TIME_ZONE = "America/Chicago"
const STAMP = { mutationId: "mutation", editedAt: 0 }

/** One 1 MW asset whose documents are kept in memory. */
function createPlant({ type = "turbine", phase = "operation" } = {}) {
  const project = { id: "project", phase, timeZone: TIME_ZONE }
  const documents = new Map([
    ["t1", { id: "t1", label: "T01", type, deletedAt: null, ...NEW_ASSET_STATE }],
  ])

  function runTransition(transition, input) {
    const queried = transition
      .listQueries(input)
      .map(({ collection, id }) => ({ collection, document: documents.get(id) }))
      .filter(({ document }) => document)
    const actor = { id: "operator", role: "operator" }
    const { writes } = applyTransition(transition, input, {
      ...STAMP,
      actor,
      project,
      documents: queried,
    })
    for (const write of writes) {
      const { documentId } = write
      documents.set(
        documentId,
        mergeFields(documentId, documents.get(documentId), getServerWriteFields(write, STAMP)),
      )
    }
    return writes
  }

  const getAggregates = (metric) => decodeYearValues(documents.get(`t1_${metric}_2025`)?.values)

  return {
    getAsset: () => documents.get("t1"),
    importRun: (metric, startTime, durationHours, values) =>
      runTransition(importReadings, {
        assetId: "t1",
        metric,
        runs: [[Date.parse(startTime), durationHours * MS_PER_HOUR, values]],
      }),
    deletePower: (startDate, endDate) =>
      runTransition(deleteReadings, { assetId: "t1", metric: "power", startDate, endDate }),
    getProduction: (startDate, endDate = startDate) =>
      getProduction(
        getDailyEnergy(getAggregates("energy"), getAggregates("power")),
        { startDate, endDate },
        { ratedPowerKw: 1000, timeZone: TIME_ZONE },
      ),
  }
}

describe("capacity factor", () => {
  test("is 57% for 1 MW and 5,000 MWh in a year", () => {
    const plant = createPlant()

    plant.importRun("power", "2025-01-01T00:00-06:00", 1 / 6, Array(52_560).fill(5_000_000 / 8760))

    expect(plant.getProduction("2025-01-01", "2025-12-31")).toEqual({
      energyKwh: expect.closeTo(5_000_000, 0),
      capacityFactor: expect.closeTo(0.5708, 4),
      coverage: 1,
    })
  })

  test.each([
    ["2025-03-09", "-06:00", 23],
    ["2025-11-02", "-05:00", 25],
  ])("counts the hours of the daylight-saving change on %s", (date, utcOffset, hourCount) => {
    const plant = createPlant()

    plant.importRun("power", `${date}T00:00${utcOffset}`, 1, Array(48).fill(500))

    expect(plant.getProduction(date)).toEqual({
      energyKwh: 500 * hourCount,
      capacityFactor: 0.5,
      coverage: 1,
    })
  })

  test("treats missing hours as a gap, not as zero output", () => {
    const plant = createPlant()

    plant.importRun("power", "2025-01-01T00:00-06:00", 1, Array(12).fill(500))

    expect(plant.getProduction("2025-01-01", "2025-01-02")).toEqual({
      energyKwh: 6000,
      capacityFactor: 0.5,
      coverage: 0.25,
    })
  })

  test("counts the night of an inverter that logs only from dawn to dusk", () => {
    const plant = createPlant({ type: "inverter_block" })

    plant.importRun("power", "2025-01-01T06:00-06:00", 3, [50, 750, 750, 50])

    expect(plant.getProduction("2025-01-01")).toEqual({
      energyKwh: 4800,
      capacityFactor: 0.2,
      coverage: 1,
    })
  })

  test("counts a whole day for a failed inverter that logs zero from dawn to dusk", () => {
    const plant = createPlant({ type: "inverter_block" })

    plant.importRun("power", "2025-01-01T06:00-06:00", 3, [0, 0, 0, 0])

    expect(plant.getProduction("2025-01-01").coverage).toBe(1)
  })

  test("leaves an inverter's day a gap when its readings end before dawn", () => {
    const plant = createPlant({ type: "inverter_block" })

    plant.importRun("power", "2025-01-01T00:00-06:00", 3, [-2, -2])

    expect(plant.getProduction("2025-01-01").coverage).toBe(0.25)
  })
})

describe("importReadings", () => {
  test("writes nothing when the same readings are imported again", () => {
    const plant = createPlant()
    plant.importRun("power", "2024-12-31T22:00-06:00", 1, [1, 2, 3, 4])

    expect(plant.importRun("power", "2024-12-31T22:00-06:00", 1, [1, 2, 3, 4])).toEqual([])
  })

  test("adds to the readings that a day already has", () => {
    const plant = createPlant()
    plant.importRun("power", "2025-01-01T01:00-06:00", 1, [200])

    plant.importRun("power", "2025-01-01T00:00-06:00", 1, [100])

    expect(plant.getProduction("2025-01-01").energyKwh).toBe(300)
  })

  test("does not count energy twice when hourly data covers 10-minute data", () => {
    const plant = createPlant()
    plant.importRun("power", "2025-01-01T00:00-06:00", 1 / 6, Array(12).fill(600))

    plant.importRun("power", "2025-01-01T00:00-06:00", 1, [600])

    expect(plant.getProduction("2025-01-01").energyKwh).toBe(1200)
  })

  test("does not add metered energy to the energy from power", () => {
    const plant = createPlant()
    plant.importRun("power", "2025-01-01T00:00-06:00", 24, [500])

    plant.importRun("energy", "2025-01-01T00:00-06:00", 24, [11_900])

    expect(plant.getProduction("2025-01-01").energyKwh).toBe(11_900)
  })

  test("leaves energy unchanged by a spot reading of power", () => {
    const plant = createPlant()
    plant.importRun("power", "2025-01-01T00:00-06:00", 1, [100])

    plant.importRun("power", "2025-01-01T00:00-06:00", 0, [900])

    expect(plant.getProduction("2025-01-01").energyKwh).toBe(100)
  })

  test("keeps the last 30 days of energy on the asset when older readings follow", () => {
    const plant = createPlant()
    plant.importRun("power", "2025-01-01T00:00-06:00", 24, Array(20).fill(1))

    plant.importRun("power", "2024-12-01T00:00-06:00", 24, Array(31).fill(1))

    const dates = Object.keys(getRecentDailyEnergy(plant.getAsset())).sort()
    expect([dates[0], dates.at(-1)]).toEqual(["2024-12-22", "2025-01-20"])
  })

  test("refuses readings before construction", () => {
    const plant = createPlant({ phase: "permitting" })

    expect(() => plant.importRun("power", "2025-01-01", 1, [1])).toThrow("construction")
  })

  const startAt = Date.parse("2025-01-01")
  test.each([
    ["a value that is text", [[startAt, MS_PER_HOUR, ["1"]]]],
    ["an impossible value", [[startAt, MS_PER_HOUR, [1e12]]]],
    [
      "overlapping runs",
      [
        [startAt, MS_PER_HOUR, [1, 2]],
        [startAt + MS_PER_HOUR, MS_PER_HOUR, [3]],
      ],
    ],
    ["more than a year", [[startAt, 24 * MS_PER_HOUR, Array(400).fill(1)]]],
  ])("refuses %s", (_, runs) => {
    const { error } = importReadings.inputSchema.validate({ assetId: "t1", metric: "power", runs })

    expect(error.message).toContain("runs")
  })
})

describe("deleteReadings", () => {
  test("removes only the days of the range", () => {
    const plant = createPlant()
    plant.importRun("power", "2025-01-01T00:00-06:00", 24, [1, 10, 100])

    plant.deletePower("2025-01-02", "2025-01-02")

    expect(plant.getProduction("2025-01-01", "2025-01-03").energyKwh).toBe(24 * 101)
  })

  test("moves the asset's last reading date back", () => {
    const plant = createPlant()
    plant.importRun("power", "2024-12-31T00:00-06:00", 24, [1, 1])

    plant.deletePower("2025-01-01", "2025-01-31")

    expect(getLastReadingDate([plant.getAsset()])).toBe("2024-12-31")
  })
})
