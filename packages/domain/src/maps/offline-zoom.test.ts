import { expect, test } from "vitest"
import { getOfflineMaxZoom } from "./offline-zoom"

test("downloads a project 8 km wide in full detail", () => {
  expect(getOfflineMaxZoom([-98.36, 41.16, -98.26, 41.24])).toBe(16)
})

test("lowers the detail for a project 80 km wide", () => {
  expect(getOfflineMaxZoom([-98.8, 40.85, -97.85, 41.55])).toBe(13)
})
