import { CONSTRAINT_KIND_LABELS } from "./constraint-layer"
import type { Exclusion, ExclusionCause, SiteAnalysis, SiteLayout } from "./site-analysis"

export const SPARSE_SLOPES_LABEL = "Rough slope data"

export const SPARSE_SLOPES_MESSAGE =
  "Slope and steep land are rough estimates until the site's detailed terrain is downloaded."

/** Returns the causes that limit building but lack data, so that the buildable area is an upper bound. */
export function listDataGaps(analysis: SiteAnalysis): ExclusionCause[] {
  return analysis.uncoveredCauses.filter((cause) => hasExclusion(analysis, cause))
}

/** Returns true if `cause` limits building in any layout of the site. */
export function hasExclusion({ layouts }: SiteAnalysis, cause: ExclusionCause): boolean {
  return layouts.some((layout) => findExclusion(layout, cause))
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
