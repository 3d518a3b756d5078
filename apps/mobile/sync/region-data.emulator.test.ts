import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { DEFAULT_SCREENING_SETTINGS } from "@acrewatt/domain/screening/default-settings"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { isEqual, toMerged } from "es-toolkit"
import { beforeAll, expect, test, vi } from "vitest"
import { getDownloadDirectory } from "@/stores/local-paths"
import { startTestClient, waitUntil } from "@/test-support/test-client"
import { writeRegionFiles } from "../../../dev/regions/write-region-files"
import { seedSite } from "../../../dev/seed/screening/seed-site"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { seedProject } from "../../../dev/seed/seed-project"
import { defineGetProjectConstraints } from "../../backend/src/screening/get-project-constraints"
import { defineGetSlopeWindows } from "../../backend/src/screening/get-slope-windows"
import { measureSite } from "../../backend/src/screening/measure-site"
import { buildRegion } from "../../backend/src/screening/region-builder/build-region"
import { readManifest } from "../../backend/src/screening/region-builder/manifest"
import { listDatasets } from "../../backend/src/screening/regions/dataset"
import { callFunction } from "../../backend/tests/support/call-function"
import { downloadRegionData } from "./region-data"
import { readSiteAssessments } from "./site-assessments"

/** The project has 2.25 million cells of about 10 m, so the phone receives every second slope. */
const CELL_COUNT = 1500
const CELL_SIZE_DEGREES = 0.0001

/** Returns the square of `cellCount` cells that starts `offset` cells from the south-west corner. */
function buildCellBox(offset, cellCount) {
  return [offset, offset + cellCount].flatMap((index) => [
    -71 + index * CELL_SIZE_DEGREES,
    -34 + index * CELL_SIZE_DEGREES,
  ])
}

const PROJECT_BOX = buildCellBox(0, CELL_COUNT)
const SMALL_SITE = getBoundingBoxPolygon(buildCellBox(8, 20))
const DISTANT_SITE = getBoundingBoxPolygon(buildCellBox(1472, 20))
const SCATTERED_SITE = {
  type: "MultiPolygon",
  coordinates: [SMALL_SITE.coordinates, DISTANT_SITE.coordinates],
}

let organization
let regionsDirectory

beforeAll(async () => {
  // Every fourth column is a ridge. The two columns beside it, half of the land, have a 16% slope.
  const values = new Float32Array(CELL_COUNT ** 2).map((_, index) => (index % 4 === 0 ? 3 : 0))
  const region = { name: "Ridges", box: PROJECT_BOX, layers: [{ kind: "elevation", values }] }
  const directory = await mkdtemp(path.join(tmpdir(), "regions-"))
  regionsDirectory = path.join(directory, "regions")
  await buildRegion(await readManifest(await writeRegionFiles(region, directory)), regionsDirectory)
  organization = await seedOrganization()
  return () => rm(directory, { recursive: true })
})

function createFunctionCaller(datasetsDirectory) {
  const functions = {
    getProjectConstraints: defineGetProjectConstraints(datasetsDirectory),
    getSlopeWindows: defineGetSlopeWindows(datasetsDirectory),
  }
  return (name, data) => callFunction(functions[name], organization.members.owner, data)
}

async function startLargeProject() {
  const { owner } = organization.members
  const scope = await seedProject(organization, {
    technology: "solar",
    boundary: getBoundingBoxPolygon(PROJECT_BOX),
    screening: toMerged(DEFAULT_SCREENING_SETTINGS, { solar: { maxSlopePct: 10 } }),
  })
  const { projectId } = scope
  const call = vi.fn(createFunctionCaller(regionsDirectory))
  const client = await startTestClient(owner, { overrideServices: () => ({ functions: { call } }) })
  await client.openScope(projectId)
  const project = client.workspace.view.getDocument(ORG_SCOPE, "projects", projectId)
  const getSite = (siteId) => client.workspace.view.getDocument(projectId, "sites", siteId)

  return {
    call,
    addSite: async (geometry) => {
      const siteId = await seedSite(scope, owner.id, { geometry })
      await waitUntil(() => getSite(siteId))
      return siteId
    },
    setOutline: async (siteId, geometry) => {
      await seedDocuments(scope, [buildUpdate("sites", siteId, { geometry })])
      await waitUntil(() => isEqual(getSite(siteId).geometry, geometry))
    },
    restartApp: async () => {
      await client.restartApp()
      await client.openScope(projectId)
    },
    downloadData: () => downloadRegionData(client.workspace, project),
    removeDownloads: () => client.workspace.files.removePath(getDownloadDirectory(projectId)),
    getDownloadBytes: () => client.workspace.files.getSizeBytes(getDownloadDirectory(projectId)),
    readAssessment: async () => (await readSiteAssessments(client.workspace, project))[0],
  }
}

function buildExactAssessment(geometry) {
  return { buildableHa: expect.closeTo(getAreaHa(geometry) / 2, 2), hasSparseSlopes: false }
}

test.each([
  ["a small site", SMALL_SITE],
  ["a site whose parts are far apart", SCATTERED_SITE],
])("the stored copy of a large project gives the exact steep land of %s", async (_, geometry) => {
  const { addSite, downloadData, restartApp, readAssessment } = await startLargeProject()
  await addSite(geometry)
  await downloadData()

  await restartApp()

  expect(await readAssessment()).toMatchObject(buildExactAssessment(geometry))
})

test("a site that was added after the download has a notice", async () => {
  const { addSite, downloadData, readAssessment } = await startLargeProject()
  await downloadData()

  await addSite(SMALL_SITE)

  expect((await readAssessment()).hasSparseSlopes).toBe(true)
})

test("the server measures the exact slope of a site whose parts are far apart", async () => {
  const { metrics } = await measureSite(SCATTERED_SITE, {
    boundary: getBoundingBoxPolygon(PROJECT_BOX),
    datasets: await listDatasets(regionsDirectory),
    projectLayers: [],
  })

  expect(metrics.slopePct).toBeCloseTo(8.1, 1)
})

test("a site whose outline has moved since the download has a notice", async () => {
  const { addSite, setOutline, downloadData, readAssessment } = await startLargeProject()
  const siteId = await addSite(SMALL_SITE)
  await downloadData()

  await setOutline(siteId, DISTANT_SITE)

  expect((await readAssessment()).hasSparseSlopes).toBe(true)
})

test("new region data removes the stored windows", async () => {
  const { addSite, downloadData, call, getDownloadBytes } = await startLargeProject()
  await addSite(SMALL_SITE)
  await downloadData()
  call.mockImplementation(createFunctionCaller(path.join(regionsDirectory, "empty")))

  await downloadData()

  expect(await getDownloadBytes()).toBeLessThan(500)
})

test("a later download requests only the window of a new site", async () => {
  const { addSite, downloadData, call } = await startLargeProject()
  await addSite(DISTANT_SITE)
  await downloadData()
  await addSite(SMALL_SITE)

  await downloadData()

  expect(call.mock.lastCall[1]).toEqual({ boxes: [buildCellBox(8, 20)] })
})

test("a download after the offline copy was removed stores the windows again", async () => {
  const { addSite, downloadData, removeDownloads, restartApp, readAssessment } =
    await startLargeProject()
  await addSite(SMALL_SITE)
  await downloadData()
  await removeDownloads()

  await downloadData()
  await restartApp()

  expect(await readAssessment()).toMatchObject(buildExactAssessment(SMALL_SITE))
})
