import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { beforeAll, expect, test } from "vitest"
import { DEMO_REGIONS_DIRECTORY } from "../../../../dev/regions/build-demo-region"
import { DEMO_PROJECTS } from "../../../../dev/seed/demo-projects"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { defineGetProjectConstraints } from "../../src/screening/get-project-constraints"
import { callFunction } from "../support/call-function"

const getProjectConstraints = defineGetProjectConstraints(DEMO_REGIONS_DIRECTORY)

let viewer

beforeAll(async () => {
  viewer = (await seedOrganization()).members.viewer
})

function requestConstraints(caller, overrides = {}) {
  const boundingBox = getBoundingBox(DEMO_PROJECTS.cedarRidge.boundary)
  return callFunction(getProjectConstraints, caller, {
    boundingBox,
    knownVersion: null,
    ...overrides,
  })
}

test("returns every layer of the region to a viewer", async () => {
  const { vectorLayers, rasterLayers } = JSON.parse(
    (await requestConstraints(viewer)).constraintsJson,
  )

  expect([...vectorLayers, ...rasterLayers].map(({ kind }) => kind)).toEqual([
    "protectedAreas",
    "dwellings",
    "roads",
    "powerLines",
    "elevation",
    "windSpeed",
    "irradiance",
  ])
})

test("returns no data to a phone whose copy is current", async () => {
  const { version } = await requestConstraints(viewer)

  expect(await requestConstraints(viewer, { knownVersion: version })).toEqual({
    version,
    constraintsJson: null,
  })
})

test("returns new data once the boundary has changed", async () => {
  const { version } = await requestConstraints(viewer)

  const response = await requestConstraints(viewer, {
    knownVersion: version,
    boundingBox: getBoundingBox(DEMO_PROJECTS.northFork.boundary),
  })

  expect(response.constraintsJson).toEqual(expect.any(String))
})

test("refuses an area that is too large for a phone", async () => {
  await expect(requestConstraints(viewer, { boundingBox: [-180, 41, 180, 41.1] })).rejects.toThrow(
    "too much land",
  )
})

test("refuses a signed-out caller", async () => {
  await expect(requestConstraints(null)).rejects.toMatchObject({ code: "unauthenticated" })
})

test("refuses a caller who is not a member of the organisation in their token", async () => {
  await expect(requestConstraints({ ...viewer, id: "non-member" })).rejects.toMatchObject({
    code: "permission-denied",
  })
})

test("refuses a malformed bounding box", async () => {
  await expect(requestConstraints(viewer, { boundingBox: [0, 95, 1] })).rejects.toMatchObject({
    code: "invalid-argument",
  })
})
