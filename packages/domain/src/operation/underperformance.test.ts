import { expect, test } from "vitest"
import { listDates } from "./date-range"
import { findUnderperformance } from "./underperformance"

const DATE_RANGE = { startDate: "2025-01-01", endDate: "2025-01-10" }

/** `capacityFactors` has one entry a day; null is a day with no readings. */
function buildAsset(id, capacityFactors, overrides = {}) {
  return { id, type: "turbine", ratedPowerKw: 1000, capacityFactors, ...overrides }
}

function findUnderperformingAssets(...assets) {
  const dailyEnergyByAssetId = new Map(
    assets.map(({ id, ratedPowerKw, capacityFactors }) => {
      const entries = listDates(DATE_RANGE).flatMap((date, index) =>
        capacityFactors[index] === null
          ? []
          : [[date, [capacityFactors[index] * ratedPowerKw * 24, 24]]],
      )
      return [id, Object.fromEntries(entries)]
    }),
  )
  return Object.fromEntries(findUnderperformance(assets, dailyEnergyByAssetId, DATE_RANGE))
}

const repeatValue = (value, count = 10) => Array(count).fill(value)
const PEERS = [buildAsset("a", repeatValue(0.4)), buildAsset("b", repeatValue(0.4))]

test("flags an asset well below its peers, with the figures", () => {
  expect(findUnderperformingAssets(...PEERS, buildAsset("low", repeatValue(0.3)))).toEqual({
    low: { energyKwh: 72_000, expectedEnergyKwh: 96_000, dayCount: 10, peerCount: 2 },
  })
})

test("does not flag an asset slightly below its peers", () => {
  expect(findUnderperformingAssets(...PEERS, buildAsset("waked", repeatValue(0.37)))).toEqual({})
})

test("does not flag a smaller machine with the same capacity factor", () => {
  expect(
    findUnderperformingAssets(
      ...PEERS,
      buildAsset("small", repeatValue(0.4), { ratedPowerKw: 500 }),
    ),
  ).toEqual({})
})

test("does not flag an asset whose readings are missing on the windy days", () => {
  const calmDays = repeatValue(0.1, 5)
  const allDays = [...calmDays, ...repeatValue(0.8, 5)]

  const flagged = findUnderperformingAssets(
    buildAsset("a", allDays),
    buildAsset("b", allDays),
    buildAsset("gap", [...calmDays, ...repeatValue(null, 5)]),
  )

  expect(flagged).toEqual({})
})

test("does not compare an inverter block with turbines", () => {
  expect(
    findUnderperformingAssets(
      ...PEERS,
      buildAsset("solar", repeatValue(0.2), { type: "inverter_block" }),
    ),
  ).toEqual({})
})

test("does not flag an asset that has only one peer", () => {
  expect(findUnderperformingAssets(PEERS[0], buildAsset("low", repeatValue(0.1)))).toEqual({})
})
