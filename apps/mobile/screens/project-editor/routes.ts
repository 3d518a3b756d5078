import { FORM_OPTIONS } from "@/lib/route-options"
import { ProjectEditorScreen } from "./project-editor-screen"

export const PROJECT_EDITOR_SCREENS = {
  ProjectEditor: {
    screen: ProjectEditorScreen,
    linking: "project-editor/:projectId?",
    options: FORM_OPTIONS,
  },
}
