import type { DateRange } from "@acrewatt/domain/operation/date-range"
import { fromStoredValue, type Metric } from "@acrewatt/domain/operation/metric"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { ChartPoint } from "@/components/charts/chart-geometry"
import { DailyChart } from "@/components/charts/daily-chart"
import { TimeSeriesChart } from "@/components/charts/time-series-chart"
import { describeDateRange, getDisplayUnit } from "@/components/operation/asset-display"
import { Button } from "@/components/ui/button"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useUnitSystem, useWorkspace } from "@/hooks/use-workspace"
import { formatSiteTime } from "@/lib/format-date"
import { formatNumber } from "@/lib/format-number"
import { buildDailySeries, buildIntradaySeries } from "./chart-series"
import type { AssetReadings } from "./use-asset-readings"

interface MetricChartProps {
  metric: Metric
  dateRange: DateRange
  timeZone: string
  readings: AssetReadings
}

function ChartNotice({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <View className="min-h-48.5 items-center justify-center gap-1 rounded-xl bg-muted px-6">
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  )
}

export function MetricChart({
  metric,
  dateRange,
  timeZone,
  readings,
}: MetricChartProps): ReactNode {
  const unitSystem = useUnitSystem()
  const { connection } = useWorkspace()
  const retry = useAction(() => connection.refreshConnection().then(readings.reload))

  if (readings.status === "loading") {
    return (
      <SkeletonGroup>
        <Skeleton className="h-48.5" />
      </SkeletonGroup>
    )
  }
  if (readings.status === "unavailable") {
    return (
      <ChartNotice message="These readings aren’t on this phone yet. They download when you have a connection.">
        <Button
          label="Try again"
          variant="ghost"
          size="small"
          onPress={retry.run}
          isLoading={retry.isPending}
        />
      </ChartNotice>
    )
  }

  const isOneDay = dateRange.startDate === dateRange.endDate
  const days = buildDailySeries(readings.dailyValues, dateRange)
  const points = isOneDay
    ? buildIntradaySeries(readings.monthBlocks, { metric, date: dateRange.endDate, timeZone })
    : days
  if (points.every(({ value }) => value === null)) {
    return <ChartNotice message={`No readings ${describeDateRange(dateRange)}`} />
  }

  const unit = getDisplayUnit(
    metric,
    Math.max(...points.map(({ value }) => value ?? 0)),
    unitSystem,
  )
  const formatValue = (value: number): string =>
    `${formatNumber(value, Math.abs(value) < 10 ? 2 : 1)} ${unit.symbol}`

  function convertPoint<Point extends ChartPoint>(point: Point): Point {
    return { ...point, value: point.value === null ? null : fromStoredValue(point.value, unit) }
  }

  return isOneDay ? (
    <TimeSeriesChart
      title={`${unit.symbol} ${describeDateRange(dateRange)}`}
      points={points.map(convertPoint)}
      formatX={(epochMs) => formatSiteTime(epochMs, timeZone)}
      formatValue={formatValue}
    />
  ) : (
    <DailyChart
      title={metric === "energy" ? `${unit.symbol} a day` : `${unit.symbol}, daily mean`}
      days={days.map(convertPoint)}
      formatValue={formatValue}
    />
  )
}
