import type { PortfolioFilter } from "@acrewatt/domain/portfolio/portfolio-entry"
import type { PhaseTotal, PortfolioTotals } from "@acrewatt/domain/portfolio/portfolio-totals"
import { PHASE_LABELS, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import { compact } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { BarButton } from "@/components/charts/bar-button"
import { DonutChart } from "@/components/charts/donut-chart"
import { Legend, LegendButton } from "@/components/charts/legend-button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Card } from "@/components/ui/section"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { formatCount, formatNumber } from "@/lib/format-number"
import { formatCapacity, getCapacityQuantity } from "@/lib/units"
import { formatDayCount, TECHNOLOGY_TONES, toChartSegments } from "./portfolio-display"

interface TotalCardProps {
  totals: PortfolioTotals
  /** Opens the list of the projects that match `filter`. */
  onOpenList: (filter: PortfolioFilter) => void
}

function CapacityCard({ totals, onOpenList }: TotalCardProps): ReactNode {
  const { active, operatingMw, phases } = totals
  const hasDecommissioned = phases.some(({ phase }) => phase === "decommissioned")
  return (
    <Card onPress={() => onOpenList({ phase: "active" })}>
      <Stat
        isLarge
        label="Total capacity"
        value={getCapacityQuantity(active.capacityMw).value}
        unit={`MW in ${formatCount(active.projectCount, "project")}`}
      />
      <ProgressBar label="Share in operation" fraction={operatingMw / active.capacityMw} />
      <Text variant="caption">
        {compact([
          `${formatCapacity(operatingMw)} in operation`,
          hasDecommissioned && "decommissioned not counted",
        ]).join(" · ")}
      </Text>
    </Card>
  )
}

function ProblemCards({ totals, onOpenList }: TotalCardProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Card className="flex-1" onPress={() => onOpenList({ problem: "openIssues" })}>
        <Stat
          label="Open issues"
          value={formatNumber(totals.openIssueCount)}
          className="grow justify-between"
        />
      </Card>
      <Card className="flex-1" onPress={() => onOpenList({ problem: "unhealthyAssets" })}>
        <Stat
          label="Unhealthy assets"
          value={formatNumber(totals.unhealthyAssetCount)}
          unit={totals.assetCount > 0 ? `of ${formatNumber(totals.assetCount)}` : undefined}
          className="grow justify-between"
        />
      </Card>
    </View>
  )
}

function TechnologyCard({ totals: { active }, onOpenList }: TotalCardProps): ReactNode {
  if (active.technologies.length < 2) return null
  return (
    <Card>
      <Text role="heading" className="font-semibold">
        Capacity by technology
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-2">
        <DonutChart
          slices={toChartSegments(active.technologies)}
          centerText={getCapacityQuantity(active.capacityMw).value}
        />
        <Legend>
          {active.technologies.map(({ technology, capacityMw }) => (
            <LegendButton
              key={technology}
              label={TECHNOLOGY_LABELS[technology]}
              valueText={formatCapacity(capacityMw)}
              tone={TECHNOLOGY_TONES[technology]}
              onPress={() => onOpenList({ technology, phase: "active" })}
            />
          ))}
        </Legend>
      </View>
    </Card>
  )
}

function describePhase({ projectCount, medianDayCount }: PhaseTotal): string {
  const duration = `${formatDayCount(medianDayCount)} in phase`
  return projectCount === 1
    ? `1 project · ${duration}`
    : `${formatNumber(projectCount)} projects · median ${duration}`
}

function PhaseCard({ totals: { phases }, onOpenList }: TotalCardProps): ReactNode {
  const maxCapacityMw = Math.max(...phases.map(({ capacityMw }) => capacityMw))
  return (
    <Card className="gap-1 overflow-hidden px-0 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
        <Text role="heading" className="font-semibold">
          Capacity by phase
        </Text>
        <Text variant="caption">Coloured by technology</Text>
      </View>
      <View>
        {phases.map((total) => (
          <BarButton
            key={total.phase}
            label={PHASE_LABELS[total.phase]}
            valueText={formatCapacity(total.capacityMw)}
            caption={describePhase(total)}
            segments={toChartSegments(total.technologies)}
            maxValue={maxCapacityMw}
            onPress={() => onOpenList({ phase: total.phase })}
          />
        ))}
      </View>
    </Card>
  )
}

export function TotalCards(props: TotalCardProps): ReactNode {
  return (
    <>
      <CapacityCard {...props} />
      <ProblemCards {...props} />
      <TechnologyCard {...props} />
      <PhaseCard {...props} />
    </>
  )
}
