import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getOriginalPath } from "@/stores/local-paths"
import type { SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

export type OriginalFile = Pick<MediaItem, "projectId" | "storageKey" | "sizeBytes" | "uploadState">

function rejectDownload(cause: unknown): never {
  throw new UserFacingError(
    "The file could not be downloaded. Check your connection and try again.",
    { cause },
  )
}

/** An interrupted download leaves a shorter file. */
async function hasLocalCopy({ files }: SyncContext, media: OriginalFile): Promise<boolean> {
  return (
    (await files.getSizeBytes(getOriginalPath(media.projectId, media.storageKey))) ===
    media.sizeBytes
  )
}

async function getRemoteUrl(
  { services: { mediaStore } }: SyncContext,
  media: OriginalFile,
): Promise<string> {
  if (!mediaStore || media.uploadState !== "done") {
    throw new UserFacingError("The file is still on the phone that added it.")
  }
  return runWithTimeout(() => mediaStore.getUrl(media.storageKey)).catch(rejectDownload)
}

/** Returns the URI of the local copy, or else a URL to stream from. Rejects with `UserFacingError`. */
export async function getOriginalUri(context: SyncContext, media: OriginalFile): Promise<string> {
  return (await hasLocalCopy(context, media))
    ? context.files.getUri(getOriginalPath(media.projectId, media.storageKey))
    : getRemoteUrl(context, media)
}

async function ensureLocalCopy(context: SyncContext, media: OriginalFile): Promise<string> {
  const path = getOriginalPath(media.projectId, media.storageKey)
  if (!(await hasLocalCopy(context, media))) {
    await context.files.copyFromUri(await getRemoteUrl(context, media), path).catch(rejectDownload)
  }
  return context.files.getUri(path)
}

/** Concurrent callers share one download, since they would otherwise write the same path. */
const runningDownloads = new Map<string, Promise<string>>()

/** Returns the URI of the local copy, downloading it first if needed. Rejects with `UserFacingError`. */
export function downloadOriginal(context: SyncContext, media: OriginalFile): Promise<string> {
  const key = `${context.userId}/${media.storageKey}`
  const download =
    runningDownloads.get(key) ??
    ensureLocalCopy(context, media).finally(() => runningDownloads.delete(key))
  runningDownloads.set(key, download)
  return download
}
