import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import {
  type Asset,
  ASSET_HEALTH_LABELS,
  ASSET_TYPE_LABELS,
} from "@acrewatt/domain/operation/asset"
import {
  getShortfallRatio,
  type Underperformance,
} from "@acrewatt/domain/operation/underperformance"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import TrendingDown from "lucide-react-native/icons/trending-down"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ASSET_HEALTH_ICONS } from "@/components/operation/asset-display"
import { StatusBanners } from "@/components/status-banners"
import { Banner } from "@/components/ui/banner"
import { useFleetOutput } from "@/hooks/use-assets"
import { formatDate } from "@/lib/format-date"
import { formatCount, formatPercent } from "@/lib/format-number"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import { formatEnergy } from "@/lib/units"

function describeUnderperformance(asset: Asset, figures: Underperformance): string {
  const peers = formatCount(
    figures.peerCount,
    `other ${ASSET_TYPE_LABELS[asset.type].toLowerCase()}`,
  )
  return (
    `Output is ${formatPercent(getShortfallRatio(figures))} low: ${formatEnergy(figures.energyKwh)} in ` +
    `${formatCount(figures.dayCount, "day")}, against ${formatEnergy(figures.expectedEnergyKwh)} at the median rate of ${peers}.`
  )
}

export function AssetBanners({ project, asset }: { project: Project; asset: Asset }): ReactNode {
  const navigation = useNavigation()
  const underperformance = useFleetOutput(project)?.underperformanceByAssetId.get(asset.id)
  const { health, healthSource } = asset

  return (
    <View className="gap-2">
      <StatusBanners />
      {healthSource ? (
        <Banner
          tone={ASSET_HEALTH_TONES[health]}
          icon={ASSET_HEALTH_ICONS[health]}
          boldPrefix={ASSET_HEALTH_LABELS[health]}
          message={`since the inspection on ${formatDate(toCalendarDate(healthSource.observedAt, project.timeZone))}`}
          onPress={() =>
            navigation.navigate("Record", {
              projectId: project.id,
              recordId: healthSource.recordId,
            })
          }
        />
      ) : (
        <Banner icon={ClipboardList} message="Not inspected yet" />
      )}
      {underperformance && (
        <Banner icon={TrendingDown} message={describeUnderperformance(asset, underperformance)} />
      )}
    </View>
  )
}
