import { listMediaIds } from "@acrewatt/domain/forms/answers"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { compact } from "es-toolkit"
import { useCallback, useMemo, useSyncExternalStore } from "react"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { memoizeByIdentity } from "@/lib/memoize-by-identity"
import { getRecordSources, listRecordEntries, type RecordSources } from "@/lib/record-entries"
import type { Draft } from "@/stores/draft-store"
import { subscribeToAll } from "@/stores/subscribe-to-all"
import { useDocuments, useLoadStatus } from "./use-documents"
import { useFocusedSubscription } from "./use-focused-subscription"
import { useTemplate } from "./use-templates"
import { useWorkspace } from "./use-workspace"

const getCorrectedIds = memoizeByIdentity(
  (records: readonly RecordEntry[]) => new Set(records.map((record) => record.correctsRecordId)),
)

function useRecordSources(projectId: string): RecordSources {
  const { view, drafts } = useWorkspace()
  // Keeps the project in memory and up to date.
  useLoadStatus(projectId)

  const subscribe = useFocusedSubscription(
    useCallback((listener: () => void) => subscribeToAll([view, drafts], listener), [view, drafts]),
  )
  const getSources = useShallow((id: string) => getRecordSources({ view, drafts }, id))
  return useSyncExternalStore(subscribe, () => getSources(projectId))
}

/** Returns a project's records with the user's drafts and queued records, newest first. */
export function useRecordEntries(projectId: string): readonly RecordEntry[] {
  const sources = useRecordSources(projectId)
  return useMemo(() => listRecordEntries(sources), [sources])
}

/** Returns the entries of one parcel or asset, without sorting the project's other records. */
export function useSubjectRecordEntries(
  projectId: string,
  subjectField: "parcelId" | "assetId",
  subjectId: string,
): readonly RecordEntry[] {
  const sources = useRecordSources(projectId)
  return useMemo(() => {
    const hasSubject = (entry: RecordEntry): boolean => entry[subjectField] === subjectId
    const records = sources.records.filter(hasSubject)
    // The second filter is for the drafts.
    return listRecordEntries({ ...sources, records }).filter(hasSubject)
  }, [sources, subjectField, subjectId])
}

export function useIsCorrected({ id, projectId }: RecordEntry): boolean {
  const records = useDocuments(projectId, "records")
  return getCorrectedIds(records).has(id)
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
