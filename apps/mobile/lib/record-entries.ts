import {
  compareRecordRecency,
  type FieldRecord,
  type RecordEntry,
  type RecordStatus,
} from "@acrewatt/domain/forms/field-record"
import type { Template } from "@acrewatt/domain/forms/template"
import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import type { Draft } from "@/stores/draft-store"
import type { Mutation } from "@/stores/mutation-store"
import type { UserStores } from "@/stores/user-stores"
import { toRecordEntry } from "./drafts"
import { sortRecords } from "./sort-records"

/** Each property keeps its identity until it changes. */
export interface RecordSources {
  projectId: string
  records: readonly FieldRecord[]
  pendingMutations: ReadonlyMap<string, Mutation>
  drafts: ReadonlyMap<string, Draft>
  templates: readonly Template[]
}

export function getRecordSources(
  { view, drafts }: Pick<UserStores, "view" | "drafts">,
  projectId: string,
): RecordSources {
  return {
    projectId,
    records: view.listDocuments(projectId, "records"),
    pendingMutations: view.getPendingMutations(projectId, "records"),
    drafts: drafts.getState().items,
    templates: view.listDocuments(projectId, "templates"),
  }
}

/** Returns a project's records with the user's drafts and queued records, newest first. */
export function listRecordEntries({
  projectId,
  records,
  pendingMutations,
  drafts,
  templates,
}: RecordSources): RecordEntry[] {
  const entries = sortRecords(records).map((record): RecordEntry => {
    // A pending call is a review. The record itself is then already on the server.
    const isQueued = pendingMutations.get(record.id)?.call === null
    return isQueued ? { ...record, status: "queued" } : record
  })
  for (const draft of drafts.values()) {
    const isSubmitted = draft.submissionId !== null && records.some(({ id }) => id === draft.id)
    if (draft.projectId !== projectId || isSubmitted) continue
    const entry = toRecordEntry(draft, findTemplate(templates, draft)?.fields ?? [])
    const index = entries.findIndex((other) => compareRecordRecency(entry, other) < 0)
    entries.splice(index === -1 ? entries.length : index, 0, entry)
  }
  return entries
}

export function countRecordsByStatus(
  entries: readonly RecordEntry[],
): Record<RecordStatus, number> {
  const counts = { draft: 0, queued: 0, submitted: 0, reviewed: 0 }
  for (const entry of entries) counts[entry.status]++
  return counts
}
