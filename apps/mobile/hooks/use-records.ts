import { listMediaIds } from "@acrewatt/domain/forms/answers"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { compact } from "es-toolkit"
import { useCallback, useMemo, useSyncExternalStore } from "react"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { getRecordSources, listRecordEntries } from "@/lib/record-entries"
import type { Draft } from "@/stores/draft-store"
import { subscribeToAll } from "@/stores/subscribe-to-all"
import { useLoadStatus } from "./use-documents"
import { useFocusedSubscription } from "./use-focused-subscription"
import { useTemplate } from "./use-templates"
import { useWorkspace } from "./use-workspace"

/** Returns a project's records with the user's drafts and queued records, newest first. */
export function useRecordEntries(projectId: string): readonly RecordEntry[] {
  const { view, drafts } = useWorkspace()
  // Keeps the project in memory and up to date.
  useLoadStatus(projectId)

  const subscribe = useFocusedSubscription(
    useCallback((listener: () => void) => subscribeToAll([view, drafts], listener), [view, drafts]),
  )
  const getSources = useShallow((id: string) => getRecordSources({ view, drafts }, id))
  const sources = useSyncExternalStore(subscribe, () => getSources(projectId))
  return useMemo(() => listRecordEntries(sources), [sources])
}

export function useDraft(draftId: string | undefined): Draft | undefined {
  return useStore(useWorkspace().drafts, (state) =>
    draftId ? state.items.get(draftId) : undefined,
  )
}

export function useIsDraftStored(draftId: string): boolean {
  return useStore(useWorkspace().drafts, (state) => state.items.has(draftId))
}

/** Returns the MediaItems of a submitted record, in form order. */
export function useRecordMedia(record: RecordEntry | undefined): MediaItem[] {
  const { view } = useWorkspace()
  const fields = useTemplate(record)?.fields ?? []
  const getMediaItems = useShallow((entry: RecordEntry | undefined) =>
    entry
      ? compact(
          listMediaIds(fields, entry.values).map((id) =>
            view.getDocument(entry.projectId, "media", id),
          ),
        )
      : [],
  )
  return useSyncExternalStore(view.subscribe, () => getMediaItems(record))
}
