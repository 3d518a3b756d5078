import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import type { CreatedByUser } from "@acrewatt/domain/sync/synced-document"
import type { Geometry } from "geojson"
import type { LayerFeature, SkippedFeature } from "../features/feature-layer"
import type { ReportProgress } from "../progress"

/** The JSON length of one document's fields. It leaves room below Firestore's 1 MiB. */
export const MAX_FIELDS_LENGTH = 700_000

export type ImportAction = "create" | "update" | "unchanged"

export interface PlannedFeature {
  label: string
  /** What else was read, for the user to check. */
  description?: string
  geometry: Geometry
  action: ImportAction
}

/** What an import would do. Nothing is written until the user has seen it. */
export interface ImportPlan {
  features: PlannedFeature[]
  skippedFeatures: SkippedFeature[]
  /** Saved in order, each completely or not at all. Stopping after any batch leaves valid data. */
  batches: DocumentWrite[][]
}

export interface PlanContext {
  projectId: string
  userId: string
  timeMs: number
  createId: () => string
  getUserName: (userId: string) => string
  onProgress?: ReportProgress
}

/** Returns the value of `column` as one line of text, or `""`. */
export function getColumnText(feature: LayerFeature, column: string | null): string {
  if (column === null || !Object.hasOwn(feature.properties, column)) return ""
  return String(feature.properties[column] ?? "")
    .replace(/\s+/g, " ")
    .trim()
}

/** Labels that differ only in letter case or Unicode form name the same document. */
export function getMatchKey(label: string): string {
  return label.normalize("NFKC").replace(/\s+/g, " ").trim().toLowerCase()
}

export function describeOtherOwner(ownerId: string, context: PlanContext): string {
  return `${context.getUserName(ownerId)} added it, so only they can change it.`
}

export function getCreationFields(context: PlanContext): CreatedByUser & { projectId: string } {
  return { projectId: context.projectId, createdBy: context.userId, createdAt: context.timeMs }
}
