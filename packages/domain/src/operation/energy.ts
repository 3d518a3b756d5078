import { millisecondsInHour } from "date-fns/constants"
import { sumBy } from "es-toolkit"
import { shiftDate } from "../calendar-date"
import type { DailyAggregates } from "./daily-aggregate"
import type { DateRange } from "./date-range"
import { getZoneClock } from "./zone-clock"

export interface Production {
  energyKwh: number
  /** Over the hours that have readings, from 0 to 1. Null without a rated power. */
  capacityFactor: number | null
  /** The share of the period that has readings, from 0 to 1. */
  coverage: number
}

/** Returns kWh a day: metered energy, or energy from power where that covers more of the day. */
export function getDailyEnergy(
  meteredEnergy: DailyAggregates,
  power: DailyAggregates,
): DailyAggregates {
  const dailyEnergy = { ...meteredEnergy }
  for (const [date, [meanPowerKw, coveredHours]] of Object.entries(power)) {
    const [, meteredHours = 0] = meteredEnergy[date] ?? []
    if (coveredHours > meteredHours) dailyEnergy[date] = [meanPowerKw * coveredHours, coveredHours]
  }
  return dailyEnergy
}

/** Returns null when `dateRange` has no readings. */
export function getProduction(
  dailyEnergy: DailyAggregates,
  dateRange: DateRange,
  { ratedPowerKw, timeZone }: { ratedPowerKw: number | null; timeZone: string },
): Production | null {
  const days = Object.entries(dailyEnergy)
    .filter(([date]) => date >= dateRange.startDate && date <= dateRange.endDate)
    .map(([, day]) => day)
  if (days.length === 0) return null

  const clock = getZoneClock(timeZone)
  const periodMs =
    clock.getDayStart(shiftDate(dateRange.endDate, 1)) - clock.getDayStart(dateRange.startDate)
  const energyKwh = sumBy(days, ([dayEnergyKwh]) => dayEnergyKwh)
  const coveredHours = sumBy(days, ([, dayHours]) => dayHours)
  return {
    energyKwh,
    capacityFactor: ratedPowerKw ? energyKwh / (ratedPowerKw * coveredHours) : null,
    coverage: Math.min(1, (coveredHours * millisecondsInHour) / periodMs),
  }
}
