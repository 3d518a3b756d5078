import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import type { Issue } from "@acrewatt/domain/issues/issue"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { Asset } from "@acrewatt/domain/operation/asset"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import {
  type Constraints,
  EMPTY_CONSTRAINTS,
  getVectorLayers,
} from "@acrewatt/domain/screening/constraints"
import type { SiteAssessment } from "@acrewatt/domain/screening/site-assessment"
import { keyBy } from "es-toolkit"
import { useMemo } from "react"
import { useAssets } from "@/hooks/use-assets"
import { useDocuments } from "@/hooks/use-documents"
import { useProjectConstraints } from "@/hooks/use-project-constraints"
import { useSiteAssessments } from "@/hooks/use-site-assessments"
import type { LayerName } from "./map-layers"

export interface AssessedSite extends CandidateSite {
  /** Undefined while it is being computed. */
  assessment: SiteAssessment | undefined
}

export interface MapData {
  sites: readonly AssessedSite[]
  parcels: readonly Parcel[]
  assets: readonly Asset[]
  records: readonly FieldRecord[]
  issues: readonly Issue[]
  constraints: Constraints
}

export function useMapData(projectId: string): MapData {
  const storedSites = useDocuments(projectId, "sites")
  const assessments = useSiteAssessments(projectId)
  const sites = useMemo(() => {
    const assessmentsBySiteId = keyBy(assessments ?? [], (assessment) => assessment.site.id)
    return storedSites.map((site) => ({ ...site, assessment: assessmentsBySiteId[site.id] }))
  }, [storedSites, assessments])

  return {
    sites,
    parcels: useDocuments(projectId, "parcels"),
    assets: useAssets(projectId),
    records: useDocuments(projectId, "records"),
    issues: useDocuments(projectId, "issues"),
    constraints: useProjectConstraints(projectId).constraints ?? EMPTY_CONSTRAINTS,
  }
}

export function hasLayerContent(data: MapData, name: LayerName): boolean {
  switch (name) {
    case "sites":
    case "parcels":
    case "assets":
    case "records":
    case "issues":
      return data[name].length > 0
    default:
      return getVectorLayers(data.constraints, name).some((layer) => layer.features.length > 0)
  }
}
