import { expect, test } from "vitest"
import type { BoundingBox } from "../geometry"
import { countTiles, fitCamera, getMetresPerPoint, getVisibleBounds, toViewPixel } from "./viewport"

const size = { width: 390, height: 700 }
const noPadding = { top: 0, bottom: 0, horizontal: 0 }

test("fits tall bounds between the top and bottom padding", () => {
  const bounds: BoundingBox = [6, 50, 6.01, 51]

  const camera = fitCamera(bounds, size, { top: 100, bottom: 250, horizontal: 20 }, 18)

  const viewport = { ...camera, ...size }
  expect(toViewPixel({ longitude: 6, latitude: 51 }, viewport).y).toBeCloseTo(100)
  expect(toViewPixel({ longitude: 6, latitude: 50 }, viewport).y).toBeCloseTo(450)
})

test("fits a single point at maxZoom", () => {
  expect(fitCamera([6, 50, 6, 50], size, noPadding, 16).zoom).toBe(16)
})

test("restores a camera from its visible bounds", () => {
  const viewport = { center: { latitude: -33.9, longitude: 151.2 }, zoom: 12.4, ...size }

  const camera = fitCamera(getVisibleBounds(viewport, 0), size, noPadding, 22)

  expect(camera.zoom).toBeCloseTo(12.4)
  expect(camera.center.latitude).toBeCloseTo(-33.9, 8)
  expect(camera.center.longitude).toBeCloseTo(151.2, 8)
})

test("halves the ground resolution of the equator at 60 degrees of latitude", () => {
  const camera = { center: { latitude: 60, longitude: 0 }, zoom: 10 }

  expect(getMetresPerPoint(camera)).toBeCloseTo(76.437 / 2)
})

test("counts the four tiles that meet at the origin", () => {
  expect(countTiles([-0.001, -0.001, 0.001, 0.001], 10)).toBe(4)
})
