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

/** Stores the previews of the last year's drone images on the phone. */
export async function downloadDronePreviews(
  { view, downloads, services, clock, orgId }: SyncContext,
  projectId: string,
  signal?: AbortSignal,
): Promise<void> {
  const collectionPath = getCollectionPath(orgId, projectId, "mediaPreviews")
  const earliestTime = clock.getTimeMs() - MAX_IMAGE_AGE_MS
  const images = view
    .listDocuments(projectId, "media")
    .filter(
      ({ kind, hasPreview, capturedAt }) =>
        kind === "drone" && hasPreview && capturedAt >= earliestTime,
    )

  await pLimit(CONCURRENT_REQUEST_COUNT).map(images, async ({ id }) => {
    if (signal?.aborted || (await downloads.readValue(projectId, getPreviewKey(id)))) return
    const preview = (await runWithTimeout(() =>
      services.database.getDocument(`${collectionPath}/${id}`),
    )) as MediaPreview | undefined
    if (preview) await downloads.writeValue(projectId, getPreviewKey(id), preview.jpegBase64)
  })
}
