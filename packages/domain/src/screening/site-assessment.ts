import { orderBy, pick, sumBy } from "es-toolkit"
import type { GeoPoint } from "../geometry"
import type { Technology } from "../projects/project"
import type { CandidateSite, MetricKey, MetricWeights, SourcedMetrics } from "./candidate-site"
import { hashGeometry } from "./geometry-hash"
import { scoreSite, type SiteScore } from "./score"
import type { SiteAnalysis } from "./site-analysis"

const RASTER_METRIC_KEYS: MetricKey[] = ["windSpeedMs", "irradianceKwhM2", "slopePct"]
const NO_METRICS: SourcedMetrics = { metrics: {}, metricSources: {} }
const MIN_CAPACITY_MW = 0.01

const ZERO_SUB_SCORE_FINDINGS: Record<MetricKey, string> = {
  windSpeedMs: "Too little wind",
  irradianceKwhM2: "Too little sun",
  slopePct: "Too steep",
  gridDistanceKm: "Too far from the grid",
  protectedOverlapPct: "Fully protected",
  dwellingsWithin500m: "10 or more homes nearby",
}

export interface SiteAssessment extends SiteScore, SiteAnalysis {
  site: CandidateSite
  /** For a hybrid project, the larger of the wind and solar areas. */
  buildableHa: number
  /** For a hybrid project, wind and solar together. */
  capacityMw: number
  turbinePositions: GeoPoint[]
  /** Written for users. Each one is shown wherever the score is. */
  blockingFindings: string[]
}

interface AssessmentOptions {
  technology: Technology
  weights: MetricWeights
  /** False when `analysis` was computed from the project's own layers alone. */
  hasRegionData: boolean
}

export function isSiteScreened(site: CandidateSite): boolean {
  return site.screenedGeometryHash === hashGeometry(site.geometry)
}

/** Merges the metrics computed on the phone, if any, with the stored and the manual ones. */
export function resolveMetrics(
  site: CandidateSite,
  local = NO_METRICS,
  hasRegionData = false,
): SourcedMetrics {
  const server = selectServerMetrics(site, hasRegionData)
  return {
    metrics: { ...local.metrics, ...server.metrics, ...site.manualMetrics },
    metricSources: { ...local.metricSources, ...server.metricSources, ...site.manualMetricSources },
  }
}

export function assessSite(
  site: CandidateSite,
  analysis: SiteAnalysis,
  { technology, weights, hasRegionData }: AssessmentOptions,
): SiteAssessment {
  const { metrics, metricSources } = resolveMetrics(site, analysis, hasRegionData)
  const siteScore = scoreSite(metrics, weights, technology)
  const capacityMw = sumBy(analysis.layouts, (layout) => layout.capacityMw)
  return {
    ...analysis,
    ...siteScore,
    site,
    metrics,
    metricSources,
    buildableHa: Math.max(...analysis.layouts.map(({ buildableArea }) => buildableArea.areaHa)),
    capacityMw,
    turbinePositions: analysis.layouts.flatMap((layout) => layout.turbinePositions),
    blockingFindings: [
      ...(capacityMw < MIN_CAPACITY_MW ? ["No buildable land"] : []),
      ...listScoreFindings(siteScore),
    ],
  }
}

/** Returns a finding, written for users, for each sub-score that is shown as 0. */
function listScoreFindings({ breakdown }: SiteScore): string[] {
  return breakdown
    .filter(({ subScore }) => subScore !== null && Math.round(subScore) === 0)
    .map(({ key }) => ZERO_SUB_SCORE_FINDINGS[key])
}

/**
 * Returns the stored metrics that take precedence over the phone's. The phone's vector layers
 * include unsent edits, but its rasters may be subsampled.
 */
function selectServerMetrics(site: CandidateSite, hasRegionData: boolean): SourcedMetrics {
  if (!isSiteScreened(site)) return NO_METRICS
  if (!hasRegionData) return site
  return {
    metrics: pick(site.metrics, RASTER_METRIC_KEYS),
    metricSources: pick(site.metricSources, RASTER_METRIC_KEYS),
  }
}

export function describeMetricCount({ knownMetricCount, breakdown }: SiteScore): string {
  return `${knownMetricCount} of ${breakdown.length} metrics`
}

const RANK_GROUPS = ["complete", "incomplete", "blocked", "rejected"] as const

export type RankGroup = (typeof RANK_GROUPS)[number]

export function getRankGroup({
  site,
  score,
  breakdown,
  knownMetricCount,
  blockingFindings,
}: SiteAssessment): RankGroup {
  if (site.status === "rejected") return "rejected"
  if (blockingFindings.length > 0) return "blocked"
  return score !== null && knownMetricCount === breakdown.length ? "complete" : "incomplete"
}

/** Orders by group first, since a score is comparable only within its group. */
export function rankAssessments(assessments: SiteAssessment[]): SiteAssessment[] {
  return orderBy(
    assessments,
    [
      (assessment) => RANK_GROUPS.indexOf(getRankGroup(assessment)),
      ({ score }) => score ?? -1,
      "capacityMw",
      ({ site }) => site.name,
    ],
    ["asc", "desc", "desc", "asc"],
  )
}
