import { updateLease } from "@acrewatt/domain/land/update-lease"
import { buildDelete, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { delay } from "es-toolkit"
import { expect, test } from "vitest"
import { startTestClient } from "@/test-support/test-client"
import { createRectangle } from "../../../dev/county/county-geometry"
import { seedParcel } from "../../../dev/seed/land/seed-parcel"
import { seedOrganization } from "../../../dev/seed/seed-organization"
import { seedProject } from "../../../dev/seed/seed-project"
import { readDocument } from "../../backend/src/core/documents"

const CORRECTED_OUTLINE = createRectangle([0.4, 0.4], 0.9, 0.8)

/** Seeds a parcel that the surveyor added and that is assigned to the landman. */
async function seedSharedParcel() {
  const organization = await seedOrganization()
  const { members } = organization
  const scope = await seedProject(organization)
  const { projectId } = scope
  const parcelId = await seedParcel(scope, {
    createdBy: members.surveyor.id,
    assigneeId: members.landman.id,
  })

  async function startOfflinePhone(role) {
    const client = await startTestClient(members[role])
    await client.openScope(projectId)
    client.goOffline()
    const { workspace } = client
    const saveWrite = (write) =>
      workspace.writer.saveWrites({ projectId, label: "Parcel 14-220", writes: [write] })
    return {
      workspace,
      correctOutline: () =>
        saveWrite(buildUpdate("parcels", parcelId, { geometry: CORRECTED_OUTLINE })),
      deleteParcel: () => saveWrite(buildDelete("parcels", parcelId)),
      setStatus: (leaseStatus) =>
        workspace.writer.saveTransition(updateLease, projectId, {
          parcelId,
          recordId: null,
          changes: { leaseStatus },
        }),
      async sendQueue() {
        client.goOnline()
        await client.waitUntilSynced()
      },
    }
  }

  return {
    projectId,
    startOfflinePhone,
    readParcel: () => readDocument(scope, "parcels", parcelId),
  }
}

test.each([
  ["lease status", "landman", (phone) => phone.setStatus("signed")],
  ["outline", "surveyor", (phone) => phone.correctOutline()],
])(
  "keeps a parcel deleted, and tells the user who edited its %s offline",
  async (_, role, editParcel) => {
    const { projectId, startOfflinePhone, readParcel } = await seedSharedParcel()
    const [creator, editor] = await Promise.all(["surveyor", role].map(startOfflinePhone))
    await creator.deleteParcel()
    await creator.sendQueue()
    const tombstone = await readParcel()

    await editParcel(editor)
    await editor.sendQueue()

    expect(await readParcel()).toEqual(tombstone)
    expect(editor.workspace.view.listDocuments(projectId, "parcels")).toEqual([])
    expect(editor.workspace.notices.listItems()).toMatchObject([{ outcome: "deleted" }])
  },
)

/** Exceeds the maximum difference between two clients' estimates of the server time. */
const EDIT_INTERVAL_MS = 3000

test("keeps a corrected outline and the later of two statuses, and tells the user whose status lost", async () => {
  const { projectId, startOfflinePhone, readParcel } = await seedSharedParcel()
  const [surveyor, landman, admin] = await Promise.all(
    ["surveyor", "landman", "admin"].map(startOfflinePhone),
  )
  await surveyor.correctOutline()
  await landman.setStatus("negotiating")
  await delay(EDIT_INTERVAL_MS)
  await admin.setStatus("signed")

  for (const phone of [admin, surveyor, landman]) await phone.sendQueue()

  expect(await readParcel()).toMatchObject({ geometry: CORRECTED_OUTLINE, leaseStatus: "signed" })
  expect(landman.workspace.notices.listItems()).toMatchObject([
    { outcome: "superseded", label: "Marked parcel 14-220 as negotiating" },
  ])
  expect(landman.workspace.view.listDocuments(projectId, "auditEntries")).toContainEqual(
    expect.objectContaining({
      outcome: "superseded",
      details: expect.objectContaining({ leaseStatus: "negotiating" }),
    }),
  )
})
