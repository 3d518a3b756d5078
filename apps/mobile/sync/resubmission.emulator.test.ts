import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { sortBy } from "es-toolkit"
import { describe, expect, test } from "vitest"
import { startProjectClient } from "@/test-support/project-client"
import { saveDraft } from "@/test-support/save-draft"
import { waitUntil } from "@/test-support/test-client"
import { seedParcel } from "../../../dev/seed/land/seed-parcel"
import { removeDiscardedFiles } from "./discards"
import { deleteDraft, submitDraft } from "./submit-draft"

/** Sends a lease form without its photo, and restarts offline with the files from before Submit. */
async function restoreSubmittedDraft() {
  let isUploadStalled = true
  const put = () => (isUploadStalled ? new Promise(() => {}) : Promise.resolve())
  const { client, members, scope, projectId, listServerDocuments } = await startProjectClient(
    "landman",
    { overrideServices: ({ mediaStore }) => ({ mediaStore: { ...mediaStore, put } }) },
  )
  const parcelId = await seedParcel(scope, { createdBy: members.landman.id })
  await client.workspace.pull.downloadScope(projectId)
  const fields = { parcelId, photoCount: 1, answers: { leaseStatus: "Negotiating" } }
  const { draft, submit } = await saveDraft(client, projectId, "lease", fields)
  const { contents } = client.fileSystem
  const flushedPaths = new Set(contents.keys())
  await submit()
  const { mutations, uploads } = client.workspace
  await waitUntil(
    () => mutations.listItems().length === 0 && uploads.listItems()[0]?.isPreviewPending === false,
  )

  client.goOffline()
  await client.restartApp()
  for (const path of contents.keys()) if (!flushedPaths.has(path)) contents.delete(path)
  await client.restartApp()
  isUploadStalled = false

  return {
    client,
    draft,
    listServerDocuments,
    pullProject: async () => {
      client.goOnline()
      await client.openScope(projectId)
    },
    submitChanges: async (changes) => {
      await submitDraft(client.workspace, { ...draft, ...changes }, findTemplate([], draft))
      client.goOnline()
      await client.waitUntilSynced()
    },
  }
}

describe.each([
  ["before", false],
  ["after", true],
])("a restored draft that is submitted %s the pull of its record", (_, isPulled) => {
  async function openRestoredDraft() {
    const restored = await restoreSubmittedDraft()
    if (isPulled) await restored.pullProject()
    return restored
  }

  test("files a changed answer as a correction, which updates the lease", async () => {
    const { draft, submitChanges, listServerDocuments } = await openRestoredDraft()

    await submitChanges({ answers: { ...draft.answers, leaseStatus: "Signed" } })

    expect(sortBy(await listServerDocuments("records"), ["id"])).toMatchObject([
      { correctsRecordId: null, values: { leaseStatus: "Negotiating" } },
      { correctsRecordId: draft.id, values: { leaseStatus: "Signed" } },
    ])
    expect(await listServerDocuments("parcels")).toMatchObject([{ leaseStatus: "signed" }])
  })

  test("uploads its photo and files no second record if it is unchanged", async () => {
    const { submitChanges, listServerDocuments } = await openRestoredDraft()

    await submitChanges({})

    expect(await listServerDocuments("media")).toMatchObject([{ uploadState: "done" }])
    expect(await listServerDocuments("records")).toHaveLength(1)
  })
})

test("reports that a caption changed in a restored draft was not applied", async () => {
  const { client, draft, submitChanges } = await restoreSubmittedDraft()

  await submitChanges({ attachments: [{ ...draft.attachments[0], caption: "North gate" }] })

  expect(client.workspace.notices.listItems()).toMatchObject([
    { label: "Caption “North gate”", outcome: "locked" },
  ])
})

test("uploads the photo of a pulled record whose restored draft is deleted to free storage", async () => {
  const { client, draft, pullProject, listServerDocuments } = await restoreSubmittedDraft()
  await pullProject()
  client.goOffline()

  await deleteDraft(client.workspace, draft)
  await removeDiscardedFiles(client.workspace)
  client.goOnline()

  await expect.poll(() => listServerDocuments("media")).toMatchObject([{ uploadState: "done" }])
})

test("uploads the photo of a record that was not pulled when its restored draft was deleted", async () => {
  const { client, draft, listServerDocuments } = await restoreSubmittedDraft()

  await deleteDraft(client.workspace, draft)
  await client.workspace.pull.clearProject(draft.projectId)
  await client.restartApp()
  client.goOnline()

  await expect.poll(() => listServerDocuments("media")).toMatchObject([{ uploadState: "done" }])
})
