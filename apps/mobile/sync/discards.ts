// A power loss can restore a draft whose record the server already has, and leave no trace of that on
// the phone. Only the server can tell whether a file of a draft from an earlier run is still needed.
import type { Attachment } from "@acrewatt/domain/media/media-item"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import type { Discard } from "@/stores/discard-store"
import { StorageError } from "@/stores/versioned-file"
import type { Connection } from "./connection"
import { removeUnusedAttachments } from "./local-media"
import { fetchServerDocument } from "./server-document"
import type { SyncContext } from "./sync-context"
import { createTaskRunner } from "./task-runner"
import type { Writer } from "./writer"

/** Returns true if the local copy already shows that the server waits for a file of `discard`. */
async function hasPendingMedia({ cache, view }: SyncContext, discard: Discard): Promise<boolean> {
  await cache.loadScope(discard.projectId)
  return discard.attachments.some(
    ({ id }) => view.getDocument(discard.projectId, "media", id)?.uploadState === "pending",
  )
}

async function saveDiscard(context: SyncContext, discard: Discard): Promise<void> {
  try {
    await context.discards.saveItem(discard)
  } catch (error) {
    // Full storage blocks all new work, so it must not block a deletion that frees space.
    if (!(error instanceof StorageError) || (await hasPendingMedia(context, discard))) throw error
  }
}

/**
 * Runs `updateDraft`, after which no draft holds `attachments`, and removes their files. Those from
 * an earlier run stay until the next connection, unless storage is full.
 */
export async function discardAttachments(
  context: SyncContext,
  projectId: string,
  attachments: Attachment[],
  updateDraft: () => Promise<void>,
): Promise<void> {
  const { initialDraftMediaIds, services } = context
  const earlierAttachments = attachments.filter(({ id }) => initialDraftMediaIds.has(id))
  const discard = { id: services.createId(), projectId, attachments: earlierAttachments }
  if (earlierAttachments.length > 0) await saveDiscard(context, discard)
  await updateDraft()
  await removeUnusedAttachments(context, projectId, attachments)
}

/** Removes discarded files without asking the server, except where it is known to wait for one. */
export async function removeDiscardedFiles(context: SyncContext): Promise<void> {
  for (const discard of context.discards.listItems()) {
    if (await hasPendingMedia(context, discard)) continue
    await context.discards.removeItem(discard.id)
    await removeUnusedAttachments(context, discard.projectId, discard.attachments)
  }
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
