import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { useCallback, useSyncExternalStore } from "react"
import { useShallow } from "zustand/react/shallow"
import { subscribeToAll } from "@/stores/subscribe-to-all"
import { getUploadSummary, type UploadStatus, type UploadSummary } from "@/sync/upload-status"
import { useAction } from "./use-action"
import { useMemberName } from "./use-documents"
import { useWorkspace } from "./use-workspace"

const STATUS_LABELS: Record<UploadStatus, string> = {
  failed: "Upload failed",
  uploading: "Uploading",
  waiting: "Waiting to upload",
  waitingForWifi: "Waiting for Wi-Fi",
  localOnly: "On this phone only",
  onOtherDevice: "On your other device",
  uploaded: "Uploaded",
}

interface UploadState extends UploadSummary {
  /** For users. It names the colleague who has a file that is not uploaded. */
  label: string
  retry: () => void
}

/** Returns the combined upload state of one member's files. */
export function useUploadState(mediaItems: readonly MediaItem[]): UploadState {
  const workspace = useWorkspace()
  const creatorId =
    mediaItems.find((media) => media.uploadState !== "done")?.createdBy ?? workspace.userId
  const creatorName = useMemberName(creatorId)
  const retry = useAction(workspace.connection.refreshConnection)

  const subscribe = useCallback(
    (listener: () => void) => {
      const { view, uploads, uploadRunner, connection, preferences } = workspace
      return subscribeToAll([view, uploads, uploadRunner, connection, preferences], listener)
    },
    [workspace],
  )
  const getSummary = useShallow((items: readonly MediaItem[]) => getUploadSummary(workspace, items))
  const summary = useSyncExternalStore(subscribe, () => getSummary(mediaItems))

  const isOnColleagueDevice = summary.status === "onOtherDevice" && creatorId !== workspace.userId
  const label = isOnColleagueDevice ? `On ${creatorName}'s phone` : STATUS_LABELS[summary.status]
  return { ...summary, label, retry: retry.run }
}
