import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { describe, expect, test, vi } from "vitest"
import { getMediaDirectory } from "@/stores/local-paths"
import { startProjectClient } from "@/test-support/project-client"
import { queueRecord } from "@/test-support/queue-record"
import { waitUntil } from "@/test-support/test-client"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { discardQueueItem, listQueueItems } from "./queue-items"
import { isProjectDeleted } from "./sync-context"

test("a failed upload is sent by a retry", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("surveyor")
  vi.spyOn(client.services.mediaStore, "put").mockRejectedValueOnce(new Error("Connection reset"))
  await queueRecord(client.workspace, projectId, 1)
  await waitUntil(() => listQueueItems(client.workspace)[0].state.status === "retrying")

  await client.workspace.connection.refreshConnection()
  await client.waitUntilSynced()

  expect(await listServerDocuments("media")).toMatchObject([{ uploadState: "done" }])
})

test("deleting a photo during its upload reports no conflict", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  const { workspace } = client
  client.goOffline()
  const { mediaIds } = await queueRecord(workspace, projectId, 1, {
    ownerType: "project",
    ownerId: projectId,
  })
  const writes = [buildDelete("media", mediaIds[0])]
  vi.spyOn(client.services.mediaStore, "put").mockImplementation(() =>
    workspace.writer.saveWrites({ projectId, label: "Deleted photo", writes }),
  )

  client.goOnline()
  await client.waitUntilSynced()

  expect(workspace.notices.listItems()).toEqual([])
})

describe("a photo whose project is deleted during its upload", () => {
  async function uploadDuringDeletion({ client: { workspace, services }, scope, projectId }) {
    vi.spyOn(services.mediaStore, "put").mockImplementation(async () => {
      await seedDocuments(scope, [buildDelete("projects", projectId)])
      await waitUntil(() => isProjectDeleted(workspace, projectId))
    })
    await queueRecord(workspace, projectId, 1)
    await waitUntil(() => isProjectDeleted(workspace, projectId))
    await waitUntil(() => workspace.uploadRunner.getState().progress.size === 0)
  }

  test("stays on the phone only", async () => {
    const project = await startProjectClient("surveyor")
    const remove = vi.spyOn(project.client.services.mediaStore, "remove")

    await uploadDuringDeletion(project)

    expect(remove).toHaveBeenCalledOnce()
    expect(project.client.workspace.uploads.listItems()).toHaveLength(1)
  })

  test("is removed from the MediaStore by a retry if the first removal fails", async () => {
    const project = await startProjectClient("surveyor")
    const remove = vi.spyOn(project.client.services.mediaStore, "remove")
    remove.mockRejectedValueOnce(new Error("Connection reset"))
    await uploadDuringDeletion(project)

    await project.client.workspace.connection.refreshConnection()

    await expect.poll(() => remove).toHaveResolved()
  })
})

test("a photo that the server deletes before its preview is sent leaves the queue", async () => {
  const { client, scope, projectId, listServerDocuments } = await startProjectClient("surveyor")
  client.goOffline()
  const { mediaIds } = await queueRecord(client.workspace, projectId, 1)
  vi.spyOn(client.workspace.files, "readBase64").mockImplementation(async () => {
    await seedDocuments(scope, [buildDelete("media", mediaIds[0])])
    return "/9j/"
  })

  client.goOnline()
  await client.waitUntilSynced()

  expect(await listServerDocuments("mediaPreviews")).toEqual([])
})

test("a file that has become empty is reported and not uploaded", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  const put = vi.spyOn(client.services.mediaStore, "put")
  client.goOffline()
  const { mediaIds } = await queueRecord(client.workspace, projectId, 1)
  await client.workspace.files.writeFile(`${getMediaDirectory(projectId)}/${mediaIds[0]}.jpg`, "")

  client.goOnline()

  await expect
    .poll(() => listQueueItems(client.workspace)[0].state)
    .toEqual({ status: "refused", reason: "photo.jpg is missing or damaged on this phone." })
  expect(put).not.toHaveBeenCalled()
})

test("discarding a damaged file keeps the other unsent files of its record", async () => {
  const { client, projectId } = await startProjectClient("surveyor")
  const { workspace } = client
  vi.spyOn(client.services.mediaStore, "put").mockRejectedValue(new Error("Connection reset"))
  client.goOffline()
  const [damagedId, intactId] = (await queueRecord(workspace, projectId, 2)).mediaIds
  await workspace.files.writeFile(`${getMediaDirectory(projectId)}/${damagedId}.jpg`, "")
  client.goOnline()
  await waitUntil(() => workspace.uploadRunner.getState().failures.size === 2)

  await discardQueueItem(workspace, listQueueItems(workspace)[0])

  expect(workspace.uploads.listItems()).toMatchObject([{ id: intactId }])
  expect(await workspace.files.listNames(getMediaDirectory(projectId))).toContain(`${intactId}.jpg`)
})

describe("without a MediaStore", () => {
  async function syncRecordWithPhoto() {
    const context = await startProjectClient("surveyor", {
      overrideServices: () => ({ mediaStore: null }),
    })
    await queueRecord(context.client.workspace, context.projectId, 1)
    await context.client.waitUntilSynced()
    return context
  }

  test("the preview is sent, and the original does not count as waiting", async () => {
    const { listServerDocuments } = await syncRecordWithPhoto()

    expect(await listServerDocuments("mediaPreviews")).toMatchObject([
      { jpegBase64: btoa("preview") },
    ])
  })

  test("clearing the project keeps the only copy of the photo", async () => {
    const { client, projectId } = await syncRecordWithPhoto()

    await client.workspace.pull.clearProject(projectId)

    expect(await client.workspace.files.listNames(getMediaDirectory(projectId))).toHaveLength(2)
  })

  test("the original is uploaded once a build has a MediaStore", async () => {
    const { client, listServerDocuments } = await syncRecordWithPhoto()

    client.services.mediaStore = { put: async () => {} }
    await client.restartApp()
    await client.waitUntilSynced()

    expect(await listServerDocuments("media")).toMatchObject([{ uploadState: "done" }])
  })
})
