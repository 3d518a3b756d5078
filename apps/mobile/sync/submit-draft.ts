import { listMediaIds } from "@acrewatt/domain/forms/answers"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { TemplateDefinition } from "@acrewatt/domain/forms/template"
import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { buildIssueCreate } from "@acrewatt/domain/issues/issue-form"
import { buildLeaseUpdate } from "@acrewatt/domain/land/lease-form"
import { canUpdateLease, type LeaseUpdate, updateLease } from "@acrewatt/domain/land/update-lease"
import type { Attachment } from "@acrewatt/domain/media/media-item"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { partition } from "es-toolkit"
import { toRecordEntry } from "@/lib/drafts"
import type { Draft } from "@/stores/draft-store"
import type { Connection } from "./connection"
import { discardAttachments } from "./discards"
import { hasNewInput } from "./resubmission"
import type { SyncContext } from "./sync-context"
import type { Writer } from "./writer"

interface SubmitContext extends SyncContext {
  writer: Writer
  connection: Connection
}

function buildMediaWrites(
  { id, projectId, authorId, createdAt }: RecordEntry,
  attachments: Attachment[],
): DocumentWrite[] {
  return attachments.map((attachment) =>
    buildMediaCreate(attachment, {
      projectId,
      ownerType: "record",
      ownerId: id,
      createdBy: authorId,
      createdAt,
    }),
  )
}

function buildRecordWrites(
  entry: RecordEntry,
  { purpose }: TemplateDefinition,
  attachments: Attachment[],
): DocumentWrite[] {
  const { id, ...fields } = entry
  const raisesIssue = purpose === "issue" && entry.correctsRecordId === null
  return [
    buildCreate("records", id, { ...fields, status: "submitted" }),
    ...buildMediaWrites(entry, attachments),
    ...(raisesIssue ? [buildIssueCreate(entry)] : []),
  ]
}

/** Returns null if the form changes nothing on its parcel, or if the user may not change that parcel. */
function getLeaseUpdate(
  { view, userId, connection }: SubmitContext,
  entry: RecordEntry,
): LeaseUpdate | null {
  const { projectId, parcelId, correctsRecordId } = entry
  const parcel = parcelId ? view.getDocument(projectId, "parcels", parcelId) : undefined
  const actor = { id: userId, role: connection.getState().role }
  const project = view.getDocument(projectId, "projects", projectId)
  if (!project || parcel?.deletedAt !== null || !canUpdateLease(actor, parcel)) return null

  // A correction repeats the original's answers, and the parcel may have changed since.
  const original = correctsRecordId
    ? view.getDocument(projectId, "records", correctsRecordId)
    : undefined
  const appliedValues = original?.parcelId === parcelId ? original.values : {}
  const newAnswers = Object.entries(entry.values).filter(
    ([key, value]) => value !== appliedValues[key],
  )
  const values = Object.fromEntries(newAnswers)
  return buildLeaseUpdate({ ...entry, values }, parcel, project.timeZone)
}

/** A power loss can remove a mutation after the server has stored it, before its uploads are queued. */
function hasUnqueuedFile(
  { uploads, view }: SubmitContext,
  projectId: string,
  attachments: Attachment[],
): boolean {
  return attachments.some(
    ({ id }) =>
      !uploads.getItem(id) && view.getDocument(projectId, "media", id)?.uploadState !== "done",
  )
}

/**
 * Every step can be repeated. The record is queued after the lease update, so once it exists only
 * the answers that differ from it update the lease.
 */
async function completeSubmission(
  context: SubmitContext,
  draft: Draft,
  template: TemplateDefinition,
): Promise<void> {
  const { writer, view, drafts } = context
  const { id, projectId } = draft
  const entry = toRecordEntry(draft, template.fields)
  const mediaIds = listMediaIds(template.fields, entry.values)
  const [attachments, hiddenAttachments] = partition(draft.attachments, (attachment) =>
    mediaIds.includes(attachment.id),
  )

  await context.cache.loadScope(projectId)
  const isNew = !view.getDocument(projectId, "records", id)
  const leaseUpdate =
    template.purpose === "lease" &&
    getLeaseUpdate(context, isNew ? entry : { ...entry, correctsRecordId: id })
  if (leaseUpdate) {
    // Not in the record's group: the record must sync even if the parcel has been reassigned.
    const options = { mutationId: `${draft.submissionId}-lease` }
    await writer.saveTransition(updateLease, projectId, leaseUpdate, options)
  }
  const writes = buildRecordWrites(entry, template, attachments)
  const isChanged =
    !isNew &&
    writes.some((write) =>
      hasNewInput(write, view.getDocument(projectId, write.collection, write.documentId)),
    )
  if (isNew || isChanged || hasUnqueuedFile(context, projectId, attachments)) {
    // The first submission can still be queued under `id`.
    const mutationId = isChanged ? `${draft.submissionId}-record` : id
    await writer.saveWrites({ mutationId, groupId: id, projectId, label: template.name, writes })
  }
  await discardAttachments(context, projectId, hiddenAttachments, () => drafts.softRemoveItem(id))
}

/** Queues a validated draft as a record, with its files and its effect on a parcel or issue. */
export async function submitDraft(
  context: SubmitContext,
  draft: Draft,
  template: TemplateDefinition,
): Promise<void> {
  const submittedDraft = { ...draft, submissionId: context.services.createId() }
  await context.drafts.saveItem(submittedDraft)
  await completeSubmission(context, submittedDraft, template)
}

/** Completes the submissions that a restart interrupted. One that fails again stays a draft. */
export async function resumeSubmissions(context: SubmitContext): Promise<void> {
  for (const draft of context.drafts.listItems()) {
    const template = findTemplate(context.view.listDocuments(draft.projectId, "templates"), draft)
    if (draft.submissionId === null || !template) continue
    await completeSubmission(context, draft, template).catch((error) =>
      console.warn(`Cannot complete the submission of draft ${draft.id}`, error),
    )
  }
}

export function deleteDraft(context: SyncContext, draft: Draft): Promise<void> {
  const { id, projectId, attachments } = draft
  return discardAttachments(context, projectId, attachments, () =>
    context.drafts.softRemoveItem(id),
  )
}
