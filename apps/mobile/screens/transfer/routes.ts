export const TRANSFER_SCREENS = {}
