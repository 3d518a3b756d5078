import { METRIC_LABELS } from "@acrewatt/domain/screening/candidate-site"
import type { MetricScore } from "@acrewatt/domain/screening/score"
import { compact } from "es-toolkit"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { useUnitSystem } from "@/hooks/use-workspace"
import { cn } from "@/lib/cn"
import { formatMetric } from "@/lib/format-metric"
import { formatNumber } from "@/lib/format-number"
import { getScoreTone } from "@/lib/score-tone"
import { METRIC_ICONS } from "./metric-display"

export function MetricRow({
  metric,
  onPress,
}: {
  metric: MetricScore
  onPress: () => void
}): ReactNode {
  const { key, value, weight } = metric
  const subScore = metric.subScore === null ? null : Math.round(metric.subScore)
  const valueText = formatMetric(key, value, useUnitSystem())
  const isTextLarge = useIsTextLarge()
  const valueElement = (
    <Text variant="secondary" className="tabular-nums">
      {valueText}
    </Text>
  )
  const label = compact([
    METRIC_LABELS[key],
    valueText,
    subScore !== null && `scores ${subScore}`,
  ]).join(", ")

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="-mx-4 gap-2 px-4 py-2.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-2.5">
        <Icon as={METRIC_ICONS[key]} size={18} className="text-muted-foreground" />
        <Text className="flex-1">
          {METRIC_LABELS[key]}
          {weight !== 1 && <Text variant="secondary">{`  ×${formatNumber(weight, 2)}`}</Text>}
        </Text>
        {!isTextLarge && valueElement}
        <Text className="min-w-9 text-right font-semibold tabular-nums">{subScore ?? "–"}</Text>
      </View>
      {isTextLarge && valueElement}
      <View aria-hidden>
        <ProgressBar
          label={METRIC_LABELS[key]}
          fraction={(subScore ?? 0) / 100}
          tone={weight === 0 ? "neutral" : getScoreTone(subScore)}
          className={cn(weight === 0 && "opacity-30")}
        />
      </View>
    </Pressable>
  )
}
