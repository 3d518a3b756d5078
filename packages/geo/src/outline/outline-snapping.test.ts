import { expect, test } from "vitest"
import { getDistanceM } from "../measurement"
import { toGeoPoint } from "../positions"
import { buildPosition, buildRectangle } from "../test-support/local-shapes"
import { createOutlineSnapper } from "./outline-snapping"

const snapPoint = createOutlineSnapper([buildRectangle(0, 0, 500, 500)])

test.each([
  ["moves a point to a corner in reach, although an edge is nearer", [505, 480], [500, 500]],
  ["moves a point to an edge in reach", [520, 250], [500, 250]],
  ["leaves a point that is out of reach", [540, 250], [540, 250]],
])("%s", (_, offset, expectedOffset) => {
  const point = snapPoint(toGeoPoint(buildPosition(offset)), 30)

  expect(getDistanceM(point, toGeoPoint(buildPosition(expectedOffset)))).toBeLessThan(0.1)
})
