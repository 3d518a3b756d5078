import { type CalendarDate, toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { Template } from "@acrewatt/domain/forms/template"
import type { Issue } from "@acrewatt/domain/issues/issue"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { PhaseChecklistItem } from "@acrewatt/domain/lifecycle/checklist-item"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { Asset } from "@acrewatt/domain/operation/asset"
import { applyInspections } from "@acrewatt/domain/operation/asset-health"
import type { Project } from "@acrewatt/domain/projects/project"
import { type CollectionName, ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildDocumentEntries, type DocumentEntry } from "@/lib/document-entries"
import { getRecordSources, listRecordEntries } from "@/lib/record-entries"
import type { UnitSystem } from "@/lib/units"
import { getDisplayName } from "@/stores/member-name"
import type { Workspace } from "@/sync/workspace"

const PERSONAL_COLLECTIONS: CollectionName[] = ["widgets", "mapViews"]

/** A snapshot of one project as the user sees it. */
export interface ReportData {
  project: Project
  organizationName: string
  preparerName: string
  unitSystem: UnitSystem
  preparedAt: number
  today: CalendarDate
  /** When the local copy was last known to be current, or null if it is current now. */
  copiedAt: number | null
  unsentChangeCount: number
  /** Newest first, without drafts. */
  records: readonly RecordEntry[]
  assets: readonly Asset[]
  checklistItems: readonly PhaseChecklistItem[]
  documentEntries: readonly DocumentEntry[]
  issues: readonly Issue[]
  media: readonly MediaItem[]
  parcels: readonly Parcel[]
  templates: readonly Template[]
  getMemberName: (userId: string) => string
}

function getCopyTime({ pull, cursors }: Workspace, projectId: string): number | null {
  const cursor = cursors.getItem(projectId)
  if (!cursor || pull.getState().statuses[projectId] === "live") return null
  return Math.max(cursor.pullStartedAt, cursor.lastSyncedAt ?? 0)
}

function countUnsentChanges({ mutations }: Workspace, projectId: string): number {
  const groupIds = mutations
    .listItems()
    .filter((mutation) => mutation.projectId === projectId)
    .filter(({ writes }) =>
      writes.some((write) => !PERSONAL_COLLECTIONS.includes(write.collection)),
    )
    .map((mutation) => mutation.groupId)
  return new Set(groupIds).size
}

/** The scope of `project` must be loaded. */
export function getReportData(workspace: Workspace, project: Project): ReportData {
  const { view, clock, preferences, orgId, userId } = workspace
  const { id } = project
  const preparedAt = clock.getTimeMs()
  const getMemberName = (memberId: string): string => getDisplayName(view, memberId)

  return {
    project,
    organizationName: view.getDocument(ORG_SCOPE, "orgs", orgId)?.name ?? "",
    preparerName: getMemberName(userId),
    unitSystem: preferences.getState().unitSystem,
    preparedAt,
    today: toCalendarDate(preparedAt, project.timeZone),
    copiedAt: getCopyTime(workspace, id),
    unsentChangeCount: countUnsentChanges(workspace, id),
    records: listRecordEntries(getRecordSources(workspace, id)).filter(
      ({ status }) => status !== "draft",
    ),
    assets: applyInspections(
      view.listDocuments(id, "assets"),
      view.listDocuments(id, "records"),
      project.timeZone,
    ),
    checklistItems: view.listDocuments(id, "checklistItems"),
    documentEntries: buildDocumentEntries(
      view.listDocuments(id, "documents"),
      view.listDocuments(id, "documentVersions"),
    ),
    issues: view.listDocuments(id, "issues"),
    media: view.listDocuments(id, "media"),
    parcels: view.listDocuments(id, "parcels"),
    templates: view.listDocuments(id, "templates"),
    getMemberName,
  }
}
