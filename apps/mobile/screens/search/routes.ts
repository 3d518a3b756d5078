export const SEARCH_SCREENS = {}
