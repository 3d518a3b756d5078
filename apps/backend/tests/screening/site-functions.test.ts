import { DEFAULT_SCREENING_SETTINGS } from "@acrewatt/domain/screening/default-settings"
import { buildCreate, buildDelete } from "@acrewatt/domain/sync/document-write"
import { beforeAll, describe, expect, test } from "vitest"
import { DEMO_REGIONS_DIRECTORY } from "../../../../dev/regions/build-demo-region"
import { toCountyPosition } from "../../../../dev/seed/demo-projects"
import { seedSite, UNCOVERED_OUTLINE } from "../../../../dev/seed/screening/seed-site"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { readDocument } from "../../src/core/documents"
import { defineScreenSite } from "../../src/screening/screen-site"
import { setSiteStatus } from "../../src/screening/set-site-status"
import { buildTransitionRequest, callFunction } from "../support/call-function"

const screenSite = defineScreenSite(DEMO_REGIONS_DIRECTORY)
const { weights } = DEFAULT_SCREENING_SETTINGS

let organization
let members
let otherOrgMember

beforeAll(async () => {
  organization = await seedOrganization()
  members = organization.members
  otherOrgMember = (await seedOrganization()).members.owner
})

async function createSite({ projectFields = {}, siteFields = {} } = {}) {
  const scope = await seedProject(organization, projectFields)
  const siteId = await seedSite(scope, members.surveyor.id, siteFields)
  return {
    scope,
    siteId,
    call: (callable, caller, input = {}, overrides = {}) =>
      callFunction(
        callable,
        caller,
        buildTransitionRequest(scope.projectId, { siteId, ...input }, overrides),
      ),
    readStored: () => readDocument(scope, "sites", siteId),
  }
}

function createUncoveredSite() {
  return createSite({
    projectFields: { boundary: UNCOVERED_OUTLINE },
    siteFields: { geometry: UNCOVERED_OUTLINE },
  })
}

describe.each([
  { name: "screenSite", callable: screenSite, input: {}, refusedRole: "contractor" },
  {
    name: "setSiteStatus",
    callable: setSiteStatus,
    input: { status: "shortlisted" },
    refusedRole: "surveyor",
  },
])("access to $name", ({ callable, input, refusedRole }) => {
  test("refuses a signed-out caller", async () => {
    const site = await createSite()

    await expect(site.call(callable, null, input)).rejects.toMatchObject({
      code: "unauthenticated",
    })
  })

  test(`refuses a ${refusedRole}`, async () => {
    const site = await createSite()

    await expect(site.call(callable, members[refusedRole], input)).rejects.toMatchObject({
      code: "permission-denied",
    })
  })

  test("refuses the owner of another organisation", async () => {
    const site = await createSite()

    await expect(site.call(callable, otherOrgMember, input)).rejects.toMatchObject({
      code: "not-found",
    })
  })
})

