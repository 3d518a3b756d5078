import type { Project } from "@acrewatt/domain/projects/project"
import { useEffect, useState } from "react"
import { useStore } from "zustand"
import { useWorkspace } from "@/hooks/use-workspace"
import { getErrorMessage } from "@/lib/error-message"
import { showErrorToast } from "@/lib/toast"
import {
  type DownloadState,
  downloadProject,
  getDownloadStore,
  type OfflineCopy,
  readOfflineCopy,
} from "@/sync/offline-download"

interface OfflineDownload {
  /** Undefined until it has been read from disk. */
  copy: OfflineCopy | undefined
  download: DownloadState | undefined
  startDownload: (styleUrls: string[]) => void
  removeCopy: () => Promise<void>
}

export function useOfflineDownload(project: Project): OfflineDownload {
  const workspace = useWorkspace()
  const download = useStore(getDownloadStore(workspace), (state) => state[project.id])
  const [copy, setCopy] = useState<OfflineCopy>()
  const step = download?.status === "running" ? download.step : null

  useEffect(() => {
    let isCancelled = false
    readOfflineCopy(workspace, project).then(
      (currentCopy) => {
        if (!isCancelled) setCopy(currentCopy)
      },
      (error) => showErrorToast(getErrorMessage(error)),
    )
    return () => {
      isCancelled = true
    }
  }, [workspace, project, step])

  return {
    copy,
    download,
    startDownload: (styleUrls) => void downloadProject(workspace, project, styleUrls),
    async removeCopy() {
      await workspace.pull.clearProject(project.id)
      setCopy(await readOfflineCopy(workspace, project))
    },
  }
}
