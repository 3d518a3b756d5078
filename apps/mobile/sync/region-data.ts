import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { Project } from "@acrewatt/domain/projects/project"
import type { Constraints } from "@acrewatt/domain/screening/constraints"
import type {
  ProjectConstraintsRequest,
  ProjectConstraintsResponse,
} from "@acrewatt/domain/screening/project-constraints"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { millisecondsInDay } from "date-fns/constants"
import { isEqual } from "es-toolkit"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

const DOWNLOAD_KEY = "constraints"
/** The function can run for a minute, and its response can be tens of megabytes. */
const DOWNLOAD_TIMEOUT_MS = 180_000

interface RegionData {
  constraints: Constraints
  version: string
  boundingBox: BoundingBox
  checkedAt: number
}

interface RegionDataState {
  /** False until the phone's copy has been read from disk. */
  isRead: boolean
  data: RegionData | null
  /** The failure of the last download. */
  error: unknown
  /** The number of downloads that have failed in a row. */
  failureCount: number
}

/** The phone's copy of the region data around one project. */
interface RegionDataStore extends StoreApi<RegionDataState> {
  /** Resolves with the stored copy, without a request. */
  readData: () => Promise<RegionData | null>
  /** Asks the server, unless the copy is for `boundingBox` and younger than `maxAgeMs`. */
  refreshData: (boundingBox: BoundingBox, maxAgeMs?: number) => Promise<void>
}

function createRegionDataStore(
  { services, downloads, clock }: SyncContext,
  projectId: string,
): RegionDataStore {
  const store = createStore<RegionDataState>(() => ({
    isRead: false,
    data: null,
    error: null,
    failureCount: 0,
  }))
  const runSerially = pLimit(1)
  const initialRead = downloads
    .readValue<RegionData>(projectId, DOWNLOAD_KEY)
    .then((data) => store.setState({ isRead: true, data: data ?? null }))

  async function readData(): Promise<RegionData | null> {
    await initialRead
    return store.getState().data
  }

  async function downloadData(
    boundingBox: BoundingBox,
    stored: RegionData | null,
  ): Promise<RegionData> {
    const request: ProjectConstraintsRequest = {
      boundingBox,
      knownVersion: stored?.version ?? null,
    }
    const { version, constraintsJson } = await runWithTimeout(
      () =>
        services.functions.call<ProjectConstraintsResponse>(
          "getProjectConstraints",
          request,
          DOWNLOAD_TIMEOUT_MS,
        ),
      DOWNLOAD_TIMEOUT_MS,
    )
    const constraints: Constraints =
      constraintsJson === null ? stored?.constraints : JSON.parse(constraintsJson)
    return { constraints, version, boundingBox, checkedAt: clock.getTimeMs() }
  }

  async function refreshData(
    boundingBox: BoundingBox,
    maxAgeMs = millisecondsInDay,
  ): Promise<void> {
    const stored = await readData()
    const isCurrent =
      stored &&
      isEqual(stored.boundingBox, boundingBox) &&
      Math.abs(clock.getTimeMs() - stored.checkedAt) < maxAgeMs
    if (isCurrent) return
    try {
      const data = await downloadData(boundingBox, stored)
      store.setState({ data, error: null, failureCount: 0 })
      await downloads.writeValue(projectId, DOWNLOAD_KEY, data)
    } catch (error) {
      store.setState(({ failureCount }) => ({ error, failureCount: failureCount + 1 }))
      throw error
    }
  }

  /** Several screens ask at once. Those queued behind a failure share it instead of retrying. */
  function queueRefresh(boundingBox: BoundingBox, maxAgeMs?: number): Promise<void> {
    const { failureCount } = store.getState()
    return runSerially(() => {
      const state = store.getState()
      if (state.failureCount > failureCount) throw state.error
      return refreshData(boundingBox, maxAgeMs)
    })
  }

  return { ...store, readData, refreshData: queueRefresh }
}

/** Only the most recent project's data is retained, since it can take tens of megabytes. */
const recentStores = new WeakMap<SyncContext, { projectId: string; store: RegionDataStore }>()

export function getRegionDataStore(context: SyncContext, projectId: string): RegionDataStore {
  const recent = recentStores.get(context)
  if (recent?.projectId === projectId) return recent.store

  const store = createRegionDataStore(context, projectId)
  recentStores.set(context, { projectId, store })
  return store
}

/** Brings the phone's copy up to date, whatever its age. Resolves once it is on disk. */
export function downloadRegionData(context: SyncContext, project: Project): Promise<void> {
  return getRegionDataStore(context, project.id).refreshData(getBoundingBox(project.boundary), 0)
}
