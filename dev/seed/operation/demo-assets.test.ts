import { isPointInArea } from "@acrewatt/geo/point-in-area"
import { expect, test } from "vitest"
import { toCountyPolygon } from "../demo-projects"
import { DEMO_SITES } from "../screening/demo-sites"
import { PRAIRIE_GATE_TURBINES, WILLOW_FLATS_ASSETS } from "./demo-assets"

test.each([
  ["Willow Array", WILLOW_FLATS_ASSETS],
  ["Gate Ridge", PRAIRIE_GATE_TURBINES],
])("puts the generating assets inside the site %s", (siteName, assets) => {
  const site = toCountyPolygon(DEMO_SITES.find(({ name }) => name === siteName).outline)

  const outsideAssets = assets.filter(({ location }) => !isPointInArea(location, site))

  expect(outsideAssets).toEqual([])
})
