import { listPhaseItems, type PhaseChecklistItem } from "@acrewatt/domain/lifecycle/checklist-item"
import { DEFAULT_CHECKLIST } from "@acrewatt/domain/lifecycle/default-checklist"
import type { Phase } from "@acrewatt/domain/projects/project"
import { useSyncExternalStore } from "react"
import { useDocuments } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"

export interface Checklist {
  items: PhaseChecklistItem[]
  openItems: PhaseChecklistItem[]
  /** False until the server has seeded the checklist and the phone has pulled it. */
  isAvailable: boolean
  hasUnsentChanges: boolean
}

export function useChecklist(projectId: string, phase: Phase): Checklist {
  const { view } = useWorkspace()
  const items = listPhaseItems(useDocuments(projectId, "checklistItems"), phase)
  const isAvailable = useSyncExternalStore(view.subscribe, () =>
    DEFAULT_CHECKLIST.some(({ id }) => view.getDocument(projectId, "checklistItems", id)),
  )
  const hasUnsentChanges = useSyncExternalStore(
    view.subscribe,
    () => view.getPendingMutations(projectId, "checklistItems").size > 0,
  )
  return { items, openItems: items.filter((item) => !item.done), isAvailable, hasUnsentChanges }
}
