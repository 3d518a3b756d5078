import { scaleLinear } from "d3-scale"
import { area, line } from "d3-shape"
import { minBy } from "es-toolkit"

export interface ChartPoint {
  /** The position on the time axis, in any unit. */
  x: number
  /** Null is a gap in the line. */
  value: number | null
  /** Follows the value in the read-out. */
  note?: string
}

interface PlotBox {
  left: number
  right: number
  top: number
  bottom: number
}

export interface ChartGeometry {
  getX: (x: number) => number
  getY: (value: number) => number
  ticks: number[]
  linePath: string
  areaPath: string
  /** Points with a gap on both sides, which a line cannot show. */
  isolatedPoints: ChartPoint[]
  findNearestPoint: (pixelX: number) => ChartPoint | undefined
}

const TICK_COUNT = 3

function hasValue(point: ChartPoint | undefined): boolean {
  return typeof point?.value === "number"
}

/** `points` must be in ascending order of `x`. The value axis always includes zero. */
export function buildChartGeometry(points: readonly ChartPoint[], box: PlotBox): ChartGeometry {
  const values = points.map(({ value }) => value ?? 0)
  const minValue = Math.min(0, ...values)
  const maxValue = Math.max(0, ...values)
  const hasFractions = !values.every(Number.isInteger)
  const xScale = scaleLinear([points[0]?.x ?? 0, points.at(-1)?.x ?? 1], [box.left, box.right])
  const [niceMin = 0, niceMax = 1] = scaleLinear()
    .domain([minValue, maxValue === minValue ? 1 : maxValue])
    .nice(TICK_COUNT)
    .domain()
  // A slightly negative `minValue`, as from an idle turbine, must not add a tick below zero.
  const axisMin = -minValue < maxValue / 20 ? minValue : niceMin
  const yScale = scaleLinear([axisMin, niceMax], [box.bottom, box.top])
  const getPointX = ({ x }: ChartPoint): number => xScale(x)
  const getPointY = ({ value }: ChartPoint): number => yScale(value ?? 0)

  return {
    getX: xScale,
    getY: yScale,
    ticks: yScale.ticks(TICK_COUNT).filter((tick) => hasFractions || Number.isInteger(tick)),
    linePath: line(getPointX, getPointY).defined(hasValue)(points) ?? "",
    areaPath: area(getPointX, yScale(0), getPointY).defined(hasValue)(points) ?? "",
    isolatedPoints: points.filter(
      (point, index) =>
        hasValue(point) && !hasValue(points[index - 1]) && !hasValue(points[index + 1]),
    ),
    findNearestPoint: (pixelX) => minBy(points, (point) => Math.abs(getPointX(point) - pixelX)),
  }
}
