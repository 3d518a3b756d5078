import Check from "lucide-react-native/icons/check"
import Database from "lucide-react-native/icons/database"
import Layers from "lucide-react-native/icons/layers"
import MapIcon from "lucide-react-native/icons/map"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatBytes } from "@/lib/format-number"
import { formatDistance } from "@/lib/units"
import { type DownloadStep, MAP_MARGIN_M } from "@/sync/offline-download"

interface DownloadStepsProps {
  steps: DownloadStep[]
  completedStepCount: number
  isRunning: boolean
  sizesBytes: Record<DownloadStep, number>
}

export function DownloadSteps({
  steps,
  completedStepCount,
  isRunning,
  sizesBytes,
}: DownloadStepsProps): ReactNode {
  const margin = formatDistance(MAP_MARGIN_M, useUnitSystem())
  const descriptions = {
    data: {
      icon: Database,
      title: "Project data",
      subtitle: "Sites, parcels, records, issues and assets",
    },
    constraints: {
      icon: Layers,
      title: "Constraints and photos",
      subtitle: "Screening layers, photo previews and readings",
    },
    map: { icon: MapIcon, title: "Base map", subtitle: `The boundary and ${margin} around it` },
  }

  return (
    <Panel>
      {steps.map((step, index) => {
        const { icon, title, subtitle } = descriptions[step]
        return (
          <ListRow
            key={step}
            title={title}
            subtitle={subtitle}
            leading={
              index < completedStepCount ? (
                <IconTile icon={Check} tone="success" />
              ) : (
                <IconTile icon={icon} />
              )
            }
            trailing={
              isRunning && index === completedStepCount ? (
                <ActivityIndicator
                  accessibilityLabel={`Downloading ${title}`}
                  colorClassName="accent-foreground"
                />
              ) : (
                sizesBytes[step] > 0 && (
                  <Text variant="secondary">{formatBytes(sizesBytes[step])}</Text>
                )
              )
            }
          />
        )
      })}
    </Panel>
  )
}
