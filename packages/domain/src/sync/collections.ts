import type { Invitation } from "../accounts/invitation"
import type { Organization } from "../accounts/organization"
import type { User } from "../accounts/user"
import type { DashboardWidget } from "../dashboard/widget"
import type { DocumentVersion, ProjectDocument } from "../documents/document"
import type { FieldRecord } from "../forms/field-record"
import type { Template } from "../forms/template"
import type { Comment, Issue } from "../issues/issue"
import type { Parcel } from "../land/parcel"
import type { PhaseChecklistItem } from "../lifecycle/checklist-item"
import type { MapView } from "../maps/map-view"
import type { MediaItem, MediaPreview } from "../media/media-item"
import type { Asset } from "../operation/asset"
import type { DroneFlight } from "../operation/drone-flight"
import type { ReadingBlock } from "../operation/reading-block"
import type { Project } from "../projects/project"
import type { CandidateSite } from "../screening/candidate-site"
import type { ConstraintLayer } from "../screening/constraint-layer"
import type { AuditEntry } from "./audit-entry"

export interface DocumentTypes {
  orgs: Organization
  users: User
  invitations: Invitation
  templates: Template
  projects: Project
  auditEntries: AuditEntry
  checklistItems: PhaseChecklistItem
  sites: CandidateSite
  constraintLayers: ConstraintLayer
  mapViews: MapView
  parcels: Parcel
  records: FieldRecord
  issues: Issue
  comments: Comment
  media: MediaItem
  mediaPreviews: MediaPreview
  documents: ProjectDocument
  documentVersions: DocumentVersion
  assets: Asset
  readingBlocks: ReadingBlock
  droneFlights: DroneFlight
  widgets: DashboardWidget
}

export type CollectionName = keyof DocumentTypes

/** The scope of the collections directly under the organisation. */
export const ORG_SCOPE = "org"

/** A project id, or `ORG_SCOPE`. A scope is pulled, cached and unloaded as one unit. */
export type ScopeId = string

const SYNCED_ORG_COLLECTIONS: readonly CollectionName[] = ["orgs", "users", "templates", "projects"]

const SYNCED_PROJECT_COLLECTIONS: readonly CollectionName[] = [
  "records",
  "checklistItems",
  "sites",
  "constraintLayers",
  "mapViews",
  "parcels",
  "issues",
  "comments",
  "media",
  "documents",
  "documentVersions",
  "assets",
  "droneFlights",
  "widgets",
  "auditEntries",
]

/** Returns the collections that phones copy in full. The others are read on demand. */
export function listSyncedCollections(scopeId: ScopeId): readonly CollectionName[] {
  return scopeId === ORG_SCOPE ? SYNCED_ORG_COLLECTIONS : SYNCED_PROJECT_COLLECTIONS
}

/** Returns the scope that holds `collection` for code that works within `projectId`. */
export function getScopeId(projectId: ScopeId, collection: CollectionName): ScopeId {
  return SYNCED_ORG_COLLECTIONS.includes(collection) ? ORG_SCOPE : projectId
}

export function getCollectionPath(
  orgId: string,
  projectId: ScopeId,
  collection: CollectionName,
): string {
  if (collection === "orgs") return "orgs"
  return getScopeId(projectId, collection) === ORG_SCOPE
    ? `orgs/${orgId}/${collection}`
    : `orgs/${orgId}/projects/${projectId}/${collection}`
}

/** A document together with the collection that holds it. */
export interface CollectionDocument {
  collection: CollectionName
  document: DocumentTypes[CollectionName]
}
