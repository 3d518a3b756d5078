import { sortBy } from "es-toolkit"

/**
 * The mean of a metric (for energy, the total) over the interval that starts at `at`. A spot reading
 * has a `durationMs` of 0 and adds nothing to energy.
 */
export interface Reading {
  at: number
  durationMs: number
  value: number
}

/** Consecutive readings of equal duration, as they are sent and stored. */
export type ReadingRun = [startAt: number, durationMs: number, values: number[]]

/** `readings` must be in time order. */
export function packReadings(readings: Reading[]): ReadingRun[] {
  const runs: ReadingRun[] = []
  for (const { at, durationMs, value } of readings) {
    const [runStartAt, runDurationMs, runValues] = runs.at(-1) ?? [0, null, []]
    if (durationMs === runDurationMs && at === runStartAt + runValues.length * durationMs) {
      runValues.push(value)
    } else {
      runs.push([at, durationMs, [value]])
    }
  }
  return runs
}

export function unpackReadings(runs: ReadingRun[]): Reading[] {
  return runs.flatMap(([startAt, durationMs, values]) =>
    values.map((value, index) => ({ at: startAt + index * durationMs, durationMs, value })),
  )
}

/**
 * Returns `stored` and `incoming` in time order, without the stored readings that an incoming one
 * measures again. So hourly data imported over 10-minute data does not count the energy twice.
 * Both lists must be in time order.
 */
export function mergeReadings(stored: Reading[], incoming: Reading[]): Reading[] {
  const spotTimes = new Set(incoming.filter(isSpotReading).map(({ at }) => at))
  const intervals = incoming.filter((reading) => !isSpotReading(reading))
  let firstIndex = 0

  function isReplaced(reading: Reading): boolean {
    if (isSpotReading(reading)) return spotTimes.has(reading.at)
    for (let index = firstIndex; ; index++) {
      const interval = intervals[index]
      if (!interval || interval.at >= getEndTime(reading)) return false
      if (getEndTime(interval) <= reading.at) firstIndex = index + 1
      else if (isSameMeasurement(interval, reading)) return true
    }
  }

  const retainedReadings = stored.filter((reading) => !isReplaced(reading))
  return sortBy([...retainedReadings, ...incoming], ["at", "durationMs"])
}

export function isSpotReading({ durationMs }: Reading): boolean {
  return durationMs === 0
}

export function getEndTime({ at, durationMs }: Reading): number {
  return at + durationMs
}

/** A slight overlap comes from a logger's clock drift, not from a repeated measurement. */
function isSameMeasurement(first: Reading, second: Reading): boolean {
  const overlapMs = Math.min(getEndTime(first), getEndTime(second)) - Math.max(first.at, second.at)
  return overlapMs >= Math.min(first.durationMs, second.durationMs) / 2
}
