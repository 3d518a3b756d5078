export const ISSUE_SCREENS = {}
