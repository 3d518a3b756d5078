import { PROJECT_DELETED_MESSAGE } from "@acrewatt/domain/projects/project"
import type { CollectionDocument, ScopeId } from "@acrewatt/domain/sync/collections"
import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { encodeFields } from "@acrewatt/domain/sync/firestore-encoding"
import {
  applyTransition,
  type DocumentQuery,
  type Transition,
} from "@acrewatt/domain/sync/transition"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { sum } from "es-toolkit"
import Joi from "joi"
import pLimit from "p-limit"
import { listInQueueOrder, type Mutation } from "@/stores/mutation-store"
import type { Connection } from "./connection"
import type { SyncContext } from "./sync-context"

/** Below Firestore's 1 MiB, to leave room for the fields that the server adds. */
const MAX_DOCUMENT_BYTES = 900_000
/** Keeps a request far below Firestore's 10 MiB. */
const MAX_MUTATION_BYTES = 2_000_000
const MAX_WRITES_PER_MUTATION = 500

interface QueueOptions {
  /** Pass a fixed id to make a repeat, such as a second tap, a no-op. */
  mutationId?: string
  /** Joins several mutations in one row of the sync queue. */
  groupId?: string
}

export interface WriteRequest extends QueueOptions {
  projectId: ScopeId
  /** Names the change in the sync queue. */
  label: string
  writes: DocumentWrite[]
}

/** Queues changes. Each method resolves once the change is on disk and in the local view. */
export interface Writer {
  /** Writes documents that the user owns, all or none. A new MediaItem's file is then uploaded. */
  saveWrites: (request: WriteRequest) => Promise<void>
  /** Calls the Cloud Function of `transition`. Rejects at once if the transition refuses. */
  saveTransition: <Input extends object>(
    transition: Transition<Input>,
    projectId: string,
    input: Input,
    options?: QueueOptions,
  ) => Promise<void>
}

function assertWithinLimits(writes: DocumentWrite[]): void {
  const encoder = new TextEncoder()
  const sizes = writes.map(
    ({ fields }) => encoder.encode(JSON.stringify(encodeFields(fields))).length,
  )
  const isTooLarge =
    writes.length > MAX_WRITES_PER_MUTATION ||
    sizes.some((size) => size > MAX_DOCUMENT_BYTES) ||
    sum(sizes) > MAX_MUTATION_BYTES
  if (isTooLarge)
    throw new UserFacingError("This is too large to sync. Split it into smaller parts.")
}

export function createWriter(context: SyncContext, connection: Connection): Writer {
  const { services, mutations, cache, view, clock } = context
  const runSerially = pLimit(1)
  let lastSequence = listInQueueOrder(mutations).at(-1)?.sequence ?? 0

  async function queueMutation(request: WriteRequest, call: Mutation["call"]): Promise<void> {
    const { projectId, label, mutationId: id = services.createId(), groupId = id } = request
    if (mutations.getItem(id)) return
    if (!call) assertWithinLimits(request.writes)
    const writes = request.writes.map((write) => ({
      ...write,
      baseMutationId:
        view.getDocument(projectId, write.collection, write.documentId)?.mutationId ?? null,
    }))
    const sequence = ++lastSequence
    await mutations.saveItem({
      id,
      sequence,
      projectId,
      groupId,
      label,
      writes,
      call,
      ...clock.getEditTimes(),
    })
  }

  function runLocalQuery(projectId: string, query: DocumentQuery): CollectionDocument[] {
    const { collection } = query
    const documents =
      "id" in query
        ? [view.getDocument(projectId, collection, query.id)]
        : view
            .listDocuments(projectId, collection)
            .filter((document) => Reflect.get(document, query.field) === query.value)
    return documents.flatMap((document) => (document ? [{ collection, document }] : []))
  }

  return {
    saveWrites: (request) => runSerially(queueMutation, request, null),

    saveTransition: (transition, projectId, uncheckedInput, options) =>
      runSerially(async () => {
        const mutationId = options?.mutationId ?? services.createId()
        if (mutations.getItem(mutationId)) return
        const input = Joi.attempt(uncheckedInput, transition.inputSchema, { presence: "required" })
        await cache.loadScope(projectId)
        const project = view.getDocument(projectId, "projects", projectId)
        if (project?.deletedAt !== null) throw new UserFacingError(PROJECT_DELETED_MESSAGE)

        const { writes, summary } = applyTransition(transition, input, {
          actor: { id: context.userId, role: connection.getState().role },
          project,
          mutationId,
          deviceId: context.deviceId,
          editedAt: clock.getTimeMs(),
          documents: transition
            .listQueries(input)
            .flatMap((query) => runLocalQuery(projectId, query)),
        })
        const request = { ...options, mutationId, projectId, label: summary, writes }
        await queueMutation(request, { name: transition.name, input })
      }),
  }
}
