import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { describe, expect, test, vi } from "vitest"
import { getMediaDirectory } from "@/stores/local-paths"
import { startProjectClient } from "@/test-support/project-client"
import { saveDraft } from "@/test-support/save-draft"
import { startTestClient, waitUntil } from "@/test-support/test-client"
import { seedParcel } from "../../../dev/seed/land/seed-parcel"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { removeDiscardedFiles } from "./discards"
import { deleteDraft } from "./submit-draft"
import { getUploadSummary } from "./upload-status"

async function submitRecord(client, projectId, templateId, fields) {
  const { draft, submit } = await saveDraft(client, projectId, templateId, fields)
  await submit()
  await client.waitUntilSynced()
  return draft.id
}

async function addParcel(client, scope, createdBy) {
  const parcelId = await seedParcel(scope, { createdBy })
  await client.workspace.pull.downloadScope(scope.projectId)
  return parcelId
}

test("raises one issue from an issue report and its correction", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("contractor")
  const answers = { title: "Loose bolt", priority: "High" }

  const recordId = await submitRecord(client, projectId, "issue-report", { answers })
  await submitRecord(client, projectId, "issue-report", { answers, correctsRecordId: recordId })

  expect(await listServerDocuments("issues")).toMatchObject([
    { title: "Loose bolt", priority: "high", recordId },
  ])
})

test("files a lease form on a colleague's parcel without changing the parcel", async () => {
  const { client, members, scope, projectId, listServerDocuments } =
    await startProjectClient("landman")
  const parcelId = await addParcel(client, scope, members.admin.id)

  await submitRecord(client, projectId, "lease", { parcelId, answers: { leaseStatus: "Signed" } })

  expect(await listServerDocuments("records")).toHaveLength(1)
  expect(await listServerDocuments("parcels")).toMatchObject([{ leaseStatus: "unknown" }])
})

test("does not revert a signed lease when an earlier form is corrected", async () => {
  const { client, members, scope, projectId, listServerDocuments } =
    await startProjectClient("landman")
  const parcelId = await addParcel(client, scope, members.landman.id)
  const earlierForm = { parcelId, answers: { leaseStatus: "Negotiating" } }
  const correctsRecordId = await submitRecord(client, projectId, "lease", earlierForm)
  await submitRecord(client, projectId, "lease", { parcelId, answers: { leaseStatus: "Signed" } })

  await submitRecord(client, projectId, "lease", { ...earlierForm, correctsRecordId })

  expect(await listServerDocuments("parcels")).toMatchObject([{ leaseStatus: "signed" }])
})

test("sets the lease status of the parcel that a correction names instead", async () => {
  const { client, members, scope, projectId } = await startProjectClient("landman")
  const wrongParcelId = await addParcel(client, scope, members.landman.id)
  const parcelId = await addParcel(client, scope, members.landman.id)
  const answers = { leaseStatus: "Signed" }
  const correctsRecordId = await submitRecord(client, projectId, "lease", {
    parcelId: wrongParcelId,
    answers,
  })

  await submitRecord(client, projectId, "lease", { parcelId, answers, correctsRecordId })

  const parcel = client.workspace.view.getDocument(projectId, "parcels", parcelId)
  expect(parcel.leaseStatus).toBe("signed")
})

test("delivers a lease form whose parcel was reassigned while its author was offline", async () => {
  const { client, members, scope, projectId, listServerDocuments } =
    await startProjectClient("landman")
  const parcelId = await addParcel(client, scope, members.landman.id)
  client.goOffline()
  const { submit } = await saveDraft(client, projectId, "lease", {
    parcelId,
    answers: { leaseStatus: "Signed" },
  })
  await submit()
  await seedDocuments(scope, [buildUpdate("parcels", parcelId, { createdBy: members.admin.id })])

  client.goOnline()

  await expect.poll(() => listServerDocuments("records")).toHaveLength(1)
})

// The file operations are: mark the draft, queue the lease, queue the record, remove the draft.
test.each([1, 2, 3])(
  "completes a submission that is terminated after %d file operations",
  async (operationCount) => {
    let remainingCount = Infinity
    let reportTermination
    const termination = new Promise((resolve) => (reportTermination = resolve))
    const limitOperation =
      (operation) =>
      (...args) => {
        if (remainingCount-- > 0) return operation(...args)
        reportTermination()
        return new Promise(() => {})
      }
    const { client, members, scope, projectId, listServerDocuments } = await startProjectClient(
      "landman",
      {
        overrideServices: ({ fileSystem }) => ({
          fileSystem: {
            ...fileSystem,
            writeFile: limitOperation(fileSystem.writeFile),
            removePath: limitOperation(fileSystem.removePath),
          },
        }),
      },
    )
    const parcelId = await addParcel(client, scope, members.landman.id)
    const { submit } = await saveDraft(client, projectId, "lease", {
      parcelId,
      photoCount: 2,
      answers: { leaseStatus: "Signed" },
    })
    client.goOffline()
    await client.restartApp()

    remainingCount = operationCount
    void submit()
    await termination
    remainingCount = Infinity
    await client.restartApp()
    client.goOnline()
    await client.waitUntilSynced()

    expect(client.workspace.drafts.listItems()).toEqual([])
    expect(await listServerDocuments("records")).toHaveLength(1)
    expect(await listServerDocuments("media")).toMatchObject([
      { uploadState: "done" },
      { uploadState: "done" },
    ])
    expect(await listServerDocuments("parcels")).toMatchObject([{ leaseStatus: "signed" }])
  },
)

