import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { expect, test, vi } from "vitest"
import { attachFile } from "@/test-support/attach-file"
import { startProjectClient } from "@/test-support/project-client"
import { startTestClient, waitUntil } from "@/test-support/test-client"
import { seedDocuments } from "../../../dev/seed/seed-documents"
import { queueDocumentUpload } from "./document-uploads"
import { listQueueItems } from "./queue-items"

async function uploadFile(client, projectId, documentId) {
  const target = { id: documentId, projectId, title: "Site plan", discipline: "civil" }
  return queueDocumentUpload(
    client.workspace,
    target,
    await attachFile(client, projectId, "document"),
  )
}

test("a document added offline reaches the server with its file after a restart", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("contractor")
  client.goOffline()
  await uploadFile(client, projectId)

  await client.restartApp()
  client.goOnline()
  await client.waitUntilSynced()

  expect(await listServerDocuments("documents")).toMatchObject([
    { title: "Site plan", currentVersion: 1 },
  ])
  expect(await listServerDocuments("media")).toMatchObject([{ uploadState: "done" }])
})

test("two users who upload a version offline get different version numbers", async () => {
  const { client, members, projectId, listServerDocuments } = await startProjectClient("contractor")
  const documentId = await uploadFile(client, projectId)
  await client.waitUntilSynced()
  const clients = [client, await startTestClient(members.surveyor)]
  for (const uploader of clients) {
    await uploader.openScope(projectId)
    uploader.goOffline()
    await uploadFile(uploader, projectId, documentId)
  }

  for (const uploader of clients) uploader.goOnline()
  for (const uploader of clients) await uploader.waitUntilSynced()

  const versions = await listServerDocuments("documentVersions")
  expect(new Set(versions.map(({ version }) => version))).toEqual(new Set([1, 2, 3]))
})

test("a file added offline to a document that was deleted meanwhile stays on the phone", async () => {
  const { client, scope, projectId, listServerDocuments } = await startProjectClient("contractor")
  const documentId = await uploadFile(client, projectId)
  await client.waitUntilSynced()
  client.goOffline()
  await uploadFile(client, projectId, documentId)
  await seedDocuments(scope, [buildDelete("documents", documentId)])

  client.goOnline()

  await expect
    .poll(() => listQueueItems(client.workspace))
    .toMatchObject([{ state: { status: "refused", reason: "The document has been deleted." } }])
  expect(await listServerDocuments("media")).toHaveLength(1)
})

test("a file whose MediaItem is deleted during its upload does not stay in the MediaStore", async () => {
  const { client, scope, projectId } = await startProjectClient("contractor")
  const { workspace, services } = client
  const storedKeys = new Set()
  vi.spyOn(services.mediaStore, "remove").mockImplementation(async (key) => storedKeys.delete(key))
  vi.spyOn(services.mediaStore, "put").mockImplementation(async (key) => {
    await seedDocuments(scope, [buildDelete("media", workspace.uploads.listItems()[0].id)])
    await waitUntil(() => workspace.view.listDocuments(projectId, "media").length === 0)
    storedKeys.add(key)
  })

  await uploadFile(client, projectId)
  await client.waitUntilSynced()

  expect(storedKeys).toEqual(new Set())
})
