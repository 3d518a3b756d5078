import type { BoundingBox } from "@acrewatt/domain/geometry"
import { expect, test } from "vitest"
import { createPins, indexPins } from "./pin-clusters"

const bounds: BoundingBox = [5, 49, 7, 51]
const pins = [
  ...createPins("record", [
    { id: "a", location: { latitude: 50, longitude: 6 } },
    { id: "b", location: { latitude: 50, longitude: 6.001 } },
    { id: "without-location", location: null },
  ]),
  ...createPins("issue", [{ id: "c", location: { latitude: 50.001, longitude: 6 } }]),
]

test("counts the records and issues of overlapping pins", () => {
  expect(indexPins(pins, 12)(bounds)).toMatchObject([{ recordCount: 2, issueCount: 1 }])
})

test("lists the pins of a cluster", () => {
  const [cluster] = indexPins(pins, 12)(bounds)

  expect(new Set(cluster!.listPins())).toEqual(new Set(pins))
})

test("separates the pins at a higher zoom", () => {
  expect(indexPins(pins, 17)(bounds)).toHaveLength(3)
})

test("returns no cluster when there are no pins", () => {
  expect(indexPins([], 12)(bounds)).toEqual([])
})
