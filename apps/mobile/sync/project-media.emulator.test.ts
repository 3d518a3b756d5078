import { MAX_MEDIA_BYTES } from "@acrewatt/domain/media/media-item"
import { expect, test, vi } from "vitest"
import { getMediaDirectory } from "@/stores/local-paths"
import { attachFile } from "@/test-support/attach-file"
import { startProjectClient } from "@/test-support/project-client"
import { waitUntil } from "@/test-support/test-client"
import { queueProjectMedia, queueViewerLink } from "./project-media"
import { listQueueItems } from "./queue-items"

test("a 500 MB video is copied and uploaded without a read of its content", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("contractor")
  const readSpies = ["readBytes", "readBase64", "readText", "readByteRange"].map((name) =>
    vi.spyOn(client.fileSystem, name),
  )

  const video = await attachFile(client, projectId, "video", new Uint8Array(MAX_MEDIA_BYTES.video))
  await queueProjectMedia(client.workspace, projectId, video)
  await client.waitUntilSynced()

  expect(await listServerDocuments("media")).toMatchObject([
    { sizeBytes: 500_000_000, uploadState: "done" },
  ])
  const readPaths = readSpies.flatMap((spy) => spy.mock.calls.map(([path]) => path))
  expect(readPaths.filter((path) => path.endsWith(`${video.id}.bin`))).toEqual([])
})

test("a video waits for Wi-Fi when the user has chosen so", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("contractor")
  await client.workspace.preferences.saveChanges({ isVideoWifiOnly: true })
  client.network.setState({ isCellular: true })
  await queueProjectMedia(client.workspace, projectId, await attachFile(client, projectId, "video"))
  await waitUntil(() => listQueueItems(client.workspace)[0].state.status === "waitingForWifi")
  expect(await listServerDocuments("media")).toMatchObject([{ uploadState: "pending" }])

  client.network.setState({ isCellular: false })
  await client.waitUntilSynced()

  expect(await listServerDocuments("media")).toMatchObject([{ uploadState: "done" }])
})

test("a file that is not a model is refused and leaves no copy", async () => {
  const { client, projectId } = await startProjectClient("contractor")
  const model = await attachFile(client, projectId, "model3d")

  await expect(queueProjectMedia(client.workspace, projectId, model)).rejects.toThrow(
    "upload.bin is not a GLB model",
  )

  expect(await client.workspace.files.listNames(getMediaDirectory(projectId))).toEqual([])
})

test("a viewer link syncs without a file", async () => {
  const { client, projectId, listServerDocuments } = await startProjectClient("surveyor")

  await queueViewerLink(client.workspace, projectId, {
    name: "Point cloud",
    url: "https://viewer.test/7",
  })
  await client.waitUntilSynced()

  expect(await listServerDocuments("media")).toMatchObject([{ viewerUrl: "https://viewer.test/7" }])
})
