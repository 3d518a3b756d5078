import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { TONE_SOFT_CLASSES, TONE_TEXT_CLASSES } from "@/components/ui/tone-classes"
import { cn } from "@/lib/cn"
import { getAssessmentTone } from "@/lib/score-tone"

/** Two digits at this scale still fit the circle. */
const MAX_FONT_SCALE = 1.5

export function ScoreBadge({ assessment }: { assessment: SiteAssessment }): ReactNode {
  const { score } = assessment
  const tone = getAssessmentTone(assessment)
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? "No score" : `Score ${score}`}
      className={cn(
        "min-h-11 min-w-11 items-center justify-center rounded-full px-1.5",
        TONE_SOFT_CLASSES[tone],
      )}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={cn("font-bold tabular-nums", TONE_TEXT_CLASSES[tone])}
      >
        {score ?? "–"}
      </Text>
    </View>
  )
}
