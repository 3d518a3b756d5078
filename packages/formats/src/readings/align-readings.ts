import { getEndTime, type Reading } from "@acrewatt/domain/operation/reading"
import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants"
import { maxBy, minBy, uniqBy } from "es-toolkit"
import { AmbiguousMappingError } from "./ambiguous-mapping-error"
import type { ReadingLayout } from "./reading-layout"
import type { ReadingSeries } from "./reading-series"
import type { TimedRow } from "./reading-times"
import type { TimestampPosition } from "./timestamp-position"

export interface PositionOptions {
  timestampPosition?: TimestampPosition | null
  /** When in its day a daily meter total was read. */
  meterPosition?: TimestampPosition | null
}

interface AlignmentContext extends PositionOptions {
  layout: ReadingLayout
  timeZone: string
  isMeterTotal: boolean
}

const NOON_MS = millisecondsInDay / 2

/** Times of day that differ by at least this, such as 23:00 and 00:00, wrap around midnight. */
const MIN_WRAPAROUND_MS = 22 * millisecondsInHour

/**
 * Returns the position that the rows show: an export of whole days starts at midnight if its
 * timestamps are starts, and ends at midnight or 24:00 if they are ends.
 */
export function detectPosition(timedRows: TimedRow[], timeZone: string): TimestampPosition | null {
  if (timedRows.some(({ writtenTimeMs }) => writtenTimeMs === millisecondsInDay)) return "end"
  const first = minBy(timedRows, ({ at }) => at)
  const last = maxBy(timedRows, ({ at }) => at)
  const second = minBy(timedRows, ({ at }) => (at === first?.at ? Infinity : at))
  if (!first || !second || !last) return null

  const followsMidnight = ({ at, writtenTimeMs }: TimedRow, delayMs = 0): boolean =>
    writtenTimeMs === delayMs || isDayStart(at - delayMs, timeZone)
  if (!followsMidnight(last)) return followsMidnight(first) ? "start" : null
  return !followsMidnight(first) && followsMidnight(first, second.at - first.at) ? "end" : null
}

/** Returns the readings with `at` at the start of each interval. Throws `AmbiguousMappingError`. */
export function alignReadings(series: ReadingSeries, context: AlignmentContext): Reading[] {
  const { readings, resolution, timedRows } = series
  const middleRow = timedRows[Math.floor(timedRows.length / 2)]
  if (resolution === "daily" && middleRow) return toDailyReadings(series, middleRow, context)

  // A spot value or a meter total holds at its timestamp, and has no interval.
  if (resolution === "spot" || context.isMeterTotal || context.timestampPosition === "start")
    return readings
  const shiftedReadings = shiftToPreviousInterval(readings)
  if (context.timestampPosition === "end") return shiftedReadings

  const { getDate } = getZoneClock(context.timeZone)
  const ambiguousRow = timedRows.find(({ at }, index) => {
    const shifted = shiftedReadings[index]
    return shifted && shifted.value !== 0 && getDate(shifted.at) !== getDate(at)
  })
  if (ambiguousRow) throw buildTimestampError(ambiguousRow, context.layout)
  return readings
}

/**
 * Dates each value by its written date, whatever the file's time zone, plus the day offset of
 * `referenceRow`. Daylight saving or clock drift can move another row's timestamp across midnight.
 */
function toDailyReadings(
  { readings, timedRows }: ReadingSeries,
  referenceRow: TimedRow,
  context: AlignmentContext,
): Reading[] {
  const clock = getZoneClock(context.timeZone)
  const getDayOffset = context.isMeterTotal ? getMeterDayOffset : getValueDayOffset
  const referenceDayOffset = getDayOffset(referenceRow, context)
  const dailyReadings = readings.map(({ value }, index) => {
    const { writtenDateMs, writtenTimeMs } = timedRows[index] ?? referenceRow
    const timeDifferenceMs =
      writtenTimeMs === null ? 0 : writtenTimeMs - (referenceRow.writtenTimeMs ?? writtenTimeMs)
    const dayOffset = referenceDayOffset + Math.trunc(timeDifferenceMs / MIN_WRAPAROUND_MS)
    const date = getZoneClock("UTC").getDate(writtenDateMs + dayOffset * millisecondsInDay)
    return { at: clock.getDayStart(date), durationMs: clock.getDayDurationMs(date), value }
  })
  return uniqBy(dailyReadings, ({ at }) => at)
}

/** A value for 24 hours belongs to the date that holds most of them. */
function getValueDayOffset(timedRow: TimedRow, context: AlignmentContext): number {
  const { at, writtenTimeMs } = timedRow
  if (writtenTimeMs === null) return 0
  const isAfterNoon = writtenTimeMs >= NOON_MS
  if (context.timestampPosition === "start") return isAfterNoon ? 1 : 0
  if (context.timestampPosition === "end") return isAfterNoon ? 0 : -1
  if (isAfterNoon && !isDayStart(at, context.timeZone)) return 0
  throw buildTimestampError(timedRow, context.layout)
}

/** A total that was read late in a day is the opening total of the next day. */
function getMeterDayOffset({ row, writtenTimeMs }: TimedRow, context: AlignmentContext): number {
  if (writtenTimeMs) return writtenTimeMs >= NOON_MS ? 1 : 0
  const { statedPosition, getTimestampText } = context.layout
  // Under a heading such as "Period end", 00:00 is an instant. Elsewhere it can stand for no time.
  if (writtenTimeMs === 0 && statedPosition) return 0
  const position = context.meterPosition ?? statedPosition
  if (position) return position === "end" ? 1 : 0
  throw new AmbiguousMappingError(
    "meterPosition",
    `The file doesn't say whether the total for “${getTimestampText(row)}” in row ${row.rowNumber} includes that day's energy.`,
  )
}

function shiftToPreviousInterval(readings: Reading[]): Reading[] {
  return readings.map(({ at, durationMs: nextDurationMs, value }, index) => {
    const previous = readings[index - 1]
    const stepMs = at - (previous?.at ?? -Infinity)
    const followsGap = !previous || getEndTime(previous) < at
    const durationMs = followsGap ? Math.min(nextDurationMs, stepMs) : stepMs
    return { at: at - durationMs, durationMs, value }
  })
}

function isDayStart(epochMs: number, timeZone: string): boolean {
  const clock = getZoneClock(timeZone)
  return epochMs === clock.getDayStart(clock.getDate(epochMs))
}

function buildTimestampError({ row }: TimedRow, layout: ReadingLayout): AmbiguousMappingError {
  return new AmbiguousMappingError(
    "timestampPosition",
    `The file doesn't say whether the value for “${layout.getTimestampText(row)}” in row ${row.rowNumber} was measured before or after that time. That decides which day it counts for.`,
  )
}
