// Compares `screen-sites` with the values of GDAL and GEOS for each region of the reference data.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { execa } from "execa"
import { beforeAll, describe, expect, onTestFinished, test } from "vitest"

const REGIONS_DIRECTORY = path.join(process.env.REFERENCE_DATA_DIRECTORY, "regions")
const METRIC_TOLERANCES = {
  slopePct: 0.3,
  gridDistanceKm: 0.05,
  protectedOverlapPct: 0.5,
  dwellingsWithin500m: 1,
  windSpeedMs: 0.05,
  irradianceKwhM2: 5,
}

function readRegionFile(region, fileName) {
  return JSON.parse(readFileSync(path.join(REGIONS_DIRECTORY, region, fileName), "utf8"))
}

async function screenSites(
  region,
  { manifestPath = path.join(REGIONS_DIRECTORY, region, "region.json"), setbacksM = {} },
) {
  const sitesPath = path.join(REGIONS_DIRECTORY, region, "sites.geojson")
  const { stdout } = await execa("npm", [
    "run",
    "-s",
    "screen-sites",
    "--",
    manifestPath,
    sitesPath,
    "--setbacks",
    JSON.stringify(setbacksM),
  ])
  return JSON.parse(stdout)
}

function expectWithin(actual, expected, tolerance, label) {
  expect(
    Math.abs(actual - expected),
    `${label}: ${actual}, expected ${expected}`,
  ).toBeLessThanOrEqual(tolerance)
}

describe.each(readdirSync(REGIONS_DIRECTORY))("%s", (region) => {
  const { sites } = readRegionFile(region, "expected-sites.json")
  const expectedBuildable = readRegionFile(region, "expected-buildable.json")

  describe.each(Object.entries(expectedBuildable.setbacksM))(
    "with %s setbacks",
    (type, setbacksM) => {
      let results
      const getResult = (id) => results.find(({ name }) => name === id)

      beforeAll(async () => {
        results = await screenSites(region, { setbacksM })
      }, 120_000)

      test.each(sites)("$id has the reference area and metrics", ({ id, areaHa, metrics }) => {
        expectWithin(getResult(id).areaHa, areaHa, areaHa * 0.003, "areaHa")
        expect(Object.keys(getResult(id).metrics).sort()).toEqual(Object.keys(metrics).sort())
        for (const [key, expected] of Object.entries(metrics)) {
          expectWithin(getResult(id).metrics[key], expected, METRIC_TOLERANCES[key], key)
        }
      })

      test.each(expectedBuildable.sites)("$id has the reference buildable area", (site) => {
        const { buildableHa, areaHa } = getResult(site.id)

        expectWithin(buildableHa, site[`${type}BuildableHa`], areaHa * 0.005, "buildableHa")
      })
    },
  )
})

describe("variants of aachen", () => {
  const { sites } = readRegionFile("aachen", "expected-sites.json")
  const globalWind = { kind: "windSpeed", path: "../../global/wind-speed-0.25deg.tif" }

  function screenWithLayers(layers) {
    const directory = mkdtempSync(path.join(tmpdir(), "region-"))
    onTestFinished(() => rmSync(directory, { recursive: true }))
    const resolvePath = (fileName) => path.join(REGIONS_DIRECTORY, "aachen", fileName)
    const manifest = {
      name: "Variant",
      coverage: resolvePath("coverage.geojson"),
      layers: layers.map((layer) => ({ ...layer, path: resolvePath(layer.path) })),
    }
    const manifestPath = path.join(directory, "region.json")
    writeFileSync(manifestPath, JSON.stringify(manifest))
    return screenSites("aachen", { manifestPath })
  }

  function expectMetric(results, key, getExpected = (site) => site.metrics[key]) {
    sites.forEach((site, index) =>
      expectWithin(results[index].metrics[key], getExpected(site), METRIC_TOLERANCES[key], site.id),
    )
  }

  test("matches GDAL's slope on the projected elevation raster", async () => {
    const results = await screenWithLayers([{ kind: "elevation", path: "elevation-utm32.tif" }])

    expectMetric(results, "slopePct", (site) => site.details.slopePctFromUtmRaster)
  })

  test("unites two projected shapefiles of protected areas", async () => {
    const results = await screenWithLayers([
      { kind: "protectedAreas", path: "protected-cdda-epsg3035.zip" },
      { kind: "protectedAreas", path: "protected-natura2000-epsg3035.zip" },
    ])

    expectMetric(results, "protectedOverlapPct")
  })

  test("prefers the regional wind raster to the global one", async () => {
    expectMetric(
      await screenWithLayers([globalWind, { kind: "windSpeed", path: "wind-speed.tif" }]),
      "windSpeedMs",
    )
  })

  test("reports every other metric as missing with the global wind raster alone", async () => {
    const results = await screenWithLayers([globalWind])

    expect(results.map(({ metrics }) => metrics)).toEqual(
      sites.map(() => ({ windSpeedMs: expect.any(Number) })),
    )
  })
})
