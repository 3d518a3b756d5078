import { CONSTRAINT_KIND_LABELS } from "./constraint-layer"
import type { Exclusion, ExclusionCause, SiteAnalysis, SiteLayout } from "./site-analysis"

export const SPARSE_SLOPES_LABEL = "Rough slope data"

export const SPARSE_SLOPES_MESSAGE =
  "Slope and steep land are rough estimates until the site's detailed terrain is downloaded."

/** Returns the causes that limit building but lack data, so that the buildable area is an upper bound. */
export function listDataGaps({ layouts, uncoveredCauses }: SiteAnalysis): ExclusionCause[] {
  return uncoveredCauses.filter((cause) => layouts.some((layout) => findExclusion(layout, cause)))
}

export function findExclusion(layout: SiteLayout, cause: ExclusionCause): Exclusion | undefined {
  return layout.buildableArea.exclusions.find((exclusion) => exclusion.cause === cause)
}

/** Returns the names of `listDataGaps`, to use within a sentence. */
export function listDataGapNames(analysis: SiteAnalysis): string[] {
  return listDataGaps(analysis).map((cause) =>
    cause === "slope" ? "slope" : CONSTRAINT_KIND_LABELS[cause].toLowerCase(),
  )
}
