import { clamp } from "es-toolkit"
import { type ReactNode, useMemo, useState } from "react"
import { type AccessibilityActionEvent, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg"
import { Text } from "@/components/ui/text"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { formatNumber } from "@/lib/format-number"
import { buildChartGeometry, type ChartGeometry, type ChartPoint } from "./chart-geometry"

const AXIS_WIDTH = 40
const PADDING = 7

/** Above this many points, a thick line hides the detail. */
const DENSE_POINT_COUNT = 100

interface TimeSeriesChartProps {
  /** The quantity and its unit, such as "MWh a day". */
  title: string
  /** In ascending order of `x`. */
  points: readonly ChartPoint[]
  formatX: (x: number) => string
  /** Returns a value with its unit, for the read-out. */
  formatValue: (value: number) => string
  height?: number
}

/** A line with gaps. A tap or a sideways drag shows the value under the finger. */
export function TimeSeriesChart({
  title,
  points,
  formatX,
  formatValue,
  height = 150,
}: TimeSeriesChartProps): ReactNode {
  const [width, setWidth] = useState(0)
  const [selectedX, setSelectedX] = useState<number>()
  const geometry = useMemo(
    () =>
      buildChartGeometry(points, {
        left: AXIS_WIDTH,
        right: width - PADDING,
        top: PADDING,
        bottom: height - PADDING,
      }),
    [points, width, height],
  )
  const selectedIndex = points.findIndex(({ x }) => x === selectedX)
  const selectedPoint = points[selectedIndex]
  const startX = points[0]?.x ?? 0
  const endX = points.at(-1)?.x ?? 0

  function describePoint({ x, value, note = "" }: ChartPoint): string {
    return `${formatX(x)} · ${value === null ? "no data" : formatValue(value)} ${note}`.trim()
  }

  function selectNearestPoint(touch: { x: number }): void {
    setSelectedX(geometry.findNearestPoint(touch.x)?.x)
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent): void {
    const nextIndex = selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1)
    setSelectedX(points[clamp(nextIndex, 0, points.length - 1)]?.x)
  }

  // A vertical drag is left to the scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(12).onEnd(selectNearestPoint),
  )

  return (
    <View
      accessible
      role="slider"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={points.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={
        selectedPoint ? describePoint(selectedPoint) : `${formatX(startX)} to ${formatX(endX)}`
      }
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={selectAdjacentPoint}
      className="gap-1"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="secondary" numberOfLines={1} className="shrink">
          {title}
        </Text>
        {selectedPoint && <Text variant="label">{describePoint(selectedPoint)}</Text>}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={{ height }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Plot
              geometry={geometry}
              width={width}
              height={height}
              lineWidth={points.length > DENSE_POINT_COUNT ? 1.25 : 2}
              selectedPoint={selectedPoint}
            />
          )}
        </View>
      </GestureDetector>
      <View className="flex-row justify-between gap-2" style={{ paddingLeft: AXIS_WIDTH }}>
        {[startX, (startX + endX) / 2, endX].map((x, index) => (
          <Text key={index} variant="caption" maxFontSizeMultiplier={1.3}>
            {formatX(x)}
          </Text>
        ))}
      </View>
    </View>
  )
}

interface PlotProps {
  geometry: ChartGeometry
  width: number
  height: number
  lineWidth: number
  selectedPoint: ChartPoint | undefined
}

function Plot({ geometry, width, height, lineWidth, selectedPoint }: PlotProps): ReactNode {
  const colors = useThemeColors()
  const { getX, getY } = geometry
  return (
    <Svg width={width} height={height}>
      {geometry.ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={AXIS_WIDTH}
            x2={width - PADDING}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.border}
          />
          <SvgText
            x={0}
            y={getY(tick) + 4}
            fill={colors.mutedForeground}
            fontFamily="Inter_400Regular"
            fontSize={12}
          >
            {formatNumber(tick, 2)}
          </SvgText>
        </G>
      ))}
      <Path d={geometry.areaPath} fill={colors.info} fillOpacity={0.14} />
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colors.info}
        strokeWidth={lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {geometry.isolatedPoints.map(({ x, value }) => (
        <Circle key={x} cx={getX(x)} cy={getY(value ?? 0)} r={3} fill={colors.info} />
      ))}
      {selectedPoint && (
        <Line
          x1={getX(selectedPoint.x)}
          x2={getX(selectedPoint.x)}
          y1={PADDING}
          y2={height - PADDING}
          stroke={colors.mutedForeground}
        />
      )}
      {typeof selectedPoint?.value === "number" && (
        <Circle
          cx={getX(selectedPoint.x)}
          cy={getY(selectedPoint.value)}
          r={5}
          fill={colors.info}
          stroke={colors.background}
          strokeWidth={2}
        />
      )}
    </Svg>
  )
}
