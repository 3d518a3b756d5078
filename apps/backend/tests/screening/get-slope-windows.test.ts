import { expandBoundingBox, getBoundingBox } from "@acrewatt/geo/bounding-box"
import { countSlopes, getSlopeWindowKey } from "@acrewatt/geo/raster/slope-windows"
import { range } from "es-toolkit"
import { beforeAll, expect, test } from "vitest"
import { DEMO_REGIONS_DIRECTORY } from "../../../../dev/regions/build-demo-region"
import { DEMO_PROJECTS } from "../../../../dev/seed/demo-projects"
import { UNCOVERED_OUTLINE } from "../../../../dev/seed/screening/seed-site"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { defineGetSlopeWindows } from "../../src/screening/get-slope-windows"
import { callFunction } from "../support/call-function"

const getSlopeWindows = defineGetSlopeWindows(DEMO_REGIONS_DIRECTORY)
const BOX = getBoundingBox(DEMO_PROJECTS.cedarRidge.boundary)

let viewer

beforeAll(async () => {
  viewer = (await seedOrganization()).members.viewer
})

test("ends a response once it holds a million slopes", async () => {
  const boxes = range(100).map((index) => expandBoundingBox(BOX, 2000 + index))

  const windows = await callFunction(getSlopeWindows, viewer, { boxes })

  const earlierWindows = Object.fromEntries(Object.entries(windows).slice(0, -1))
  expect(countSlopes(earlierWindows)).toBeLessThan(1_000_000)
  expect(countSlopes(windows)).toBeGreaterThanOrEqual(1_000_000)
})

test("returns an empty window for a box outside every region", async () => {
  const box = getBoundingBox(UNCOVERED_OUTLINE)

  expect(await callFunction(getSlopeWindows, viewer, { boxes: [box] })).toEqual({
    [getSlopeWindowKey(box)]: [],
  })
})

test("refuses a box that is too large", async () => {
  await expect(
    callFunction(getSlopeWindows, viewer, { boxes: [BOX, [-180, 41, 180, 41.1]] }),
  ).rejects.toThrow("too much land")
})

test.each([
  ["no boxes", []],
  ["101 boxes", range(101).map(() => BOX)],
  ["a box of three numbers", [BOX.slice(1)]],
  ["a latitude of 90.1", [[0, 90, 0.1, 90.1]]],
])("refuses a request with %s", async (_, boxes) => {
  await expect(callFunction(getSlopeWindows, viewer, { boxes })).rejects.toMatchObject({
    code: "invalid-argument",
  })
})

test("refuses a caller who is signed out", async () => {
  await expect(callFunction(getSlopeWindows, null, { boxes: [BOX] })).rejects.toMatchObject({
    code: "unauthenticated",
  })
})

test("refuses a caller who is not a member of the organisation in their token", async () => {
  await expect(
    callFunction(getSlopeWindows, { ...viewer, id: "non-member" }, { boxes: [BOX] }),
  ).rejects.toMatchObject({ code: "permission-denied" })
})
