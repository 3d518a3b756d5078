import { getNaturalSortKey } from "@acrewatt/domain/natural-sort-key"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import {
  getRankGroup,
  type RankGroup,
  type SiteAssessment,
} from "@acrewatt/domain/screening/site-assessment"
import { sortByKeys } from "@acrewatt/domain/sort-by-keys"
import { groupBy, keyBy, orderBy } from "es-toolkit"

export const SITE_ORDER_LABELS = {
  score: "Best score",
  capacity: "Most MW",
  name: "Name",
}

export type SiteOrder = keyof typeof SITE_ORDER_LABELS

interface SiteItem {
  site: CandidateSite
  /** Null while the project's sites are being assessed. */
  assessment: SiteAssessment | null
  /** Consecutive items with the same heading form a group. */
  heading: string | null
}

const GROUP_HEADINGS: Record<RankGroup, string | null> = {
  complete: null,
  incomplete: "With missing metrics",
  blocked: "With a blocking finding",
  rejected: "Rejected",
}

function sortByName(items: SiteItem[]): SiteItem[] {
  return sortByKeys(items, ({ site }) => [getNaturalSortKey(site.name)])
}

/** `assessments` are in rank order. The order by capacity keeps their groups. */
export function listSiteItems(
  sites: readonly CandidateSite[],
  assessments: SiteAssessment[] | null,
  order: SiteOrder,
): SiteItem[] {
  if (assessments?.length !== sites.length)
    return sortByName(sites.map((site) => ({ site, assessment: null, heading: null })))

  // `assessment.site` is stale during a recomputation, and the status filter must not use it.
  const sitesById = keyBy(sites, ({ id }) => id)
  const items = assessments.map((assessment) => ({
    site: sitesById[assessment.site.id] ?? assessment.site,
    assessment,
    heading: order === "name" ? null : GROUP_HEADINGS[getRankGroup(assessment)],
  }))
  if (order === "score") return items
  if (order === "name") return sortByName(items)
  return Object.values(groupBy(items, ({ assessment }) => getRankGroup(assessment))).flatMap(
    (group) => orderBy(group, [({ assessment }) => assessment.capacityMw], ["desc"]),
  )
}
