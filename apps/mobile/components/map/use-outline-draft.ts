import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import { useState } from "react"
import { playSelectionHaptic } from "@/lib/haptics"
import {
  createOutlineDraft,
  type DraftVertex,
  findNearestEdge,
  insertVertex,
  listVertices,
  moveVertex,
  type OutlineDraft,
  removeVertex,
} from "./outline-draft"

export interface OutlineDraftState {
  draft: OutlineDraft
  selectedVertex: DraftVertex | null
  hasEdits: boolean
  selectVertex: (vertex: DraftVertex | null) => void
  /** Moves the selected vertex to `point`, or adds `point` if none is selected. */
  applyPoint: (point: GeoPoint) => void
  removeSelectedVertex: () => void
  undoEdit: () => void
}

export function useOutlineDraft(initialGeometry: AreaGeometry | null): OutlineDraftState {
  const [initialDraft] = useState(() => createOutlineDraft(initialGeometry))
  const [editedDrafts, setEditedDrafts] = useState<OutlineDraft[]>([])
  const [selectedVertex, selectVertex] = useState<DraftVertex | null>(null)

  function applyEdit(editDraft: (draft: OutlineDraft) => OutlineDraft): void {
    playSelectionHaptic()
    selectVertex(null)
    setEditedDrafts((drafts) => {
      const draft = drafts.at(-1) ?? initialDraft
      const nextDraft = editDraft(draft)
      return nextDraft === draft ? drafts : [...drafts, nextDraft]
    })
  }

  function applyPoint(point: GeoPoint): void {
    applyEdit((draft) => {
      if (selectedVertex) return moveVertex(draft, selectedVertex, point)
      // A new outline appends `point`. An existing one inserts it into the nearest edge.
      const edgeStart = initialGeometry ? findNearestEdge(draft, point) : listVertices(draft).at(-1)
      return insertVertex(draft, edgeStart, point)
    })
  }

  return {
    draft: editedDrafts.at(-1) ?? initialDraft,
    selectedVertex,
    hasEdits: editedDrafts.length > 0,
    selectVertex,
    applyPoint,
    removeSelectedVertex: () =>
      applyEdit((draft) => (selectedVertex ? removeVertex(draft, selectedVertex) : draft)),
    undoEdit: () => setEditedDrafts((drafts) => drafts.slice(0, -1)),
  }
}
