import type { AreaGeometry } from "../geometry"
import type { FieldEdits } from "../sync/field-edits"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

export const MAX_SITE_NAME_LENGTH = 80

export const METRIC_KEYS = [
  "windSpeedMs",
  "irradianceKwhM2",
  "slopePct",
  "gridDistanceKm",
  "protectedOverlapPct",
  "dwellingsWithin500m",
] as const

export type MetricKey = (typeof METRIC_KEYS)[number]

export const METRIC_LABELS: Record<MetricKey, string> = {
  windSpeedMs: "Wind speed",
  irradianceKwhM2: "Irradiance",
  slopePct: "Slope",
  gridDistanceKm: "Distance to grid",
  protectedOverlapPct: "Protected land",
  dwellingsWithin500m: "Homes within 500 m",
}

/** A metric that no data covers is absent, never 0. */
export type SiteMetrics = Partial<Record<MetricKey, number>>

export type MetricWeights = Record<MetricKey, number>

export interface MetricSource {
  /** For users: a dataset's attribution, or a layer's name. */
  name: string
  at: number
  /** The id of the member who entered the value by hand. */
  enteredBy?: string
}

type MetricSources = Partial<Record<MetricKey, MetricSource>>

export interface SourcedMetrics {
  metrics: SiteMetrics
  metricSources: MetricSources
}

export const SITE_STATUSES = ["candidate", "shortlisted", "rejected"] as const

export type SiteStatus = (typeof SITE_STATUSES)[number]

export const SITE_STATUS_LABELS: Record<SiteStatus, string> = {
  candidate: "Candidate",
  shortlisted: "Shortlisted",
  rejected: "Rejected",
}

export interface CandidateSite extends ProjectChild, CreatedByUser {
  name: string
  geometry: AreaGeometry
  areaHa: number
  status: SiteStatus
  rejectionReason: string | null
  score: number | null
  /** Computed by `screenSite` from the region datasets. */
  metrics: SiteMetrics
  metricSources: MetricSources
  manualMetrics: SiteMetrics
  manualMetricSources: MetricSources
  /** Null while the site uses the project's default weights. */
  weights: MetricWeights | null
  constraintsFetchedAt: number | null
  /** A hash of the outline that `metrics` describe. They are outdated once `geometry` differs. */
  screenedGeometryHash: string | null
  /** For `status`, `weights` and each manual metric. Absent until a function writes it. */
  fieldEdits?: FieldEdits
}

/** The values that the rules require of a new site in the fields that the server writes. */
export const NEW_SITE_STATE = {
  status: "candidate",
  rejectionReason: null,
  score: null,
  metrics: {},
  metricSources: {},
  manualMetrics: {},
  manualMetricSources: {},
  weights: null,
  constraintsFetchedAt: null,
  screenedGeometryHash: null,
} satisfies Partial<CandidateSite>

export function matchesSiteStatus(site: CandidateSite, filter: SiteStatus | "all"): boolean {
  return filter === "all" || site.status === filter
}
