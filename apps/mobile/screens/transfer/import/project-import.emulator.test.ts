import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { readFeatures } from "@acrewatt/formats/features/read-features"
import { listColumns } from "@acrewatt/formats/import/suggest-columns"
import { buildTextFile } from "@acrewatt/formats/test-support/sample-files"
import { range } from "es-toolkit"
import { expect, test, vi } from "vitest"
import { RemoteError } from "@/services/remote-error"
import { listQueueItems } from "@/sync/queue-items"
import { readSiteAssessments } from "@/sync/site-assessments"
import { startProjectClient } from "@/test-support/project-client"
import { waitUntil } from "@/test-support/test-client"
import { toCountyPolygon, toCountyPosition } from "../../../../../dev/seed/demo-projects"
import { seedDocuments } from "../../../../../dev/seed/seed-documents"
import { suggestSettings } from "./import-settings"
import { planImport } from "./project-import"

function buildAreaFeature(properties, west = 0, width = 1) {
  const geometry = toCountyPolygon([
    [west, 0],
    [west + width, 0],
    [west + width, 1],
    [west, 1],
  ])
  return { type: "Feature", properties, geometry }
}

/** Imports with the suggested settings, as a user who confirms every step does. */
async function importFeatures(
  { client: { workspace }, projectId },
  target,
  features,
  { fileName = "layer.geojson", onSaveProgress } = {},
) {
  const project = workspace.view.getDocument(projectId, "projects", projectId)
  const layers = await readFeatures(buildTextFile(fileName, JSON.stringify({ features })))
  const settings = suggestSettings(target, project, layers, listColumns(layers))
  const { batches } = await planImport(workspace, { project, layers, settings })
  const request = { projectId, label: "Import", batches, onProgress: onSaveProgress }
  await workspace.writer.saveBatches(request)
}

test("a 15 MB import that is interrupted and repeated stores each parcel once and whole", async () => {
  const phone = await startProjectClient("landman")
  phone.client.goOffline()
  const features = range(300).map((index) =>
    buildAreaFeature({ APN: `14-${100 + index}`, LEGAL: "x".repeat(50_000) }, index / 100, 0.01),
  )
  const interruptMidway = (fraction) =>
    fraction > 0.5 ? Promise.reject(new Error("interrupted")) : undefined
  await expect(
    importFeatures(phone, "parcels", features, { onSaveProgress: interruptMidway }),
  ).rejects.toThrow("interrupted")
  await phone.client.restartApp()
  phone.client.goOnline()
  await phone.client.openScope(phone.projectId)

  await importFeatures(phone, "parcels", features)
  await phone.client.waitUntilSynced()

  const parcels = await phone.listServerDocuments("parcels")
  expect(parcels).toHaveLength(300)
  expect(new Map(parcels.map((parcel) => [parcel.parcelNumber, parcel.geometry]))).toEqual(
    new Map(features.map((feature) => [feature.properties.APN, feature.geometry])),
  )
})

test.each([10, 100])(
  "a batch of %i parcels whose acknowledgement is lost is stored once and leaves the queue",
  async (parcelCount) => {
    const phone = await startProjectClient("landman")
    const { database } = phone.client.services
    const { commitBatch } = database
    vi.spyOn(database, "commitBatch").mockImplementationOnce(async (writes) => {
      await commitBatch(writes)
      throw new RemoteError("unavailable", "The acknowledgement was lost")
    })
    const features = range(parcelCount).map((index) => buildAreaFeature({ APN: `14-${index}` }))

    await importFeatures(phone, "parcels", features)
    await waitUntil(() => listQueueItems(phone.client.workspace)[0].state.status === "retrying")
    await phone.client.restartApp()
    await phone.client.waitUntilSynced()

    expect(await phone.listServerDocuments("parcels")).toHaveLength(parcelCount)
  },
)

test("importing a new landowner keeps the parcel's lease status", async () => {
  const phone = await startProjectClient("landman")
  await importFeatures(phone, "parcels", [buildAreaFeature({ APN: "14-220", OWNER: "Ruiz" })])
  await phone.client.waitUntilSynced()
  const [{ id }] = await phone.listServerDocuments("parcels")
  await seedDocuments(phone.scope, [buildUpdate("parcels", id, { leaseStatus: "signed" })])

  await importFeatures(phone, "parcels", [buildAreaFeature({ APN: "14-220", OWNER: "Novak" })])
  await phone.client.waitUntilSynced()

  expect(await phone.listServerDocuments("parcels")).toMatchObject([
    { ownerRef: "Novak", leaseStatus: "signed" },
  ])
})

test("an imported layer screens an imported site while offline", async () => {
  const phone = await startProjectClient("surveyor")
  const { client, projectId } = phone
  client.goOffline()

  await importFeatures(phone, "sites", [buildAreaFeature({ name: "East" })])
  await importFeatures(phone, "constraints", [buildAreaFeature({}, 0, 0.25)], {
    fileName: "wetlands.geojson",
  })

  const project = client.workspace.view.getDocument(projectId, "projects", projectId)
  const [assessment] = await readSiteAssessments(client.workspace, project)
  expect(assessment.metrics.protectedOverlapPct).toBeCloseTo(25, 1)
})

test("a layer of several documents is replaced on the server by a second import", async () => {
  const phone = await startProjectClient("surveyor")
  const roads = range(3).map((northKm) => ({
    type: "Feature",
    geometry: {
      type: "LineString",
      coordinates: range(14_000).map((index) => toCountyPosition([index / 7001, northKm + 0.123])),
    },
  }))

  await importFeatures(phone, "constraints", roads, { fileName: "roads.geojson" })
  await importFeatures(phone, "constraints", roads, { fileName: "roads.geojson" })
  await phone.client.waitUntilSynced()

  const layers = (await phone.listServerDocuments("constraintLayers")).filter(
    (layer) => layer.deletedAt === null,
  )
  expect(layers.length).toBeGreaterThan(1)
  expect(layers.flatMap((layer) => layer.features.map(() => layer.origin))).toEqual([
    "import",
    "import",
    "import",
  ])
})

test("the rules accept imported assets", async () => {
  const phone = await startProjectClient("operator")
  await seedDocuments(phone.scope, [
    buildUpdate("projects", phone.projectId, { phase: "operation" }),
  ])

  await importFeatures(phone, "assets", [buildAreaFeature({ Name: "T01", "Capacity (MW)": 4.2 })])
  await phone.client.waitUntilSynced()

  expect(await phone.listServerDocuments("assets")).toMatchObject([
    { label: "T01", type: "turbine", ratedPowerKw: 4200 },
  ])
})
