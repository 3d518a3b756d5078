import type { Phase } from "../projects/project"
import type { ProjectChild } from "../sync/synced-document"

export interface PhaseChecklistItem extends ProjectChild {
  phase: Phase
  label: string
  position: number
  done: boolean
  completedBy: string | null
  completedAt: number | null
  documentId: string | null
}
