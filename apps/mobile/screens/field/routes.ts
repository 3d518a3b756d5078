export const FIELD_SCREENS = {}
