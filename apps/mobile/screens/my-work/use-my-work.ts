import type { MyWork, ProjectWork } from "@acrewatt/domain/my-work/project-work"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useIsFocused } from "@react-navigation/native"
import { uniqBy } from "es-toolkit"
import pLimit from "p-limit"
import { useEffect, useState, useSyncExternalStore } from "react"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { useDocuments } from "@/hooks/use-documents"
import { useDownloadedValue } from "@/hooks/use-downloaded-value"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"
import { getErrorMessage } from "@/lib/error-message"
import { showErrorToast } from "@/lib/toast"
import { readLocalWork } from "@/sync/local-work"

const WORK_COLLECTIONS = ["parcels", "issues", "records"] as const

const runSerially = pLimit(1)

interface MyWorkState {
  /** Only the projects whose work is known. */
  projectWork: ProjectWork[]
  isLoading: boolean
  /** True when the last request failed although the phone has a connection. */
  hasFailed: boolean
  reload: () => void
}

/** Returns a value that changes when work changes in a project that is open. It opens none. */
function useOpenProjectsRevision(): unknown {
  const { view, pull } = useWorkspace()
  const scopeIds = useStore(
    pull,
    useShallow((state) => Object.keys(state.statuses)),
  )
  const listCollections = useShallow((ids: string[]) =>
    ids.flatMap((id) => WORK_COLLECTIONS.map((collection) => view.listDocuments(id, collection))),
  )
  return useSyncExternalStore(view.subscribe, () => listCollections(scopeIds))
}

export function useMyWork(): MyWorkState {
  const workspace = useWorkspace()
  const isFocused = useIsFocused()
  const isOffline = useIsOffline()
  const projectCount = useDocuments(ORG_SCOPE, "projects").length
  const revision = useOpenProjectsRevision()
  const isQueueEmpty = useStore(workspace.mutations, (state) => state.items.size === 0)
  const [isRefreshed, setIsRefreshed] = useState(false)
  const [result, setResult] = useState<{
    serverWork: MyWork | undefined
    localWork: ProjectWork[]
  }>()

  const {
    value: serverWork,
    isLoading,
    reload,
  } = useDownloadedValue({
    scopeId: ORG_SCOPE,
    key: isFocused ? "my-work" : null,
    revision: isQueueEmpty,
    async fetchValue() {
      setIsRefreshed(false)
      const work = await workspace.services.functions.call<MyWork>("listMyWork", {})
      setIsRefreshed(true)
      return work
    },
  })

  useEffect(() => {
    if (!isFocused) return undefined
    const controller = new AbortController()
    runSerially(readLocalWork, workspace, serverWork, controller.signal).then(
      (localWork) => !controller.signal.aborted && setResult({ serverWork, localWork }),
      (error) => showErrorToast(getErrorMessage(error)),
    )
    return () => controller.abort()
  }, [workspace, serverWork, isFocused, isOffline, projectCount, revision])

  return {
    projectWork: uniqBy(
      [...(result?.localWork ?? []), ...(result?.serverWork?.projects ?? [])],
      (work) => work.projectId,
    ),
    isLoading: isLoading || !result || result.serverWork !== serverWork,
    hasFailed: !isRefreshed && !isLoading && !isOffline,
    reload,
  }
}
