import type { AreaGeometry, GeoPoint } from "@acrewatt/domain/geometry"
import type { Project } from "@acrewatt/domain/projects/project"
import { type CandidateSite, NEW_SITE_STATE } from "@acrewatt/domain/screening/candidate-site"
import { screenSiteTransition } from "@acrewatt/domain/screening/screen-site"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { findSiteProblem } from "@acrewatt/geo/outline/containment"
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactNode, useCallback, useMemo } from "react"
import { MissingItemScreen } from "@/components/load-states"
import { OutlineEditor } from "@/components/map/outline-editor"
import { createBoundaryOverlay } from "@/components/map/overlays/boundary-overlay"
import { NoAccessScreen } from "@/components/no-access-screen"
import { FigureSkeleton } from "@/components/ui/skeleton"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDocument, useDocuments, useProject } from "@/hooks/use-documents"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { type DrawingParams, generateName, getStartBounds, getStartPoint } from "./drawing-start"
import { useContextOverlays } from "./use-site-overlays"

/** Draws a new site, or with `siteId` edits an outline. */
export function SiteEditorScreen({ route }: StaticScreenProps<DrawingParams>): ReactNode {
  const { projectId, siteId } = route.params
  const project = useProject(projectId)
  const site = useDocument(projectId, "sites", siteId)
  const access = useCreatorAccess("editSites", site?.createdBy)
  if (!project || (siteId && !site))
    return (
      <MissingItemScreen
        scopeId={projectId}
        noun={project ? "site" : "project"}
        skeleton={<FigureSkeleton />}
      />
    )
  if (!access.isAllowed)
    return <NoAccessScreen title={site?.name ?? "New site"} reason={access.reason} />
  return <SiteEditor project={project} site={site} startPoint={getStartPoint(route.params)} />
}

interface SiteEditorProps {
  project: Project
  site: CandidateSite | undefined
  startPoint: GeoPoint | null
}

function SiteEditor({ project, site, startPoint }: SiteEditorProps): ReactNode {
  const { id: projectId, boundary } = project
  const navigation = useNavigation()
  const { writer, clock, services, userId } = useWorkspace()
  const sites = useDocuments(projectId, "sites")
  const colors = useThemeColors()
  const contextOverlays = useContextOverlays(project, site?.id)
  const boundaryOverlay = useMemo(() => createBoundaryOverlay(boundary, colors), [boundary, colors])
  const findProblem = useCallback(
    (geometry: AreaGeometry) => findSiteProblem(geometry, boundary),
    [boundary],
  )

  async function saveOutline(geometry: AreaGeometry): Promise<void> {
    const siteId = site?.id ?? services.createId()
    const name = site?.name ?? generateName("Site", sites)
    const outline = { geometry, areaHa: getAreaHa(geometry) }
    const write = site
      ? buildUpdate("sites", siteId, outline)
      : buildCreate("sites", siteId, {
          ...NEW_SITE_STATE,
          ...outline,
          projectId,
          name,
          createdBy: userId,
          createdAt: clock.getTimeMs(),
        })
    const request = { projectId, label: `Outline of ${name}`, writes: [write] }
    await writer.saveWritesAndTransition(request, screenSiteTransition, { siteId })
    playSuccessHaptic()
    if (site) navigation.goBack()
    else navigation.dispatch(StackActions.replace("Site", { projectId, siteId }))
  }

  return (
    <OutlineEditor
      title={site?.name ?? "New site"}
      initialGeometry={site?.geometry ?? null}
      initialBounds={getStartBounds(startPoint, site?.geometry ?? boundary)}
      overlays={[...contextOverlays, boundaryOverlay]}
      findProblem={findProblem}
      finishLabel="Save"
      onFinish={saveOutline}
      onCancel={() => navigation.goBack()}
    />
  )
}
