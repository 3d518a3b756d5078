import "../test-support/phone-runtime"
import fc from "fast-check"
import { expect, test } from "vitest"
import { buildSquare, buildTextFile } from "../test-support/sample-files"
import { UnknownCrsError } from "./feature-layer"
import { parseJsonInSteps } from "./parse-json"
import { readFeatures } from "./read-features"

const POINT = { type: "Point", coordinates: [-98.3, 41.2] }
const UTM_POINT = { type: "Point", coordinates: [500_000, 0] }

function buildFeature(geometry) {
  return { type: "Feature", properties: null, geometry }
}

async function readJson(value, options) {
  const [layer] = await readFeatures(buildTextFile("a.geojson", JSON.stringify(value)), options)
  return layer
}

test.each([
  ["a collection", { type: "FeatureCollection", features: [buildFeature(POINT)] }],
  ["a feature", buildFeature(POINT)],
  ["an array of features", [buildFeature(POINT)]],
  ["a bare geometry", POINT],
])("reads %s", async (_, value) => {
  expect((await readJson(value)).features).toMatchObject([{ geometry: POINT }])
})

test("reads one feature a line", async () => {
  const text = `${JSON.stringify(buildFeature(POINT))}\r\n`.repeat(2)

  const [layer] = await readFeatures(buildTextFile("a.geojsonl", text))

  expect(layer.features).toMatchObject([{ geometry: POINT }, { geometry: POINT }])
})

test("applies a legacy crs member", async () => {
  const crs = { type: "name", properties: { name: "urn:ogc:def:crs:EPSG::32614" } }

  const layer = await readJson({ features: [buildFeature(UTM_POINT)], crs })

  expect(layer.features[0].geometry.coordinates).toEqual([-99, 0])
})

test("asks for the coordinate system of projected coordinates", async () => {
  await expect(readJson(UTM_POINT)).rejects.toThrow(UnknownCrsError)
})

test("does not apply an answered coordinate system to a file in degrees", async () => {
  expect((await readJson(POINT, { crs: "EPSG:32614" })).features[0].geometry).toEqual(POINT)
})

test("closes an open ring", async () => {
  const layer = await readJson({ type: "Polygon", coordinates: [buildSquare(0, 0, 1).slice(0, 4)] })

  expect(layer.features[0].geometry.coordinates).toEqual([buildSquare(0, 0, 1)])
})

test.each([
  [null, "It has no position or shape."],
  [{ type: "Point", coordinates: [null, 3] }, "Its coordinates could not be read."],
  [
    { type: "Point", coordinates: [41.2, -98.3] },
    "Its coordinates are outside the range of latitude and longitude.",
  ],
  [
    {
      type: "Polygon",
      coordinates: [
        [
          [0, 0],
          [1, 1],
        ],
      ],
    },
    "It has too few points to form a shape.",
  ],
  [{ type: "Circle" }, "It is not a point, a line or an area."],
])("skips the geometry %j with its reason", async (geometry, reason) => {
  const layer = await readJson({ features: [POINT, geometry].map(buildFeature) })

  expect(layer.skippedFeatures).toEqual([{ label: "Feature 2", reason }])
})

test("refuses a truncated file", async () => {
  const text = JSON.stringify({ features: [POINT, POINT].map(buildFeature) }).slice(0, -20)

  await expect(readFeatures(buildTextFile("a.geojson", text))).rejects.toThrow("incomplete")
})

test("parses any JSON in steps to the same value as JSON.parse", async () => {
  const property = fc.asyncProperty(fc.json({ depthSize: "medium" }), async (text) => {
    expect(await parseJsonInSteps(text)).toEqual(JSON.parse(text))
  })

  await fc.assert(property, { seed: 5, numRuns: 300 })
})
