import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { sortBy } from "es-toolkit"
import type { MediaStore } from "@/services/media-store"
import { isRemoteError } from "@/services/remote-error"
import { getOriginalPath, getPreviewPath } from "@/stores/local-paths"
import type { Upload } from "@/stores/upload-store"
import type { Connection } from "./connection"
import { sendDirectWrites } from "./send-mutation"
import { fetchServerDocument } from "./server-document"
import { isProjectDeleted, type SyncContext } from "./sync-context"
import { createTaskRunner, type TaskRunner } from "./task-runner"
import { runWithTimeout } from "./timeout"
import type { Writer } from "./writer"

const UPLOAD_CONCURRENCY = 3

export function isWaitingForWifi(
  upload: Upload,
  isVideoWifiOnly: boolean,
  isCellular: boolean,
): boolean {
  return upload.kind === "video" && isVideoWifiOnly && isCellular
}

/** Uploads every preview before any original, so that other members see the photos early. */
export function startUploads(
  context: SyncContext,
  connection: Connection,
  writer: Writer,
): TaskRunner {
  const { files, uploads, mutations, preferences, clock, requestTimeoutMs } = context
  const { mediaStore } = context.services
  /** The uploads of deleted projects whose originals are known not to be in the MediaStore. */
  const removedIds = new Set<string>()

  async function isDeletedOnServer(projectId: string, mediaId: string): Promise<boolean> {
    const media = await fetchServerDocument(context, projectId, "media", mediaId)
    return Boolean(media?.deletedAt)
  }

  async function uploadPreview({ id, projectId }: Upload): Promise<void> {
    const path = getPreviewPath(projectId, id)
    // A lost preview must not hold back the original.
    if (!(await files.getSizeBytes(path))) return
    await connection.ensureCalibrated()
    const editedAt = clock.getTimeMs()
    const jpegBase64 = await files.readBase64(path)
    const write = buildCreate("mediaPreviews", id, {
      projectId,
      createdBy: context.userId,
      createdAt: editedAt,
      jpegBase64,
    })
    const writes = [{ ...write, baseMutationId: null }]
    try {
      await runWithTimeout(
        () => sendDirectWrites(context, { projectId, writes }, { mutationId: id, editedAt }),
        requestTimeoutMs,
      )
    } catch (error) {
      // The rules refuse the preview of a deleted MediaItem.
      if (!isRemoteError(error, "refused") || !(await isDeletedOnServer(projectId, id))) throw error
      await uploads.removeItem(id)
    }
  }

  async function uploadOriginal(
    store: MediaStore,
    upload: Upload,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const { kind, mimeType, sizeBytes, storageKey } = upload
    const path = getOriginalPath(upload.projectId, storageKey)
    if ((await files.getSizeBytes(path)) !== sizeBytes) {
      throw new UserFacingError(`${upload.fileName} is missing or damaged on this phone.`)
    }
    const file = { uri: await files.getUri(path), kind, mimeType, sizeBytes }
    await runWithTimeout(
      (restartTimeout) =>
        store.put(storageKey, file, (fraction) => {
          restartTimeout()
          onProgress(fraction)
        }),
      requestTimeoutMs,
    )
  }

  /** The server may have removed the files of a deleted project before this one arrived. */
  async function removeOriginal(store: MediaStore, { id, storageKey }: Upload): Promise<void> {
    await runWithTimeout(() => store.remove(storageKey), requestTimeoutMs)
    removedIds.add(id)
  }

  async function runNextStep(
    upload: Upload,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const { id, projectId, groupId, label } = upload
    if (upload.isPreviewPending) {
      await uploadPreview(upload)
      // The user may have deleted the media in the meantime.
      if (uploads.getItem(id)) await uploads.saveItem({ ...upload, isPreviewPending: false })
    } else if (mediaStore && isProjectDeleted(context, projectId)) {
      await removeOriginal(mediaStore, upload)
    } else if (mediaStore) {
      await uploadOriginal(mediaStore, upload, onProgress)
      if (isProjectDeleted(context, projectId)) return
      // Also if the MediaItem has been deleted: the push then removes the file from the MediaStore.
      const writes = [buildUpdate("media", id, { uploadState: "done" })]
      await writer.saveWrites({ mutationId: `${id}-uploaded`, projectId, groupId, label, writes })
      await uploads.softRemoveItem(id)
    }
  }

  function isReady(upload: Upload): boolean {
    // While its mutation is queued, a repeated push would queue a finished upload again.
    if (mutations.getItem(upload.mutationId)) return false
    if (isProjectDeleted(context, upload.projectId))
      return mediaStore !== null && !upload.isPreviewPending && !removedIds.has(upload.id)
    if (upload.isPreviewPending) return true
    const { isVideoWifiOnly } = preferences.getState()
    return (
      mediaStore !== null &&
      !isWaitingForWifi(upload, isVideoWifiOnly, connection.getState().isCellular)
    )
  }

  const runner = createTaskRunner({
    connection,
    concurrency: UPLOAD_CONCURRENCY,
    listReadyTasks: () =>
      sortBy(uploads.listItems().filter(isReady), [
        (upload) => !upload.isPreviewPending,
        "sequence",
      ]),
    runTask: runNextStep,
  })
  for (const store of [uploads, mutations, preferences]) store.subscribe(runner.startReadyTasks)
  return runner
}
