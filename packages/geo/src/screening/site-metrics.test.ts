import { describe, expect, test } from "vitest"
import { runToCompletion } from "../computation"
import {
  buildConstraints,
  buildLine,
  buildPoint,
  buildRasterLayer,
  buildRectangle,
  buildVectorLayer,
} from "../test-support/local-shapes"
import { computeSiteMetrics } from "./site-metrics"

const SITE = buildRectangle(-500, -500, 500, 500)

function screenSite(...layers) {
  return runToCompletion(computeSiteMetrics(SITE, buildConstraints(...layers)))
}

test("reports no metric without data", () => {
  expect(screenSite()).toEqual({ metrics: {}, metricSources: {} })
})

describe("protected overlap", () => {
  test("counts overlapping areas once", () => {
    const areas = [buildRectangle(0, -900, 300, 900), buildRectangle(200, -900, 400, 900)]

    expect(
      screenSite(buildVectorLayer("protectedAreas", areas)).metrics.protectedOverlapPct,
    ).toBeCloseTo(40, 2)
  })

  test("is 0 where a layer covers the site and has no feature", () => {
    const layer = buildVectorLayer("protectedAreas", [], buildRectangle(-600, -600, 600, 600))

    expect(screenSite(layer).metrics).toEqual({ protectedOverlapPct: 0 })
  })

  test("is missing where the site is partly outside the coverage", () => {
    const layer = buildVectorLayer("protectedAreas", [], buildRectangle(-400, -600, 600, 600))

    expect(screenSite(layer).metrics).toEqual({})
  })

  test("is known where two layers cover the site together", () => {
    const west = buildVectorLayer("protectedAreas", [], buildRectangle(-600, -600, 0, 600))
    const east = buildVectorLayer("protectedAreas", [], buildRectangle(0, -600, 600, 600))

    expect(screenSite(west, east).metrics).toEqual({ protectedOverlapPct: 0 })
  })
})

describe("dwellings", () => {
  test("counts homes inside the site and up to 500 m from its edge", () => {
    const layer = buildVectorLayer("dwellings", [
      buildPoint(0, 0),
      buildPoint(999, 0),
      buildPoint(1001, 0),
    ])

    expect(screenSite(layer).metrics.dwellingsWithin500m).toBe(2)
  })

  test("measures a footprint from its centroid", () => {
    expect(
      screenSite(buildVectorLayer("dwellings", [buildRectangle(995, 0, 1015, 10)])).metrics
        .dwellingsWithin500m,
    ).toBe(0)
  })

  function buildImportedLayer(geometries) {
    return { ...buildVectorLayer("dwellings", geometries), source: { name: "Addresses", at: 0 } }
  }

  test("counts a home once where two sources list it", () => {
    const footprints = buildVectorLayer("dwellings", [buildRectangle(0, 0, 12, 10)])
    const addresses = buildImportedLayer([buildPoint(15, 5), buildPoint(200, 0)])

    expect(screenSite(footprints, addresses).metrics.dwellingsWithin500m).toBe(2)
  })

  test("counts the neighbour of a home that two sources list", () => {
    const footprints = buildVectorLayer("dwellings", [buildPoint(0, 0)])
    const addresses = buildImportedLayer([buildPoint(1, 0), buildPoint(9, 0)])

    expect(screenSite(footprints, addresses).metrics.dwellingsWithin500m).toBe(2)
  })

  test("counts neighbouring homes in different parts of one import", () => {
    const parts = [buildImportedLayer([buildPoint(0, 0)]), buildImportedLayer([buildPoint(8, 0)])]

    expect(screenSite(...parts).metrics.dwellingsWithin500m).toBe(2)
  })

  test("is missing where the coverage ends within 500 m of the site", () => {
    expect(
      screenSite(buildVectorLayer("dwellings", [], buildRectangle(-900, -2000, 2000, 2000)))
        .metrics,
    ).toEqual({})
  })

  test("is missing where the only homes are sketched", () => {
    expect(
      screenSite(buildVectorLayer("dwellings", [buildPoint(0, 0)], "nowhere")).metrics,
    ).toEqual({})
  })
})

describe("grid distance", () => {
  test.each([
    ["a line that crosses the site", buildLine([-9000, 0], [9000, 10]), 0],
    ["a substation inside the site", buildPoint(10, 10), 0],
    ["the middle of a long segment", buildLine([3500, -9000], [3500, 9000]), 3],
    ["a substation beyond the range of the score", buildPoint(0, 45_500), 45],
  ])("is measured to %s", (_description, geometry, expectedKm) => {
    expect(
      screenSite(buildVectorLayer("powerLines", [geometry])).metrics.gridDistanceKm,
    ).toBeCloseTo(expectedKm, 2)
  })

  test("takes the nearest feature, not the one with the nearest bounding box", () => {
    const layer = buildVectorLayer("powerLines", [
      buildLine([0, 20_000], [20_000, 0]),
      buildPoint(-4500, 0),
    ])

    expect(screenSite(layer).metrics.gridDistanceKm).toBeCloseTo(4, 2)
  })
})

describe("rasters", () => {
  const coarseWind = buildRasterLayer("windSpeed", () => 6, { cellSizeM: 20_000, cellCount: 4 })

  test("measures the slope of an inclined plane", () => {
    const elevation = buildRasterLayer("elevation", (eastM, northM) => 0.03 * eastM + 0.04 * northM)

    expect(screenSite(elevation).metrics.slopePct).toBeCloseTo(5, 2)
  })

  test("uses the cell at the centroid where no cell centre is in the site", () => {
    expect(screenSite(coarseWind).metrics.windSpeedMs).toBe(6)
  })

  test("prefers the finer of two rasters", () => {
    const result = screenSite(
      coarseWind,
      buildRasterLayer("windSpeed", () => 8),
    )

    expect(result).toMatchObject({
      metrics: { windSpeedMs: 8 },
      metricSources: { windSpeedMs: { name: "50 m grid" } },
    })
  })

  test("fills the nodata cells of the finer raster from the coarser one", () => {
    const westHalf = buildRasterLayer("windSpeed", (eastM) => (eastM < 0 ? 8 : null))

    expect(screenSite(coarseWind, westHalf).metrics.windSpeedMs).toBe(7)
  })

  test("leaves a few nodata cells out of the mean", () => {
    expect(
      screenSite(buildRasterLayer("windSpeed", (eastM) => (eastM < 400 ? 8 : null))).metrics
        .windSpeedMs,
    ).toBe(8)
  })

  test("reports no value where half of the site has no data", () => {
    expect(
      screenSite(buildRasterLayer("windSpeed", (eastM) => (eastM < 0 ? 8 : null))).metrics,
    ).toEqual({})
  })
})
