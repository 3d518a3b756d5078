import { expect, test } from "vitest"
import { getMapScale } from "./map-scale"

test.each([
  [10, "metric", "500 m", 50],
  [25, "metric", "2 km", 80],
  [1, "us", "200 ft", 60.96],
  [20, "us", "1 mi", 80.467],
] as const)("shows %d m a point in %s units as %s", (metresPerPoint, unitSystem, label, width) => {
  expect(getMapScale(metresPerPoint, unitSystem)).toEqual({ label, width: expect.closeTo(width) })
})
