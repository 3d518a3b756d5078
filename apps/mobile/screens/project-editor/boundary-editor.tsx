import type { AreaGeometry, BoundingBox } from "@acrewatt/domain/geometry"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { expandBoundingBox, getBoundingBox } from "@acrewatt/geo/bounding-box"
import { MAX_BOUNDARY_VERTEX_COUNT } from "@acrewatt/geo/outline/validation"
import { maxBy } from "es-toolkit"
import { type ReactNode, useCallback, useMemo } from "react"
import { OutlineEditor } from "@/components/map/outline-editor"
import { createSiteOverlay } from "@/components/map/overlays/site-overlay"
import { useDocuments } from "@/hooks/use-documents"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { describeExcludedSites } from "./excluded-sites"

const WORLD_BOUNDS: BoundingBox = [-125, 10, 35, 60]
const NEIGHBORHOOD_RADIUS_M = 4000

interface BoundaryEditorProps {
  boundary: AreaGeometry | null
  sites: readonly CandidateSite[]
  onFinish: (boundary: AreaGeometry) => void
  onCancel: () => void
}

/** A new boundary starts near the newest project, or on the world map if there is none. */
export function BoundaryEditor({ boundary, sites, ...callbacks }: BoundaryEditorProps): ReactNode {
  const colors = useThemeColors()
  const newestProject = maxBy(useDocuments(ORG_SCOPE, "projects"), (project) => project.createdAt)
  const overlays = useMemo(() => [createSiteOverlay(sites, colors)], [sites, colors])
  const findProblem = useCallback(
    (geometry: AreaGeometry) => describeExcludedSites(geometry, sites),
    [sites],
  )
  const defaultBounds = newestProject
    ? expandBoundingBox(getBoundingBox(newestProject.boundary), NEIGHBORHOOD_RADIUS_M)
    : WORLD_BOUNDS

  return (
    <OutlineEditor
      title={boundary ? "Edit boundary" : "Draw boundary"}
      initialGeometry={boundary}
      initialBounds={boundary ? getBoundingBox(boundary) : defaultBounds}
      overlays={overlays}
      maxVertexCount={MAX_BOUNDARY_VERTEX_COUNT}
      findProblem={findProblem}
      {...callbacks}
    />
  )
}
