export const PROJECT_EDITOR_SCREENS = {}
