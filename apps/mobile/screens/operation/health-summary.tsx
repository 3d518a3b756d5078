import { ASSET_HEALTH_LABELS } from "@acrewatt/domain/operation/asset"
import type { FleetOutput } from "@acrewatt/domain/operation/fleet-output"
import { sumBy } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Card } from "@/components/ui/section"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { TONE_FILL_CLASSES } from "@/components/ui/tone-classes"
import { cn } from "@/lib/cn"
import { formatDate } from "@/lib/format-date"
import { formatNumber } from "@/lib/format-number"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import { getEnergyQuantity } from "@/lib/units"
import { type AssetListItem, matchesFilter, WORST_FIRST } from "./asset-list-items"

interface HealthSummaryProps {
  items: AssetListItem[]
  fleetOutput: FleetOutput | null
}

export function HealthSummary({ items, fleetOutput }: HealthSummaryProps): ReactNode {
  const attentionCount = items.filter(
    ({ asset, shortfallRatio }) => asset.health !== "ok" || shortfallRatio !== null,
  ).length
  const segments = WORST_FIRST.map((health) => ({
    health,
    count: items.filter((item) => matchesFilter(item, health)).length,
    fillClassName: TONE_FILL_CLASSES[ASSET_HEALTH_TONES[health]],
  })).filter(({ count }) => count > 0)

  return (
    <Card className="mx-4 my-2">
      <View className="flex-row gap-4">
        <Stat
          label="Need attention"
          value={formatNumber(attentionCount)}
          unit={`of ${formatNumber(items.length)}`}
          className="flex-1"
        />
        {fleetOutput && (
          <Stat
            label={`${fleetOutput.dailyTotals.length} days to ${formatDate(fleetOutput.dateRange.endDate)}`}
            {...getEnergyQuantity(
              sumBy(fleetOutput.dailyTotals, ({ energyKwh }) => energyKwh ?? 0),
            )}
            className="flex-1"
          />
        )}
      </View>
      <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {segments.map(({ health, count, fillClassName }) => (
          <View key={health} className={cn("min-w-1", fillClassName)} style={{ flex: count }} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {segments.map(({ health, count, fillClassName }) => (
          <View key={health} className="flex-row items-center gap-1.5">
            <View className={cn("size-2 rounded-full", fillClassName)} />
            <Text className="text-sm">{`${formatNumber(count)} ${ASSET_HEALTH_LABELS[health]}`}</Text>
          </View>
        ))}
      </View>
    </Card>
  )
}
