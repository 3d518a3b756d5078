import { EMPTY_CONSTRAINTS } from "@acrewatt/domain/screening/constraints"
import { DEFAULT_SCREENING_SETTINGS } from "@acrewatt/domain/screening/default-settings"
import { range } from "es-toolkit"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { runToCompletion } from "../computation"
import { createSiteAnalyzer } from "../screening/site-analyzer"
import {
  addHole,
  buildConstraints,
  buildRectangle,
  buildVectorLayer,
  NO_LIMITS,
  ORIGIN,
} from "../test-support/local-shapes"
import { createLeaseCalculator } from "./lease-capacity"

const MW_PER_HA = 0.59

/** Solar keeps 20 m from property lines. Turbines of 5 MW keep 200 m, and 500 m from each other. */
const SETTINGS = {
  ...DEFAULT_SCREENING_SETTINGS,
  solar: {
    ...NO_LIMITS,
    arrayType: "tracking",
    setbacksM: { ...NO_LIMITS.setbacksM, propertyLines: 20 },
  },
  wind: {
    ...NO_LIMITS,
    ratedPowerMw: 5,
    rotorDiameterM: 100,
    spacingRotorDiameters: 5,
    setbacksM: { ...NO_LIMITS.setbacksM, propertyLines: 200 },
  },
}

function createProject(technology, sites, constraints = EMPTY_CONSTRAINTS) {
  const layouts = sites.flatMap(
    (site) => runToCompletion(createSiteAnalyzer(site)(constraints, technology, SETTINGS)).layouts,
  )
  const calculator = runToCompletion(createLeaseCalculator(layouts, SETTINGS, ORIGIN))
  const buildSignedParcel = (geometry, index) => ({
    id: `signed-${index}`,
    geometry,
    leaseStatus: "signed",
  })
  return {
    getCapacity: (signedOutlines) =>
      runToCompletion(calculator.computeCapacity(signedOutlines.map(buildSignedParcel))),
    getParcelCapacity(geometry, signedOutlines) {
      const parcels = [
        { id: "next", geometry, leaseStatus: "negotiating" },
        ...signedOutlines.map(buildSignedParcel),
      ]
      return runToCompletion(calculator.computeParcelCapacities(parcels)).get("next")
    },
  }
}

describe("solar", () => {
  const site = buildRectangle(0, 0, 1000, 500)
  const westHalf = buildRectangle(0, 0, 500, 500)
  const eastHalf = buildRectangle(500, 0, 1000, 500)
  const surroundings = buildRectangle(-500, -500, 2000, 1000)

  test("secures nothing without a signed parcel", () => {
    expect(createProject("solar", [site]).getCapacity([])).toEqual({
      estimatedMw: expect.closeTo(50 * MW_PER_HA, 2),
      securedMw: 0,
    })
  })

  test("secures 460 m by 460 m of a single signed parcel of 500 m by 500 m", () => {
    expect(createProject("solar", [site]).getCapacity([westHalf]).securedMw).toBeCloseTo(
      21.16 * MW_PER_HA,
      2,
    )
  })

  test("applies no setback between two signed parcels, which secure 960 m by 460 m", () => {
    expect(createProject("solar", [site]).getCapacity([westHalf, eastHalf]).securedMw).toBeCloseTo(
      44.16 * MW_PER_HA,
      2,
    )
  })

  test("ignores a 3 m gap between the outlines of two signed parcels", () => {
    const { securedMw } = createProject("solar", [site]).getCapacity([
      westHalf,
      buildRectangle(503, 0, 1000, 500),
    ])

    expect(securedMw).toBeCloseTo(44.16 * MW_PER_HA, 2)
  })

  test("keeps the setback on both sides of a 10 m strip that is not signed", () => {
    const { securedMw } = createProject("solar", [site]).getCapacity([
      westHalf,
      buildRectangle(510, 0, 1000, 500),
    ])

    expect(securedMw).toBeCloseTo((21.16 + 20.7) * MW_PER_HA, 2)
  })

  test("secures the whole site when signed land surrounds it", () => {
    expect(createProject("solar", [site]).getCapacity([surroundings]).securedMw).toBeCloseTo(
      50 * MW_PER_HA,
      2,
    )
  })

  test("loses an enclosed hectare, four strips beside it and four rounded corners", () => {
    const signedLand = addHole(surroundings, buildRectangle(200, 200, 300, 300))

    const { securedMw } = createProject("solar", [site]).getCapacity([signedLand])

    const expectedMw = (50 - 1 - 4 * 0.2 - Math.PI * 0.04) * MW_PER_HA
    expect(Math.abs(securedMw - expectedMw)).toBeLessThan(0.01)
  })

  test("counts the overlap of two sites once", () => {
    const project = createProject("solar", [site, buildRectangle(500, 0, 1500, 500)])

    expect(project.getCapacity([surroundings]).securedMw).toBeCloseTo(75 * MW_PER_HA, 2)
  })

  test("counts the overlap of two signed parcels once", () => {
    expect(createProject("solar", [site]).getCapacity([westHalf, site]).securedMw).toBeCloseTo(
      44.16 * MW_PER_HA,
      2,
    )
  })

  test("credits a parcel with the setback that it lifts on its signed neighbour", () => {
    const { addedMw } = createProject("solar", [site]).getParcelCapacity(eastHalf, [westHalf])

    expect(addedMw).toBeCloseTo((44.16 - 21.16) * MW_PER_HA, 2)
  })

  test("leaves excluded land out of a parcel's figures", () => {
    const constraints = buildConstraints(
      buildVectorLayer("exclusions", [buildRectangle(100, 100, 300, 300)]),
    )

    const capacity = createProject("solar", [site], constraints).getParcelCapacity(westHalf, [])

    expect(capacity).toEqual({
      buildableHa: expect.closeTo(25 - 4, 2),
      addedMw: expect.closeTo((21.16 - 4) * MW_PER_HA, 2),
    })
  })
})

