import type { Metric } from "@acrewatt/domain/operation/metric"
import type { Reading } from "@acrewatt/domain/operation/reading"
import type { ImportReadingsInput } from "@acrewatt/domain/operation/reading-call"
import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import { listImportCalls } from "@acrewatt/formats/readings/plan-import"
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants"
import { clamp, range, round } from "es-toolkit"
import { COUNTY_TIME_ZONE } from "../demo-projects"
import type { SeededRandom } from "../demo-values"
import type { DemoAsset } from "./demo-assets"

const MEAN_WIND_SPEED_MS = 7.9
const CUT_IN_SPEED_MS = 3
const RATED_SPEED_MS = 11.5

/** Older demo readings are six-hourly, which keeps seeding quick. */
const DETAILED_DAY_COUNT = 21

/** Returns the share of normal output `ageDays` ago, or null where the logger was down. */
const OUTPUT_EVENTS: Record<string, (ageDays: number) => number | null> = {
  t05: (ageDays) => (ageDays > 11 && ageDays <= 15 ? null : 1),
  t09: (ageDays) => (ageDays <= 19 ? 0.55 : 1),
  t12: (ageDays) => (ageDays <= 70 ? 0.8 : 1),
  t17: (ageDays) => 0.94 + (0.06 * ageDays) / 365,
  t22: (ageDays) => (ageDays <= 2 ? 0 : 1),
}

function getMidnight(): number {
  const clock = getZoneClock(COUNTY_TIME_ZONE)
  return clock.getDayStart(clock.getDate(Date.now()))
}

/** Returns a year of the site's wind speed up to last midnight: seasons, weather fronts and gusts. */
export function generateSiteWind(
  random: SeededRandom,
  detailedDayCount = DETAILED_DAY_COUNT,
): Reading[] {
  const endAt = getMidnight()
  const detailStartAt = endAt - detailedDayCount * millisecondsInDay
  const listIntervals = (
    startAt: number,
    stopAt: number,
    durationMs: number,
  ): Omit<Reading, "value">[] =>
    range(startAt, stopAt, durationMs).map((at) => ({ at, durationMs }))
  let gustMs = 0

  return [
    ...listIntervals(endAt - 365 * millisecondsInDay, detailStartAt, 6 * millisecondsInHour),
    ...listIntervals(detailStartAt, endAt, 10 * millisecondsInMinute),
  ].map(({ at, durationMs }) => {
    const getWave = (periodDays: number): number =>
      Math.cos((2 * Math.PI * (endAt - at)) / (periodDays * millisecondsInDay) + periodDays)
    gustMs = 0.9 * gustMs + random.getNumber(-0.45, 0.45)
    const weatherMs =
      0.9 * getWave(365) +
      0.6 * getWave(23) +
      0.9 * getWave(8.3) +
      0.6 * getWave(3.7) +
      1.1 * getWave(1)
    return { at, durationMs, value: Math.max(0.5, MEAN_WIND_SPEED_MS + weatherMs + gustMs) }
  })
}

function getPowerKw(windSpeedMs: number, ratedPowerKw: number): number {
  return (
    ratedPowerKw *
    clamp(
      (windSpeedMs ** 3 - CUT_IN_SPEED_MS ** 3) / (RATED_SPEED_MS ** 3 - CUT_IN_SPEED_MS ** 3),
      0,
      1,
    )
  )
}

/** Returns the wind speed at a turbine or met mast, and a turbine's power. */
export function generateReadings(
  { id, type, ratedPowerKw }: DemoAsset,
  siteWind: Reading[],
  random: SeededRandom,
): ImportReadingsInput[] {
  if (type !== "turbine" && type !== "met_mast") return []
  const endAt = getMidnight()
  const exposure = random.getNumber(0.985, 1.015)
  const getEventShare = OUTPUT_EVENTS[id] ?? ((): number => 1)
  const getOutputShare = (at: number): number | null =>
    getEventShare((endAt - at) / millisecondsInDay)
  const listCalls = (metric: Metric, readings: Reading[]): ImportReadingsInput[] =>
    listImportCalls({ assetId: id, metric, readings })

  const wind = siteWind
    .filter(({ at }) => getOutputShare(at) !== null)
    .map((reading) => ({
      ...reading,
      value: round(reading.value * exposure + random.getNumber(-0.2, 0.2), 1),
    }))
  if (ratedPowerKw === null) return listCalls("wind_speed", wind)

  const power = wind.map((reading) => ({
    ...reading,
    value: Math.round(getPowerKw(reading.value, ratedPowerKw) * (getOutputShare(reading.at) ?? 0)),
  }))
  return [...listCalls("wind_speed", wind), ...listCalls("power", power)]
}
