import { sumBy } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"
import type { Tone } from "@/lib/tones"

interface SegmentedBarProps {
  segments: readonly { value: number; tone: Tone }[]
  /** The positive value that fills the track. */
  maxValue: number
}

/** Hidden from screen readers, so the values must also be given as text. */
export function SegmentedBar({ segments, maxValue }: SegmentedBarProps): ReactNode {
  const colors = useThemeColors()
  const percent = (100 * sumBy(segments, ({ value }) => value)) / maxValue
  return (
    <View aria-hidden className="h-2 rounded-full bg-muted">
      <View
        className="h-full flex-row gap-0.5 overflow-hidden rounded-full"
        style={{ width: `${percent}%` }}
      >
        {segments.map(({ value, tone }, index) => (
          <View key={index} style={{ flex: value, backgroundColor: getToneColor(colors, tone) }} />
        ))}
      </View>
    </View>
  )
}
