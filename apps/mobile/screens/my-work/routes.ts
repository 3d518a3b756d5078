export const MY_WORK_SCREENS = {}
