import { listOfflineImages } from "@acrewatt/domain/media/offline-images"
import pLimit from "p-limit"
import { getPreviewPath } from "@/stores/local-paths"
import { fetchServerDocument } from "./server-document"
import type { SyncContext } from "./sync-context"

const CONCURRENT_REQUEST_COUNT = 6

/** Returns the key of a preview's base64 text in `workspace.downloads`. */
export function getPreviewKey(mediaId: string): string {
  return `preview-${mediaId}`
}

/** Returns the base64 text of a preview that was created on this phone or downloaded to it. */
export async function readStoredPreview(
  { files, downloads }: SyncContext,
  projectId: string,
  mediaId: string,
): Promise<string | undefined> {
  const path = getPreviewPath(projectId, mediaId)
  if (await files.getSizeBytes(path)) return files.readBase64(path)
  return downloads.readValue<string>(projectId, getPreviewKey(mediaId))
}

/** Stores a preview on the phone and returns its base64 text, or undefined if it has not synced. */
export async function downloadPreview(
  context: SyncContext,
  projectId: string,
  mediaId: string,
): Promise<string | undefined> {
  const preview = await fetchServerDocument(context, projectId, "mediaPreviews", mediaId)
  if (preview)
    await context.downloads.writeValue(projectId, getPreviewKey(mediaId), preview.jpegBase64)
  return preview?.jpegBase64
}

/** Downloads the previews of `listOfflineImages` that are not on the phone yet. */
export async function downloadOfflinePreviews(
  context: SyncContext,
  projectId: string,
  signal?: AbortSignal,
): Promise<void> {
  const { view, clock } = context
  const images = listOfflineImages(
    view.listDocuments(projectId, "media"),
    view.listDocuments(projectId, "issues"),
    clock.getTimeMs(),
  )

  const limit = pLimit(CONCURRENT_REQUEST_COUNT)
  try {
    await limit.map(images, async ({ id }) => {
      if (signal?.aborted || (await readStoredPreview(context, projectId, id))) return
      await downloadPreview(context, projectId, id)
    })
  } finally {
    // After a failure, each queued request would otherwise wait for its own timeout.
    limit.clearQueue()
  }
}
