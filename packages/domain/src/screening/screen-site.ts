import { mapValues } from "es-toolkit"
import Joi from "joi"
import { buildUpdate } from "../sync/document-write"
import { idSchema } from "../sync/id-schema"
import { mergeEdits } from "../sync/merge-edits"
import type { Transition, TransitionContext } from "../sync/transition"
import {
  type CandidateSite,
  METRIC_KEYS,
  METRIC_LABELS,
  type MetricKey,
  type MetricWeights,
} from "./candidate-site"
import { getScreeningSettings } from "./default-settings"
import { scoreSite } from "./score"
import { resolveMetrics } from "./site-assessment"

export const MAX_WEIGHT = 10

/** The largest value that can be entered by hand. The smallest is 0. */
export const MAX_METRIC_VALUES: Record<MetricKey, number> = {
  windSpeedMs: 20,
  irradianceKwhM2: 3500,
  slopePct: 100,
  gridDistanceKm: 500,
  protectedOverlapPct: 100,
  dwellingsWithin500m: 10_000,
}

export const MANUAL_METRIC_SCHEMAS = mapValues(MAX_METRIC_VALUES, (max, key) => {
  const schema = Joi.number().min(0).max(max)
  return key === "dwellingsWithin500m" ? schema.integer() : schema
})

export type SiteMeasurement = Pick<
  CandidateSite,
  "metrics" | "metricSources" | "constraintsFetchedAt" | "screenedGeometryHash"
>

/** Null removes the value that was entered by hand. */
type MetricEdits = Partial<Record<MetricKey, number | null>>

type SiteEdits = MetricEdits & Pick<ScreenSiteInput, "weights">

interface ScreenSiteInput {
  siteId: string
  /** Null returns the site to the project's default weights. */
  weights?: MetricWeights | null
  manualMetrics?: MetricEdits
  /** Added by the function. `inputSchema` refuses it from a caller. */
  measurement?: SiteMeasurement
}

/** Stores a site's weights, manual metrics and measured metrics, and the score that they give. */
export const screenSiteTransition: Transition<ScreenSiteInput> = {
  name: "screenSite",
  action: "editSites",
  inputSchema: Joi.object({
    siteId: idSchema,
    weights: Joi.object(mapValues(METRIC_LABELS, () => Joi.number().min(0).max(MAX_WEIGHT)))
      .allow(null)
      .optional(),
    manualMetrics: Joi.object(
      mapValues(MANUAL_METRIC_SCHEMAS, (schema) => schema.allow(null).optional()),
    ).optional(),
  }),
  listQueries: ({ siteId }) => [{ collection: "sites", id: siteId }],
  apply({ siteId, measurement, manualMetrics, ...weightChange }, context) {
    const site = context.getDocument("sites", siteId)
    const changes = { ...manualMetrics, ...weightChange }
    const stored = {
      ...site.manualMetrics,
      weights: site.weights,
      fieldEdits: site.fieldEdits ?? {},
    }
    const { update, isSuperseded } = mergeEdits<SiteEdits>(stored, changes, context)
    const { fieldEdits, weights = site.weights, ...metricEdits } = update
    const fields = {
      ...measurement,
      ...mergeManualMetrics(site, metricEdits, context),
      weights,
      fieldEdits,
    }

    const { project } = context
    const { metrics } = resolveMetrics({ ...site, ...fields })
    const { score } = scoreSite(
      metrics,
      weights ?? getScreeningSettings(project).weights,
      project.technology,
    )
    return {
      writes: [buildUpdate("sites", siteId, { ...fields, score })],
      subjectIds: [siteId],
      summary: describeChanges(site, changes),
      details: { score },
      isSuperseded,
    }
  },
}

function mergeManualMetrics(
  site: CandidateSite,
  edits: MetricEdits,
  { actor, editedAt }: TransitionContext,
): Pick<CandidateSite, "manualMetrics" | "manualMetricSources"> {
  const manualMetrics = { ...site.manualMetrics }
  const manualMetricSources = { ...site.manualMetricSources }
  for (const key of METRIC_KEYS) {
    const value = edits[key]
    if (value === null) {
      delete manualMetrics[key]
      delete manualMetricSources[key]
    } else if (value !== undefined) {
      manualMetrics[key] = value
      manualMetricSources[key] = { name: "Entered by hand", at: editedAt, enteredBy: actor.id }
    }
  }
  return { manualMetrics, manualMetricSources }
}

function describeChanges({ name }: CandidateSite, changes: SiteEdits): string {
  const subjects = METRIC_KEYS.filter((key) => key in changes).map((key) =>
    METRIC_LABELS[key].toLowerCase(),
  )
  if ("weights" in changes) subjects.push("weights")
  return subjects.length > 0 ? `Changed the ${subjects.join(", ")} of ${name}` : `Screened ${name}`
}
