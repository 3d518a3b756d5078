import { expect, test } from "vitest"
import { buildChartGeometry } from "./chart-geometry"

function buildGeometry(values) {
  const points = values.map((value, x) => ({ x, value }))
  return buildChartGeometry(points, { left: 0, right: 100, top: 0, bottom: 100 })
}

test("breaks the line at a gap instead of drawing zero", () => {
  expect(buildGeometry([10, 10, null, 10, 10]).linePath).toBe("M0,0L25,0M75,0L100,0")
})

test("marks a value that has a gap on both sides", () => {
  expect(buildGeometry([null, 5, null, 1, 2]).isolatedPoints).toEqual([{ x: 1, value: 5 }])
})

test("adds no tick below zero for a slightly negative value", () => {
  expect(buildGeometry([-3, 2000]).ticks[0]).toBe(0)
})

test("finds the point nearest to a touch", () => {
  expect(buildGeometry([1, 2, 3]).findNearestPoint(60)).toEqual({ x: 1, value: 2 })
})

test("has no fractional tick when every value is an integer", () => {
  expect(buildGeometry([0, 1]).ticks).toEqual([0, 1])
})
