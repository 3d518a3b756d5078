import { compact, meanBy, sumBy } from "es-toolkit"
import type { CalendarDate } from "../calendar-date"
import { type Asset, isGenerator } from "./asset"
import { type DateRange, getRangeEndingOn, listDates } from "./date-range"
import { getProduction, type Production } from "./energy"
import { getRecentDailyEnergy, RECENT_DAY_COUNT } from "./reading-summary"
import { findUnderperformance, type Underperformance } from "./underperformance"

export const KWH_PER_MWH = 1000

/** The output of a project's turbines and inverter blocks in the 30 days up to their last reading. */
export interface FleetOutput {
  dateRange: DateRange
  /** The total of the assets that have readings that day, or null if none has. */
  dailyTotals: { date: CalendarDate; energyKwh: number | null }[]
  productionByAssetId: Map<string, Production | null>
  underperformanceByAssetId: Map<string, Underperformance>
}

/** Returns null when no asset has output readings. It needs no reading blocks. */
export function getFleetOutput(assets: readonly Asset[], timeZone: string): FleetOutput | null {
  const generators = assets.filter(isGenerator)
  const dailyEnergyByAssetId = new Map(
    generators.map((asset) => [asset.id, getRecentDailyEnergy(asset)]),
  )
  const dailyEnergies = [...dailyEnergyByAssetId.values()]
  const endDate = dailyEnergies
    .flatMap((dailyEnergy) => Object.keys(dailyEnergy))
    .sort()
    .at(-1)
  if (endDate === undefined) return null
  const dateRange = getRangeEndingOn(endDate, RECENT_DAY_COUNT)

  return {
    dateRange,
    dailyTotals: listDates(dateRange).map((date) => {
      const days = compact(dailyEnergies.map((dailyEnergy) => dailyEnergy[date]))
      return { date, energyKwh: days.length > 0 ? sumBy(days, ([energyKwh]) => energyKwh) : null }
    }),
    productionByAssetId: new Map(
      generators.map(({ id, ratedPowerKw }) => [
        id,
        getProduction(dailyEnergyByAssetId.get(id) ?? {}, dateRange, { ratedPowerKw, timeZone }),
      ]),
    ),
    underperformanceByAssetId: findUnderperformance(generators, dailyEnergyByAssetId, dateRange),
  }
}

export function listDailyEnergyMwh({
  dailyTotals,
}: FleetOutput): { date: CalendarDate; value: number | null }[] {
  return dailyTotals.map(({ date, energyKwh }) => ({
    date,
    value: energyKwh === null ? null : energyKwh / KWH_PER_MWH,
  }))
}

/** Returns the mean coverage of the generating assets, from 0 to 1. */
export function getFleetCoverage({ productionByAssetId }: FleetOutput): number {
  return meanBy([...productionByAssetId.values()], (production) => production?.coverage ?? 0)
}

export function sumEnergyKwh({ dailyTotals }: FleetOutput): number {
  return sumBy(dailyTotals, ({ energyKwh }) => energyKwh ?? 0)
}
