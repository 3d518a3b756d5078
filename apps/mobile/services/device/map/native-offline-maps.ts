import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from "@maplibre/maplibre-react-native"
import { debounce, difference, meanBy, sumBy } from "es-toolkit"
import type { OfflineMapRequest, OfflineMaps, OfflineMapStatus } from "@/services/map-services"

/** Until the tile count is known, `percentage` of an incomplete pack can be 100, or NaN on Android. */
const MAX_INCOMPLETE_PROGRESS = 0.99
const STALL_TIMEOUT_MS = 60_000

function combineStatuses(statuses: (OfflinePackStatus | undefined)[]): OfflineMapStatus {
  return {
    progress: meanBy(statuses, (status) =>
      status?.state === "complete"
        ? 1
        : Math.min((status?.percentage || 0) / 100, MAX_INCOMPLETE_PROGRESS),
    ),
    sizeBytes: sumBy(statuses, (status) => status?.completedResourceSize ?? 0),
  }
}

async function getProjectPacks(projectId: string): Promise<OfflinePack[]> {
  const packs = await OfflineManager.getPacks()
  return packs.filter((pack) => pack.metadata.projectId === projectId)
}

async function deletePacks(packs: OfflinePack[]): Promise<void> {
  for (const pack of packs) {
    OfflineManager.removeListener(pack.id)
    await OfflineManager.deletePack(pack.id)
  }
}

/**
 * MapLibre reports each failed request as an error, and then retries or (after a 404) skips it. So
 * a download has failed only once it has stored nothing for `STALL_TIMEOUT_MS`.
 */
function downloadPack(
  { projectId, bounds, maxZoom }: OfflineMapRequest,
  styleUrl: string,
  onStatus: (status: OfflinePackStatus) => void,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let lastErrorMessage = "no response"
    let storedSizeBytes = 0
    const restartStallTimer = debounce(
      () => reject(new Error(`Download of styleUrl ${styleUrl} stalled: ${lastErrorMessage}`)),
      STALL_TIMEOUT_MS,
      { signal },
    )

    function handleStatus(status: OfflinePackStatus): void {
      onStatus(status)
      if (status.completedResourceSize > storedSizeBytes) restartStallTimer()
      storedSizeBytes = status.completedResourceSize
      // If the style request failed, MapLibre reports the pack as complete with no resources.
      if (status.state === "complete" && storedSizeBytes > 0) {
        restartStallTimer.cancel()
        resolve()
      }
    }

    function handleAbort(): void {
      reject(new Error(`Download of styleUrl ${styleUrl} was aborted`))
    }

    OfflineManager.createPack(
      { mapStyle: styleUrl, bounds, minZoom: 0, maxZoom, metadata: { projectId } },
      (_pack, status) => handleStatus(status),
      (_pack, error) => {
        lastErrorMessage = error.message
      },
    )
      .then(async (pack) => {
        restartStallTimer()
        signal.addEventListener("abort", handleAbort)
        if (signal.aborted) handleAbort()
        // A pack whose resources are cached can complete before its listeners are attached.
        handleStatus(await pack.status())
      })
      .catch(reject)
  })
}

export const nativeOfflineMaps: OfflineMaps = {
  async download(request, onProgress, signal) {
    const previousPacks = await getProjectPacks(request.projectId)
    const statuses = new Map<string, OfflinePackStatus>()

    function reportStatus(styleUrl: string, status: OfflinePackStatus): void {
      statuses.set(styleUrl, status)
      onProgress(combineStatuses(request.styleUrls.map((url) => statuses.get(url))))
    }

    try {
      for (const styleUrl of request.styleUrls) {
        await downloadPack(request, styleUrl, (status) => reportStatus(styleUrl, status), signal)
      }
    } catch (error) {
      await deletePacks(difference(await getProjectPacks(request.projectId), previousPacks))
      throw error
    }
    await deletePacks(previousPacks)
  },

  async getStatus(projectId) {
    const packs = await getProjectPacks(projectId)
    if (packs.length === 0) return null
    return combineStatuses(await Promise.all(packs.map((pack) => pack.status())))
  },

  async remove(projectId) {
    await deletePacks(await getProjectPacks(projectId))
  },
}
