export const DASHBOARD_SCREENS = {}
