import { type DocumentDetails, NEW_DOCUMENT_STATE } from "@acrewatt/domain/documents/document"
import { addDocumentVersion } from "@acrewatt/domain/documents/version-transitions"
import type { Attachment } from "@acrewatt/domain/media/media-item"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { removeAttachmentFiles } from "./attachments"
import type { Workspace } from "./workspace"

/** Without an `id`, the document is created. */
type UploadTarget = DocumentDetails & { projectId: string; id?: string }

/** Queues `attachment` as the next version of `target`, and returns the document's id. */
export async function queueDocumentUpload(
  { writer, services, clock, userId }: Workspace,
  target: UploadTarget,
  attachment: Attachment,
): Promise<string> {
  const { projectId, title, discipline, id: documentId = services.createId() } = target
  const origin = { projectId, createdBy: userId, createdAt: clock.getTimeMs() }
  const documentWrite = buildCreate("documents", documentId, {
    ...origin,
    ...NEW_DOCUMENT_STATE,
    title,
    discipline,
    linkedRecordIds: [],
  })
  const mediaWrite = buildMediaCreate(attachment, {
    ...origin,
    ownerType: "document",
    ownerId: documentId,
  })
  const writes = target.id ? [mediaWrite] : [documentWrite, mediaWrite]

  await writer.saveWritesAndTransition(
    { projectId, groupId: attachment.id, label: title, writes },
    addDocumentVersion,
    { documentId, mediaId: attachment.id },
  )
  return documentId
}

/** Removes the files of a cancelled upload, except those whose MediaItem has been queued or sent. */
export async function removeUnqueuedFiles(
  { files, view }: Workspace,
  projectId: string,
  attachments: Attachment[],
): Promise<void> {
  const unqueued = attachments.filter(({ id }) => !view.getDocument(projectId, "media", id))
  await removeAttachmentFiles(files, projectId, unqueued)
}
