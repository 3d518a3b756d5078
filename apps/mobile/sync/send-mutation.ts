import { getCollectionPath } from "@acrewatt/domain/sync/collections"
import {
  getOwnerWriteFields,
  mergeFields,
  type WriteStamp,
} from "@acrewatt/domain/sync/document-write"
import type {
  MutationOutcome,
  TransitionRequest,
  TransitionResponse,
} from "@acrewatt/domain/sync/transition"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { LONG_CALL_TIMEOUT_MS } from "@/services/cloud-functions"
import type { RemoteDocument, RemoteWrite } from "@/services/remote-database"
import { isRemoteError, RemoteError } from "@/services/remote-error"
import type { Mutation, QueuedWrite } from "@/stores/mutation-store"
import { fetchServerDocument } from "./server-document"
import type { SyncContext } from "./sync-context"

/**
 * The most creates that are sent without a read. The Firestore emulator reports the refusal of a
 * large batch as an internal error, which would be retried for ever.
 */
const MAX_UNCHECKED_CREATE_COUNT = 10

interface WritePlan extends TransitionResponse {
  writes: RemoteWrite[]
}

type DirectWrites = Pick<Mutation, "projectId" | "writes">

/** Returns the outcome of `write` if `stored` already decides it, or null if it must be sent. */
function getSettledOutcome(
  write: QueuedWrite,
  stored: RemoteDocument,
  { mutationId, editedAt }: WriteStamp,
): MutationOutcome | null {
  // Ids are unique to one create, so an existing document means that an acknowledgement was lost.
  if (write.operation === "create" || stored.mutationId === mutationId) return "applied"
  // The end of an upload is not a user's edit, so it conflicts with no edit and no deletion.
  if (write.fields.uploadState === "done") return stored.deletedAt === null ? null : "applied"
  if (stored.deletedAt !== null) return write.operation === "delete" ? "applied" : "deleted"
  const hasConflict = stored.mutationId !== write.baseMutationId
  return hasConflict && stored.updatedAt > editedAt ? "superseded" : null
}

/** The rules refuse a new file of a deleted project document, and give no reason. */
async function assertDocumentNotDeleted(
  context: SyncContext,
  { projectId, writes: [write] }: DirectWrites,
): Promise<void> {
  if (write?.fields.ownerType !== "document") return
  const documentId = String(write.fields.ownerId)
  const document = await fetchServerDocument(context, projectId, "documents", documentId)
  if (document?.deletedAt) throw new UserFacingError("The document has been deleted.")
}

/** Sends the writes of a document's owner. Sending them again has no further effect. */
export async function sendDirectWrites(
  { services: { database }, orgId }: SyncContext,
  { projectId, writes }: DirectWrites,
  stamp: WriteStamp,
): Promise<TransitionResponse> {
  const getPath = (write: QueuedWrite): string =>
    `${getCollectionPath(orgId, projectId, write.collection)}/${write.documentId}`

  function buildPlan(storedDocuments: (RemoteDocument | undefined)[]): WritePlan {
    const plan: WritePlan = { outcome: "applied", documents: [], writes: [] }
    for (const [index, write] of writes.entries()) {
      const { collection, documentId, operation } = write
      const stored = storedDocuments[index]
      if (!stored && operation !== "create") {
        throw new RemoteError("refused", `Document ${getPath(write)} does not exist`)
      }
      const outcome = stored && getSettledOutcome(write, stored, stamp)
      if (outcome) {
        if (outcome !== "applied") plan.outcome = outcome
        plan.documents.push({ collection, document: stored })
        continue
      }
      // The rules require `updatedAt` to rise, which also stops a delayed duplicate request.
      const editedAt = Math.max(stamp.editedAt, (stored?.updatedAt ?? 0) + 1)
      const fields = getOwnerWriteFields(write, { ...stamp, editedAt })
      plan.writes.push({ path: getPath(write), isCreate: !stored, fields })
      plan.documents.push({ collection, document: mergeFields(documentId, stored, fields) })
    }
    return plan
  }

  /** A batch is atomic, so one of its documents shows whether an earlier attempt was stored. */
  async function isLargeBatchStored(): Promise<boolean> {
    const write = writes[MAX_UNCHECKED_CREATE_COUNT]
    return write !== undefined && (await database.getDocument(getPath(write))) !== undefined
  }

  // New documents need no read: the rules refuse a repeat whose `updatedAt` is not later, and the
  // transaction then recognises it.
  if (writes.every((write) => write.operation === "create") && !(await isLargeBatchStored())) {
    try {
      const plan = buildPlan([])
      await database.commitBatch(plan.writes)
      return plan
    } catch (error) {
      if (!isRemoteError(error, "refused")) throw error
    }
  }
  return database.runTransaction(writes.map(getPath), buildPlan)
}

/** A corrected time is saved first, since a retry with a later one would overwrite newer edits. */
async function resolveEditTime(
  { clock, mutations }: SyncContext,
  mutation: Mutation,
): Promise<number> {
  const editedAt = clock.correctEditTime(mutation)
  if (editedAt !== mutation.editedAt && mutations.getItem(mutation.id)) {
    await mutations.saveItem({ ...mutation, editedAt })
  }
  return editedAt
}

export async function sendMutation(
  context: SyncContext,
  mutation: Mutation,
): Promise<TransitionResponse> {
  const stamp = { mutationId: mutation.id, editedAt: await resolveEditTime(context, mutation) }
  if (!mutation.call) {
    return sendDirectWrites(context, mutation, stamp).catch(async (error: unknown) => {
      if (isRemoteError(error, "refused")) await assertDocumentNotDeleted(context, mutation)
      throw error
    })
  }

  const { name, input } = mutation.call
  const request: TransitionRequest<object> = {
    ...stamp,
    deviceId: context.deviceId,
    projectId: mutation.projectId,
    input,
  }
  // The caller's timeout grows with the request, and can exceed the SDK's default.
  return context.services.functions.call<TransitionResponse>(name, request, LONG_CALL_TIMEOUT_MS)
}
