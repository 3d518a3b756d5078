import { difference, EndType, FillRule, getBoundsPaths, inflatePaths, JoinType } from "clipper2-ts"
import fc from "fast-check"
import { expect, test } from "vitest"
import { runToCompletion } from "../computation"
import { getAreaHa } from "../measurement"
import { getPathsAreaHa } from "../planar/paths"
import { projectShapes, projectSite } from "../planar/shapes"
import {
  addHole,
  buildConstraints,
  buildLine,
  buildPoint,
  buildPolygon,
  buildRasterLayer,
  buildRectangle,
  buildVectorLayer,
  NO_LIMITS,
} from "../test-support/local-shapes"
import { createBuildableAreaCalculator } from "./buildable-area"

const SITE_OF_100_HA = buildRectangle(-500, -500, 500, 500)

function buildLimits({ maxSlopePct = null, ...setbacksM } = {}) {
  return { maxSlopePct, setbacksM: { ...NO_LIMITS.setbacksM, ...setbacksM } }
}

function computeArea(layers, limits, site = SITE_OF_100_HA) {
  return runToCompletion(
    createBuildableAreaCalculator(site)(buildConstraints(...layers), buildLimits(limits)),
  )
}

function getExclusion(result, cause) {
  return result.exclusions.find((exclusion) => exclusion.cause === cause)
}

const homes = buildVectorLayer("dwellings", [buildPoint(0, 0)])
const roads = buildVectorLayer("roads", [buildLine([0, -9000], [0, 9000])])

test("removes a disc around a home", () => {
  expect(computeArea([homes], { dwellings: 100 }).areaHa).toBeCloseTo(100 - Math.PI, 1)
})

test("removes a strip along a road that has no vertex near the site", () => {
  expect(computeArea([roads], { roads: 50 }).areaHa).toBeCloseTo(90, 2)
})

test("removes the setback of a road that doubles back", () => {
  const deadEnd = buildVectorLayer("roads", [buildLine([0, -550], [0, 500], [0, -540])])

  expect(computeArea([deadEnd], { roads: 50 }).areaHa).toBeCloseTo(90, 2)
})

test("removes the setback of a footprint smaller than the simplification tolerance", () => {
  const marker = buildVectorLayer("dwellings", [buildRectangle(0, 0, 0.3, 0.3)])

  expect(computeArea([marker], { dwellings: 100 }).areaHa).toBeCloseTo(100 - Math.PI, 1)
})

test("removes the setback of a feature outside the site", () => {
  const reserve = buildVectorLayer("protectedAreas", [buildRectangle(600, -900, 900, 900)])

  expect(computeArea([reserve], { protectedAreas: 300 }).areaHa).toBeCloseTo(80, 2)
})

test("leaves no land inside a larger protected area", () => {
  const reserve = buildVectorLayer("protectedAreas", [buildRectangle(-9000, -9000, 9000, 9000)])

  expect(computeArea([reserve], { protectedAreas: 100 })).toMatchObject({
    areaHa: 0,
    geometry: { coordinates: [] },
  })
})

test.each([0, 100])(
  "keeps a site inside a hole of a protected area at a setback of %i m",
  (setbackM) => {
    const outline = addHole(
      buildRectangle(-9000, -9000, 9000, 9000),
      buildRectangle(-2000, -2000, 2000, 2000),
    )

    const result = computeArea([buildVectorLayer("protectedAreas", [outline])], {
      protectedAreas: setbackM,
    })

    expect(result.areaHa).toBeCloseTo(100, 2)
  },
)

test("reports the full area that each of two overlapping constraints removes", () => {
  const result = computeArea([homes, roads], { dwellings: 100, roads: 100 })

  expect(getExclusion(result, "dwellings").areaHa).toBeCloseTo(Math.PI, 1)
  expect(getExclusion(result, "roads").areaHa).toBeCloseTo(20, 2)
})

test("counts the overlap of two constraints once in the total", () => {
  const result = computeArea([homes, roads], { dwellings: 100, roads: 100 })

  expect(result.areaHa).toBeCloseTo(80, 2)
})

test("returns an exclusion without slivers along a diagonal edge of the site", () => {
  const site = buildPolygon(-900, -37, 900, 61, 0, 900)

  const widthsM = [101, 113, 127, 139].map((setbackM) => {
    const { getGeometry } = getExclusion(
      computeArea([homes], { dwellings: setbackM }, site),
      "dwellings",
    )
    const { left, right } = getBoundsPaths(projectSite(getGeometry()).paths)
    return (right - left) / 100
  })

  expect(Math.max(...widthsM)).toBeLessThan(280)
})

test("removes land above the slope limit", () => {
  const elevation = buildRasterLayer("elevation", (eastM) => 0.2 * Math.max(eastM - 200, 0))

  expect(computeArea([elevation], { maxSlopePct: 10 }).areaHa).toBeCloseTo(70, 1)
})

