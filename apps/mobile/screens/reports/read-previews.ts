import type { MediaItem } from "@acrewatt/domain/media/media-item"
import pLimit from "p-limit"
import { RemoteError } from "@/services/remote-error"
import { downloadPreview, readStoredPreview } from "@/sync/preview-downloads"
import type { Workspace } from "@/sync/workspace"
import type { Previews } from "./document/photos"

const CONCURRENT_READ_COUNT = 8

/** Reads the previews that are on the phone, and downloads the others while the server answers. */
export async function readPreviews(
  workspace: Workspace,
  photos: readonly MediaItem[],
): Promise<Previews> {
  const previews = new Map<string, string>()
  let isReachable = workspace.connection.getState().status === "online"

  async function readPreview({
    id,
    projectId,
    hasPreview,
  }: MediaItem): Promise<string | undefined> {
    const storedPreview = await readStoredPreview(workspace, projectId, id)
    if (storedPreview || !hasPreview || !isReachable) return storedPreview
    try {
      return await downloadPreview(workspace, projectId, id)
    } catch (error) {
      if (!(error instanceof RemoteError)) throw error
      // On a stalled link, every further request would wait for its own timeout.
      isReachable = false
      return undefined
    }
  }

  await pLimit(CONCURRENT_READ_COUNT).map(photos, async (photo) => {
    const jpegBase64 = await readPreview(photo)
    if (jpegBase64) previews.set(photo.id, jpegBase64)
  })
  return previews
}
