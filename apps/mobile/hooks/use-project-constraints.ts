import type { Constraints } from "@acrewatt/domain/screening/constraints"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { noop } from "es-toolkit"
import { useCallback, useEffect, useMemo } from "react"
import { useStore } from "zustand"
import { getRetryDelayMs } from "@/sync/backoff"
import { getRegionDataStore } from "@/sync/region-data"
import { combineConstraints } from "@/sync/site-assessments"
import { planSlopeDownload, type SlopeStatus } from "@/sync/slope-downloads"
import { useDocuments, useLoadStatus, useProject } from "./use-documents"
import { useWorkspace } from "./use-workspace"

interface ProjectConstraints {
  /** The region data and the project's own layers. Null until the first read or download ends. */
  constraints: Constraints | null
  /** The region data alone. Null while the phone has no copy. */
  regionConstraints: Constraints | null
  /** The failure of the last download, or null. */
  downloadError: unknown
  /** Whether the phone has the slope windows that the sites need. */
  slopeStatus: SlopeStatus | "downloading"
}

/**
 * Downloads the region data when the phone has none, when the boundary changes, and once a day. A new
 * or changed site gets its slope windows.
 */
export function useProjectConstraints(projectId: string): ProjectConstraints {
  const workspace = useWorkspace()
  const boundary = useProject(projectId)?.boundary
  const layers = useDocuments(projectId, "constraintLayers")
  const sites = useDocuments(projectId, "sites")
  const isLoadingLayers = useLoadStatus(projectId) === "loading"
  const { status, connectionCount } = useStore(workspace.connection)
  const store = useMemo(() => getRegionDataStore(workspace, projectId), [workspace, projectId])
  const { isRead, data, error, failureCount } = useStore(store)
  const regionConstraints = data?.constraints
  const constraints = useMemo(
    () => combineConstraints(layers, regionConstraints),
    [layers, regionConstraints],
  )
  const slopeStatus = useMemo(
    () => planSlopeDownload(constraints, sites).status,
    [constraints, sites],
  )

  const refreshData = useCallback(() => {
    // The store keeps the error.
    if (boundary && status === "online") store.refreshData(getBoundingBox(boundary)).catch(noop)
  }, [store, boundary, status])

  useEffect(() => refreshData(), [refreshData, connectionCount])

  useEffect(() => {
    if (slopeStatus === "incomplete") refreshData()
  }, [refreshData, slopeStatus, sites])

  useEffect(() => {
    if (failureCount === 0 || error instanceof UserFacingError) return
    const timer = setTimeout(refreshData, getRetryDelayMs(failureCount))
    return () => clearTimeout(timer)
  }, [refreshData, failureCount, error])

  const canDownload = !error && status !== "offline"
  const isLoadingRegion = !isRead || (!data && canDownload)
  return {
    constraints: isLoadingLayers || isLoadingRegion ? null : constraints,
    regionConstraints: regionConstraints ?? null,
    downloadError: error,
    slopeStatus: slopeStatus === "incomplete" && canDownload ? "downloading" : slopeStatus,
  }
}
