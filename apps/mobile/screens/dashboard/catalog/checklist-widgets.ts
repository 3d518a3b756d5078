import { listPhaseItems } from "@acrewatt/domain/lifecycle/checklist-item"
import { buildBreakdown, buildProgressCounter, type StatusScheme } from "./widget-content"
import { defineWidget } from "./widget-definition"

const GROUP = "Checklist"

const CHECKLIST_SCHEME: StatusScheme<"done" | "open"> = {
  statuses: ["done", "open"],
  labels: { done: "Done", open: "To do" },
  tones: { done: "success", open: "neutral" },
  getLink: () => ({ route: "Checklist" }),
  emptyMessage: "This phase has no checklist items.",
}

export const CHECKLIST_WIDGETS = [
  defineWidget({
    kind: "counter",
    source: "checklist",
    title: "Checklist done",
    group: GROUP,
    inputNames: ["checklistItems", "phase"],
    computeContent({ checklistItems, phase }) {
      const items = listPhaseItems(checklistItems, phase)
      const doneCount = items.filter((item) => item.done).length
      return buildProgressCounter(doneCount, items.length, CHECKLIST_SCHEME.getLink())
    },
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "checklist",
    title: "Checklist of this phase",
    group: GROUP,
    inputNames: ["checklistItems", "phase"],
    computeContent({ checklistItems, phase }) {
      const items = listPhaseItems(checklistItems, phase)
      return buildBreakdown(
        CHECKLIST_SCHEME,
        items.length,
        (status) => items.filter((item) => item.done === (status === "done")).length,
      )
    },
  }),
]
