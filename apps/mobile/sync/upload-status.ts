import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { sumBy } from "es-toolkit"
import { isWaitingForWifi } from "./uploads"
import type { Workspace } from "./workspace"

/** In order of precedence: a group of files has the first status that any of them has. */
const UPLOAD_STATUSES = [
  "failed",
  "uploading",
  "waiting",
  "waitingForWifi",
  "localOnly",
  "onOtherDevice",
  "uploaded",
] as const

export type UploadStatus = (typeof UPLOAD_STATUSES)[number]

export interface UploadProgress {
  fileCount: number
  uploadedCount: number
  /** From 0 to 1. */
  progress: number
}

/** It counts a file as uploaded once the server has confirmed that. */
export interface UploadSummary extends UploadProgress {
  status: UploadStatus
}

function getUploadStatus(workspace: Workspace, media: MediaItem): UploadStatus {
  const upload = workspace.uploads.getItem(media.id)
  const isQueued = workspace.view.getPendingMutations(media.projectId, "media").has(media.id)
  const isConfirmed =
    media.uploadState === "done" && !workspace.mutations.getItem(`${media.id}-uploaded`)
  if (isConfirmed) return "uploaded"
  if (!upload && !isQueued) return "onOtherDevice"
  if (!workspace.services.mediaStore) return "localOnly"

  const { status, isCellular } = workspace.connection.getState()
  const { progress, failures } = workspace.uploadRunner.getState()
  if (!upload || status !== "online") return "waiting"
  if (progress.has(media.id)) return "uploading"
  if (failures.has(media.id)) return "failed"
  const { isVideoWifiOnly } = workspace.preferences.getState()
  return isWaitingForWifi(upload, isVideoWifiOnly, isCellular) ? "waitingForWifi" : "waiting"
}

export function getUploadSummary(
  workspace: Workspace,
  mediaItems: readonly MediaItem[],
): UploadSummary {
  const statuses = mediaItems.map((media) => getUploadStatus(workspace, media))
  const { progress } = workspace.uploadRunner.getState()
  const sentCount = sumBy(mediaItems, (media) =>
    media.uploadState === "done" ? 1 : (progress.get(media.id) ?? 0),
  )
  return {
    status: UPLOAD_STATUSES.find((status) => statuses.includes(status)) ?? "uploaded",
    fileCount: mediaItems.length,
    uploadedCount: statuses.filter((status) => status === "uploaded").length,
    progress: mediaItems.length === 0 ? 1 : sentCount / mediaItems.length,
  }
}
