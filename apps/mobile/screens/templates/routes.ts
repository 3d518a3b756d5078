export const TEMPLATE_SCREENS = {}
