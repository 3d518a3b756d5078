import { ProjectSearchScreen } from "./project-search-screen"

export const SEARCH_SCREENS = {
  ProjectSearch: { screen: ProjectSearchScreen, linking: "projects/:projectId/search" },
}
