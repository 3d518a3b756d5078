import { arc, pie } from "d3-shape"
import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { Text } from "@/components/ui/text"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"
import type { Tone } from "@/lib/tones"

const SIZE = 120
const RADIUS = SIZE / 2
const RING = { innerRadius: RADIUS - 15, outerRadius: RADIUS }
const GAP_RADIANS = 0.035
/** Keeps a value of 1 among thousands visible. */
const MIN_SHARE_OF_LARGEST = 0.025
/** Longer text needs a smaller type to fit inside the ring. */
const MAX_LARGE_TEXT_LENGTH = 5

interface DonutChartProps {
  /** Each `value` must be positive. */
  slices: readonly { value: number; tone: Tone }[]
  centerText: string
}

/** Shows shares by colour only, so it needs a legend with the counts. */
export function DonutChart({ slices, centerText }: DonutChartProps): ReactNode {
  const colors = useThemeColors()
  const minValue = Math.max(...slices.map(({ value }) => value)) * MIN_SHARE_OF_LARGEST
  const sectors = pie<(typeof slices)[number]>()
    .value(({ value }) => Math.max(value, minValue))
    .sort(null)
    .padAngle(GAP_RADIANS)([...slices])

  return (
    <View>
      <Svg width={SIZE} height={SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
        {sectors.map((sector) => (
          <Path
            key={sector.index}
            d={arc()({ ...sector, ...RING }) ?? ""}
            fill={getToneColor(colors, sector.data.tone)}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          variant={centerText.length > MAX_LARGE_TEXT_LENGTH ? "heading" : "title"}
          maxFontSizeMultiplier={1.2}
        >
          {centerText}
        </Text>
      </View>
    </View>
  )
}
