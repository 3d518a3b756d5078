import {
  removeChecklistItem,
  saveChecklistItem,
  setChecklistItemDone,
} from "@acrewatt/domain/lifecycle/checklist-transitions"
import { defineTransitionFunction } from "../core/transition-function"
import type { BackendDependencies } from "../dependencies"
import { saveChecklistTotals } from "../summaries/count-checklist-progress"
import { advancePhase } from "./advance-phase"
import { defineDeleteProject } from "./delete-project"
import { defineFinishDeletions } from "./finish-deletions"
import { revertPhase } from "./revert-phase"
import { seedChecklist } from "./seed-checklist"

export function createLifecycleFunctions(dependencies: BackendDependencies): object {
  return {
    seedChecklist,
    saveChecklistItem: defineTransitionFunction(saveChecklistItem, {
      afterCommit: saveChecklistTotals,
    }),
    setChecklistItemDone: defineTransitionFunction(setChecklistItemDone),
    removeChecklistItem: defineTransitionFunction(removeChecklistItem),
    advancePhase,
    revertPhase,
    deleteProject: defineDeleteProject(dependencies),
    finishDeletions: defineFinishDeletions(dependencies),
  }
}
