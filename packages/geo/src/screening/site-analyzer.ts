import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { Technology } from "@acrewatt/domain/projects/project"
import {
  type Constraints,
  getRasterLayers,
  getVectorLayers,
} from "@acrewatt/domain/screening/constraints"
import { listGenerationTypes } from "@acrewatt/domain/screening/default-settings"
import type {
  GenerationType,
  ScreeningSettings,
} from "@acrewatt/domain/screening/screening-settings"
import type {
  ExclusionCause,
  SiteAnalysis,
  SiteLayout,
} from "@acrewatt/domain/screening/site-analysis"
import { isEqual } from "es-toolkit"
import type { Computation } from "../computation"
import { projectSite } from "../planar/shapes"
import { listSiteRasters } from "../raster/raster-sampling"
import { listMissingWindowBoxes } from "../raster/slope-windows"
import { createBuildableAreaCalculator } from "./buildable-area"
import { estimateCapacity } from "./capacity"
import { isSiteCovered } from "./coverage"
import { computeSiteMetrics, DWELLING_RADIUS_M } from "./site-metrics"

/** Exclusion areas are the team's own, so their absence is no gap in the data. */
const MAPPED_KINDS = ["protectedAreas", "dwellings", "roads", "powerLines"] as const

export type SiteAnalyzer = (
  constraints: Constraints,
  technology: Technology,
  settings: ScreeningSettings,
) => Computation<SiteAnalysis>

type LayoutCalculator = (
  constraints: Constraints,
  settings: ScreeningSettings,
) => Computation<SiteLayout>

/** The analyzer keeps its last results and recomputes only those whose inputs changed. */
export function createSiteAnalyzer(geometry: AreaGeometry): SiteAnalyzer {
  const layoutCalculators: Partial<Record<GenerationType, LayoutCalculator>> = {}
  let last: { constraints: Constraints; measurements: Omit<SiteAnalysis, "layouts"> } | undefined

  return function* analyzeSite(constraints, technology, settings) {
    const measurements =
      last?.constraints === constraints
        ? last.measurements
        : yield* measureSite(geometry, constraints)
    last = { constraints, measurements }

    const layouts: SiteLayout[] = []
    for (const type of listGenerationTypes(technology)) {
      layoutCalculators[type] ??= createLayoutCalculator(geometry, type)
      layouts.push(yield* layoutCalculators[type](constraints, settings))
    }
    return { ...measurements, layouts }
  }
}

function* measureSite(
  geometry: AreaGeometry,
  constraints: Constraints,
): Computation<Omit<SiteAnalysis, "layouts">> {
  const site = projectSite(geometry)
  const { metrics, metricSources } = yield* computeSiteMetrics(geometry, constraints)
  const uncoveredCauses: ExclusionCause[] = MAPPED_KINDS.filter(
    (kind) =>
      !isSiteCovered(
        site,
        getVectorLayers(constraints, kind),
        kind === "dwellings" ? DWELLING_RADIUS_M : 0,
      ),
  )
  if (metrics.slopePct === undefined) uncoveredCauses.push("slope")
  const hasSparseSlopes =
    listMissingWindowBoxes(geometry, constraints).length > 0 &&
    listSiteRasters(site, getRasterLayers(constraints, "elevation")).length > 0
  return { metrics, metricSources, uncoveredCauses, hasSparseSlopes }
}

function createLayoutCalculator(geometry: AreaGeometry, type: GenerationType): LayoutCalculator {
  const computeBuildableArea = createBuildableAreaCalculator(geometry)
  let last:
    | { constraints: Constraints; settings: ScreeningSettings; layout: SiteLayout }
    | undefined

  return function* computeLayout(constraints, settings) {
    if (last?.constraints === constraints && isEqual(last.settings[type], settings[type]))
      return last.layout

    const buildableArea = yield* computeBuildableArea(constraints, settings[type])
    const estimate = yield* estimateCapacity(buildableArea.geometry, type, settings)
    const layout = { type, buildableArea, ...estimate }
    last = { constraints, settings, layout }
    return layout
  }
}
