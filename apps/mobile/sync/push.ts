import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { type CollectionDocument, getScopeId } from "@acrewatt/domain/sync/collections"
import { groupBy, pick } from "es-toolkit"
import { listInQueueOrder, type Mutation } from "@/stores/mutation-store"
import type { Connection } from "./connection"
import { listCreatedMediaIds, removeMediaFiles } from "./local-media"
import { listReadyMutations } from "./push-order"
import { sendMutation } from "./send-mutation"
import type { SyncContext } from "./sync-context"
import { createTaskRunner, type TaskRunner } from "./task-runner"
import { runWithTimeout } from "./timeout"

const PUSH_CONCURRENCY = 12

async function cacheDocuments(
  context: SyncContext,
  mutation: Mutation,
  documents: CollectionDocument[],
): Promise<void> {
  const documentsByScope = groupBy(documents, ({ collection }) =>
    getScopeId(mutation.projectId, collection),
  )
  for (const [scopeId, entries] of Object.entries(documentsByScope)) {
    await context.cache.mergeDocuments(scopeId, entries)
  }
}

/** Queues the file of each MediaItem that `mutation` created, and drops that of each it deleted. */
async function updateUploads(context: SyncContext, mutation: Mutation): Promise<void> {
  const createdIds = listCreatedMediaIds(mutation)
  for (const { collection, operation, documentId, fields } of mutation.writes) {
    if (collection !== "media") continue
    const media = fields as unknown as MediaItem
    if (createdIds.includes(documentId)) {
      await context.uploads.saveItem({
        ...pick(media, ["kind", "storageKey", "fileName", "mimeType", "sizeBytes"]),
        ...pick(mutation, ["sequence", "projectId", "groupId", "label", "editedAt"]),
        id: documentId,
        mutationId: mutation.id,
        mutationFileCount: createdIds.length,
        isPreviewPending: media.hasPreview,
      })
    } else if (operation === "delete") {
      await context.uploads.removeItem(documentId)
      await removeMediaFiles(context.files, mutation.projectId, (mediaId) => mediaId === documentId)
    }
  }
}

/** Removes the stored original of each deleted MediaItem among `documents`. */
async function removeStoredOriginals(
  context: SyncContext,
  documents: CollectionDocument[],
): Promise<void> {
  const { mediaStore } = context.services
  if (!mediaStore) return
  for (const { collection, document } of documents) {
    const { deletedAt, storageKey } = document as MediaItem
    if (collection === "media" && deletedAt !== null && storageKey !== "") {
      await runWithTimeout(() => mediaStore.remove(storageKey), context.requestTimeoutMs)
    }
  }
}

/** Sends the queued mutations. One leaves the queue only after all its local effects are saved. */
export function startPush(context: SyncContext, connection: Connection): TaskRunner {
  async function pushMutation(mutation: Mutation): Promise<void> {
    await connection.ensureCalibrated()
    const { outcome, documents } = await runWithTimeout(
      () => sendMutation(context, mutation),
      context.requestTimeoutMs,
    )
    await cacheDocuments(context, mutation, documents)
    await updateUploads(context, mutation)
    await removeStoredOriginals(context, documents)
    if (outcome !== "applied") {
      await context.notices.saveItem({
        ...pick(mutation, ["id", "projectId", "label", "editedAt"]),
        outcome,
      })
    }
    await context.mutations.removeItem(mutation.id)
  }

  const runner = createTaskRunner({
    connection,
    concurrency: PUSH_CONCURRENCY,
    listReadyTasks: () => listReadyMutations(listInQueueOrder(context.mutations)),
    runTask: pushMutation,
  })
  context.mutations.subscribe(runner.startReadyTasks)
  return runner
}