describe("wind", () => {
  // The strip holds five turbines, about 0, 500, 1000, 1500 and 2000 m from its west end.
  const strip = buildRectangle(0, 0, 2020, 20)
  const buildParcel = (westM, eastM) => buildRectangle(westM, -300, eastM, 300)

  test("secures the turbines that stand at least the setback inside signed land", () => {
    expect(createProject("wind", [strip]).getCapacity([buildParcel(-300, 750)])).toEqual({
      estimatedMw: 25,
      securedMw: 10,
    })
  })

  test("does not secure a turbine 100 m from land that is not signed", () => {
    expect(createProject("wind", [strip]).getCapacity([buildParcel(-300, 600)]).securedMw).toBe(5)
  })

  test("applies no setback between two signed parcels", () => {
    expect(
      createProject("wind", [strip]).getCapacity([buildParcel(-300, 600), buildParcel(600, 1250)])
        .securedMw,
    ).toBe(15)
  })

  test("credits a parcel without a turbine for lifting the setback of its neighbour's turbine", () => {
    expect(
      createProject("wind", [strip]).getParcelCapacity(buildParcel(600, 800), [
        buildParcel(-300, 600),
      ]).addedMw,
    ).toBe(5)
  })

  test("counts the turbines of overlapping sites once", () => {
    const project = createProject("wind", [strip, buildRectangle(1100, 0, 3120, 20)])

    expect(project.getCapacity([buildParcel(-300, 3500)])).toEqual({
      estimatedMw: 35,
      securedMw: 35,
    })
  })

  test("adds the solar capacity of a hybrid project", () => {
    const { securedMw } = createProject("hybrid", [strip]).getCapacity([buildParcel(-300, 2400)])

    expect(securedMw).toBeCloseTo(25 + 4.04 * MW_PER_HA, 2)
  })
})

test("gives a parcel no capacity in a project without sites", () => {
  expect(createProject("solar", []).getParcelCapacity(buildRectangle(0, 0, 500, 500), [])).toEqual({
    buildableHa: 0,
    addedMw: 0,
  })
})

test("raises the secured capacity by a parcel's added MW when it is signed, in any order", () => {
  const outlines = range(0, 1600, 400).flatMap((west) =>
    range(0, 1600, 400).map((south) => buildRectangle(west, south, west + 400, south + 400)),
  )
  const project = createProject("hybrid", [buildRectangle(0, 100, 1600, 1500)])

  fc.assert(
    fc.property(fc.shuffledSubarray(outlines, { minLength: 1 }), ([next, ...signed]) => {
      const expectedMw =
        project.getCapacity([next, ...signed]).securedMw - project.getCapacity(signed).securedMw

      expect(project.getParcelCapacity(next, signed).addedMw).toBeCloseTo(expectedMw, 2)
    }),
    { seed: 1, numRuns: 60 },
  )
})
