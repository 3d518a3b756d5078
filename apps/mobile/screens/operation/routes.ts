export const OPERATION_SCREENS = {}
