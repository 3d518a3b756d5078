import { sortBy } from "es-toolkit"
import Joi from "joi"
import type { Phase } from "../projects/project"
import type { FieldEdits } from "../sync/field-edits"
import type { ProjectChild } from "../sync/synced-document"

export interface PhaseChecklistItem extends ProjectChild {
  phase: Phase
  label: string
  position: number
  done: boolean
  completedBy: string | null
  completedAt: number | null
  documentId: string | null
  fieldEdits: FieldEdits
}

export const OPEN_ITEM_STATE = {
  done: false,
  completedBy: null,
  completedAt: null,
} satisfies Partial<PhaseChecklistItem>

export const checklistLabelSchema = Joi.string().trim().max(120).messages({
  "string.empty": "Say what has to be done",
  "string.max": "Use at most {#limit} characters",
})

export function listPhaseItems<Item extends Pick<PhaseChecklistItem, "id" | "phase" | "position">>(
  items: readonly Item[],
  phase: Phase,
): Item[] {
  return sortBy(
    items.filter((item) => item.phase === phase),
    ["position", "id"],
  )
}
