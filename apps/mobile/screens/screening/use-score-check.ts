import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { screenSiteTransition } from "@acrewatt/domain/screening/screen-site"
import { isSiteScreened, type SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import { useEffect, useRef } from "react"
import { useAccess } from "@/hooks/use-access"
import { useIsPending, useLoadStatus } from "@/hooks/use-documents"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"

/**
 * Queues one call of `screenSite` if the stored score is outdated, as it is after an import, or
 * after a change to the project's layers or default weights.
 */
export function useScoreCheck(site: CandidateSite, assessment: SiteAssessment | null): void {
  const { projectId, id: siteId } = site
  const { writer } = useWorkspace()
  const { isAllowed } = useAccess("editSites")
  const isOffline = useIsOffline()
  const isPending = useIsPending(projectId, "sites", siteId)
  // The phone's score differs from the stored one until the project's layers have arrived.
  const isLoaded = useLoadStatus(projectId) === "ready"
  const hasQueued = useRef(false)
  const isOutdated =
    assessment?.site === site && (!isSiteScreened(site) || assessment.score !== site.score)
  const shouldQueue = isLoaded && isOutdated && isAllowed && !isOffline && !isPending

  useEffect(() => {
    if (!shouldQueue || hasQueued.current) return
    hasQueued.current = true
    writer
      .saveTransition(screenSiteTransition, projectId, { siteId })
      .catch((error) => console.warn(`Cannot queue screenSite for ${siteId}`, error))
  }, [shouldQueue, writer, projectId, siteId])
}
