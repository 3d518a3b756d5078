import { NEW_ASSET_STATE } from "@acrewatt/domain/operation/asset"
import { encodeMonthValues } from "@acrewatt/domain/operation/reading-block"
import { buildCreate, buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { writeZip } from "@acrewatt/formats/writers/zip"
import { addDays, subDays } from "date-fns"
import { mapValues, noop } from "es-toolkit"
import { strFromU8, unzipSync } from "fflate"
import { expect, test, vi } from "vitest"
import { getMediaDirectory } from "@/stores/local-paths"
import { listQueueItems } from "@/sync/queue-items"
import { startProjectClient } from "@/test-support/project-client"
import { queueRecord } from "@/test-support/queue-record"
import { waitUntil } from "@/test-support/test-client"
import { seedSite } from "../../../../../dev/seed/screening/seed-site"
import { seedDocuments } from "../../../../../dev/seed/seed-documents"
import { buildExportLayer } from "./export-subjects"
import { createProjectArchive } from "./project-archive"
import { createUnsentArchive } from "./unsent-archive"

const getColor = () => "#22c55e"

/** Returns the text of each member by its path. */
async function readArchive(addMembers) {
  const chunks = []
  await writeZip((chunk) => chunks.push(chunk), addMembers)
  return mapValues(unzipSync(Buffer.concat(chunks)), (bytes) => strFromU8(bytes))
}

function readProjectArchive({ client: { workspace }, projectId }, onMissingFile = noop) {
  const project = workspace.view.getDocument(projectId, "projects", projectId)
  const options = { includesFiles: true, includesReadings: true, onMissingFile }
  return readArchive(createProjectArchive({ workspace, projectId, getColor }, project, options))
}

/** Queues a record with a photo offline, and reconnects after the server has stored `serverWrite`. */
async function queueRefusedRecord({ client, scope, projectId }, serverWrite) {
  client.goOffline()
  const queued = await queueRecord(client.workspace, projectId, 1)
  await seedDocuments(scope, [serverWrite])
  client.goOnline()
  await waitUntil(() => listQueueItems(client.workspace)[0].state.status === "refused")
  return queued
}

function buildPlanUpdate({ orgId }, expiryDate) {
  return buildUpdate("orgs", orgId, { planExpiresAt: expiryDate.getTime() })
}

test.each([
  ["the grace period ends", (scope) => buildPlanUpdate(scope, subDays(Date.now(), 8))],
  ["the project is deleted", (scope) => buildDelete("projects", scope.projectId)],
])("a queued record and its photo can be exported after %s", async (_, buildServerWrite) => {
  const phone = await startProjectClient("surveyor")
  const { mediaIds } = await queueRefusedRecord(phone, buildServerWrite(phone.scope))

  const files = await readArchive(
    createUnsentArchive({ workspace: phone.client.workspace, getColor }),
  )

  expect(files).toMatchObject({
    "1 Cedar Ridge/Field records.csv": expect.stringMatching(
      /"Site survey",".+","Waiting to sync"/,
    ),
    [`1 Cedar Ridge/Files/${mediaIds[0]} photo.jpg`]: "original",
  })
})

test("a record queued past the grace period is sent once after renewal", async () => {
  const phone = await startProjectClient("surveyor")
  const put = vi.spyOn(phone.client.services.mediaStore, "put")
  const { recordId } = await queueRefusedRecord(
    phone,
    buildPlanUpdate(phone.scope, subDays(Date.now(), 8)),
  )

  await seedDocuments(phone.scope, [buildPlanUpdate(phone.scope, addDays(Date.now(), 30))])
  await phone.client.waitUntilSynced()

  expect(await phone.listServerDocuments("records")).toMatchObject([{ id: recordId }])
  expect(put).toHaveBeenCalledOnce()
})

test("a project archive reports a file that cannot be downloaded", async () => {
  const phone = await startProjectClient("surveyor")
  phone.client.goOffline()
  await queueRecord(phone.client.workspace, phone.projectId, 1)
  await phone.client.workspace.files.removePath(getMediaDirectory(phone.projectId))
  const onMissingFile = vi.fn()

  const files = await readProjectArchive(phone, onMissingFile)

  expect(onMissingFile).toHaveBeenCalledOnce()
  expect(files["Files.csv"]).toContain("No. The file is still on the phone that added it.")
})

test("a project archive has a table of each asset's readings", async () => {
  const phone = await startProjectClient("viewer")
  const { projectId, members } = phone
  const values = encodeMonthValues([{ at: Date.UTC(2026, 5, 1, 12), value: 1840 }])
  await seedDocuments(phone.scope, [
    buildCreate("readingBlocks", "t01_power_2026-06", {
      projectId,
      assetId: "t01",
      metric: "power",
      period: "2026-06",
      values,
    }),
    buildCreate("assets", "t01", {
      ...NEW_ASSET_STATE,
      projectId,
      createdBy: members.operator.id,
      createdAt: 1,
      type: "turbine",
      label: "T01",
      location: { latitude: 41.2, longitude: -98.31 },
      ratedPowerKw: 4200,
      readingSummary: {
        lastDates: { power: { 2026: "2026-06-01" } },
        recentValues: {},
        revision: 1,
      },
    }),
  ])
  await waitUntil(() => phone.client.workspace.view.getDocument(projectId, "assets", "t01"))

  const files = await readProjectArchive(phone)

  expect(files["Readings/T01 t01.csv"]).toContain(
    '"Power (kW)"\r\n"T01","2026-06-01T12:00:00Z",1840',
  )
})

test("exported sites use the region data although no screen has downloaded it", async () => {
  const { client, scope, projectId } = await startProjectClient("viewer")
  const { workspace } = client
  await seedSite(scope, workspace.userId)
  await waitUntil(() => workspace.view.listDocuments(projectId, "sites").length === 1)

  const layer = await buildExportLayer({ workspace, projectId, getColor }, "sites")

  expect(layer.features[0].properties["Estimate has no data for"]).toBe("")
})
