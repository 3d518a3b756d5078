import type { GeoPoint } from "@acrewatt/domain/geometry"
import type { Project } from "@acrewatt/domain/projects/project"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import type { ConstraintFeature } from "@acrewatt/domain/screening/constraint-layer"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { toPointGeometry } from "@acrewatt/geo/positions"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { MissingItemScreen } from "@/components/load-states"
import { OutlineEditor } from "@/components/map/outline-editor"
import { PinPicker } from "@/components/map/pin-picker"
import { NoAccessScreen } from "@/components/no-access-screen"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDocument, useDocuments, useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { type DrawingParams, generateName, getStartBounds, getStartPoint } from "./drawing-start"
import { useContextOverlays } from "./use-site-overlays"

const SKETCH_NAMES = { dwellings: "Home", exclusions: "Exclusion area" }

export type SketchKind = keyof typeof SKETCH_NAMES

/** Adds a home or an exclusion area that the data lacks. It starts around `siteId`, if given. */
export function ConstraintSketchScreen({
  route,
}: StaticScreenProps<DrawingParams & { kind: SketchKind }>): ReactNode {
  const { projectId, siteId } = route.params
  const kind = route.params.kind === "dwellings" ? "dwellings" : "exclusions"
  const project = useProject(projectId)
  const site = useDocument(projectId, "sites", siteId)
  const access = useAccess("editConstraintLayers")
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  if (!access.isAllowed) return <NoAccessScreen title="Add a constraint" reason={access.reason} />
  return (
    <ConstraintSketch
      project={project}
      site={site}
      kind={kind}
      startPoint={getStartPoint(route.params)}
    />
  )
}

interface ConstraintSketchProps {
  project: Project
  site: CandidateSite | undefined
  kind: SketchKind
  startPoint: GeoPoint | null
}

function ConstraintSketch({ project, site, kind, startPoint }: ConstraintSketchProps): ReactNode {
  const { id: projectId, boundary } = project
  const navigation = useNavigation()
  const { writer, clock, services, userId } = useWorkspace()
  const layers = useDocuments(projectId, "constraintLayers")
  const overlays = useContextOverlays(project)
  const initialBounds = getStartBounds(startPoint, site?.geometry ?? boundary)

  async function saveSketch(geometry: ConstraintFeature["geometry"]): Promise<void> {
    const name = generateName(
      SKETCH_NAMES[kind],
      layers.filter((layer) => layer.kind === kind),
    )
    const write = buildCreate("constraintLayers", services.createId(), {
      projectId,
      name,
      kind,
      origin: "sketch",
      features: [{ type: "Feature", geometry, properties: {} }],
      createdBy: userId,
      createdAt: clock.getTimeMs(),
    })
    await writer.saveWrites({ projectId, label: name, writes: [write] })
    playSuccessHaptic()
    showToast(`${name} added`)
    navigation.goBack()
  }
  const saveHome = useAction((point: GeoPoint) => saveSketch(toPointGeometry(point)))

  return kind === "dwellings" ? (
    <PinPicker
      title="Add a home"
      message="Put the crosshair on the home. Its setback applies to every site nearby."
      boundary={boundary}
      initialPoint={startPoint}
      initialBounds={initialBounds}
      overlays={overlays}
      onConfirm={saveHome.run}
      onCancel={() => navigation.goBack()}
    />
  ) : (
    <OutlineEditor
      title="Exclude an area"
      initialGeometry={null}
      initialBounds={initialBounds}
      overlays={overlays}
      finishLabel="Save"
      onFinish={saveSketch}
      onCancel={() => navigation.goBack()}
    />
  )
}
