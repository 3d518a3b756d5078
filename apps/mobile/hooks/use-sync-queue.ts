import { throttle } from "es-toolkit"
import { useEffect, useState } from "react"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import type { Draft } from "@/stores/draft-store"
import type { Notice } from "@/stores/notice-store"
import { subscribeToAll } from "@/stores/subscribe-to-all"
import { listQueueItems, type QueueItem } from "@/sync/queue-items"
import { isProjectDeleted } from "@/sync/sync-context"
import { usePreferences, useWorkspace } from "./use-workspace"

/** A draining queue changes hundreds of times a second. */
const REFRESH_INTERVAL_MS = 200

interface SyncQueue {
  items: QueueItem[]
  notices: Notice[]
  /** Drafts whose project has been deleted, so that no Field tab lists them. */
  orphanedDrafts: Draft[]
  /** Damaged files of unsent work that the user has not been told about. */
  unreadablePaths: string[]
}

export function useSyncQueue(): SyncQueue {
  const workspace = useWorkspace()
  const { reportedPaths } = usePreferences()
  const notices = useStore(workspace.notices, (state) => state.items)
  const orphanedDrafts = useStore(
    workspace.drafts,
    useShallow((state) =>
      [...state.items.values()].filter((draft) => isProjectDeleted(workspace, draft.projectId)),
    ),
  )
  const [items, setItems] = useState(() => listQueueItems(workspace))

  useEffect(() => {
    const { view, uploads, pushRunner, uploadRunner, connection } = workspace
    const refreshItems = throttle(() => setItems(listQueueItems(workspace)), REFRESH_INTERVAL_MS)
    const sources = [view, uploads, pushRunner, uploadRunner, connection]
    const unsubscribe = subscribeToAll(sources, refreshItems)
    refreshItems()
    return () => {
      refreshItems.cancel()
      unsubscribe()
    }
  }, [workspace])

  const unreadablePaths = [workspace.drafts, workspace.mutations, workspace.uploads]
    .flatMap((store) => store.getState().unreadablePaths)
    .filter((path) => !reportedPaths.includes(path))

  return { items, notices: [...notices.values()], orphanedDrafts, unreadablePaths }
}
