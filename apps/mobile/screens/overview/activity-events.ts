import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import type { Project } from "@acrewatt/domain/projects/project"
import type { AuditEntry } from "@acrewatt/domain/sync/audit-entry"
import type { CollectionName } from "@acrewatt/domain/sync/collections"
import type { LocalView } from "@/stores/local-view"

export const TOPIC_LABELS = {
  projects: "Phases",
  checklistItems: "Checklist",
  documents: "Documents",
  records: "Field",
  issues: "Issues",
  parcels: "Land",
  sites: "Sites",
  assets: "Assets",
} satisfies Partial<Record<CollectionName, string>>

/** The collection of the document that an event is about. */
export type Topic = keyof typeof TOPIC_LABELS

export interface ActivityEvent
  extends
    Pick<AuditEntry, "id" | "at" | "actorId" | "subjectIds" | "summary">,
    Partial<Pick<AuditEntry, "actorName" | "outcome" | "details">> {
  /** Set when the event is the filing of this record. */
  record?: FieldRecord
}

/** Returns the `count` latest of `items`, without sorting them all. */
function selectLatest<Item>(
  items: readonly Item[],
  count: number,
  getTime: (item: Item) => number,
): readonly Item[] {
  if (items.length <= count) return items
  let latest: Item[] = []
  // Documents are stored roughly oldest first.
  for (const item of [...items].reverse()) {
    const oldest = latest[count - 1]
    if (!oldest || getTime(item) > getTime(oldest))
      latest = [...latest, item]
        .sort((first, second) => getTime(second) - getTime(first))
        .slice(0, count)
  }
  return latest
}

/** Returns the audit log with the direct writes that the team expects in it, newest first. */
export function listActivityEvents(
  project: Pick<Project, "id" | "createdAt" | "createdBy">,
  auditEntries: readonly AuditEntry[],
  records: readonly FieldRecord[],
  maxCount: number,
): ActivityEvent[] {
  const events: ActivityEvent[] = [
    ...selectLatest(auditEntries, maxCount, (entry) => entry.at),
    ...selectLatest(records, maxCount, (record) => record.createdAt).map((record) => ({
      id: `record-${record.id}`,
      at: record.createdAt,
      actorId: record.authorId,
      subjectIds: [record.id],
      summary: record.correctsRecordId ? "Filed a correction" : "Filed a record",
      record,
    })),
    {
      id: "project",
      at: project.createdAt,
      actorId: project.createdBy,
      subjectIds: [project.id],
      summary: "Created the project",
    },
  ]
  return events.sort((first, second) => second.at - first.at).slice(0, maxCount)
}

export function hasTopic(
  view: LocalView,
  projectId: string,
  { subjectIds: [subjectId] }: ActivityEvent,
  topic: Topic,
): boolean {
  return subjectId !== undefined && view.getDocument(projectId, topic, subjectId) !== undefined
}

export function findTopic(
  view: LocalView,
  projectId: string,
  event: ActivityEvent,
): Topic | undefined {
  return (Object.keys(TOPIC_LABELS) as Topic[]).find((topic) =>
    hasTopic(view, projectId, event, topic),
  )
}
