import { isNotNil, mapValues, omit, pickBy } from "es-toolkit"
import Joi from "joi"
import { buildUpdate } from "../sync/document-write"
import { buildFieldEdit, isEditSuperseded } from "../sync/field-edits"
import { idSchema } from "../sync/id-schema"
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

export const MAX_WEIGHT = 5

/** The largest value that can be entered by hand. The smallest is 0. */
export const MAX_METRIC_VALUES: Record<MetricKey, number> = {
  windSpeedMs: 20,
  irradianceKwhM2: 3500,
  slopePct: 100,
  gridDistanceKm: 500,
  protectedOverlapPct: 100,
  dwellingsWithin500m: 10_000,
}

export type SiteMeasurement = Pick<
  CandidateSite,
  "metrics" | "metricSources" | "constraintsFetchedAt" | "screenedGeometryHash"
>

interface ScreenSiteInput {
  siteId: string
  /** Null returns the site to the project's default weights. */
  weights?: MetricWeights | null
  /** Null removes the value that was entered by hand. */
  manualMetrics?: Partial<Record<MetricKey, number | null>>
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
      mapValues(MAX_METRIC_VALUES, (max) => Joi.number().min(0).max(max).allow(null).optional()),
    ).optional(),
  }),
  listQueries: ({ siteId }) => [{ collection: "sites", id: siteId }],
  apply(input, context) {
    const { siteId, weights, manualMetrics = {}, measurement } = input
    const site = context.getDocument("sites", siteId)
    const editedKeys = METRIC_KEYS.filter((key) => manualMetrics[key] !== undefined)
    const editedFields = weights === undefined ? editedKeys : [...editedKeys, "weights"]
    const result = {
      subjectIds: [siteId],
      summary: describeChange(site, editedKeys, weights !== undefined),
    }
    if (editedFields.some((field) => isEditSuperseded(site.fieldEdits?.[field], context))) {
      return { ...result, writes: [], isSuperseded: true }
    }

    const fields = {
      ...measurement,
      ...(weights !== undefined && { weights }),
      ...(editedKeys.length > 0 && mergeManualMetrics(site, manualMetrics, editedKeys, context)),
      fieldEdits: {
        ...site.fieldEdits,
        ...Object.fromEntries(editedFields.map((field) => [field, buildFieldEdit(context)])),
      },
    }
    const editedSite = { ...site, ...fields }
    const { project } = context
    const { score } = scoreSite(
      resolveMetrics(editedSite).metrics,
      editedSite.weights ?? getScreeningSettings(project).weights,
      project.technology,
    )
    return {
      ...result,
      writes: [buildUpdate("sites", siteId, { ...fields, score })],
      details: { score },
    }
  },
}

function mergeManualMetrics(
  site: CandidateSite,
  edits: NonNullable<ScreenSiteInput["manualMetrics"]>,
  editedKeys: MetricKey[],
  { actor, editedAt }: TransitionContext,
): Pick<CandidateSite, "manualMetrics" | "manualMetricSources"> {
  const enteredMetrics = pickBy(edits, isNotNil) as CandidateSite["manualMetrics"]
  const source = { name: "Entered by hand", at: editedAt, enteredBy: actor.id }
  return {
    manualMetrics: { ...omit(site.manualMetrics, editedKeys), ...enteredMetrics },
    manualMetricSources: {
      ...omit(site.manualMetricSources, editedKeys),
      ...mapValues(enteredMetrics, () => source),
    },
  }
}

function describeChange(
  { name }: CandidateSite,
  editedKeys: MetricKey[],
  hasWeights: boolean,
): string {
  const subjects = [
    ...editedKeys.map((key) => METRIC_LABELS[key].toLowerCase()),
    ...(hasWeights ? ["weights"] : []),
  ]
  return subjects.length > 0 ? `Changed the ${subjects.join(", ")} of ${name}` : `Screened ${name}`
}
