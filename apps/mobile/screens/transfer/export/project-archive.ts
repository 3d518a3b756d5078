import { DOCUMENT_STATUS_LABELS } from "@acrewatt/domain/documents/document"
import { PHASE_LABELS, type Project, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import { CONSTRAINT_KIND_LABELS } from "@acrewatt/domain/screening/constraint-layer"
import { listSyncedCollections } from "@acrewatt/domain/sync/collections"
import { scaleProgress } from "@acrewatt/formats/progress"
import type { ExportLayer } from "@acrewatt/formats/writers/export-layer"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { sortBy } from "es-toolkit"
import {
  type ArchiveStep,
  combineSteps,
  createJsonStep,
  createLayerStep,
  createTableStep,
} from "./archive-steps"
import { type ExportContext, formatInstant, getMemberName } from "./export-context"
import { getAreaProperties } from "./export-features"
import { buildExportLayer, EXPORT_SUBJECTS } from "./export-subjects"
import { createMediaStep } from "./project-files"
import { createReadingsStep } from "./project-readings"

export interface ArchiveOptions {
  includesFiles: boolean
  includesReadings: boolean
  onMissingFile: () => void
}

function buildBoundaryLayer(context: ExportContext, project: Project): ExportLayer {
  const properties = {
    Project: project.name,
    Technology: TECHNOLOGY_LABELS[project.technology],
    Phase: PHASE_LABELS[project.phase],
    "Capacity target (MW)": project.capacityMw,
    ...getAreaProperties("Area", getAreaHa(project.boundary)),
  }
  return {
    name: "Boundary",
    features: [
      {
        name: project.name,
        geometry: project.boundary,
        color: context.getColor("neutral"),
        properties,
      },
    ],
  }
}

function buildConstraintLayer({ workspace, projectId, getColor }: ExportContext): ExportLayer {
  const features = workspace.view.listDocuments(projectId, "constraintLayers").flatMap((layer) =>
    layer.features.map(({ geometry, properties: { name } }) => ({
      name: name ?? layer.name,
      geometry,
      color: getColor("danger"),
      properties: {
        Name: name ?? null,
        Layer: layer.name,
        Kind: CONSTRAINT_KIND_LABELS[layer.kind],
      },
    })),
  )
  return { name: "Constraints", features }
}

function createTableSteps(context: ExportContext): ArchiveStep[] {
  const {
    workspace: { view },
    projectId,
  } = context
  const comments = sortBy(view.listDocuments(projectId, "comments"), ["createdAt"]).map(
    (comment) => ({
      Issue: view.getDocument(projectId, "issues", comment.issueId)?.title ?? null,
      Author: getMemberName(context, comment.createdBy),
      "Written at (UTC)": formatInstant(comment.createdAt),
      Comment: comment.text,
    }),
  )
  const versions = sortBy(view.listDocuments(projectId, "documentVersions"), [
    "documentId",
    "version",
  ]).map((version) => ({
    Document: view.getDocument(projectId, "documents", version.documentId)?.title ?? null,
    Version: version.version,
    Status: DOCUMENT_STATUS_LABELS[version.status],
    "Uploaded by": getMemberName(context, version.uploadedBy),
    "Uploaded at (UTC)": formatInstant(version.uploadedAt),
    "Approved by": getMemberName(context, version.approvedBy),
    "File ID": version.mediaId,
  }))
  const activity = sortBy(view.listDocuments(projectId, "auditEntries"), ["at"]).map((entry) => ({
    "Time (UTC)": formatInstant(entry.at),
    Member: entry.actorName,
    Change: entry.summary,
    Outcome: entry.outcome === "applied" ? "Applied" : "A later change was kept",
  }))
  return [
    createTableStep("", "Issue comments", comments),
    createTableStep("", "Documents", versions),
    createTableStep("", "Activity", activity),
  ]
}

/** Adds each subject in every format. `directory` is empty or ends in `/`. */
export function createSubjectSteps(
  context: ExportContext,
  directory: string,
  isUnsentOnly: boolean,
): ArchiveStep[] {
  return EXPORT_SUBJECTS.map((subject) => async (zip, onProgress) => {
    const layer = await buildExportLayer(context, subject, {
      isUnsentOnly,
      onProgress: scaleProgress(onProgress, 0, 0.2),
    })
    await createLayerStep(directory, layer)(zip, scaleProgress(onProgress, 0.2, 1))
  })
}

/** Adds readable tables and maps, and under `Data/` every document of the project as it is stored. */
export function createProjectArchive(
  context: ExportContext,
  project: Project,
  options: ArchiveOptions,
): ArchiveStep {
  const { view } = context.workspace
  const collections = [...listSyncedCollections(project.id), "templates" as const]
  const steps = [
    combineSteps([
      createLayerStep("", buildBoundaryLayer(context, project)),
      createLayerStep("", buildConstraintLayer(context), ["geojson", "kml"]),
      ...createSubjectSteps(context, "", false),
      ...createTableSteps(context),
      createJsonStep("Data/project.json", project),
      ...collections.map((collection) =>
        createJsonStep(`Data/${collection}.json`, view.listDocuments(project.id, collection)),
      ),
    ]),
  ]
  if (options.includesReadings) {
    steps.push(
      combineSteps(
        view.listDocuments(project.id, "assets").map((asset) => createReadingsStep(context, asset)),
      ),
    )
  }
  if (options.includesFiles) steps.push(createMediaStep(context, options.onMissingFile))
  return combineSteps(steps)
}
