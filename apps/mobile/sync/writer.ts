import { PROJECT_DELETED_MESSAGE } from "@acrewatt/domain/projects/project"
import type { CollectionDocument, ScopeId } from "@acrewatt/domain/sync/collections"
import {
  type DocumentWrite,
  getOwnerWriteFields,
  mergeFields,
} from "@acrewatt/domain/sync/document-write"
import { encodeFields } from "@acrewatt/domain/sync/firestore-encoding"
import {
  applyTransition,
  type DocumentQuery,
  type Transition,
} from "@acrewatt/domain/sync/transition"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { mapInSteps, type ReportProgress, scaleProgress } from "@acrewatt/formats/progress"
import { sum, unionBy } from "es-toolkit"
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

interface CallOptions extends QueueOptions {
  /** The results of writes that precede the call and are not in the local view yet. */
  unsavedDocuments?: CollectionDocument[]
}

export interface WriteRequest extends QueueOptions {
  projectId: ScopeId
  /** Names the change in the sync queue. */
  label: string
  writes: DocumentWrite[]
}

interface ProgressOptions {
  /** If it throws, nothing is queued. */
  onProgress?: ReportProgress
}

interface BatchRequest extends Pick<WriteRequest, "projectId" | "label">, ProgressOptions {
  batches: DocumentWrite[][]
}

/**
 * Queues changes. Each method stores its whole change or nothing, and resolves once that is on disk
 * and in the local view.
 */
export interface Writer {
  /** Writes documents that the user owns, all or none. A new MediaItem's file is then uploaded. */
  saveWrites: (request: WriteRequest) => Promise<void>
  /** Queues one mutation for each batch, as one row of the sync queue. */
  saveBatches: (request: BatchRequest) => Promise<void>
  /** Calls the Cloud Function of `transition`. Rejects at once if the transition refuses. */
  saveTransition: <Input extends object>(
    transition: Transition<Input>,
    projectId: string,
    input: Input,
    options?: QueueOptions,
  ) => Promise<void>
  /**
   * Queues the writes of `request` and then a call of `transition`, which must query their
   * documents, as one row of the sync queue.
   */
  saveWritesAndTransition: <Input extends object>(
    request: Omit<WriteRequest, "mutationId">,
    transition: Transition<Input>,
    input: Input,
  ) => Promise<void>
  /** Queues one call for each of `inputs`. No call may depend on the local effect of another. */
  saveTransitions: <Input extends object>(
    transition: Transition<Input>,
    projectId: string,
    inputs: Input[],
    options?: Pick<QueueOptions, "groupId"> & ProgressOptions,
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

/** Bases each write on the previous write of its document, with which it would otherwise conflict. */
function linkRepeatedWrites(mutations: Mutation[]): void {
  const lastMutationIds = new Map<string, string>()
  for (const { id, writes } of mutations) {
    for (const write of writes)
      write.baseMutationId = lastMutationIds.get(write.documentId) ?? write.baseMutationId
    for (const { documentId } of writes) lastMutationIds.set(documentId, id)
  }
}

export function createWriter(context: SyncContext, connection: Connection): Writer {
  const { services, mutations, cache, view, clock } = context
  const runSerially = pLimit(1)
  let lastSequence = listInQueueOrder(mutations).at(-1)?.sequence ?? 0

  function isQueued({ mutationId }: QueueOptions = {}): boolean {
    return mutationId !== undefined && mutations.getItem(mutationId) !== undefined
  }

  function buildMutation(request: WriteRequest, call: Mutation["call"] = null): Mutation {
    const { projectId, label, mutationId: id = services.createId(), groupId = id } = request
    if (!call) assertWithinLimits(request.writes)
    const writes = request.writes.map((write) => ({
      ...write,
      baseMutationId:
        view.getDocument(projectId, write.collection, write.documentId)?.mutationId ?? null,
    }))
    const sequence = ++lastSequence
    return { id, sequence, projectId, groupId, label, writes, call, ...clock.getEditTimes() }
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

  function listWrittenDocuments({
    id,
    projectId,
    writes,
    editedAt,
  }: Mutation): CollectionDocument[] {
    return writes.map((write) => {
      const { collection, documentId } = write
      const current = view.getDocument(projectId, collection, documentId)
      const fields = getOwnerWriteFields(write, { mutationId: id, editedAt })
      return { collection, document: mergeFields(documentId, current, fields) }
    })
  }

  /** The scope of `projectId` must be loaded. */
  function buildCall<Input extends object>(
    transition: Transition<Input>,
    projectId: string,
    uncheckedInput: Input,
    { mutationId = services.createId(), groupId, unsavedDocuments = [] }: CallOptions = {},
  ): Mutation {
    const input = Joi.attempt(uncheckedInput, transition.inputSchema, { presence: "required" })
    const project = view.getDocument(projectId, "projects", projectId)
    if (project?.deletedAt !== null) throw new UserFacingError(PROJECT_DELETED_MESSAGE)

    const documents = unionBy(
      unsavedDocuments,
      transition.listQueries(input).flatMap((query) => runLocalQuery(projectId, query)),
      ({ collection, document }) => `${collection}/${document.id}`,
    )
    const { writes, summary } = applyTransition(transition, input, {
      actor: { id: context.userId, role: connection.getState().role },
      project,
      mutationId,
      deviceId: context.deviceId,
      editedAt: clock.getTimeMs(),
      documents,
    })
    const request = { mutationId, groupId, projectId, label: summary, writes }
    return buildMutation(request, { name: transition.name, input })
  }

  /** Queues the mutation that `build` returns for each of `sources`, all or none. */
  async function saveMutations<Source>(
    sources: Source[],
    onProgress: ReportProgress | undefined,
    build: (source: Source) => Mutation,
  ): Promise<void> {
    const newMutations = await mapInSteps(sources, scaleProgress(onProgress, 0, 0.5), build)
    linkRepeatedWrites(newMutations)
    await mutations.saveItems(newMutations, scaleProgress(onProgress, 0.5, 1))
  }

  return {
    saveWrites: (request) =>
      runSerially(async () => {
        if (!isQueued(request)) await mutations.saveItem(buildMutation(request))
      }),

    saveBatches: ({ projectId, label, batches, onProgress }) =>
      runSerially(async () => {
        const groupId = services.createId()
        await saveMutations(batches, onProgress, (writes) =>
          buildMutation({ projectId, groupId, label, writes }),
        )
      }),

    saveTransition: (transition, projectId, input, options) =>
      runSerially(async () => {
        if (isQueued(options)) return
        await cache.loadScope(projectId)
        await mutations.saveItem(buildCall(transition, projectId, input, options))
      }),

    saveWritesAndTransition: (request, transition, input) =>
      runSerially(async () => {
        await cache.loadScope(request.projectId)
        const mutation = buildMutation(request)
        const { projectId, groupId } = mutation
        const options = { groupId, unsavedDocuments: listWrittenDocuments(mutation) }
        await mutations.saveItems([mutation, buildCall(transition, projectId, input, options)])
      }),

    saveTransitions: (transition, projectId, inputs, { groupId, onProgress } = {}) =>
      runSerially(async () => {
        await cache.loadScope(projectId)
        await saveMutations(inputs, onProgress, (input) =>
          buildCall(transition, projectId, input, { groupId }),
        )
      }),
  }
}
