import { FORM_OPTIONS } from "@/lib/route-options"
import { ActivityScreen } from "./activity-screen"
import { ChecklistItemScreen } from "./checklist-item-screen"
import { ChecklistScreen } from "./checklist-screen"
import { DeleteProjectScreen } from "./delete-project-screen"
import { RevertPhaseScreen } from "./revert-phase-screen"

export const OVERVIEW_SCREENS = {
  Activity: { screen: ActivityScreen, linking: "projects/:projectId/activity" },
  Checklist: { screen: ChecklistScreen, linking: "projects/:projectId/checklist" },
  ChecklistItem: {
    screen: ChecklistItemScreen,
    linking: "projects/:projectId/checklist/:phase/item",
    options: FORM_OPTIONS,
  },
  RevertPhase: {
    screen: RevertPhaseScreen,
    linking: "projects/:projectId/move-back",
    options: FORM_OPTIONS,
  },
  DeleteProject: {
    screen: DeleteProjectScreen,
    linking: "projects/:projectId/delete",
    options: FORM_OPTIONS,
  },
}
