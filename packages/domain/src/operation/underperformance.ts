import { groupBy } from "es-toolkit"
import type { CalendarDate } from "../calendar-date"
import type { Asset } from "./asset"
import type { DailyAggregates } from "./daily-aggregate"
import { type DateRange, listDates } from "./date-range"

/** Wake and terrain alone cause differences in output of up to about 10% between turbines. */
const MIN_SHORTFALL_RATIO = 0.15
const MIN_PEER_COUNT = 2
const MIN_DAY_COUNT = 5

/** On a day with fewer hours of readings, an asset's output is not comparable with its peers'. */
const MIN_COVERED_HOURS = 22

export interface Underperformance {
  energyKwh: number
  /** The energy at the median capacity factor of the other assets of its type, on the same days. */
  expectedEnergyKwh: number
  dayCount: number
  peerCount: number
}

type RatedAsset = Pick<Asset, "id" | "type" | "ratedPowerKw">

interface DayOutput {
  assetId: string
  energyKwh: number
  ratedEnergyKwh: number
  capacityFactor: number
}

export function getShortfallRatio({ energyKwh, expectedEnergyKwh }: Underperformance): number {
  return 1 - energyKwh / expectedEnergyKwh
}

/** Returns, by asset id, the figures of each asset whose energy is well below that of its peers. */
export function findUnderperformance(
  assets: RatedAsset[],
  dailyEnergyByAssetId: ReadonlyMap<string, DailyAggregates>,
  dateRange: DateRange,
): Map<string, Underperformance> {
  const totals = new Map<string, Underperformance>()
  for (const comparableAssets of Object.values(groupBy(assets, ({ type }) => type))) {
    for (const date of listDates(dateRange)) {
      const outputs = listDayOutputs(comparableAssets, dailyEnergyByAssetId, date)
      if (outputs.length <= MIN_PEER_COUNT) continue
      for (const [index, { assetId, energyKwh, ratedEnergyKwh }] of outputs.entries()) {
        const total = totals.get(assetId)
        const expectedEnergyKwh = getPeerMedian(outputs, index) * ratedEnergyKwh
        totals.set(assetId, {
          energyKwh: (total?.energyKwh ?? 0) + energyKwh,
          expectedEnergyKwh: (total?.expectedEnergyKwh ?? 0) + expectedEnergyKwh,
          dayCount: (total?.dayCount ?? 0) + 1,
          peerCount: Math.max(total?.peerCount ?? 0, outputs.length - 1),
        })
      }
    }
  }
  return new Map([...totals].filter(([, total]) => isSignificant(total)))
}

/** Returns the assets that have a full day of readings, in order of capacity factor. */
function listDayOutputs(
  assets: RatedAsset[],
  dailyEnergyByAssetId: ReadonlyMap<string, DailyAggregates>,
  date: CalendarDate,
): DayOutput[] {
  return assets
    .flatMap(({ id: assetId, ratedPowerKw }) => {
      const [energyKwh, coveredHours] = dailyEnergyByAssetId.get(assetId)?.[date] ?? [0, 0]
      if (!ratedPowerKw || coveredHours < MIN_COVERED_HOURS) return []
      const ratedEnergyKwh = ratedPowerKw * coveredHours
      return [{ assetId, energyKwh, ratedEnergyKwh, capacityFactor: energyKwh / ratedEnergyKwh }]
    })
    .sort((first, second) => first.capacityFactor - second.capacityFactor)
}

/** Returns the median capacity factor of `sortedOutputs` without the one at `ownIndex`. */
function getPeerMedian(sortedOutputs: DayOutput[], ownIndex: number): number {
  const getPeerFactor = (peerIndex: number): number =>
    sortedOutputs[peerIndex < ownIndex ? peerIndex : peerIndex + 1]?.capacityFactor ?? 0
  const middleIndex = (sortedOutputs.length - 2) / 2
  return (getPeerFactor(Math.floor(middleIndex)) + getPeerFactor(Math.ceil(middleIndex))) / 2
}

function isSignificant(total: Underperformance): boolean {
  return (
    total.dayCount >= MIN_DAY_COUNT &&
    total.expectedEnergyKwh > 0 &&
    getShortfallRatio(total) >= MIN_SHORTFALL_RATIO
  )
}
