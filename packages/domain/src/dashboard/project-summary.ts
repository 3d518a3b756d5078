import { zipObject } from "es-toolkit"
import type { PhaseChecklistItem } from "../lifecycle/checklist-item"
import { listUnseededItems } from "../lifecycle/default-checklist"
import { type Phase, PHASES, type Project } from "../projects/project"

export interface ChecklistProgress {
  doneCount: number
  itemCount: number
}

/** Totals that the server keeps on each project, so that the portfolio reads no child documents. */
export interface ProjectSummary {
  /** Holds every phase, so a phase change needs no recount. */
  checklists: Record<Phase, ChecklistProgress>
  assetCount: number
  /** The assets whose health is not `ok`. */
  unhealthyAssetCount: number
}

/** `storedItems` includes tombstones. An unseeded default item counts as open, as in the phase gate. */
export function countChecklistItems(
  storedItems: readonly Pick<PhaseChecklistItem, "id" | "phase" | "done" | "deletedAt">[],
): ProjectSummary["checklists"] {
  const items = [
    ...storedItems.filter((item) => item.deletedAt === null),
    ...listUnseededItems(storedItems).map(({ phase }) => ({ phase, done: false })),
  ]
  const counts = PHASES.map((phase) => {
    const phaseItems = items.filter((item) => item.phase === phase)
    return {
      doneCount: phaseItems.filter((item) => item.done).length,
      itemCount: phaseItems.length,
    }
  })
  return zipObject([...PHASES], counts)
}

const INITIAL_SUMMARY: ProjectSummary = {
  checklists: countChecklistItems([]),
  assetCount: 0,
  unhealthyAssetCount: 0,
}

/** `project.summary` is null until a total differs from that of a new project. */
export function getProjectSummary(project: Pick<Project, "summary">): ProjectSummary {
  return project.summary ?? INITIAL_SUMMARY
}
