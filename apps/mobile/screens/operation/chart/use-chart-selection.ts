import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { Asset } from "@acrewatt/domain/operation/asset"
import { type DateRange, getRangeEndingOn } from "@acrewatt/domain/operation/date-range"
import { type Metric, METRICS } from "@acrewatt/domain/operation/metric"
import { useState } from "react"
import {
  getDefaultDayCount,
  getNextEndDate,
  getPreviousEndDate,
  listLastChartDates,
} from "./chart-range"

export interface ChartSelection {
  /** The metrics that the asset has readings for. */
  metrics: Metric[]
  metric: Metric
  dayCount: number
  dateRange: DateRange
  selectMetric: (metric: Metric) => void
  selectDayCount: (dayCount: number) => void
  showPrevious: (() => void) | undefined
  showNext: (() => void) | undefined
}

/** What the asset's chart shows: at first the days up to its last reading. Null with no readings. */
export function useChartSelection(asset: Asset): ChartSelection | null {
  const [chosenMetric, selectMetric] = useState<Metric>()
  const [dayCount = getDefaultDayCount(asset), selectDayCount] = useState<number>()
  const [chosenEndDate, setChosenEndDate] = useState<CalendarDate>()

  const metrics = METRICS.filter((candidate) => listLastChartDates(asset, candidate).length > 0)
  const metric = metrics.find((candidate) => candidate === chosenMetric) ?? metrics[0]
  const lastDates = metric ? listLastChartDates(asset, metric) : []
  const endDate = chosenEndDate ?? lastDates.at(-1)
  if (!metric || !endDate) return null

  const dateRange = getRangeEndingOn(endDate, dayCount)

  function createRangeHandler(date: CalendarDate | undefined): (() => void) | undefined {
    if (date === undefined) return undefined
    // At the last reading, the range goes back to following new readings.
    return () => setChosenEndDate(date === lastDates.at(-1) ? undefined : date)
  }

  return {
    metrics,
    metric,
    dayCount,
    dateRange,
    selectMetric,
    selectDayCount,
    showPrevious: createRangeHandler(getPreviousEndDate(dateRange, lastDates)),
    showNext: createRangeHandler(getNextEndDate(dateRange, lastDates)),
  }
}
