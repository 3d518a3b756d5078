import type { Project } from "@acrewatt/domain/projects/project"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import type { Constraints } from "@acrewatt/domain/screening/constraints"
import { hasExclusion, listDataGaps } from "@acrewatt/domain/screening/data-gaps"
import { getScreeningSettings } from "@acrewatt/domain/screening/default-settings"
import type { SiteAnalysis, SiteLayout } from "@acrewatt/domain/screening/site-analysis"
import { getBoundingBox, getBoundingBoxCenter } from "@acrewatt/geo/bounding-box"
import type { Computation } from "@acrewatt/geo/computation"
import {
  createLeaseCalculator,
  type LeaseCalculator,
  type LeaseCapacity,
  type LeasedParcel,
  type ParcelCapacity,
} from "@acrewatt/geo/lease/lease-capacity"
import { sortBy } from "es-toolkit"
import { shallow } from "zustand/vanilla/shallow"
import { getSiteAnalyzer } from "./site-assessments"

export interface LeaseInputs {
  project: Project
  sites: readonly CandidateSite[]
  parcels: readonly LeasedParcel[]
  constraints: Constraints
}

export interface EstimateAccuracy {
  /** True when constraint data does not cover every site, so that the figures may be too high. */
  isUpperBound: boolean
  /** True when a slope limit applies to a site whose slope window has not been downloaded. */
  usesSparseSlopes: boolean
}

export type LeaseEstimate = LeaseCapacity & EstimateAccuracy

export type ShortlistEstimate = Omit<LeaseEstimate, "securedMw">

/** Keyed by the first layout. A layout keeps its identity until its site, data or settings change. */
const calculators = new WeakMap<object, { layouts: SiteLayout[]; calculator: LeaseCalculator }>()

function* analyzeSites({ project, sites, constraints }: LeaseInputs): Computation<SiteAnalysis[]> {
  const analyses: SiteAnalysis[] = []
  // The order decides between equal sites that overlap, so it must be the same on every phone.
  for (const site of sortBy(sites, ["id"]).filter(({ status }) => status !== "rejected")) {
    const analyzeSite = getSiteAnalyzer(site.geometry)
    analyses.push(
      yield* analyzeSite(constraints, project.technology, getScreeningSettings(project)),
    )
  }
  return analyses
}

function createCalculator(project: Project, layouts: SiteLayout[]): Computation<LeaseCalculator> {
  const origin = getBoundingBoxCenter(getBoundingBox(project.boundary))
  return createLeaseCalculator(layouts, getScreeningSettings(project), origin)
}

function getAccuracy(analyses: SiteAnalysis[]): EstimateAccuracy {
  return {
    isUpperBound: analyses.some((analysis) => listDataGaps(analysis).length > 0),
    usesSparseSlopes: analyses.some(
      (analysis) => analysis.hasSparseSlopes && hasExclusion(analysis, "slope"),
    ),
  }
}

export function getEstimateLabel({ isUpperBound, usesSparseSlopes }: EstimateAccuracy): string {
  if (usesSparseSlopes) return isUpperBound ? "Rough upper estimate" : "Rough estimate"
  return isUpperBound ? "Upper estimate" : "Estimate"
}

function* getCalculator(project: Project, analyses: SiteAnalysis[]): Computation<LeaseCalculator> {
  const layouts = analyses.flatMap((analysis) => analysis.layouts)
  const key = layouts[0] ?? project
  const cached = calculators.get(key)
  if (cached && shallow(cached.layouts, layouts)) return cached.calculator

  const calculator = yield* createCalculator(project, layouts)
  calculators.set(key, { layouts, calculator })
  return calculator
}

export function* computeLeaseEstimate(inputs: LeaseInputs): Computation<LeaseEstimate> {
  const analyses = yield* analyzeSites(inputs)
  const calculator = yield* getCalculator(inputs.project, analyses)
  return { ...(yield* calculator.computeCapacity(inputs.parcels)), ...getAccuracy(analyses) }
}

/** Counts overlapping land once. It is not cached, since it would evict the lease calculator. */
export function* computeShortlistEstimate(inputs: LeaseInputs): Computation<ShortlistEstimate> {
  const sites = inputs.sites.filter(({ status }) => status === "shortlisted")
  const analyses = yield* analyzeSites({ ...inputs, sites })
  const layouts = analyses.flatMap((analysis) => analysis.layouts)
  const calculator = yield* createCalculator(inputs.project, layouts)
  const { estimatedMw } = yield* calculator.computeCapacity([])
  return { estimatedMw, ...getAccuracy(analyses) }
}

export function* computeParcelCapacities(
  inputs: LeaseInputs,
): Computation<ReadonlyMap<string, ParcelCapacity>> {
  const calculator = yield* getCalculator(inputs.project, yield* analyzeSites(inputs))
  return yield* calculator.computeParcelCapacities(inputs.parcels)
}
