export const OVERVIEW_SCREENS = {}
