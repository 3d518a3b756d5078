import {
  type Asset,
  ASSET_HEALTH_LABELS,
  ASSET_TYPE_LABELS,
} from "@acrewatt/domain/operation/asset"
import type { Production } from "@acrewatt/domain/operation/energy"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import Drone from "lucide-react-native/icons/drone"
import TrendingDown from "lucide-react-native/icons/trending-down"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { Chip } from "@/components/ui/chip"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { useIsPending } from "@/hooks/use-documents"
import { formatPercent } from "@/lib/format-number"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import { formatEnergy, formatPower } from "@/lib/units"
import { ASSET_TYPE_ICONS } from "./asset-type-icons"

interface AssetRowProps {
  asset: Asset
  production?: Production | null
  /** Null unless the asset is flagged for low output. */
  shortfallRatio?: number | null
  isFlightDue?: boolean
}

export function AssetRow({
  asset,
  production,
  shortfallRatio = null,
  isFlightDue,
}: AssetRowProps): ReactNode {
  const navigation = useNavigation()
  const { id: assetId, projectId, ratedPowerKw } = asset
  const isPending = useIsPending(projectId, "assets", assetId)
  const subtitleParts = compact([
    ratedPowerKw === null ? ASSET_TYPE_LABELS[asset.type] : formatPower(ratedPowerKw),
    production && formatEnergy(production.energyKwh),
    asset.healthSource === null && "Not inspected",
  ])

  return (
    <ListRow
      title={asset.label}
      subtitle={subtitleParts.join(" · ")}
      leading={<IconTile icon={ASSET_TYPE_ICONS[asset.type]} />}
      trailing={
        <Chip label={ASSET_HEALTH_LABELS[asset.health]} tone={ASSET_HEALTH_TONES[asset.health]} />
      }
      onPress={() => navigation.navigate("Asset", { projectId, assetId })}
    >
      {(shortfallRatio !== null || isFlightDue || isPending) && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {shortfallRatio !== null && (
            <Chip
              label={`Output ${formatPercent(shortfallRatio)} low`}
              tone="warning"
              icon={TrendingDown}
            />
          )}
          {isFlightDue && <Chip label="Flight due" icon={Drone} />}
          <SyncBadge projectId={projectId} collection="assets" id={assetId} />
        </View>
      )}
    </ListRow>
  )
}
