export const SCREENING_SCREENS = {}
