// Results are cached by the identity of their inputs, so screens that show the same site share them.
import type { Project } from "@acrewatt/domain/projects/project"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import type { ConstraintLayer } from "@acrewatt/domain/screening/constraint-layer"
import {
  addProjectLayers,
  type Constraints,
  EMPTY_CONSTRAINTS,
} from "@acrewatt/domain/screening/constraints"
import { getScreeningSettings } from "@acrewatt/domain/screening/default-settings"
import {
  assessSite,
  rankAssessments,
  type SiteAssessment,
} from "@acrewatt/domain/screening/site-assessment"
import { type Computation, runInSlices } from "@acrewatt/geo/computation"
import { createSiteAnalyzer } from "@acrewatt/geo/screening/site-analyzer"
import { memoizeByIdentity } from "@/lib/memoize-by-identity"
import { getRegionDataStore } from "./region-data"
import type { SyncContext } from "./sync-context"

const combinedConstraints = new WeakMap<
  Constraints,
  { layers: readonly ConstraintLayer[]; constraints: Constraints }
>()

export const getSiteAnalyzer = memoizeByIdentity(createSiteAnalyzer)

export function combineConstraints(
  layers: readonly ConstraintLayer[],
  regionConstraints = EMPTY_CONSTRAINTS,
): Constraints {
  const cached = combinedConstraints.get(regionConstraints)
  if (cached?.layers === layers) return cached.constraints

  const constraints = addProjectLayers(regionConstraints, layers)
  combinedConstraints.set(regionConstraints, { layers, constraints })
  return constraints
}

interface AssessmentInputs {
  project: Project
  constraints: Constraints
  hasRegionData: boolean
}

/** Returns the assessments in rank order. */
export function* assessSites(
  sites: readonly CandidateSite[],
  { project, constraints, hasRegionData }: AssessmentInputs,
): Computation<SiteAssessment[]> {
  const { technology } = project
  const settings = getScreeningSettings(project)
  const assessments: SiteAssessment[] = []
  for (const site of sites) {
    const analysis = yield* getSiteAnalyzer(site.geometry)(constraints, technology, settings)
    const weights = site.weights ?? settings.weights
    assessments.push(assessSite(site, analysis, { technology, weights, hasRegionData }))
    yield
  }
  return rankAssessments(assessments)
}

/** Returns what the screens show, for exports and reports. The project's scope must be loaded. */
export async function readSiteAssessments(
  context: SyncContext,
  project: Project,
): Promise<SiteAssessment[]> {
  const regionData = await getRegionDataStore(context, project.id).readData()
  const constraints = combineConstraints(
    context.view.listDocuments(project.id, "constraintLayers"),
    regionData?.constraints,
  )
  const sites = context.view.listDocuments(project.id, "sites")
  return runInSlices(
    assessSites(sites, { project, constraints, hasRegionData: regionData !== null }),
  )
}
