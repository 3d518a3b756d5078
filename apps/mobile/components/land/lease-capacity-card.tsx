import type { Project } from "@acrewatt/domain/projects/project"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Info from "lucide-react-native/icons/info"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Card } from "@/components/ui/section"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useLeaseCapacity } from "@/hooks/use-lease-capacity"
import { formatCapacity, getCapacityQuantity } from "@/lib/units"
import { getEstimateLabel, type LeaseEstimate } from "@/sync/lease-calculator"
import { LeaseAssumptionsSheet } from "./lease-assumptions-sheet"

function describeEstimate({ estimatedMw, ...accuracy }: LeaseEstimate): string {
  if (estimatedMw === 0) return "Needs a candidate site with buildable land"
  return `${getEstimateLabel(accuracy)} · the sites hold ${formatCapacity(estimatedMw)} in all`
}

interface LeaseCapacityCardProps {
  project: Project
  /** By default, a press shows the assumptions. */
  onPress?: () => void
}

export function LeaseCapacityCard({ project, onPress }: LeaseCapacityCardProps): ReactNode {
  const estimate = useLeaseCapacity(project.id)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  if (!estimate) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-35" />
      </SkeletonGroup>
    )
  }

  return (
    <>
      <Card onPress={onPress ?? (() => setIsSheetOpen(true))}>
        <View className="flex-row gap-2">
          <Stat
            isLarge
            label="Capacity under signed lease"
            value={getCapacityQuantity(estimate.securedMw).value}
            unit={`of ${formatCapacity(project.capacityMw)}`}
            className="flex-1"
          />
          <Icon as={onPress ? ChevronRight : Info} className="text-muted-foreground" />
        </View>
        <ProgressBar
          label="Share of the capacity target"
          fraction={estimate.securedMw / project.capacityMw}
          tone="success"
        />
        <Text variant="caption">{describeEstimate(estimate)}</Text>
      </Card>
      <LeaseAssumptionsSheet
        project={project}
        accuracy={estimate}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
