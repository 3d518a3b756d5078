import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import type { Tone } from "./tones"

export const MIN_GOOD_SCORE = 70
export const MIN_FAIR_SCORE = 40

export function getScoreTone(score: number | null): Tone {
  if (score === null) return "neutral"
  if (score >= MIN_GOOD_SCORE) return "success"
  return score >= MIN_FAIR_SCORE ? "warning" : "danger"
}

/** A site with a blocking finding is red whatever its score. */
export function getAssessmentTone({
  score,
  blockingFindings,
}: Pick<SiteAssessment, "score" | "blockingFindings">): Tone {
  return blockingFindings.length > 0 ? "danger" : getScoreTone(score)
}
