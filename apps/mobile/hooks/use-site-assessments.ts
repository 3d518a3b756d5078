import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import { useMemo } from "react"
import { assessSites } from "@/sync/site-assessments"
import { useComputation } from "./use-computation"
import { useDocuments, useProject } from "./use-documents"
import { useProjectConstraints } from "./use-project-constraints"

function useAssessments(
  projectId: string,
  sites: readonly CandidateSite[],
): SiteAssessment[] | null {
  const project = useProject(projectId)
  const { constraints, regionConstraints } = useProjectConstraints(projectId)
  const hasRegionData = regionConstraints !== null
  const createComputation = useMemo(
    () =>
      project && constraints
        ? () => assessSites(sites, { project, constraints, hasRegionData })
        : null,
    [sites, project, constraints, hasRegionData],
  )
  return useComputation(createComputation).result
}

/** Returns a project's sites in rank order, or null until they have been assessed once. */
export function useSiteAssessments(projectId: string): SiteAssessment[] | null {
  return useAssessments(projectId, useDocuments(projectId, "sites"))
}

/** Assesses one site without waiting for the others. */
export function useSiteAssessment(site: CandidateSite): SiteAssessment | null {
  const sites = useMemo(() => [site], [site])
  return (
    useAssessments(site.projectId, sites)?.find((assessment) => assessment.site.id === site.id) ??
    null
  )
}
