import { ProjectEditorScreen } from "./project-editor-screen"

export const PROJECT_EDITOR_SCREENS = {
  ProjectEditor: {
    screen: ProjectEditorScreen,
    linking: "project-editor/:projectId?",
    options: { animation: "slide_from_bottom" as const },
  },
}
