import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import type { Project } from "@acrewatt/domain/projects/project"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { CONSTRAINT_KINDS } from "@acrewatt/domain/screening/constraint-layer"
import { getVectorLayers } from "@acrewatt/domain/screening/constraints"
import { MAX_SETBACK_M } from "@acrewatt/domain/screening/screening-settings"
import type { BuildableArea } from "@acrewatt/domain/screening/site-analysis"
import { expandBoundingBox, getBoundingBox } from "@acrewatt/geo/bounding-box"
import { searchFeatures } from "@acrewatt/geo/screening/feature-search"
import { useMemo } from "react"
import { createConstraintOverlay } from "@/components/map/overlays/constraint-overlay"
import { createSiteOverlay } from "@/components/map/overlays/site-overlay"
import { useDocuments } from "@/hooks/use-documents"
import { useProjectConstraints } from "@/hooks/use-project-constraints"
import { useThemeColors } from "@/hooks/use-theme-colors"
import type { MapOverlay } from "@/services/map-services"
import { createLayoutOverlay, createOutlineOverlay, createTurbineOverlay } from "./site-overlays"

/** Returns one overlay for each kind of constraint, with the features around `geometry`. */
function useConstraintOverlays(projectId: string, geometry: AreaGeometry): MapOverlay[] {
  const { constraints } = useProjectConstraints(projectId)
  const colors = useThemeColors()
  return useMemo(() => {
    const box = expandBoundingBox(getBoundingBox(geometry), MAX_SETBACK_M)
    return CONSTRAINT_KINDS.map((kind) => {
      const features = constraints ? searchFeatures(getVectorLayers(constraints, kind), box) : []
      return createConstraintOverlay(kind, features, colors)
    })
  }, [constraints, geometry, colors])
}

/** Returns the overlays that show a site with its buildable and excluded land. */
export function useSiteOverlays(
  { projectId, geometry }: CandidateSite,
  buildableArea: BuildableArea | undefined,
  turbinePositions: GeoPoint[] | undefined,
): MapOverlay[] {
  const constraintOverlays = useConstraintOverlays(projectId, geometry)
  const colors = useThemeColors()
  return useMemo(
    () => [
      ...constraintOverlays,
      createLayoutOverlay(buildableArea, colors),
      createOutlineOverlay(geometry, colors),
      createTurbineOverlay(turbinePositions ?? [], colors),
    ],
    [constraintOverlays, buildableArea, geometry, turbinePositions, colors],
  )
}

/** Returns the constraints and the sites of a project, as context for drawing. */
export function useContextOverlays(project: Project, hiddenSiteId?: string): MapOverlay[] {
  const constraintOverlays = useConstraintOverlays(project.id, project.boundary)
  const sites = useDocuments(project.id, "sites")
  const colors = useThemeColors()
  return useMemo(() => {
    const visibleSites = sites.filter(({ id }) => id !== hiddenSiteId)
    return [...constraintOverlays, createSiteOverlay(visibleSites, colors)]
  }, [constraintOverlays, sites, hiddenSiteId, colors])
}
