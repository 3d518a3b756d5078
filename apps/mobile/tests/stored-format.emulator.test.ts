import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { listSyncedCollections, ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { writeZip } from "@acrewatt/formats/writers/zip"
import { mapValues, noop } from "es-toolkit"
import { strFromU8, unzipSync } from "fflate"
import { describe, expect, test } from "vitest"
import { createProjectArchive } from "@/screens/transfer/export/project-archive"
import { openInvitationStore } from "@/stores/invitation-store"
import { getDownloadDirectory } from "@/stores/local-paths"
import { submitDraft } from "@/sync/submit-draft"
import { startTestClient } from "@/test-support/test-client"
import { previewInvitation } from "../../backend/src/accounts/invitations/preview-invitation"
import { getSignInMethods } from "../../backend/src/accounts/sign-in/get-sign-in-methods"
import { callFunction } from "../../backend/tests/support/call-function"
import { PROJECT_ID, seedFixtureDocuments, startFixturePhone } from "./format-1/load-fixture"

function listEmptyCollections({ view }) {
  return [ORG_SCOPE, PROJECT_ID]
    .flatMap(listSyncedCollections)
    .filter((collection) => view.listDocuments(PROJECT_ID, collection).length === 0)
}

describe("the local files of format 1", () => {
  test("fill every store", async () => {
    const { workspace, fileSystem } = await startFixturePhone()
    const invitationStore = await openInvitationStore(fileSystem)

    expect(workspace.drafts.listItems()).toHaveLength(1)
    expect(workspace.mutations.listItems()).toHaveLength(5)
    expect(workspace.uploads.listItems()).toHaveLength(1)
    expect(workspace.notices.listItems()).toHaveLength(1)
    expect(workspace.cursors.listItems()).toHaveLength(2)
    expect(workspace.offlineDocuments.selection.listItems()).toHaveLength(1)
    expect(workspace.preferences.getState().unitSystem).toBe("us")
    expect(workspace.clock.getEditTimes().notBeforeMs).toBeGreaterThan(Date.UTC(2027, 0, 8))
    expect(workspace.deviceId).toBe("fixture-phone")
    expect(invitationStore.getState().acceptedCode).toBe("3F8N5RW2KD7C")
  })

  test("show every synced collection offline", async () => {
    const { workspace } = await startFixturePhone()

    expect(listEmptyCollections(workspace)).toEqual([])
  })

  test("keep their downloads readable", async () => {
    const { files, downloads } = (await startFixturePhone()).workspace
    const names = await files.listNames(getDownloadDirectory(PROJECT_ID))

    const values = await Promise.all(
      names.map((name) => downloads.readValue(PROJECT_ID, name.replace(".json", ""))),
    )

    expect(values).toEqual([
      expect.any(String),
      expect.objectContaining({ valuesByMetric: expect.any(Object) }),
    ])
  })

  test("deliver their draft, mutations and uploads", async () => {
    const client = await startFixturePhone()
    const { drafts, view } = client.workspace
    const [draft] = drafts.listItems()

    await submitDraft(client.workspace, draft, findTemplate([], draft))
    client.goOnline()
    await client.waitUntilSynced()

    expect(view.getDocument(PROJECT_ID, "records", draft.id).values.roadWidthM).toBe(6.5)
    expect(view.listDocuments(PROJECT_ID, "parcels")[0].accessNotes).toBe("Use the north gate")
    expect(view.getDocument(PROJECT_ID, "comments", "queued-comment").deletedAt).not.toBeNull()
    expect(
      view.listDocuments(PROJECT_ID, "media").filter((media) => media.uploadState !== "done"),
    ).toEqual([])
  })
})

describe("the Firestore documents of format 1", () => {
  async function pullFixture() {
    const client = await startTestClient(await seedFixtureDocuments())
    await client.openScope(PROJECT_ID)
    return client.workspace
  }

  test("reach a new phone in every synced collection", async () => {
    expect(listEmptyCollections(await pullFixture())).toEqual([])
  })

  test("can be exported as a whole project", async () => {
    const workspace = await pullFixture()
    const context = { workspace, projectId: PROJECT_ID, getColor: () => "#22c55e" }
    const project = workspace.view.getDocument(ORG_SCOPE, "projects", PROJECT_ID)
    const options = { includesFiles: false, includesReadings: true, onMissingFile: noop }
    const chunks = []

    await writeZip((chunk) => chunks.push(chunk), createProjectArchive(context, project, options))

    const tables = mapValues(unzipSync(Buffer.concat(chunks)), (bytes) => strFromU8(bytes))
    expect(tables).toMatchObject({
      "Parcels.csv": expect.stringContaining("16-130"),
      "Field records.csv": expect.stringContaining("t01-inspection-1"),
      "Readings/Met mast M1 met-mast.csv": expect.stringContaining("2027-01-02"),
    })
  })

  test("keep a pending invitation valid", async () => {
    await seedFixtureDocuments()

    const preview = await callFunction(previewInvitation, null, { code: "7K2M9XQ4HT5F" })

    expect(preview).toMatchObject({ role: "surveyor", organizationName: "Tallgrass Renewables" })
  })

  test("keep a member's phone number and passkey", async () => {
    const methods = await callFunction(getSignInMethods, await seedFixtureDocuments(), {})

    expect(methods).toMatchObject({
      phoneNumber: "+13085550199",
      passkeys: [{ deviceName: "iPhone" }],
    })
  })
})
