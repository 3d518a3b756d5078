export const MAP_SCREENS = {}
