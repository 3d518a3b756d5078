import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { range } from "es-toolkit"
import { beforeAll, expect, test, vi } from "vitest"
import { RemoteError } from "@/services/remote-error"
import { getPreviewPath } from "@/stores/local-paths"
import { queueRecord } from "@/test-support/queue-record"
import { getReportText } from "@/test-support/report-fixtures"
import { startTestClient } from "@/test-support/test-client"
import { createDemoPhoto } from "../../../../dev/seed/photos/demo-photos"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { buildSurveyRecord } from "../../../../dev/seed/survey-record"
import { buildReport, DEFAULT_REPORT_OPTIONS } from "./build-report"

const PROJECT_ID = "project"
const PHOTO_IDS = range(10).map((index) => `photo-${index}`)

let members

beforeAll(async () => {
  const organization = await seedOrganization()
  members = organization.members
  const scope = await seedProject(organization, { id: PROJECT_ID })
  const createdBy = members.landman.id
  const photo = {
    scene: "survey",
    ownerType: "record",
    ownerId: "survey",
    createdBy,
    capturedAt: 1,
  }
  const photoWrites = await Promise.all(
    PHOTO_IDS.map((id) => createDemoPhoto(scope, { ...photo, id })),
  )
  const record = { ...buildSurveyRecord(PROJECT_ID, createdBy), values: { photos: PHOTO_IDS } }
  await seedDocuments(scope, [buildCreate("records", "survey", record), ...photoWrites.flat()])
})

async function startClient() {
  const client = await startTestClient(members.surveyor)
  await client.openScope(PROJECT_ID)
  return client
}

function buildRecordReport({ workspace }, recordId = "survey") {
  const project = workspace.view.getDocument(ORG_SCOPE, "projects", PROJECT_ID)
  return buildReport(workspace, project, { ...DEFAULT_REPORT_OPTIONS, kind: "record", recordId })
}

test("a colleague's photos that a report has downloaded are available offline", async () => {
  const client = await startClient()
  await buildRecordReport(client)
  client.goOffline()

  const report = await buildRecordReport(client)

  expect(report.html.match(/<img/g)).toHaveLength(PHOTO_IDS.length)
})

test("offline, only the photos that are not on the phone count as missing", async () => {
  const client = await startClient()
  await client.workspace.files.writeFile(getPreviewPath(PROJECT_ID, PHOTO_IDS[0]), "preview")
  client.goOffline()

  const report = await buildRecordReport(client)

  expect(report.missingPhotoCount).toBe(PHOTO_IDS.length - 1)
})

test("no further previews are requested after a request has failed", async () => {
  const client = await startClient()
  const getDocument = vi
    .spyOn(client.services.database, "getDocument")
    .mockRejectedValue(new RemoteError("unavailable", "No response"))

  await buildRecordReport(client)

  expect(getDocument.mock.calls.length).toBeLessThan(PHOTO_IDS.length)
})

test("a report that is made offline states the age of its data", async () => {
  const client = await startClient()
  client.goOffline()

  expect((await buildRecordReport(client)).html).toContain("Based on data as of")
})

test("a report of current data has no notice", async () => {
  expect((await buildRecordReport(await startClient())).html).not.toContain("Based on data as of")
})

test("an unsent record is marked as waiting to sync", async () => {
  const client = await startClient()
  client.goOffline()
  const { recordId } = await queueRecord(client.workspace, PROJECT_ID)

  const report = await buildRecordReport(client, recordId)

  expect(getReportText(report.html)).toMatch(/1 change .*Status Waiting to sync/)
})

test("US units select Letter paper", async () => {
  const client = await startClient()
  client.workspace.preferences.setState({ unitSystem: "us" })

  expect((await buildRecordReport(client)).paper).toBe("letter")
})