test("ignores the slope of a coarse raster where a finer one has data", () => {
  const coarse = buildRasterLayer("elevation", (eastM) => eastM, { cellSizeM: 200 })

  expect(
    computeArea([coarse, buildRasterLayer("elevation", () => 0)], { maxSlopePct: 10 }).areaHa,
  ).toBeCloseTo(100, 2)
})

test("ignores a coarse cell whose centre is beyond a finer raster that covers the site", () => {
  const coarse = buildRasterLayer("elevation", (eastM) => eastM, { cellSizeM: 400 })
  const cropped = buildRasterLayer("elevation", () => 0, { cellSizeM: 20, cellCount: 54 })

  expect(computeArea([coarse, cropped], { maxSlopePct: 10 }).areaHa).toBeCloseTo(100, 2)
})

test("returns a large site without seams between its tiles", () => {
  const result = computeArea([roads], { roads: 50 }, buildRectangle(-4000, -4000, 4000, 4000))

  expect(result.geometry.coordinates.map((rings) => rings.length)).toEqual([1, 1])
  expect(getAreaHa(result.geometry)).toBeCloseTo(6320, 1)
})

test("recomputes only the exclusion whose setback changed", () => {
  const computeBuildableArea = createBuildableAreaCalculator(SITE_OF_100_HA)
  const constraints = buildConstraints(homes, roads)
  const before = runToCompletion(
    computeBuildableArea(constraints, buildLimits({ dwellings: 100, roads: 50 })),
  )

  const after = runToCompletion(
    computeBuildableArea(constraints, buildLimits({ dwellings: 200, roads: 50 })),
  )

  expect(getExclusion(after, "roads")).toBe(getExclusion(before, "roads"))
  expect(after.areaHa).toBe(computeArea([homes, roads], { dwellings: 200, roads: 50 }).areaHa)
})

test("recomputes an exclusion when a layer is added", () => {
  const computeBuildableArea = createBuildableAreaCalculator(SITE_OF_100_HA)
  const limits = buildLimits({ dwellings: 100 })
  runToCompletion(computeBuildableArea(buildConstraints(), limits))

  const result = runToCompletion(computeBuildableArea(buildConstraints(homes), limits))

  expect(result.areaHa).toBeCloseTo(100 - Math.PI, 1)
})

test("refuses a negative setback", () => {
  expect(() => computeArea([], { roads: -1 })).toThrow(
    "setbacksM.roads must be at least 0, received -1",
  )
})

/** Generates concave polygons around the origin. */
function generateStar(minRadiusM, maxRadiusM) {
  return fc
    .array(fc.integer({ min: minRadiusM, max: maxRadiusM }), { minLength: 8 })
    .map((radiiM) =>
      buildPolygon(
        ...radiiM.flatMap((radiusM, index) => {
          const angle = (2 * Math.PI * index) / radiiM.length
          return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)]
        }),
      ),
    )
}

test("agrees with the subtraction of every buffer, one at a time", () => {
  const offset = fc.tuple(
    fc.integer({ min: -2500, max: 2500 }),
    fc.integer({ min: -2500, max: 2500 }),
  )
  const size = fc.constantFrom(1, 3, 20, 400)
  const geometry = fc.oneof(
    offset.map(([east, north]) => buildPoint(east, north)),
    fc.array(offset, { minLength: 2, maxLength: 6 }).map((offsets) => buildLine(...offsets)),
    fc
      .tuple(offset, size, size)
      .map(([[east, north], width, height]) =>
        buildRectangle(east, north, east + width, north + height),
      ),
    fc
      .tuple(generateStar(900, 1400), generateStar(20, 600))
      .map(([exterior, hole]) => addHole(exterior, hole)),
  )
  const site = projectSite(buildRectangle(-1500, -1500, 1500, 1500))

  fc.assert(
    fc.property(
      fc.array(geometry, { maxLength: 20 }),
      fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 200, max: 2000 })),
      (geometries, setbackM) => {
        const expectedPaths = geometries
          .flatMap((member) => projectShapes(member, site.projection))
          .map(({ isPolygon, paths }) =>
            inflatePaths(
              paths,
              setbackM * 100,
              JoinType.Round,
              isPolygon ? EndType.Polygon : EndType.Round,
              2,
              20,
            ),
          )
          .reduce((land, buffer) => difference(land, buffer, FillRule.NonZero), site.paths)

        const result = computeArea(
          [buildVectorLayer("exclusions", geometries)],
          { exclusions: setbackM },
          site.geometry,
        )

        expect(Math.abs(result.areaHa - getPathsAreaHa(expectedPaths))).toBeLessThan(900 * 0.003)
      },
    ),
    { seed: 1, numRuns: 60 },
  )
})
