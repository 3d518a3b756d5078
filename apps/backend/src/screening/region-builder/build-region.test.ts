import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import { runToCompletion } from "@acrewatt/geo/computation"
import { createBuildableAreaCalculator } from "@acrewatt/geo/screening/buildable-area"
import { computeSiteMetrics } from "@acrewatt/geo/screening/site-metrics"
import { NO_LIMITS } from "@acrewatt/geo/test-support/local-shapes"
import { afterEach, beforeEach, expect, test } from "vitest"
import { writeRegionFiles } from "../../../../../dev/regions/write-region-files"
import { listDatasets } from "../regions/dataset"
import { readConstraints } from "../regions/read-constraints"
import { readRasterLayers } from "../regions/read-raster-layers"
import { buildRegion, findCurrentDataset } from "./build-region"
import { readManifest } from "./manifest"

const REGION_BOX = [-71, -34, -70, -33]
const SITE_BOX = [-70.51, -33.51, -70.49, -33.49]

let directory
let regionsDirectory

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "regions-"))
  regionsDirectory = path.join(directory, "regions")
})

afterEach(() => rm(directory, { recursive: true }))

async function addRegion(layers, { name = "Valley", box = REGION_BOX } = {}) {
  const manifestPath = await writeRegionFiles({ name, box, layers }, path.join(directory, name))
  await buildRegion(await readManifest(manifestPath), regionsDirectory)
  return manifestPath
}

async function readBox(box = SITE_BOX) {
  return readConstraints(await listDatasets(regionsDirectory), box)
}

async function screenBox(box = SITE_BOX) {
  return runToCompletion(computeSiteMetrics(getBoundingBoxPolygon(box), await readBox(box))).metrics
}

/** Returns the area of the site above a 10% slope, from rasters limited to `maxValueCount`. */
async function measureSteepAreaHa(maxValueCount) {
  const datasets = await listDatasets(regionsDirectory)
  const rasterLayers = await readRasterLayers(datasets, SITE_BOX, maxValueCount)
  const computeBuildableArea = createBuildableAreaCalculator(getBoundingBoxPolygon(SITE_BOX))
  const { exclusions } = runToCompletion(
    computeBuildableArea({ vectorLayers: [], rasterLayers }, { ...NO_LIMITS, maxSlopePct: 10 }),
  )
  return exclusions.find(({ cause }) => cause === "slope").areaHa
}

function buildValues(size, getValue) {
  return Float32Array.from({ length: size * size }, (_, index) => getValue(index % size))
}

function buildPoints(kind, ...positions) {
  return {
    kind,
    features: positions.map((coordinates) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates },
    })),
  }
}

test("reports only the metrics whose layer the region has", async () => {
  await addRegion([buildPoints("dwellings")])

  expect(await screenBox()).toEqual({ dwellingsWithin500m: 0 })
})

test("reports no metric outside every region", async () => {
  await addRegion([
    buildPoints("dwellings"),
    { kind: "windSpeed", values: buildValues(4, () => 7) },
  ])

  expect(await screenBox([10, 10, 10.01, 10.01])).toEqual({})
})

test("reads only the features near a site", async () => {
  await addRegion([buildPoints("dwellings", [-70.5, -33.5], [-70.9, -33.9])])

  expect((await readBox()).vectorLayers[0].features).toHaveLength(1)
})

test("finds the nearest grid connection outside the coverage", async () => {
  await addRegion([buildPoints("powerLines", [-70.5, -32.99])])

  expect((await screenBox()).gridDistanceKm).toBeCloseTo(55.45, 1)
})

test("counts a home once where two regions list it", async () => {
  await addRegion([buildPoints("dwellings", [-70.5, -33.5], [-70.501, -33.5])], {
    name: "Country",
    box: [-75, -40, -65, -30],
  })
  await addRegion([buildPoints("dwellings", [-70.5, -33.5])])

  expect((await screenBox()).dwellingsWithin500m).toBe(1)
})

test("stores both lobes of a self-intersecting polygon", async () => {
  // oxfmt-ignore
  const ring = [[-70.51, -33.51], [-70.49, -33.49], [-70.49, -33.51], [-70.51, -33.49]]
  await addRegion([
    {
      kind: "protectedAreas",
      features: [{ type: "Feature", geometry: { type: "Polygon", coordinates: [ring] } }],
    },
  ])

  const [{ geometry }] = (await readBox()).vectorLayers[0].features

  expect(geometry.coordinates).toHaveLength(2)
})

