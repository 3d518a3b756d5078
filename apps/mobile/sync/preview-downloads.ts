import type { MediaPreview } from "@acrewatt/domain/media/media-item"
import { getCollectionPath } from "@acrewatt/domain/sync/collections"
import { millisecondsInDay } from "date-fns/constants"
import pLimit from "p-limit"
import type { SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

const CONCURRENT_REQUEST_COUNT = 6
const MAX_IMAGE_AGE_MS = 365 * millisecondsInDay

/** Returns the key of a preview's base64 text in `workspace.downloads`. */
export function getPreviewKey(mediaId: string): string {
  return `preview-${mediaId}`
}

/** Stores a preview on the phone and returns its base64 text, or undefined if it has not synced. */
export async function downloadPreview(
  { downloads, services, orgId, requestTimeoutMs }: SyncContext,
  projectId: string,
  mediaId: string,
): Promise<string | undefined> {
  const path = `${getCollectionPath(orgId, projectId, "mediaPreviews")}/${mediaId}`
  const preview = (await runWithTimeout(
    () => services.database.getDocument(path),
    requestTimeoutMs,
  )) as MediaPreview | undefined
  if (preview) await downloads.writeValue(projectId, getPreviewKey(mediaId), preview.jpegBase64)
  return preview?.jpegBase64
}

/** Stores the previews of the last year's drone images on the phone. */
export async function downloadDronePreviews(
  context: SyncContext,
  projectId: string,
  signal?: AbortSignal,
): Promise<void> {
  const { view, downloads, clock } = context
  const earliestTime = clock.getTimeMs() - MAX_IMAGE_AGE_MS
  const images = view
    .listDocuments(projectId, "media")
    .filter(
      ({ kind, hasPreview, capturedAt }) =>
        kind === "drone" && hasPreview && capturedAt >= earliestTime,
    )

  await pLimit(CONCURRENT_REQUEST_COUNT).map(images, async ({ id }) => {
    if (signal?.aborted || (await downloads.readValue(projectId, getPreviewKey(id)))) return
    await downloadPreview(context, projectId, id)
  })
}
