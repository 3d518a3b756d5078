import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import { expect, test } from "vitest"
import { describeExcludedSites } from "./excluded-sites"

const boundary = getBoundingBoxPolygon([6, 50, 6.1, 50.1])
const touchingArea = getBoundingBoxPolygon([6.05, 50, 6.1, 50.05])
const crossingArea = getBoundingBoxPolygon([6.05, 50, 6.11, 50.05])

test("accepts a boundary that shares an edge with a site", () => {
  expect(
    describeExcludedSites(boundary, [{ name: "East Bench", geometry: touchingArea }]),
  ).toBeNull()
})

test("names only the site that is partly outside", () => {
  const sites = [
    { name: "East Bench", geometry: touchingArea },
    { name: "Long Draw", geometry: crossingArea },
  ]

  expect(describeExcludedSites(boundary, sites)).toBe(
    "The site “Long Draw” would be outside the boundary.",
  )
})

test("names three sites and counts the others", () => {
  const sites = ["A", "B", "C", "D", "E"].map((name) => ({ name, geometry: crossingArea }))

  expect(describeExcludedSites(boundary, sites)).toBe(
    "5 sites would be outside the boundary: “A”, “B”, “C” and 2 more.",
  )
})
