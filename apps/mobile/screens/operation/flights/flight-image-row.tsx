import type { Asset } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import { getDistanceM } from "@acrewatt/geo/measurement"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { AssetSelect } from "@/components/operation/asset-select"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatSiteTime } from "@/lib/format-date"
import { formatDistance } from "@/lib/units"
import type { FlightImage } from "./flight-writes"

interface FlightImageRowProps {
  project: Project
  assets: readonly Asset[]
  image: FlightImage
  onAssign: (assetId: string | null) => void
  onRemove: () => void
}

export function FlightImageRow({
  project,
  assets,
  image: { attachment, assetId },
  onAssign,
  onRemove,
}: FlightImageRowProps): ReactNode {
  const unitSystem = useUnitSystem()
  const { fileName, location, capturedAt } = attachment

  function describePosition(): string {
    const asset = assets.find(({ id }) => id === assetId)
    if (location === null) return "No GPS position"
    const distance = asset
      ? `${formatDistance(getDistanceM(location, asset.location), unitSystem)} from the asset`
      : "Not matched"
    return `${formatSiteTime(capturedAt, project.timeZone)} · ${distance}`
  }

  return (
    <View className="flex-row items-center gap-3 py-3 pr-1 pl-4">
      <MediaThumbnail projectId={project.id} media={attachment} className="size-22" />
      <View className="flex-1">
        <Text numberOfLines={1} className="text-sm font-medium">
          {fileName}
        </Text>
        <Text variant="caption">{describePosition()}</Text>
        <AssetSelect
          label={`Asset in ${fileName}`}
          assets={assets}
          origin={location}
          value={assetId}
          onChange={onAssign}
          noneLabel="No asset"
          className="mt-1"
        />
      </View>
      <IconButton icon={X} label={`Remove ${fileName}`} onPress={onRemove} className="-ml-2" />
    </View>
  )
}
