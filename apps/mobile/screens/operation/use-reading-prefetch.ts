import { sumBy } from "es-toolkit"
import { useEffect, useSyncExternalStore } from "react"
import { useStore } from "zustand"
import { useWorkspace } from "@/hooks/use-workspace"
import { downloadRecentReadings } from "@/sync/reading-downloads"

/** Debounces the prefetch past the first render and across the calls of one import. */
const PREFETCH_DELAY_MS = 1500

/** Downloads in the background what every asset's chart needs offline. */
export function useReadingPrefetch(projectId: string): void {
  const workspace = useWorkspace()
  const isOnline = useStore(workspace.connection, (state) => state.status === "online")
  const { view } = workspace
  // Unlike `useDocuments`, this also updates while another screen is focused.
  const revisionTotal = useSyncExternalStore(view.subscribe, () =>
    sumBy(view.listDocuments(projectId, "assets"), (asset) => asset.readingSummary?.revision ?? 0),
  )

  useEffect(() => {
    if (!isOnline || revisionTotal === 0) return undefined
    const controller = new AbortController()
    const timer = setTimeout(() => {
      downloadRecentReadings(workspace, projectId, controller.signal).catch((error: unknown) => {
        if (!controller.signal.aborted)
          console.warn(`Cannot download the readings of ${projectId}`, error)
      })
    }, PREFETCH_DELAY_MS)
    return () => {
      clearTimeout(timer)
      controller.abort()
    }
  }, [workspace, projectId, isOnline, revisionTotal])
}
