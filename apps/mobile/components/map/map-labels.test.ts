import { toViewPixel } from "@acrewatt/domain/maps/viewport"
import { expect, test } from "vitest"
import { layOutLabels } from "./map-labels"

const viewport = { center: { latitude: 50, longitude: 6 }, zoom: 12, width: 390, height: 700 }

function createLabel(id: string, longitude: number) {
  return { id, text: id, point: { latitude: 50, longitude } }
}

test("keeps the first of two overlapping labels", () => {
  const labels = [createLabel("T1", 6), createLabel("T2", 6.001), createLabel("T3", 6.02)]

  expect(layOutLabels(labels, [], viewport).map((label) => label.id)).toEqual(["T1", "T3"])
})

test("moves the label of an area off a pin", () => {
  const label = createLabel("East Bench", 6)

  expect(layOutLabels([label], [label.point], viewport)).toMatchObject([{ offsetY: -32 }])
})

test("moves the label of an area sideways when a column of pins is at its end", () => {
  const pinPoints = [49.997, 50, 50.003].map((latitude) => ({ latitude, longitude: 5.992 }))

  const [{ point }] = layOutLabels([createLabel("East Bench", 6)], pinPoints, viewport)

  expect(toViewPixel(point, viewport).x).toBeCloseTo(viewport.width / 2 + 24)
})

test("keeps the label of a dot that has a pin on it", () => {
  const label = { ...createLabel("T1", 6), offsetY: 22 }

  expect(layOutLabels([label], [label.point], viewport)).toHaveLength(1)
})

test("omits the label of a dot where it would hide a pin", () => {
  const label = { ...createLabel("T1", 6), offsetY: 22 }

  expect(layOutLabels([label], [{ latitude: 49.998, longitude: 6 }], viewport)).toEqual([])
})

test("clamps the label of a dot to the viewport", () => {
  const label = { ...createLabel("Collector substation", 6.032), offsetY: 20 }

  const [{ point }] = layOutLabels([label], [], viewport)

  expect(toViewPixel(point, viewport).x).toBeCloseTo(310)
})

test("omits a label while the map is zoomed out beyond its limit", () => {
  const label = { ...createLabel("Town Quarter", 6), maxMetresPerPoint: 5 }

  expect(layOutLabels([label], [], viewport)).toEqual([])
})

test("omits a label outside the view", () => {
  expect(layOutLabels([createLabel("T1", 6.1)], [], viewport)).toEqual([])
})
