// A power loss can restore a draft whose record the server already has, and leave no trace of that on
// the phone. Only the server can tell whether a file of a draft from an earlier run is still needed.
import type { Attachment } from "@acrewatt/domain/media/media-item"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import type { Discard } from "@/stores/discard-store"
import type { Connection } from "./connection"
import { removeUnusedAttachments } from "./local-media"
import { fetchServerDocument } from "./server-document"
import type { SyncContext } from "./sync-context"
import { createTaskRunner } from "./task-runner"
import type { Writer } from "./writer"

/**
 * Runs `updateDraft`, after which no draft holds `attachments`, and removes their files. Those from
 * an earlier run stay until the next connection.
 */
export async function discardAttachments(
  context: SyncContext,
  projectId: string,
  attachments: Attachment[],
  updateDraft: () => Promise<void>,
): Promise<void> {
  const { discards, initialDraftMediaIds, services } = context
  const earlierAttachments = attachments.filter(({ id }) => initialDraftMediaIds.has(id))
  if (earlierAttachments.length > 0)
    await discards.saveItem({ id: services.createId(), projectId, attachments: earlierAttachments })
  await updateDraft()
  await removeUnusedAttachments(context, projectId, attachments)
}

/** Queues each discarded file that a MediaItem on the server waits for, and removes the others. */
export function startDiscards(context: SyncContext, connection: Connection, writer: Writer): void {
  const { discards, uploads } = context

  async function resolveDiscard({ id, projectId, attachments }: Discard): Promise<void> {
    const writes: DocumentWrite[] = []
    for (const attachment of attachments) {
      const media = await fetchServerDocument(context, projectId, "media", attachment.id)
      if (media?.uploadState === "pending" && !uploads.getItem(media.id))
        writes.push(buildMediaCreate(attachment, media))
    }
    if (writes.length > 0)
      await writer.saveWrites({ mutationId: id, projectId, label: "Record files", writes })
    await discards.softRemoveItem(id)
    await removeUnusedAttachments(context, projectId, attachments)
  }

  const runner = createTaskRunner({
    connection,
    concurrency: 1,
    listReadyTasks: discards.listItems,
    runTask: resolveDiscard,
  })
  discards.subscribe(runner.startReadyTasks)
}
