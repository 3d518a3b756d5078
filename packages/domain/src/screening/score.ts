import { clamp, sumBy } from "es-toolkit"
import type { Technology } from "../projects/project"
import { METRIC_KEYS, type MetricKey, type MetricWeights, type SiteMetrics } from "./candidate-site"

/** The values at which each sub-score is 0 and 100. It is linear between them. */
export const METRIC_SCALES: Record<MetricKey, { worst: number; best: number }> = {
  windSpeedMs: { worst: 5, best: 9 },
  irradianceKwhM2: { worst: 1000, best: 2000 },
  slopePct: { worst: 15, best: 0 },
  gridDistanceKm: { worst: 30, best: 0 },
  protectedOverlapPct: { worst: 100, best: 0 },
  dwellingsWithin500m: { worst: 10, best: 0 },
}

/** Keeps an exact half, such as 77.5, from being rounded down by floating-point error. */
const ROUNDING_EPSILON = 1e-9

export interface MetricScore {
  key: MetricKey
  weight: number
  /** Null for a missing metric, as is `subScore`. */
  value: number | null
  subScore: number | null
}

export interface SiteScore {
  /** Null when no metric with a positive weight is known. */
  score: number | null
  /** One entry for each metric that applies to the technology. */
  breakdown: MetricScore[]
  knownMetricCount: number
}

export function listMetricKeys(technology: Technology): MetricKey[] {
  return METRIC_KEYS.filter(
    (key) =>
      !(key === "windSpeedMs" && technology === "solar") &&
      !(key === "irradianceKwhM2" && technology === "wind"),
  )
}

export function scoreSite(
  metrics: SiteMetrics,
  weights: MetricWeights,
  technology: Technology,
): SiteScore {
  const breakdown = listMetricKeys(technology).map((key) =>
    scoreMetric(key, metrics[key], weights[key]),
  )
  const knownMetrics = breakdown.filter(({ subScore }) => subScore !== null)
  const weightSum = sumBy(knownMetrics, ({ weight }) => weight)
  const weightedSum = sumBy(knownMetrics, ({ weight, subScore }) => weight * (subScore ?? 0))
  return {
    score: weightSum > 0 ? Math.round(weightedSum / weightSum + ROUNDING_EPSILON) : null,
    breakdown,
    knownMetricCount: knownMetrics.length,
  }
}

function scoreMetric(key: MetricKey, value: number | undefined, weight: number): MetricScore {
  if (!(weight >= 0)) throw new RangeError(`weights.${key} must be at least 0, received ${weight}`)
  if (value === undefined) return { key, weight, value: null, subScore: null }

  const { worst, best } = METRIC_SCALES[key]
  return { key, weight, value, subScore: clamp((100 * (value - worst)) / (best - worst), 0, 100) }
}
