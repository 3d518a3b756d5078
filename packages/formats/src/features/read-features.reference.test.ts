import "../test-support/phone-runtime"
import { readFileSync } from "node:fs"
import path from "node:path"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { getAreaHa, getDistanceM } from "@acrewatt/geo/measurement"
import { getGeometryParts, toAreaGeometry, toGeoPoint } from "@acrewatt/geo/positions"
import { describe, expect, test } from "vitest"
import { readFeatures } from "./read-features"

const IMPORTS_DIRECTORY = path.join(process.env.REFERENCE_DATA_DIRECTORY, "imports")
const { files } = JSON.parse(readFileSync(path.join(IMPORTS_DIRECTORY, "expected.json"), "utf8"))

const REFUSALS = {
  "shapefile/missing-shp.zip": "has no .shp file",
  "shapefile/field-without-prj.zip": "has no .prj file",
  "kmz/embedded-image.kmz": "It has no position or shape.",
  "asset-lists/wind-hawaii-layout-utm.txt": "coordinate columns and coordinate system are unknown",
}

const ANSWERS = {
  "shapefile/field-without-prj.zip": { crs: "EPSG:4326" },
  "asset-lists/wind-hawaii-layout-utm.txt": {
    crs: "EPSG:32605",
    coordinateColumns: { x: "Column 2", y: "Column 3" },
  },
}

async function readReferenceFeatures(name, answers) {
  const bytes = new Uint8Array(readFileSync(path.join(IMPORTS_DIRECTORY, name)))
  return (await readFeatures({ name, bytes }, answers)).flatMap((layer) => layer.features)
}

async function readCollection(name) {
  const features = await readReferenceFeatures(name, ANSWERS[name])
  return { type: "GeometryCollection", geometries: features.map((feature) => feature.geometry) }
}

describe.each(Object.keys(files).filter((name) => files[name].bbox))("%s", (name) => {
  const expected = { ...files[name], ...files[name].placemarksOnly }

  test("has GDAL's part counts", async () => {
    const counts =
      expected.placemarksOnly?.featureCountByType ??
      expected.partCountByType ??
      expected.featureCountByType

    const { points, lines, polygons } = getGeometryParts(await readCollection(name))

    expect([points.length, lines.length, polygons.length]).toEqual([
      counts.Point ?? 0,
      counts.LineString ?? 0,
      counts.Polygon ?? 0,
    ])
  })

  test("has GDAL's bounds within 5 m", async () => {
    const box = getBoundingBox(await readCollection(name))

    for (const start of [0, 2]) {
      const [corner, expectedCorner] = [box, expected.bbox].map((values) =>
        toGeoPoint(values.slice(start)),
      )
      expect(getDistanceM(corner, expectedCorner)).toBeLessThan(5)
    }
  })

  test("has GDAL's area within 0.5%", async () => {
    const { polygons } = getGeometryParts(await readCollection(name))

    const expectedAreaHa = expected.polygonAreaHa ?? 0
    const errorHa = Math.abs(getAreaHa(toAreaGeometry(polygons)) - expectedAreaHa)
    expect(errorHa).toBeLessThanOrEqual(expectedAreaHa * 0.005)
  })
})

test.each(Object.entries(REFUSALS))("%s is refused with its cause", async (name, message) => {
  await expect(readReferenceFeatures(name)).rejects.toThrow(message)
})

test("turbines stored as Models are read as points", async () => {
  const name = "kmz/turbines-as-models.kmz"

  expect(getGeometryParts(await readCollection(name)).points).toEqual(files[name].modelLocations)
})

test("a Windows-1250 name keeps its diacritics", async () => {
  const features = await readReferenceFeatures("shapefile/codepage-1250.zip")

  expect(Object.values(features[1].properties)).toContain("Hněvošický háj")
})
