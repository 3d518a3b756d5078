import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { format, isThisYear, parseISO } from "date-fns"
import { type ComponentProps, type ReactNode, useMemo } from "react"
import { formatDate } from "@/lib/format-date"
import { TimeSeriesChart } from "./time-series-chart"

/** A range up to this length that ends in the current year is unambiguous without its year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 31

interface DailyChartProps extends Omit<
  ComponentProps<typeof TimeSeriesChart>,
  "points" | "formatX"
> {
  /** Consecutive days. A null value is a gap. */
  days: readonly { date: CalendarDate; value: number | null; note?: string }[]
}

/** A `TimeSeriesChart` with one value a day. */
export function DailyChart({ days, ...props }: DailyChartProps): ReactNode {
  const points = useMemo(() => days.map(({ value, note }, x) => ({ x, value, note })), [days])

  function formatDayIndex(dayIndex: number): string {
    const day = days[Math.round(dayIndex)]
    return day ? formatDate(day.date) : ""
  }

  function formatAxisLabel(dayIndex: number): string {
    const day = days[Math.round(dayIndex)]
    const omitsYear =
      days.length <= MAX_DAY_COUNT_WITHOUT_YEAR &&
      days.some(({ date }) => isThisYear(parseISO(date)))
    return day ? format(parseISO(day.date), omitsYear ? "d MMM" : "d MMM yyyy") : ""
  }

  return (
    <TimeSeriesChart
      points={points}
      formatX={formatDayIndex}
      formatAxisLabel={formatAxisLabel}
      {...props}
    />
  )
}
