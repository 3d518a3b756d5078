import { ASSETS_CLOSED_MESSAGE, isAssetPhase } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import type { FeatureLayer } from "@acrewatt/formats/features/feature-layer"
import type { ImportPlan } from "@acrewatt/formats/import/import-plan"
import { getBoundingBox, getBoundingBoxCenter } from "@acrewatt/geo/bounding-box"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useStepStack } from "@/components/import/step-stack"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useAccess } from "@/hooks/use-access"
import { useLoadStatus, useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { ColumnsStep } from "./columns-step"
import { ImportFlow } from "./import-flow"
import type { ImportSettings } from "./import-settings"
import { IMPORT_TARGETS, type ProjectImportTarget } from "./import-targets"
import { PreviewStep } from "./preview-step"
import { planImport } from "./project-import"

function ProjectImport({
  project,
  target,
}: {
  project: Project
  target: ProjectImportTarget
}): ReactNode {
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const stack = useStepStack()
  const { noun } = IMPORT_TARGETS[target]

  function showColumns(layers: FeatureLayer[]): void {
    stack.pushStep(
      <ColumnsStep
        target={target}
        project={project}
        layers={layers}
        onConfirm={(settings) => showPreview(layers, settings)}
      />,
    )
  }

  function showPreview(layers: FeatureLayer[], settings: ImportSettings): void {
    stack.task.start("Checking against the project", async (onProgress) => {
      const plan = await planImport(workspace, { project, layers, settings }, onProgress)
      stack.pushStep(
        <PreviewStep
          plan={plan}
          boundary={project.boundary}
          noun={noun}
          onImport={(summary) => importPlan(plan, summary)}
          onRestart={stack.goToFirstStep}
        />,
      )
    })
  }

  function importPlan({ batches }: ImportPlan, summary: string): void {
    stack.task.start(`Importing ${summary}`, async (onProgress) => {
      const label = `Import of ${summary}`
      await workspace.writer.saveBatches({ projectId: project.id, label, batches, onProgress })
      playSuccessHaptic()
      showToast(`${summary} imported`)
      if (navigation.isFocused()) navigation.goBack()
    })
  }

  const { longitude } = getBoundingBoxCenter(getBoundingBox(project.boundary))
  return (
    <ImportFlow
      target={target}
      stack={stack}
      projectLongitude={longitude}
      onLayersChosen={showColumns}
    />
  )
}

export function ImportScreen({
  route,
}: StaticScreenProps<{ projectId: string; target: ProjectImportTarget }>): ReactNode {
  const { projectId, target } = route.params
  const { title, action } = IMPORT_TARGETS[target]
  const project = useProject(projectId)
  const loadStatus = useLoadStatus(projectId)
  const access = useAccess(action)

  // Matching against an incomplete copy of the project would create duplicates.
  if (!project || loadStatus !== "ready")
    return (
      <MissingItemScreen
        scopeId={projectId}
        noun="project"
        title={title}
        skeleton={<ListSkeleton />}
      />
    )
  if (!access.isAllowed) return <NoAccessScreen title={title} reason={access.reason} />
  if (target === "assets" && !isAssetPhase(project.phase)) {
    return <NoAccessScreen title={title} reason={ASSETS_CLOSED_MESSAGE} />
  }
  return <ProjectImport key={`${projectId}/${target}`} project={project} target={target} />
}
