import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { type ComponentProps, type ReactNode, useMemo } from "react"
import { formatDate } from "@/lib/format-date"
import { TimeSeriesChart } from "./time-series-chart"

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

  return <TimeSeriesChart points={points} formatX={formatDayIndex} {...props} />
}
