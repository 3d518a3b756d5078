import { clamp } from "es-toolkit"
import { type ReactNode, useMemo, useState } from "react"
import { type AccessibilityActionEvent, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"
import { buildChartGeometry, type ChartPoint } from "./chart-geometry"
import { AXIS_WIDTH, Plot, PLOT_PADDING, type PlotVariant } from "./plot"

/** `fraction` is the position along the time axis. */
const AXIS_LABELS = [
  { fraction: 0, className: "text-left" },
  { fraction: 0.5, className: "text-center" },
  { fraction: 1, className: "text-right" },
]

interface TimeSeriesChartProps {
  /** The quantity and its unit, such as "MWh a day". */
  title: string
  /** In ascending order of `x`. */
  points: readonly ChartPoint[]
  formatX: (x: number) => string
  /** Defaults to `formatX`. */
  formatAxisLabel?: (x: number) => string
  /** Returns a value with its unit, for the read-out. */
  formatValue: (value: number) => string
  height?: number
  variant?: PlotVariant
}

/** A line with gaps, or columns. A tap or a horizontal drag selects the nearest point. */
export function TimeSeriesChart({
  title,
  points,
  formatX,
  formatAxisLabel = formatX,
  formatValue,
  height = 150,
  variant = "line",
}: TimeSeriesChartProps): ReactNode {
  const [width, setWidth] = useState(0)
  const [selectedX, setSelectedX] = useState<number>()
  const geometry = useMemo(
    () =>
      buildChartGeometry(points, {
        left: AXIS_WIDTH,
        right: width - PLOT_PADDING,
        top: PLOT_PADDING,
        bottom: height - PLOT_PADDING,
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
              points={points}
              variant={variant}
              selectedPoint={selectedPoint}
            />
          )}
        </View>
      </GestureDetector>
      <View className="flex-row" style={{ paddingLeft: AXIS_WIDTH, paddingRight: PLOT_PADDING }}>
        {AXIS_LABELS.map(({ fraction, className }) => (
          <Text
            key={fraction}
            variant="caption"
            maxFontSizeMultiplier={1.3}
            className={cn("flex-1", className)}
          >
            {formatAxisLabel(startX + fraction * (endX - startX))}
          </Text>
        ))}
      </View>
    </View>
  )
}
