export const DOCUMENT_SCREENS = {}
