import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { expect, test } from "vitest"
import { getMediaDirectory } from "@/stores/local-paths"
import { startProjectClient } from "@/test-support/project-client"
import { queueRecord } from "@/test-support/queue-record"
import { startTestClient, waitUntil } from "@/test-support/test-client"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { deleteProject } from "./project-deletion"
import { listQueueItems } from "./queue-items"

test("another phone removes its synced copies of a deleted project", async () => {
  const { client, members, projectId } = await startProjectClient("surveyor")
  const { view, files } = client.workspace
  await queueRecord(client.workspace, projectId, 1)
  await client.waitUntilSynced()
  const owner = await startTestClient(members.owner)

  await deleteProject(owner.workspace, projectId, "Cedar Ridge")
  await waitUntil(async () => (await files.listNames(getMediaDirectory(projectId))).length === 0)

  expect(view.listDocuments(projectId, "projects")).toEqual([])
  expect(view.listDocuments(projectId, "records")).toEqual([])
})

test("a phone does not pull the documents of a deleted project that await the purge", async () => {
  const { client, scope, projectId } = await startProjectClient("surveyor")
  const { view, files, pull } = client.workspace
  await queueRecord(client.workspace, projectId, 1)
  await client.waitUntilSynced()
  await seedDocuments(scope, [buildDelete("projects", projectId)])
  await waitUntil(async () => (await files.listNames(getMediaDirectory(projectId))).length === 0)

  await pull.downloadScope(projectId)

  expect(view.listDocuments(projectId, "records")).toEqual([])
})

test.each([
  {
    cause: "the project is deleted",
    revokeAccess: (owner, projectId) => deleteProject(owner.workspace, projectId, "Cedar Ridge"),
    reason: "This project has been deleted.",
  },
  {
    cause: "the member is removed",
    revokeAccess: (owner, _projectId, userId) =>
      owner.services.functions.call("removeMember", {
        userId,
        successorId: owner.workspace.userId,
      }),
    reason: "You are no longer a member of this organisation.",
  },
])(
  "queued work stays unsent on the phone, with the reason, when $cause",
  async ({ revokeAccess, reason }) => {
    const { client, members, projectId, listServerDocuments } = await startProjectClient("surveyor")
    client.goOffline()
    const { mediaIds } = await queueRecord(client.workspace, projectId, 1)
    await revokeAccess(await startTestClient(members.owner), projectId, members.surveyor.id)
    const getLastSyncTime = () => client.workspace.cursors.getItem(projectId)?.lastSyncedAt ?? 0
    const lastSyncedAt = getLastSyncTime()

    client.goOnline()
    await waitUntil(() => listQueueItems(client.workspace)[0].state.reason === reason)
    await client.workspace.pull.downloadScope(projectId).catch(() => {})
    await client.restartApp()

    expect(listQueueItems(client.workspace)).toMatchObject([
      { label: "Site survey", state: { status: "refused", reason } },
    ])
    expect(await client.workspace.files.listNames(getMediaDirectory(projectId))).toContain(
      `${mediaIds[0]}.jpg`,
    )
    expect(await listServerDocuments("records")).toEqual([])
    expect(getLastSyncTime()).toBeLessThanOrEqual(lastSyncedAt)
  },
)
