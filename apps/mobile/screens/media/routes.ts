export const MEDIA_SCREENS = {}
