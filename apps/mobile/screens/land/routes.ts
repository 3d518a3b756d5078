export const LAND_SCREENS = {}
