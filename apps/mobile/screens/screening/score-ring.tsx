import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Circle } from "react-native-svg"
import { Text } from "@/components/ui/text"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"
import type { Tone } from "@/lib/tones"

const SIZE = 76
const STROKE_WIDTH = 7
const CENTER = SIZE / 2
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS

export function ScoreRing({ score, tone }: { score: number | null; tone: Tone }): ReactNode {
  const colors = useThemeColors()
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" }

  return (
    <View accessible role="img" aria-label={score === null ? "No score" : `Score ${score} of 100`}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circle} stroke={colors.muted} />
        {score ? (
          <Circle
            {...circle}
            stroke={getToneColor(colors, tone)}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ) : null}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="title" maxFontSizeMultiplier={1.2} className="tabular-nums">
          {score ?? "–"}
        </Text>
      </View>
    </View>
  )
}
