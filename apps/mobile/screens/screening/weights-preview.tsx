import type { Project } from "@acrewatt/domain/projects/project"
import type { CandidateSite, MetricWeights } from "@acrewatt/domain/screening/candidate-site"
import { scoreSite } from "@acrewatt/domain/screening/score"
import {
  describeMetricCount,
  rankAssessments,
  resolveMetrics,
} from "@acrewatt/domain/screening/site-assessment"
import { compact } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ScoreBadge } from "@/components/screening/score-badge"
import { ListRow } from "@/components/ui/list-row"
import { Panel, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useSiteAssessment, useSiteAssessments } from "@/hooks/use-site-assessments"
import { getAssessmentTone } from "@/lib/score-tone"
import { ScoreRing } from "./score-ring"

const PREVIEW_SITE_COUNT = 3

interface PreviewProps {
  project: Project
  weights: MetricWeights
}

export function SiteScorePreview({
  project,
  site,
  weights,
}: PreviewProps & { site: CandidateSite }): ReactNode {
  const assessment = useSiteAssessment(site)
  const siteScore = scoreSite(
    (assessment ?? resolveMetrics(site)).metrics,
    weights,
    project.technology,
  )
  const { score } = siteScore
  const blockingFindings = assessment?.blockingFindings ?? []
  const savedScore = assessment?.score ?? score

  function describeScore(): string {
    if (score === null) return "Not enough data"
    return score === savedScore
      ? "Score with these weights"
      : `Was ${savedScore} with the saved weights`
  }

  return (
    <View aria-live="polite" className="flex-row items-center gap-4">
      <ScoreRing score={score} tone={getAssessmentTone({ score, blockingFindings })} />
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold">{describeScore()}</Text>
        <Text variant="secondary">
          {[describeMetricCount(siteScore), ...blockingFindings].join(" · ")}
        </Text>
      </View>
    </View>
  )
}

/** The sites that lead the ranking under a project's default weights. */
export function RankingPreview({ project, weights }: PreviewProps): ReactNode {
  const assessments = (useSiteAssessments(project.id) ?? []).map((assessment) => ({
    ...assessment,
    ...scoreSite(assessment.metrics, assessment.site.weights ?? weights, project.technology),
  }))
  if (assessments.length === 0) return null

  return (
    <Section title="Top sites with these weights">
      <Panel>
        {rankAssessments(assessments)
          .slice(0, PREVIEW_SITE_COUNT)
          .map((assessment) => (
            <ListRow
              key={assessment.site.id}
              title={assessment.site.name}
              subtitle={compact([
                describeMetricCount(assessment),
                ...assessment.blockingFindings,
                assessment.site.weights && "Own weights",
              ]).join(" · ")}
              trailing={<ScoreBadge assessment={assessment} />}
            />
          ))}
      </Panel>
    </Section>
  )
}
