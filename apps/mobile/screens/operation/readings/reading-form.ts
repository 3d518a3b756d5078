import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import {
  fromStoredValue,
  type Metric,
  METRIC_DEFINITIONS,
  type MetricUnit,
  toStoredValue,
} from "@acrewatt/domain/operation/metric"
import type { Reading } from "@acrewatt/domain/operation/reading"
import { MIN_READING_TIME } from "@acrewatt/domain/operation/reading-call"
import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import { millisecondsInMinute } from "date-fns/constants"
import Joi from "joi"
import { formatNumber } from "@/lib/format-number"
import { parseNumber } from "@/lib/parse-number"

/** Output above this multiple of the rated power is a wrong unit or a typing error. */
export const MAX_RATED_POWER_RATIO = 1.5

const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/

export interface ReadingFormValues {
  metric: Metric
  unit: MetricUnit
  value: string
  date: CalendarDate | null
  /** Unused for energy, which is entered as the total of a day. */
  time: string
}

interface ReadingLimits {
  timeZone: string
  nowMs: number
  ratedPowerKw: number | null
}

/** Returns undefined if the date or time is incomplete, or daylight saving skips that time. */
function getStartTime(
  { metric, date, time }: ReadingFormValues,
  timeZone: string,
): number | undefined {
  if (date === null) return undefined
  const clock = getZoneClock(timeZone)
  if (metric === "energy") return clock.getDayStart(date)
  const [, hours, minutes] = TIME_PATTERN.exec(time.trim()) ?? []
  if (hours === undefined) return undefined
  return clock.listInstants(
    Date.parse(date) + (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute,
  )[0]
}

function getMaxValue(metric: Metric, ratedPowerKw: number | null): number {
  const maxPowerKw = (ratedPowerKw ?? Infinity) * MAX_RATED_POWER_RATIO
  const assetLimits: Partial<Record<Metric, number>> = {
    power: maxPowerKw,
    energy: maxPowerKw * 24,
  }
  return Math.min(METRIC_DEFINITIONS[metric].max, assetLimits[metric] ?? Infinity)
}

/** `values` must have passed the schema. */
export function toReading(values: ReadingFormValues, timeZone: string): Reading {
  const { metric, date, unit } = values
  return {
    at: getStartTime(values, timeZone) ?? NaN,
    durationMs: metric === "energy" && date ? getZoneClock(timeZone).getDayDurationMs(date) : 0,
    value: toStoredValue(parseNumber(values.value) ?? NaN, unit),
  }
}

/** Returns a rule that fails with the message that `findProblem` gives for the whole form. */
function buildRule(findProblem: (values: ReadingFormValues) => string | null): Joi.Schema {
  return Joi.any().custom((fieldValue, helpers) => {
    const problem = findProblem(helpers.state.ancestors[0])
    return problem === null ? fieldValue : helpers.message({ custom: problem })
  })
}

export function buildReadingSchema({
  timeZone,
  nowMs,
  ratedPowerKw,
}: ReadingLimits): Joi.ObjectSchema<ReadingFormValues> {
  const { getDate } = getZoneClock(timeZone)
  return Joi.object({
    metric: Joi.any(),
    unit: Joi.any(),
    value: buildRule((values) => {
      const { metric, unit } = values
      const { value } = toReading(values, timeZone)
      const { min } = METRIC_DEFINITIONS[metric]
      const max = getMaxValue(metric, ratedPowerKw)
      const formatLimit = (limit: number): string =>
        `${formatNumber(fromStoredValue(limit, unit), 2)} ${unit.symbol}`
      if (value > max) return `Enter at most ${formatLimit(max)}`
      if (value < min) return `Enter at least ${formatLimit(min)}`
      return Number.isNaN(value) ? "Enter a number" : null
    }),
    date: buildRule(({ date }) =>
      date && date > getDate(MIN_READING_TIME) && date <= getDate(nowMs)
        ? null
        : "Choose today or an earlier date",
    ),
    time: buildRule((values) =>
      values.date && getStartTime(values, timeZone) === undefined
        ? "Enter a 24-hour time, such as 14:30"
        : null,
    ),
  })
}
