import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  type CandidateSite,
  MAX_SITE_NAME_LENGTH,
  NEW_SITE_STATE,
} from "@acrewatt/domain/screening/candidate-site"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { findSiteProblem } from "@acrewatt/geo/outline/containment"
import type { LayerFeature } from "../features/feature-layer"
import { getCreationFields, type ImportPlan, type PlanContext } from "./import-plan"
import { buildOutline } from "./outline"
import { planDocuments } from "./plan-documents"

interface SiteImportSettings {
  nameColumn: string | null
  boundary: AreaGeometry
}

export function planSites(
  features: LayerFeature[],
  { nameColumn, boundary }: SiteImportSettings,
  sites: readonly CandidateSite[],
  context: PlanContext,
): Promise<ImportPlan> {
  return planDocuments(
    features,
    {
      collection: "sites",
      documents: sites,
      labelColumn: nameColumn,
      maxLabelLength: MAX_SITE_NAME_LENGTH,
      repeatedLabelPolicy: "number",
      defaultLabelPrefix: "Site",
      getLabel: (site) => site.name,
      getGeometry: (site) => site.geometry,
      readContent: ([feature]) => {
        const geometry = buildOutline([feature.geometry])
        const problem = findSiteProblem(geometry, boundary)
        if (problem) throw new UserFacingError(problem)
        const geometryFields = { geometry, areaHa: getAreaHa(geometry) }
        return {
          geometry,
          geometryFields,
          attributeFields: {},
          buildNewFields: (name) => ({
            ...getCreationFields(context),
            ...NEW_SITE_STATE,
            ...geometryFields,
            name,
          }),
        }
      },
    },
    context,
  )
}
