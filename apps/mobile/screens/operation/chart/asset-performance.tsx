import type { Asset } from "@acrewatt/domain/operation/asset"
import { getProduction, type Production } from "@acrewatt/domain/operation/energy"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import type { ReactNode } from "react"
import { View } from "react-native"
import { METRIC_OPTIONS } from "@/components/operation/asset-display"
import { CoverageNote } from "@/components/operation/coverage-note"
import { Banner } from "@/components/ui/banner"
import { FilterPills } from "@/components/ui/pills"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { formatCount, formatNumber } from "@/lib/format-number"
import { getEnergyQuantity } from "@/lib/units"
import { MetricChart } from "./metric-chart"
import { RangeControl } from "./range-control"
import { useAssetReadings } from "./use-asset-readings"
import type { ChartSelection } from "./use-chart-selection"
import { usePendingReadingCount } from "./use-pending-reading-count"

const NO_VALUE = { value: "–" }

interface AssetPerformanceProps {
  asset: Asset
  timeZone: string
  selection: ChartSelection
}

function ProductionStats({
  production,
  dayCount,
}: {
  production: Production | null
  dayCount: number
}): ReactNode {
  const capacityFactor = production?.capacityFactor ?? null
  return (
    <View className="gap-1">
      <View className="flex-row gap-4">
        <Stat
          label={`Energy, ${formatCount(dayCount, "day")}`}
          {...(production ? getEnergyQuantity(production.energyKwh) : NO_VALUE)}
          className="flex-1"
        />
        <Stat
          label="Capacity factor"
          {...(capacityFactor === null
            ? NO_VALUE
            : { value: formatNumber(Math.max(0, capacityFactor) * 100), unit: "%" })}
          className="flex-1"
        />
      </View>
      {production && <CoverageNote coverage={production.coverage} />}
      {production && capacityFactor === null && (
        <Text variant="caption">The capacity factor needs the asset’s rated power.</Text>
      )}
    </View>
  )
}

export function AssetPerformance({ asset, timeZone, selection }: AssetPerformanceProps): ReactNode {
  const { metrics, metric, dateRange, dayCount } = selection
  const readings = useAssetReadings(asset, metric, dateRange)
  const pendingCount = usePendingReadingCount(asset.id)
  const production =
    readings.dailyEnergy &&
    getProduction(readings.dailyEnergy, dateRange, { ratedPowerKw: asset.ratedPowerKw, timeZone })

  return (
    <View className="gap-2">
      {metrics.includes("energy") && (
        <ProductionStats production={production} dayCount={dayCount} />
      )}
      {metrics.some((name) => name !== "energy") && (
        <View className="-mx-4">
          <FilterPills
            label="Metric"
            options={METRIC_OPTIONS.filter(({ value }) => metrics.includes(value))}
            value={metric}
            onChange={selection.selectMetric}
          />
        </View>
      )}
      {pendingCount > 0 && (
        <Banner
          icon={CloudUpload}
          message={`${formatCount(pendingCount, "reading is", "readings are")} waiting to sync and not in these figures yet.`}
        />
      )}
      <View>
        <MetricChart
          metric={metric}
          dateRange={dateRange}
          timeZone={timeZone}
          readings={readings}
        />
        <RangeControl
          dayCount={dayCount}
          onDayCountChange={selection.selectDayCount}
          onPrevious={selection.showPrevious}
          onNext={selection.showNext}
        />
      </View>
      {readings.status === "stale" && (
        <Text variant="caption">
          There are newer readings. They download when you have a connection.
        </Text>
      )}
    </View>
  )
}
