import type { PortfolioEntry } from "@acrewatt/domain/portfolio/portfolio-entry"
import { PHASE_LABELS, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Wrench from "lucide-react-native/icons/wrench"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { SyncBadge } from "@/components/sync-badge"
import { TECHNOLOGY_ICONS } from "@/components/technology-icons"
import { Chip } from "@/components/ui/chip"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { IconTile } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useIsPending } from "@/hooks/use-documents"
import { formatCount } from "@/lib/format-number"
import { formatCapacity } from "@/lib/units"
import { formatDayCount, TECHNOLOGY_TONES } from "./portfolio-display"

function ChecklistBar({ project, checklist: { doneCount, itemCount } }: PortfolioEntry): ReactNode {
  // The checklist of operation leads to decommissioning, so an empty bar would falsely suggest delay.
  if (itemCount === 0 || (project.phase === "operation" && doneCount === 0)) return null
  return (
    <View className="mt-2 flex-row items-center gap-3">
      <ProgressBar
        label="Checklist"
        fraction={doneCount / itemCount}
        tone={doneCount === itemCount ? "success" : "neutral"}
        className="min-w-12 flex-1"
      />
      <Text variant="caption" className="shrink tabular-nums">
        {`Checklist ${doneCount} of ${itemCount}`}
      </Text>
    </View>
  )
}

function StatusChips({ project, unhealthyAssetCount }: PortfolioEntry): ReactNode {
  const { id, openIssueCount } = project
  const isPending = useIsPending(id, "projects", id)
  if (openIssueCount === 0 && unhealthyAssetCount === 0 && !isPending) return null
  return (
    <View className="mt-2.5 flex-row flex-wrap gap-1.5">
      {openIssueCount > 0 && (
        <Chip
          label={formatCount(openIssueCount, "open issue")}
          tone="warning"
          icon={TriangleAlert}
        />
      )}
      {unhealthyAssetCount > 0 && (
        <Chip
          label={formatCount(unhealthyAssetCount, "unhealthy asset")}
          tone="danger"
          icon={Wrench}
        />
      )}
      <SyncBadge projectId={id} collection="projects" id={id} />
    </View>
  )
}

interface PortfolioRowProps {
  entry: PortfolioEntry
  onPress: (projectId: string) => void
}

export function PortfolioRow({ entry, onPress }: PortfolioRowProps): ReactNode {
  const { id, name, technology, capacityMw, phase } = entry.project
  const duration =
    entry.phaseDayCount === 0 ? "since today" : `for ${formatDayCount(entry.phaseDayCount)}`

  return (
    <Pressable
      role="button"
      onPress={guardAgainstDoubleTap(() => onPress(id))}
      className="flex-row gap-3 px-4 py-3.5 active:bg-muted"
    >
      <View role="img" aria-label={TECHNOLOGY_LABELS[technology]}>
        <IconTile icon={TECHNOLOGY_ICONS[technology]} tone={TECHNOLOGY_TONES[technology]} />
      </View>
      <View className="flex-1">
        <View className="flex-row gap-3">
          <Text numberOfLines={2} className="flex-1 font-semibold">
            {name}
          </Text>
          <Text className="font-semibold tabular-nums">{formatCapacity(capacityMw)}</Text>
        </View>
        <Text variant="secondary">{`${PHASE_LABELS[phase]} ${duration}`}</Text>
        <ChecklistBar {...entry} />
        <StatusChips {...entry} />
      </View>
    </Pressable>
  )
}
