import { CONSTRAINT_KIND_LABELS } from "./constraint-layer"
import type { Exclusion, ExclusionCause, SiteAnalysis, SiteLayout } from "./site-analysis"

export const SPARSE_SLOPES_MESSAGE =
  "In a project this large, slope is only sampled. On a site this small, steep land is a rough estimate. For exact figures, screen it in a smaller project."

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
