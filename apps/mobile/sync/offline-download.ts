import type { BoundingBox } from "@acrewatt/domain/geometry"
import { getOfflineMaxZoom } from "@acrewatt/domain/maps/offline-zoom"
import type { Project } from "@acrewatt/domain/projects/project"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { expandBoundingBox, getBoundingBox } from "@acrewatt/geo/bounding-box"
import { isEqual, omit } from "es-toolkit"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { OfflineMapStatus } from "@/services/map-services"
import { getCacheDirectory, getDownloadDirectory } from "@/stores/local-paths"
import { downloadOfflinePreviews } from "./preview-downloads"
import { downloadRecentReadings } from "./reading-downloads"
import { downloadRegionData } from "./region-data"
import type { Workspace } from "./workspace"

/** The base map extends this far beyond the boundary, to include the access roads. */
export const MAP_MARGIN_M = 2000

const RECEIPT_KEY = "offline-download"

export const DOWNLOAD_STEPS = ["data", "constraints", "map"] as const

export type DownloadStep = (typeof DOWNLOAD_STEPS)[number]

export type DownloadState =
  | { status: "running"; step: DownloadStep; map: OfflineMapStatus | null; cancel: () => void }
  | { status: "failed"; error: unknown }

/** Written after every step has succeeded. */
interface DownloadReceipt {
  completedAt: number
  boundaryBounds: BoundingBox
  styleUrls: string[]
}

export interface OfflineCopy {
  receipt: DownloadReceipt | undefined
  /** True if the boundary has moved since the download, or the stored base map is incomplete. */
  isOutdated: boolean
  sizesBytes: Record<DownloadStep, number>
}

type DownloadStore = StoreApi<Partial<Record<string, DownloadState>>>

const downloadStores = new WeakMap<Workspace, DownloadStore>()

/** Returns the downloads by project id. They continue after their screen has closed. */
export function getDownloadStore(workspace: Workspace): DownloadStore {
  const store = downloadStores.get(workspace) ?? createStore(() => ({}))
  downloadStores.set(workspace, store)
  return store
}

export async function readOfflineCopy(
  { files, downloads, services }: Workspace,
  project: Project,
): Promise<OfflineCopy> {
  const [receipt, dataBytes, constraintBytes, map] = await Promise.all([
    downloads.readValue<DownloadReceipt>(project.id, RECEIPT_KEY),
    files.getSizeBytes(getCacheDirectory(project.id)),
    files.getSizeBytes(getDownloadDirectory(project.id)),
    services.map.offlineMaps?.getStatus(project.id),
  ])
  const isOutdated =
    receipt !== undefined &&
    (!isEqual(receipt.boundaryBounds, getBoundingBox(project.boundary)) ||
      (receipt.styleUrls.length > 0 && map?.progress !== 1))
  return {
    receipt,
    isOutdated,
    sizesBytes: {
      data: dataBytes ?? 0,
      constraints: constraintBytes ?? 0,
      map: map?.sizeBytes ?? 0,
    },
  }
}

async function runSteps(
  workspace: Workspace,
  project: Project,
  styleUrls: string[],
  signal: AbortSignal,
  reportProgress: (step: DownloadStep, map: OfflineMapStatus | null) => void,
): Promise<void> {
  reportProgress("data", null)
  await workspace.pull.downloadScope(project.id)
  if (signal.aborted) return

  reportProgress("constraints", null)
  await downloadRegionData(workspace, project)
  await downloadRecentReadings(workspace, project.id, signal)
  await downloadOfflinePreviews(workspace, project.id, signal)
  if (signal.aborted) return

  const boundaryBounds = getBoundingBox(project.boundary)
  if (styleUrls.length > 0) {
    reportProgress("map", null)
    const bounds = expandBoundingBox(boundaryBounds, MAP_MARGIN_M)
    const request = { projectId: project.id, styleUrls, bounds, maxZoom: getOfflineMaxZoom(bounds) }
    try {
      await workspace.services.map.offlineMaps?.download(
        request,
        (map) => reportProgress("map", map),
        signal,
      )
    } catch (cause) {
      throw new UserFacingError(
        "The base map could not be downloaded. The project's data is on this phone. Check your connection and storage, then try again.",
        { cause },
      )
    }
  }

  const receipt: DownloadReceipt = {
    completedAt: workspace.clock.getTimeMs(),
    boundaryBounds,
    styleUrls,
  }
  await workspace.downloads.writeValue(project.id, RECEIPT_KEY, receipt)
}

/** Stores a project's data, constraints and the base map of `styleUrls`. A failure goes to the store. */
export async function downloadProject(
  workspace: Workspace,
  project: Project,
  styleUrls: string[],
): Promise<void> {
  const store = getDownloadStore(workspace)
  if (store.getState()[project.id]?.status === "running") return
  const controller = new AbortController()
  const releaseScope = workspace.pull.retainScope(project.id)
  const clearState = (): void => store.setState((state) => omit(state, [project.id]), true)

  try {
    await runSteps(workspace, project, styleUrls, controller.signal, (step, map) =>
      store.setState({
        [project.id]: { status: "running", step, map, cancel: () => controller.abort() },
      }),
    )
    clearState()
  } catch (error) {
    if (controller.signal.aborted) clearState()
    else store.setState({ [project.id]: { status: "failed", error } })
  } finally {
    releaseScope()
  }
}
