import type { Project } from "@acrewatt/domain/projects/project"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import type { FeatureLayer, LayerFeature } from "@acrewatt/formats/features/feature-layer"
import type { ImportPlan, PlanContext } from "@acrewatt/formats/import/import-plan"
import { planAssets } from "@acrewatt/formats/import/plan-assets"
import { planConstraints } from "@acrewatt/formats/import/plan-constraints"
import { planParcels } from "@acrewatt/formats/import/plan-parcels"
import { planSites } from "@acrewatt/formats/import/plan-sites"
import type { ReportProgress } from "@acrewatt/formats/progress"
import { getDisplayName } from "@/stores/member-name"
import type { Workspace } from "@/sync/workspace"
import type { ImportSettings } from "./import-settings"

export const MISSING_KIND_MESSAGE = "Choose what these features are."

interface ImportRequest {
  project: Project
  layers: FeatureLayer[]
  settings: ImportSettings
}

function planFeatures(
  { view }: Workspace,
  { project: { id, boundary }, settings }: ImportRequest,
  features: LayerFeature[],
  context: PlanContext,
): Promise<ImportPlan> {
  const { labelColumn, ownerColumn, constraintKind: kind } = settings
  const filterArea = settings.isLimitedToBoundary ? boundary : null
  switch (settings.target) {
    case "sites":
      return planSites(
        features,
        { nameColumn: labelColumn, boundary },
        view.listDocuments(id, "sites"),
        context,
      )
    case "parcels": {
      const parcelSettings = { numberColumn: labelColumn, ownerColumn, filterArea }
      return planParcels(features, parcelSettings, view.listDocuments(id, "parcels"), context)
    }
    case "assets":
      return planAssets(
        features,
        { ...settings, filterArea },
        view.listDocuments(id, "assets"),
        context,
      )
    case "constraints": {
      if (!kind) throw new UserFacingError(MISSING_KIND_MESSAGE)
      const layerSettings = {
        layerName: settings.layerName.trim(),
        kind,
        nameColumn: labelColumn,
        boundary,
      }
      return planConstraints(
        features,
        layerSettings,
        view.listDocuments(id, "constraintLayers"),
        context,
      )
    }
  }
}

/** Compares the layers with the phone's copy of the project, unsent work included. */
export async function planImport(
  workspace: Workspace,
  request: ImportRequest,
  onProgress?: ReportProgress,
): Promise<ImportPlan> {
  const { project, layers } = request
  const plan = await planFeatures(
    workspace,
    request,
    layers.flatMap((layer) => layer.features),
    {
      projectId: project.id,
      userId: workspace.userId,
      timeMs: workspace.clock.getTimeMs(),
      createId: workspace.services.createId,
      getUserName: (userId) => getDisplayName(workspace.view, userId),
      onProgress,
    },
  )
  const unreadFeatures = layers.flatMap((layer) => layer.skippedFeatures)
  return { ...plan, skippedFeatures: [...unreadFeatures, ...plan.skippedFeatures] }
}
