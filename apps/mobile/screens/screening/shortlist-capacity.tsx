import type { Project } from "@acrewatt/domain/projects/project"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useShortlistCapacity } from "@/hooks/use-lease-capacity"
import { formatCapacity } from "@/lib/units"
import { getEstimateLabel } from "@/sync/lease-calculator"

/** The capacity of the shortlisted sites, against the project's target. */
export function ShortlistCapacity({ project }: { project: Project }): ReactNode {
  const estimate = useShortlistCapacity(project.id)

  return (
    <View className="gap-1.5 px-4 pt-3 pb-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="font-semibold tabular-nums">
          {estimate
            ? `${estimate.isUpperBound ? "Up to " : ""}${formatCapacity(estimate.estimatedMw)} shortlisted`
            : "Calculating…"}
        </Text>
        <Text variant="secondary">{`Target ${formatCapacity(project.capacityMw)}`}</Text>
      </View>
      <ProgressBar
        label="Share of the capacity target"
        fraction={(estimate?.estimatedMw ?? 0) / project.capacityMw}
        tone="success"
      />
      <Text variant="caption">
        {`${estimate ? getEstimateLabel(estimate) : "Estimate"} · overlapping land counts once`}
      </Text>
    </View>
  )
}
