import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { type CollectionDocument, getScopeId } from "@acrewatt/domain/sync/collections"
import { groupBy, pick } from "es-toolkit"
import { listInQueueOrder, type Mutation } from "@/stores/mutation-store"
import type { Connection } from "./connection"
import { listCreatedMediaIds, removeMediaFiles } from "./local-media"
import { listReadyMutations } from "./push-order"
import { saveIgnoredInput } from "./resubmission"
import { sendMutation } from "./send-mutation"
import type { SyncContext } from "./sync-context"
import { createTaskRunner, type TaskRunner } from "./task-runner"
import { runWithTimeout } from "./timeout"
import type { Writer } from "./writer"

const PUSH_CONCURRENCY = 12
const MIN_BYTES_PER_SECOND = 8000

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

/** Queues the file of each MediaItem that `mutation` created. */
async function queueUploads({ uploads }: SyncContext, mutation: Mutation): Promise<void> {
  const createdIds = listCreatedMediaIds(mutation)
  for (const { collection, documentId, fields } of mutation.writes) {
    if (collection !== "media" || !createdIds.includes(documentId)) continue
    const media = fields as unknown as MediaItem
    await uploads.saveItem({
      ...pick(media, ["kind", "storageKey", "fileName", "mimeType", "sizeBytes"]),
      ...pick(mutation, ["sequence", "projectId", "groupId", "label", "editedAt"]),
      id: documentId,
      mutationId: mutation.id,
      mutationFileCount: createdIds.length,
      isPreviewPending: media.hasPreview,
    })
  }
}

/** Follows the server's tombstones, because a queued deletion can be superseded. */
async function removeDeletedMedia(
  { services: { mediaStore }, uploads, files, requestTimeoutMs }: SyncContext,
  documents: CollectionDocument[],
): Promise<void> {
  for (const { collection, document } of documents) {
    if (collection !== "media" || document.deletedAt === null) continue
    const { id, projectId, storageKey } = document as MediaItem
    await uploads.removeItem(id)
    await removeMediaFiles(files, projectId, (mediaId) => mediaId === id)
    if (mediaStore && storageKey !== "") {
      await runWithTimeout(() => mediaStore.remove(storageKey), requestTimeoutMs)
    }
  }
}

/** A request reports no progress, so its timeout grows with its size. */
function getTransferTimeMs(mutation: Mutation): number {
  return (JSON.stringify(mutation.call ?? mutation.writes).length / MIN_BYTES_PER_SECOND) * 1000
}

/** Sends the queued mutations. One leaves the queue only after all its local effects are saved. */
export function startPush(
  context: SyncContext,
  connection: Connection,
  writer: Writer,
): TaskRunner {
  async function pushMutation(mutation: Mutation): Promise<void> {
    await connection.ensureCalibrated()
    const { outcome, documents } = await runWithTimeout(
      () => sendMutation(context, mutation),
      context.requestTimeoutMs + getTransferTimeMs(mutation),
    )
    await cacheDocuments(context, mutation, documents)
    await queueUploads(context, mutation)
    await saveIgnoredInput(context, writer, mutation, documents)
    await removeDeletedMedia(context, documents)
    if (outcome !== "applied") {
      await context.notices.saveItem({
        ...pick(mutation, ["id", "projectId", "label", "editedAt"]),
        outcome,
      })
    }
    await context.mutations.softRemoveItem(mutation.id)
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
