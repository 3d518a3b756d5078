import { applyInspections } from "@acrewatt/domain/operation/asset-health"
import { sortByLabel } from "@acrewatt/domain/sort-by-keys"
import type { DocumentTypes } from "@acrewatt/domain/sync/collections"
import { mapInSteps, type ReportProgress } from "@acrewatt/formats/progress"
import type { ExportFeature, ExportLayer } from "@acrewatt/formats/writers/export-layer"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { noop, sortBy } from "es-toolkit"
import { getRecordSources, listRecordEntries } from "@/lib/record-entries"
import { getRegionDataStore } from "@/sync/region-data"
import { readSiteAssessments } from "@/sync/site-assessments"
import type { ExportContext } from "./export-context"
import {
  buildAssetFeature,
  buildIssueFeature,
  buildParcelFeature,
  buildSiteFeature,
} from "./export-features"
import { buildRecordFeature } from "./export-records"

export const EXPORT_SUBJECTS = ["sites", "parcels", "records", "issues", "assets"] as const

export type ExportSubject = (typeof EXPORT_SUBJECTS)[number]

export const EXPORT_SUBJECT_LABELS: Record<ExportSubject, string> = {
  sites: "Sites",
  parcels: "Parcels",
  records: "Field records",
  issues: "Issues",
  assets: "Assets",
}

interface LayerOptions {
  isUnsentOnly?: boolean
  onProgress?: ReportProgress
}

async function buildFeatures(
  context: ExportContext,
  subject: ExportSubject,
  { isUnsentOnly, onProgress }: LayerOptions,
): Promise<ExportFeature[]> {
  const { workspace, projectId } = context
  const { view } = workspace
  const pendingMutations = view.getPendingMutations(projectId, subject)
  const listDocuments = <Subject extends ExportSubject>(
    collection: Subject,
  ): DocumentTypes[Subject][] =>
    view
      .listDocuments(projectId, collection)
      .filter(({ id }) => !isUnsentOnly || pendingMutations.has(id))

  switch (subject) {
    case "sites": {
      const project = view.getDocument(projectId, "projects", projectId)
      const sites = listDocuments(subject)
      if (isUnsentOnly || !project || sites.length === 0)
        return sites.map((site) => buildSiteFeature(context, site))
      if (workspace.connection.getState().status === "online") {
        // After a failed download, each row names the data that its estimate lacks.
        const regionData = getRegionDataStore(workspace, projectId)
        await regionData.refreshData(getBoundingBox(project.boundary)).catch(noop)
      }
      const assessments = await readSiteAssessments(workspace, project)
      return assessments.map((assessment) => buildSiteFeature(context, assessment.site, assessment))
    }
    case "parcels":
      return mapInSteps(
        sortByLabel(listDocuments(subject), ({ parcelNumber }) => parcelNumber),
        onProgress,
        (parcel) => buildParcelFeature(context, parcel),
      )
    case "records": {
      const entries = listRecordEntries(getRecordSources(workspace, projectId)).filter(
        ({ status }) =>
          isUnsentOnly ? status === "draft" || status === "queued" : status !== "draft",
      )
      const correctedIds = new Set(
        entries.map((entry) => (entry.status === "draft" ? null : entry.correctsRecordId)),
      )
      return mapInSteps(entries, onProgress, (entry) =>
        buildRecordFeature(context, entry, correctedIds.has(entry.id)),
      )
    }
    case "issues":
      return mapInSteps(sortBy(listDocuments(subject), ["createdAt"]), onProgress, (issue) =>
        buildIssueFeature(context, issue),
      )
    case "assets": {
      const assets = applyInspections(
        listDocuments(subject),
        view.listDocuments(projectId, "records"),
        view.getDocument(projectId, "projects", projectId)?.timeZone ?? "UTC",
      )
      return mapInSteps(
        sortByLabel(assets, ({ label }) => label),
        onProgress,
        (asset) => buildAssetFeature(context, asset),
      )
    }
  }
}

/** Returns what the screens show, unsent changes included. */
export async function buildExportLayer(
  context: ExportContext,
  subject: ExportSubject,
  options: LayerOptions = {},
): Promise<ExportLayer> {
  return {
    name: EXPORT_SUBJECT_LABELS[subject],
    features: await buildFeatures(context, subject, options),
  }
}
