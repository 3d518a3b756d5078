export const REPORT_SCREENS = {}
