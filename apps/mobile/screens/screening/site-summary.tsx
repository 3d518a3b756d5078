import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { listDataGaps } from "@acrewatt/domain/screening/data-gaps"
import type { SiteScore } from "@acrewatt/domain/screening/score"
import {
  describeMetricCount,
  type SiteAssessment,
} from "@acrewatt/domain/screening/site-assessment"
import { enUS } from "date-fns/locale/en-US"
import { compact } from "es-toolkit"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Text } from "@/components/ui/text"
import { useSiteAssessments } from "@/hooks/use-site-assessments"
import { getAssessmentTone } from "@/lib/score-tone"
import { ScoreRing } from "./score-ring"
import { YieldStats } from "./yield-stats"

interface SiteSummaryProps {
  site: CandidateSite
  siteScore: SiteScore
  assessment: SiteAssessment | null
  onOpenAssumptions: () => void
}

/** Returns "2nd of 6 sites" or "2nd of 5 sites left". A rejected or only site has no rank. */
function useRankText(site: CandidateSite): string | null {
  const assessments = useSiteAssessments(site.projectId) ?? []
  const openAssessments = assessments.filter((assessment) => assessment.site.status !== "rejected")
  const index = openAssessments.findIndex((assessment) => assessment.site.id === site.id)
  if (index === -1 || openAssessments.length === 1) return null
  const noun = openAssessments.length < assessments.length ? "sites left" : "sites"
  return `${enUS.localize.ordinalNumber(index + 1)} of ${openAssessments.length} ${noun}`
}

export function SiteSummary({
  site,
  siteScore,
  assessment,
  onOpenAssumptions,
}: SiteSummaryProps): ReactNode {
  const rankText = useRankText(site)
  const { score } = siteScore

  return (
    <View className="flex-row items-center gap-4">
      <ScoreRing score={score} tone={assessment ? getAssessmentTone(assessment) : "neutral"} />
      <View className="flex-1 gap-0.5">
        {score === null && <Text variant="heading">Not enough data</Text>}
        <Pressable
          role="button"
          accessibilityHint="Opens the setbacks and assumptions"
          onPress={guardAgainstDoubleTap(onOpenAssumptions)}
          className="flex-row gap-3 active:opacity-60"
        >
          <YieldStats
            figures={assessment}
            isUpperBound={assessment !== null && listDataGaps(assessment).length > 0}
          />
        </Pressable>
        <Text variant="secondary">
          {compact([score !== null && rankText, describeMetricCount(siteScore)]).join(" · ")}
        </Text>
      </View>
    </View>
  )
}
