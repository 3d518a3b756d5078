export const PORTFOLIO_SCREENS = {}
