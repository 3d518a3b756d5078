import { clamp } from "es-toolkit"
import type { ReactNode } from "react"
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { formatNumber } from "@/lib/format-number"
import type { ChartGeometry, ChartPoint } from "./chart-geometry"

export const AXIS_WIDTH = 40
export const PLOT_PADDING = 7

/** Above this many points, a thick line hides the detail. */
const DENSE_POINT_COUNT = 100
/** The width of a column, as a share of the distance between two points. */
const COLUMN_FILL_RATIO = 0.7

/** Columns suit a total for each period, and a line suits a level. */
export type PlotVariant = "line" | "columns"

interface PlotProps {
  geometry: ChartGeometry
  width: number
  height: number
  points: readonly ChartPoint[]
  variant: PlotVariant
  selectedPoint: ChartPoint | undefined
}

function LineMarks({ geometry, points }: PlotProps): ReactNode {
  const colors = useThemeColors()
  const { getX, getY } = geometry
  return (
    <>
      <Path d={geometry.areaPath} fill={colors.info} fillOpacity={0.14} />
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colors.info}
        strokeWidth={points.length > DENSE_POINT_COUNT ? 1.25 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {geometry.isolatedPoints.map(({ x, value }) => (
        <Circle key={x} cx={getX(x)} cy={getY(value ?? 0)} r={3} fill={colors.info} />
      ))}
    </>
  )
}

function ColumnMarks({ geometry: { getX, getY }, points, width }: PlotProps): ReactNode {
  const colors = useThemeColors()
  const columnWidth = clamp(
    (COLUMN_FILL_RATIO * (width - AXIS_WIDTH)) / points.length,
    1,
    2 * PLOT_PADDING,
  )
  return points.map(({ x, value }) => (
    <Line
      key={x}
      x1={getX(x)}
      x2={getX(x)}
      y1={getY(0)}
      y2={getY(value ?? 0)}
      stroke={colors.info}
      strokeWidth={columnWidth}
    />
  ))
}

export function Plot(props: PlotProps): ReactNode {
  const { geometry, width, height, variant, selectedPoint } = props
  const colors = useThemeColors()
  const { getX, getY } = geometry
  return (
    <Svg width={width} height={height}>
      {geometry.ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={AXIS_WIDTH}
            x2={width - PLOT_PADDING}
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
      {variant === "line" ? <LineMarks {...props} /> : <ColumnMarks {...props} />}
      {selectedPoint && (
        <Line
          x1={getX(selectedPoint.x)}
          x2={getX(selectedPoint.x)}
          y1={PLOT_PADDING}
          y2={height - PLOT_PADDING}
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
