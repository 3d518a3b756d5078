import { PORTFOLIO_PHASES, PORTFOLIO_PROBLEMS } from "@acrewatt/domain/portfolio/portfolio-entry"
import { TECHNOLOGIES } from "@acrewatt/domain/projects/project"
import { PortfolioListScreen } from "./portfolio-list-screen"
import { PortfolioMapScreen } from "./portfolio-map-screen"
import { PortfolioScreen } from "./portfolio-screen"

/** Returns a parser of a link parameter that drops any text other than `values`. */
function createValueParser<Value extends string>(
  values: readonly Value[],
): (text: string) => Value | undefined {
  return (text) => values.find((value) => value === text)
}

const FILTER_PARSERS = {
  technology: createValueParser(TECHNOLOGIES),
  phase: createValueParser(PORTFOLIO_PHASES),
  problem: createValueParser(PORTFOLIO_PROBLEMS),
}

export const PORTFOLIO_SCREENS = {
  Portfolio: { screen: PortfolioScreen, linking: "portfolio" },
  PortfolioList: {
    screen: PortfolioListScreen,
    linking: { path: "portfolio/projects", parse: FILTER_PARSERS },
  },
  PortfolioMap: {
    screen: PortfolioMapScreen,
    linking: { path: "portfolio/map", parse: { technology: FILTER_PARSERS.technology } },
  },
}
