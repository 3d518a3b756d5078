import { DEFAULT_SCREENING_SETTINGS } from "@acrewatt/domain/screening/default-settings"
import { expect, test } from "vitest"
import { runToCompletion } from "../computation"
import { buildConstraints, buildRasterLayer, buildRectangle } from "../test-support/local-shapes"
import { createSiteAnalyzer } from "./site-analyzer"

/** The layer ends 1,500 m east of the origin. */
const SUBSAMPLED_ELEVATION = { ...buildRasterLayer("elevation", () => 0), isSubsampled: true }

test.each([
  { position: "inside", westM: 0, expected: true },
  { position: "partly outside", westM: 1300, expected: true },
  { position: "outside", westM: 2000, expected: false },
])(
  "without a slope window, a site $position a subsampled layer has hasSparseSlopes=$expected",
  ({ westM, expected }) => {
    const analyzeSite = createSiteAnalyzer(buildRectangle(westM, 0, westM + 1000, 1000))

    const analysis = runToCompletion(
      analyzeSite(buildConstraints(SUBSAMPLED_ELEVATION), "solar", DEFAULT_SCREENING_SETTINGS),
    )

    expect(analysis.hasSparseSlopes).toBe(expected)
  },
)
