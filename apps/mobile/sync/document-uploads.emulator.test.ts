import { expect, test } from "vitest"
import { attachFile } from "@/test-support/attach-file"
import { startProjectClient } from "@/test-support/project-client"
import { startTestClient } from "@/test-support/test-client"
import { queueDocumentUpload } from "./document-uploads"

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