describe("screenSite", () => {
  test("stores all six metrics, each with its source and date", async () => {
    const site = await createSite()

    await site.call(screenSite, members.landman)

    const { metrics, metricSources } = await site.readStored()
    expect(Object.keys(metrics)).toHaveLength(6)
    expect(Object.values(metricSources)).toEqual(
      Array(6).fill({ name: "Alder County GIS (fictional)", at: expect.any(Number) }),
    )
  })

  test("stores no metric and no score where no data covers the site", async () => {
    const site = await createUncoveredSite()

    await site.call(screenSite, members.landman)

    const { metrics, score } = await site.readStored()
    expect({ metrics, score }).toEqual({ metrics: {}, score: null })
  })

  test("computes the score from manual metrics and the site's weights", async () => {
    const site = await createUncoveredSite()

    await site.call(screenSite, members.landman, {
      manualMetrics: { slopePct: 0, gridDistanceKm: 30 },
      weights: { ...weights, slopePct: 3 },
    })

    expect((await site.readStored()).score).toBe(75)
  })

  test("removes one manual metric and keeps the others", async () => {
    const site = await createUncoveredSite()
    await site.call(screenSite, members.landman, { manualMetrics: { slopePct: 3, windSpeedMs: 7 } })

    await site.call(screenSite, members.landman, { manualMetrics: { slopePct: null } })

    expect((await site.readStored()).manualMetrics).toEqual({ windSpeedMs: 7 })
  })

  test("counts a home that the team added", async () => {
    const site = await createSite()
    const features = [
      {
        type: "Feature",
        geometry: { type: "Point", coordinates: toCountyPosition([1.5, 1]) },
        properties: {},
      },
    ]
    await seedDocuments(site.scope, [
      buildCreate("constraintLayers", "home", {
        name: "Home 1",
        kind: "dwellings",
        origin: "sketch",
        features,
      }),
    ])

    await site.call(screenSite, members.landman)

    expect((await site.readStored()).metrics.dwellingsWithin500m).toBe(1)
  })

  test("refuses a site outside the boundary", async () => {
    const site = await createSite({ siteFields: { geometry: UNCOVERED_OUTLINE } })

    await expect(site.call(screenSite, members.landman)).rejects.toThrow("outside boundary")
  })

  test("reports a site that has been deleted", async () => {
    const site = await createSite()
    await seedDocuments(site.scope, [buildDelete("sites", site.siteId)])

    expect((await site.call(screenSite, members.landman)).outcome).toBe("deleted")
  })

  test.each([
    ["metrics supplied as measured", { measurement: { metrics: { slopePct: 0 } } }],
    ["a negative weight", { weights: { ...weights, slopePct: -1 } }],
    ["an overlap above 100%", { manualMetrics: { protectedOverlapPct: 101 } }],
  ])("refuses %s", async (_description, input) => {
    const site = await createSite()

    await expect(site.call(screenSite, members.owner, input)).rejects.toMatchObject({
      code: "invalid-argument",
    })
  })
})

describe("setSiteStatus", () => {
  test("stores a rejection with its reason", async () => {
    const site = await createSite()

    await site.call(setSiteStatus, members.admin, {
      status: "rejected",
      rejectionReason: "Flood plain",
    })

    expect(await site.readStored()).toMatchObject({
      status: "rejected",
      rejectionReason: "Flood plain",
    })
  })

  test("clears the reason when a rejected site is shortlisted", async () => {
    const site = await createSite({
      siteFields: { status: "rejected", rejectionReason: "Flood plain" },
    })

    await site.call(setSiteStatus, members.admin, { status: "shortlisted" })

    expect((await site.readStored()).rejectionReason).toBeNull()
  })

  test("keeps a colleague's later decision", async () => {
    const site = await createSite()
    await site.call(setSiteStatus, members.owner, { status: "shortlisted" })

    const { outcome } = await site.call(
      setSiteStatus,
      members.admin,
      { status: "rejected" },
      { editedAt: Date.now() - 60_000 },
    )

    expect(outcome).toBe("superseded")
    expect((await site.readStored()).status).toBe("shortlisted")
  })

  test("changes the other sites of a call when one has a later decision", async () => {
    const site = await createSite()
    const otherSiteId = await seedSite(site.scope, members.surveyor.id)
    await site.call(setSiteStatus, members.owner, { status: "shortlisted" })
    const request = buildTransitionRequest(
      site.scope.projectId,
      { siteIds: [site.siteId, otherSiteId], status: "rejected" },
      { editedAt: Date.now() - 60_000 },
    )

    await callFunction(setSiteStatus, members.admin, request)

    expect((await readDocument(site.scope, "sites", otherSiteId)).status).toBe("rejected")
  })

  test("refuses an unknown status", async () => {
    const site = await createSite()

    await expect(
      site.call(setSiteStatus, members.owner, { status: "built" }),
    ).rejects.toMatchObject({ code: "invalid-argument" })
  })
})