test("restores the draft when a power loss empties the files of its submission", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  const { contents } = client.fileSystem
  client.goOffline()
  const { draft, submit } = await saveDraft(client, projectId, "site-survey", { photoCount: 1 })
  const flushedPaths = new Set(contents.keys())
  await submit()

  for (const path of contents.keys())
    if (!flushedPaths.has(path)) contents.set(path, new Uint8Array())
  await client.restartApp()

  expect(client.workspace.drafts.listItems()).toEqual([draft])
})

test("queues nothing again for a draft that remains after the upload of its record", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  const { draft, submit } = await saveDraft(client, projectId, "site-survey", { photoCount: 1 })
  await submit()
  await client.waitUntilSynced()
  await client.workspace.drafts.saveItem({ ...draft, submissionId: "interrupted" })

  client.goOffline()
  await client.restartApp()

  expect(client.workspace.drafts.listItems()).toEqual([])
  expect(client.workspace.mutations.listItems()).toEqual([])
})

test("shows 4 of 20 to author and reviewer when the link drops, and then sends each photo once", async () => {
  const sentKeys = []
  let maxSentCount = 4
  const { client, members, projectId } = await startProjectClient("surveyor", {
    overrideServices: ({ mediaStore }) => ({
      mediaStore: {
        ...mediaStore,
        async put(key) {
          if (sentKeys.length >= maxSentCount) throw new Error("Connection lost")
          sentKeys.push(key)
        },
      },
    }),
  })
  const reviewer = await startTestClient(members.admin)
  await reviewer.openScope(projectId)
  const getSummary = ({ workspace }) =>
    getUploadSummary(workspace, workspace.view.listDocuments(projectId, "media"))

  await (await saveDraft(client, projectId, "site-survey", { photoCount: 20 })).submit()
  await waitUntil(() => client.workspace.uploadRunner.getState().failures.size === 16)
  await waitUntil(() =>
    [client, reviewer].every((viewer) => getSummary(viewer).uploadedCount === 4),
  )

  expect(getSummary(client)).toMatchObject({ status: "failed", fileCount: 20 })
  expect(getSummary(reviewer)).toMatchObject({ status: "onOtherDevice", fileCount: 20 })

  maxSentCount = Infinity
  await client.workspace.connection.refreshConnection()
  await waitUntil(() => getSummary(reviewer).uploadedCount === 20)

  expect(sentKeys).toHaveLength(20)
})

test("marks an original as on this phone only in a build without a MediaStore", async () => {
  const { client, projectId } = await startProjectClient("surveyor", {
    overrideServices: () => ({ mediaStore: null }),
  })

  await submitRecord(client, projectId, "site-survey", { photoCount: 1 })

  const mediaItems = client.workspace.view.listDocuments(projectId, "media")
  expect(getUploadSummary(client.workspace, mediaItems).status).toBe("localOnly")
})

test("removes the files of a deleted draft", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  const { draft } = await saveDraft(client, projectId, "site-survey", { photoCount: 2 })

  await deleteDraft(client.workspace, draft)

  expect(await client.workspace.files.listNames(getMediaDirectory(projectId))).toEqual([])
})

describe("the files of a draft of an earlier run that is deleted offline", () => {
  async function restartWithDraft() {
    const { client, projectId } = await startProjectClient("surveyor")
    const { draft } = await saveDraft(client, projectId, "site-survey", { photoCount: 2 })
    client.goOffline()
    await client.restartApp()
    const listFileNames = () => client.workspace.files.listNames(getMediaDirectory(projectId))
    return { client, draft, listFileNames }
  }

  test("are removed at the next connection", async () => {
    const { client, draft, listFileNames } = await restartWithDraft()
    await deleteDraft(client.workspace, draft)

    client.goOnline()

    await expect.poll(listFileNames).toEqual([])
  })

  test("are removed at the user's request", async () => {
    const { client, draft, listFileNames } = await restartWithDraft()
    await deleteDraft(client.workspace, draft)

    await removeDiscardedFiles(client.workspace)

    expect(await listFileNames()).toEqual([])
  })

  test("are removed at once if storage is full", async () => {
    const { client, draft, listFileNames } = await restartWithDraft()
    vi.spyOn(client.fileSystem, "writeFile").mockRejectedValue(new Error("ENOSPC"))

    await deleteDraft(client.workspace, draft)

    expect(await listFileNames()).toEqual([])
  })
})
