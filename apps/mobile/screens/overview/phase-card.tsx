import { getPhaseStartTime } from "@acrewatt/domain/lifecycle/phase-change"
import { PHASE_LABELS, PHASES, type Project } from "@acrewatt/domain/projects/project"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { differenceInCalendarDays } from "date-fns"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { Card } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { useNow } from "@/hooks/use-now"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatNumber } from "@/lib/format-number"
import { formatArea } from "@/lib/units"
import { PhaseTimeline } from "./phase-timeline"
import { PlanThumbnail } from "./plan-thumbnail"

export function PhaseCard({ project }: { project: Project }): ReactNode {
  const nowMs = useNow()
  const unitSystem = useUnitSystem()
  const areaHa = useMemo(() => getAreaHa(project.boundary), [project.boundary])
  const isTextLarge = useIsTextLarge()
  const dayCount = differenceInCalendarDays(
    nowMs,
    getPhaseStartTime(project, project.phase) ?? nowMs,
  )
  const dayNumber = formatNumber(Math.max(dayCount, 0) + 1)

  return (
    <Card className="gap-4 px-0">
      <View className="flex-row items-center gap-3 px-4">
        <View className="flex-1">
          <Text variant="secondary">
            {`Phase ${PHASES.indexOf(project.phase) + 1} of ${PHASES.length} · day ${dayNumber}`}
          </Text>
          <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {PHASE_LABELS[project.phase]}
          </Text>
          <Text variant="secondary">{`${formatArea(areaHa, unitSystem)} project area`}</Text>
        </View>
        {!isTextLarge && <PlanThumbnail project={project} />}
      </View>
      <PhaseTimeline project={project} />
    </Card>
  )
}