test("reads a global raster whose longitudes run from 0 to 360", async () => {
  const tags = { ModelTiepoint: [0, 0, 0, 0, 90, 0] }
  await addRegion([{ kind: "windSpeed", values: buildValues(4, (column) => 5 + column), tags }], {
    box: [-180, -90, 180, 90],
  })

  expect((await screenBox()).windSpeedMs).toBe(8)
})

test("converts daily irradiance to a year", async () => {
  await addRegion([{ kind: "irradiance", unit: "kWh/m²/day", values: buildValues(4, () => 4) }])

  expect((await screenBox()).irradianceKwhM2).toBe(1461)
})

test("measures slope on the ground in a Web Mercator raster with heights in feet", async () => {
  const groundCellSizeFt = (100 * 0.8347) / 0.3048
  const tags = {
    GTModelTypeGeoKey: 1,
    ProjectedCSTypeGeoKey: 3857,
    ModelPixelScale: [100, 100, 0],
    ModelTiepoint: [0, 0, 0, -7_873_500, -3_936_000, 0],
  }
  await addRegion([
    {
      kind: "elevation",
      unit: "ft",
      tags,
      values: buildValues(300, (column) => 0.05 * column * groundCellSizeFt),
    },
  ])

  expect((await screenBox()).slopePct).toBeCloseTo(5, 1)
})

test.each([
  { sampling: "every slope", maxValueCount: 20_000, tolerance: 0.001 },
  { sampling: "every third slope", maxValueCount: 2000, tolerance: 0.05 },
])(
  "finds the same steep area in a large window, from $sampling",
  async ({ maxValueCount, tolerance }) => {
    // Ridges every 7.3 cells of 7.7 m, with slopes of up to 15%.
    const values = buildValues(240, (column) => 1.55 * Math.sin(column * 0.86))
    await addRegion([{ kind: "elevation", values }], { box: SITE_BOX })

    const ratio = (await measureSteepAreaHa(maxValueCount)) / (await measureSteepAreaHa(100_000))

    expect(Math.abs(ratio - 1)).toBeLessThan(tolerance)
  },
)

test("does not alias with ridges whose period equals the stride", async () => {
  const values = buildValues(240, (column) => (column % 3 === 0 ? 3 : 0))
  await addRegion([{ kind: "elevation", values }], { box: SITE_BOX })

  const ratio = (await measureSteepAreaHa(2000)) / (await measureSteepAreaHa(100_000))

  expect(Math.abs(ratio - 1)).toBeLessThan(0.05)
})

test("keeps the mean slope of a plane in a large window", async () => {
  await addRegion([
    { kind: "elevation", values: buildValues(800, (column) => 0.05 * column * 116.15) },
  ])

  expect((await screenBox([-70.98, -33.98, -70.02, -33.02])).slopePct).toBeCloseTo(5, 1)
})

test.each([
  ["declared", 12, { GDAL_NODATA: "12" }],
  ["undeclared", -9999, {}],
])("treats a %s nodata value as missing", async (_description, nodata, tags) => {
  await addRegion([
    { kind: "windSpeed", tags, values: buildValues(5, (column) => (column === 0 ? 7 : nodata)) },
  ])

  expect(await screenBox()).toEqual({})
})

test("refuses an unknown unit and lists the accepted ones", async () => {
  await expect(
    addRegion([{ kind: "windSpeed", unit: "Bft", values: buildValues(4, () => 4) }]),
  ).rejects.toThrow("unit of windSpeed-0.tif must be one of m/s, km/h, mph, kn, received Bft")
})

const dailyValuesLabelledYearly = {
  kind: "irradiance",
  unit: "kWh/m2/year",
  values: buildValues(4, () => 4),
}

test("refuses a raster whose values contradict its unit", async () => {
  await expect(addRegion([dailyValuesLabelledYearly])).rejects.toThrow(
    /irradiance-0\.tif: .*check the layer's unit/,
  )
})

test("keeps the earlier dataset when a rebuild fails", async () => {
  await addRegion([buildPoints("dwellings", [-70.5, -33.5])])

  await expect(addRegion([dailyValuesLabelledYearly])).rejects.toThrow()

  expect(await readdir(regionsDirectory)).toEqual(["valley"])
  expect(await screenBox()).toEqual({ dwellingsWithin500m: 1 })
})

test("treats a dataset as outdated once a source file changes", async () => {
  const manifestPath = await addRegion([buildPoints("dwellings")])

  await writeFile(path.join(directory, "Valley/dwellings-0.geojson"), "{}")

  expect(await findCurrentDataset(await readManifest(manifestPath), regionsDirectory)).toBeNull()
})
