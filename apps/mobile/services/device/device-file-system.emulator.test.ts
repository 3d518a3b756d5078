import { randomUUID } from "node:crypto"
import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import { expect, onTestFinished, test, vi } from "vitest"
import { createAttachment } from "@/sync/attachments"
import { Paths } from "@/test-support/native-modules/expo-file-system"
import { startProjectClient } from "@/test-support/project-client"
import { deviceFileSystem } from "./device-file-system"

vi.mock("expo-file-system", () => import("@/test-support/native-modules/expo-file-system"))

async function queuePhoto({ files, view, writer, userId }, projectId, uri) {
  const context = {
    files,
    project: view.getDocument(projectId, "projects", projectId),
    createId: randomUUID,
    getTimeMs: Date.now,
    encodePreview: async () => new Uint8Array(8),
  }
  const file = { uri, fileName: "photo.jpg", mimeType: "image/jpeg", sizeBytes: null }
  const photo = await createAttachment(context, file, "photo")
  const owner = {
    projectId,
    ownerType: "project",
    ownerId: projectId,
    createdBy: userId,
    createdAt: 1,
  }
  await writer.saveWrites({ projectId, label: "Photo", writes: [buildMediaCreate(photo, owner)] })
}

test("uploads a queued file after an app update has moved the document directory", async () => {
  const rootDirectory = mkdtempSync(join(tmpdir(), "acrewatt-"))
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }))
  Paths.document = join(rootDirectory, "old-container")
  writeFileSync(join(rootDirectory, "picked.jpg"), "pixels")
  const uploadedContents = []
  const put = async (_key, { uri }) => void uploadedContents.push(readFileSync(uri, "utf8"))
  const { client, projectId } = await startProjectClient("surveyor", {
    overrideServices: () => ({ fileSystem: deviceFileSystem, mediaStore: { put } }),
  })
  client.goOffline()
  await queuePhoto(client.workspace, projectId, join(rootDirectory, "picked.jpg"))

  renameSync(Paths.document, join(rootDirectory, "new-container"))
  Paths.document = join(rootDirectory, "new-container")
  await client.restartApp()
  client.goOnline()
  await client.waitUntilSynced()

  expect(uploadedContents).toEqual(["pixels"])
})
