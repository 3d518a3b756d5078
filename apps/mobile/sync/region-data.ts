import type { BoundingBox } from "@acrewatt/domain/geometry"
import type { Project } from "@acrewatt/domain/projects/project"
import type { Constraints, SlopeWindows } from "@acrewatt/domain/screening/constraints"
import type {
  ProjectConstraintsRequest,
  ProjectConstraintsResponse,
  SlopeWindowsRequest,
} from "@acrewatt/domain/screening/project-constraints"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { millisecondsInDay } from "date-fns/constants"
import { isEqual, omit } from "es-toolkit"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import { planSlopeDownload } from "./slope-downloads"
import type { SyncContext } from "./sync-context"
import { runWithTimeout } from "./timeout"

const CONSTRAINTS_KEY = "constraints"
/** The windows have their own file, so that a new site does not rewrite the larger one. */
const SLOPE_WINDOWS_KEY = "slope-windows"
/** A function can run for a minute, and its response can be tens of megabytes. */
const DOWNLOAD_TIMEOUT_MS = 180_000

interface RegionData {
  constraints: Constraints
  version: string
  boundingBox: BoundingBox
  checkedAt: number
}

interface StoredSlopeWindows {
  /** The version of the region data with which the windows were downloaded. */
  version: string
  slopeWindows: SlopeWindows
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
  /**
   * Asks the server, unless the copy is for `boundingBox` and younger than `maxAgeMs`. Then downloads
   * the slope windows that the project's sites lack.
   */
  refreshData: (boundingBox: BoundingBox, maxAgeMs?: number) => Promise<void>
}

function setSlopeWindows(data: RegionData, slopeWindows: SlopeWindows): RegionData {
  return { ...data, constraints: { ...data.constraints, slopeWindows } }
}

async function readStoredData(
  { downloads }: SyncContext,
  projectId: string,
): Promise<RegionData | null> {
  const [data, stored] = await Promise.all([
    downloads.readValue<RegionData>(projectId, CONSTRAINTS_KEY),
    downloads.readValue<StoredSlopeWindows>(projectId, SLOPE_WINDOWS_KEY),
  ])
  if (!data) return null
  return stored?.version === data.version ? setSlopeWindows(data, stored.slopeWindows) : data
}

function createRegionDataStore(context: SyncContext, projectId: string): RegionDataStore {
  const { services, downloads, clock, cache, view } = context
  const store = createStore<RegionDataState>(() => ({
    isRead: false,
    data: null,
    error: null,
    failureCount: 0,
  }))
  const runSerially = pLimit(1)
  const initialRead = readStoredData(context, projectId).then((data) =>
    store.setState({ isRead: true, data }),
  )

  async function readData(): Promise<RegionData | null> {
    await initialRead
    return store.getState().data
  }

  function callFunction<Response>(name: string, request: object): Promise<Response> {
    return runWithTimeout(
      () => services.functions.call<Response>(name, request, DOWNLOAD_TIMEOUT_MS),
      DOWNLOAD_TIMEOUT_MS,
    )
  }

  async function downloadData(
    boundingBox: BoundingBox,
    stored: RegionData | null,
  ): Promise<RegionData> {
    const request: ProjectConstraintsRequest = {
      boundingBox,
      knownVersion: stored?.version ?? null,
    }
    const { version, constraintsJson } = await callFunction<ProjectConstraintsResponse>(
      "getProjectConstraints",
      request,
    )
    const constraints: Constraints =
      constraintsJson === null ? stored?.constraints : JSON.parse(constraintsJson)
    return { constraints, version, boundingBox, checkedAt: clock.getTimeMs() }
  }

  async function saveSlopeWindows({ version, constraints }: RegionData): Promise<void> {
    const stored: StoredSlopeWindows = { version, slopeWindows: constraints.slopeWindows ?? {} }
    await downloads.writeValue(projectId, SLOPE_WINDOWS_KEY, stored)
  }

  async function refreshConstraints(
    boundingBox: BoundingBox,
    maxAgeMs = millisecondsInDay,
  ): Promise<RegionData> {
    const stored = await readData()
    const isCurrent =
      stored &&
      isEqual(stored.boundingBox, boundingBox) &&
      Math.abs(clock.getTimeMs() - stored.checkedAt) < maxAgeMs
    if (isCurrent) return stored

    const data = await downloadData(boundingBox, stored)
    store.setState({ data, error: null, failureCount: 0 })
    const constraints = omit(data.constraints, ["slopeWindows"])
    await downloads.writeValue(projectId, CONSTRAINTS_KEY, { ...data, constraints })
    // Restores the file after the offline copy was removed, and empties it for a new version.
    if (stored?.constraints.slopeWindows) await saveSlopeWindows(data)
    return data
  }

  /** Saves each response before the next request, so an interrupted download keeps its progress. */
  async function downloadSlopeWindows(stored: RegionData): Promise<void> {
    // Before the project is read from disk, the windows of its sites would seem unused.
    if (!(projectId in cache.getState().scopes)) return
    const sites = view.listDocuments(projectId, "sites")
    const { boxes, retainedWindows } = planSlopeDownload(stored.constraints, sites)
    if (boxes.length === 0) return

    const request: SlopeWindowsRequest = { boxes }
    const newWindows = await callFunction<SlopeWindows>("getSlopeWindows", request)
    const data = setSlopeWindows(stored, { ...retainedWindows, ...newWindows })
    store.setState({ data, error: null, failureCount: 0 })
    await saveSlopeWindows(data)
    await downloadSlopeWindows(data)
  }

  async function refreshData(boundingBox: BoundingBox, maxAgeMs?: number): Promise<void> {
    try {
      await downloadSlopeWindows(await refreshConstraints(boundingBox, maxAgeMs))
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
