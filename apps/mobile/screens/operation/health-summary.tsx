import { ASSET_HEALTH_LABELS } from "@acrewatt/domain/operation/asset"
import { type FleetOutput, sumEnergyKwh } from "@acrewatt/domain/operation/fleet-output"
import { useNavigation } from "@react-navigation/native"
import ChartLine from "lucide-react-native/icons/chart-line"
import TrendingDown from "lucide-react-native/icons/trending-down"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SegmentedBar } from "@/components/charts/segmented-bar"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Card } from "@/components/ui/section"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"
import { formatDate } from "@/lib/format-date"
import { formatNumber } from "@/lib/format-number"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import { getEnergyQuantity } from "@/lib/units"
import { type AssetListItem, matchesFilter, HEALTH_STATES_BY_SEVERITY } from "./asset-list-items"

interface HealthSummaryProps {
  projectId: string
  items: AssetListItem[]
  fleetOutput: FleetOutput | null
}

export function HealthSummary({ projectId, items, fleetOutput }: HealthSummaryProps): ReactNode {
  const navigation = useNavigation()
  const canAddReadings = useAccess("addReadings").isAllowed
  const colors = useThemeColors()
  const attentionCount = items.filter(
    ({ asset, shortfallRatio }) => asset.health !== "ok" || shortfallRatio !== null,
  ).length
  const lowOutputCount = items.filter((item) => matchesFilter(item, "low_output")).length
  const segments = HEALTH_STATES_BY_SEVERITY.map((health) => ({
    health,
    value: items.filter((item) => matchesFilter(item, health)).length,
    tone: ASSET_HEALTH_TONES[health],
  })).filter(({ value }) => value > 0)

  return (
    <Card className="mx-4 my-2">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Stat
          label="Need attention"
          value={formatNumber(attentionCount)}
          unit={`of ${formatNumber(items.length)}`}
          className="grow"
        />
        {fleetOutput && (
          <Stat
            label={`${fleetOutput.dailyTotals.length} days to ${formatDate(fleetOutput.dateRange.endDate)}`}
            {...getEnergyQuantity(sumEnergyKwh(fleetOutput))}
            className="grow"
          />
        )}
      </View>
      <SegmentedBar segments={segments} maxValue={items.length} />
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {segments.map(({ health, value, tone }) => (
          <View key={health} className="flex-row items-center gap-1.5">
            <View
              className="size-2 rounded-full"
              style={{ backgroundColor: getToneColor(colors, tone) }}
            />
            <Text className="text-sm">{`${formatNumber(value)} ${ASSET_HEALTH_LABELS[health]}`}</Text>
          </View>
        ))}
        {lowOutputCount > 0 && (
          <View className="flex-row items-center gap-1.5">
            <Icon as={TrendingDown} size={14} className="text-warning-text" />
            <Text className="text-sm">{`${formatNumber(lowOutputCount)} with low output`}</Text>
          </View>
        )}
      </View>
      {canAddReadings && (
        <Button
          label="Import readings"
          icon={ChartLine}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate("ReadingImport", { projectId })}
        />
      )}
    </Card>
  )
}
