import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import {
  type Asset,
  ASSET_HEALTH_LABELS,
  ASSET_TYPE_LABELS,
} from "@acrewatt/domain/operation/asset"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import type { ReactNode } from "react"
import { useLogInspection } from "@/components/operation/use-log-inspection"
import { Chip } from "@/components/ui/chip"
import { useAccess } from "@/hooks/use-access"
import { useProject } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"
import { ASSET_HEALTH_TONES } from "@/lib/tones"
import { formatPower } from "@/lib/units"
import { PreviewPanel } from "./preview-panel"

export function AssetPreview({ asset, onClose }: { asset: Asset; onClose: () => void }): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("logInspections")
  const logInspection = useLogInspection(asset)
  const timeZone = useProject(asset.projectId)?.timeZone ?? "UTC"
  const subtitle = compact([
    ASSET_TYPE_LABELS[asset.type],
    asset.ratedPowerKw && formatPower(asset.ratedPowerKw),
    asset.healthSource
      ? `inspected ${formatDate(toCalendarDate(asset.healthSource.observedAt, timeZone))}`
      : "not inspected yet",
  ]).join(" · ")

  return (
    <PreviewPanel
      collection="assets"
      document={asset}
      title={asset.label}
      subtitle={subtitle}
      status={
        <Chip label={ASSET_HEALTH_LABELS[asset.health]} tone={ASSET_HEALTH_TONES[asset.health]} />
      }
      onOpen={() => navigation.navigate("Asset", { projectId: asset.projectId, assetId: asset.id })}
      action={access.isAllowed && { label: "Log inspection", onPress: logInspection }}
      onClose={onClose}
    />
  )
}
