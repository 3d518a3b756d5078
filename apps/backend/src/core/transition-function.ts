import type { User } from "@acrewatt/domain/accounts/user"
import { type CollectionDocument, listSyncedCollections } from "@acrewatt/domain/sync/collections"
import {
  type DocumentWrite,
  getServerWriteFields,
  mergeFields,
} from "@acrewatt/domain/sync/document-write"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import {
  applyTransition,
  type CallStamp,
  DeletedDocumentError,
  type DocumentQuery,
  type Transition,
  type TransitionRequest,
  type TransitionResponse,
} from "@acrewatt/domain/sync/transition"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { keyBy, partition, unionBy } from "es-toolkit"
import { getFirestore, type Transaction } from "firebase-admin/firestore"
import type { CallableOptions } from "firebase-functions/v2/https"
import Joi from "joi"
import { buildAuditWrite } from "./audit"
import { type Callable, defineCallable } from "./callable"
import { requireAccess, requireProject } from "./caller"
import { addWrites, queryDocuments, readDocument, readDocuments, type Scope } from "./documents"

/** Firestore allows 10 MiB, and counts the documents and index entries that a transaction changes. */
const MAX_TRANSACTION_BYTES = 9_000_000

/** One call can hold several parsed outlines. The defaults are 256 MiB for 80 concurrent calls. */
const DEFAULT_OPTIONS: CallableOptions = { memory: "512MiB", concurrency: 16 }

interface TransitionCall<Input> {
  actor: User
  scope: Scope
  stamp: CallStamp
  input: Input
}

async function runQueries(
  transaction: Transaction,
  scope: Scope,
  queries: DocumentQuery[],
): Promise<CollectionDocument[]> {
  const [idQueries, fieldQueries] = partition(queries, (query) => "id" in query)
  const documents = await readDocuments(scope, idQueries, transaction)
  for (const { collection, ...filter } of fieldQueries) {
    const matches = await queryDocuments(scope, collection, filter, transaction)
    documents.push(...matches.map((document) => ({ collection, document })))
  }
  return documents
}

function getDocumentKey({ collection, document }: CollectionDocument): string {
  return `${collection}/${document.id}`
}

function listWrittenDocuments(
  stored: CollectionDocument[],
  writes: DocumentWrite[],
  stamp: CallStamp,
): CollectionDocument[] {
  const storedByKey = keyBy(stored, getDocumentKey)
  const writtenByKey = new Map<string, CollectionDocument>()
  for (const write of writes) {
    const { collection, documentId } = write
    const key = `${collection}/${documentId}`
    const previous = (writtenByKey.get(key) ?? storedByKey[key])?.document
    const document = mergeFields(documentId, previous, getServerWriteFields(write, stamp))
    writtenByKey.set(key, { collection, document })
  }
  return [...writtenByKey.values()]
}

/** Omits reading blocks, which phones do not cache, and the templates and users that were read. */
function selectResponseDocuments(
  documents: CollectionDocument[],
  { projectId }: Scope,
): CollectionDocument[] {
  const collections = ["projects", ...listSyncedCollections(projectId)]
  return documents.filter(({ collection }) => collections.includes(collection))
}

async function commitTransition<Input>(
  transaction: Transaction,
  transition: Transition<Input>,
  call: TransitionCall<Input>,
): Promise<TransitionResponse> {
  const { actor, scope, stamp, input } = call
  // In sequence, because a read that is pending when `requireProject` throws outlives the rollback.
  const project = await requireProject(scope, transaction)
  const earlierEntry = await readDocument(scope, "auditEntries", stamp.mutationId, transaction)
  const documents = await runQueries(transaction, scope, transition.listQueries(input))
  // The audit entry has the id of the mutation, so a repeated call finds its own result.
  if (earlierEntry)
    return { outcome: earlierEntry.outcome, documents: selectResponseDocuments(documents, scope) }

  try {
    const result = applyTransition(transition, input, { ...stamp, actor, project, documents })
    const writes = [...result.writes, buildAuditWrite(transition.name, actor, stamp, result)]
    const stored = [...documents, { collection: "projects" as const, document: project }]
    const written = listWrittenDocuments(stored, writes, stamp)
    if (Buffer.byteLength(JSON.stringify(written)) > MAX_TRANSACTION_BYTES) {
      throw new UserFacingError("This is too much to change at once. Split it into smaller parts.")
    }
    addWrites(transaction, scope, writes, stamp)
    return {
      outcome: result.isSuperseded ? "superseded" : "applied",
      documents: selectResponseDocuments(unionBy(written, documents, getDocumentKey), scope),
    }
  } catch (error) {
    if (!(error instanceof DeletedDocumentError)) throw error
    return { outcome: "deleted", documents: selectResponseDocuments(documents, scope) }
  }
}

interface TransitionFunctionOptions<Input> extends CallableOptions {
  /** Adds data that only the server has to the validated input, before the transaction. */
  completeInput?: (input: Input, scope: Scope) => Promise<Input>
  /** Must be idempotent. If it fails, the phone repeats the call, which runs it again. */
  afterCommit?: (scope: Scope) => Promise<void>
}

/** Defines the function that phones call from their queue. Export it as `transition.name`. */
export function defineTransitionFunction<Input>(
  transition: Transition<Input>,
  { completeInput, afterCommit, ...options }: TransitionFunctionOptions<Input> = {},
): Callable<TransitionResponse> {
  const schema = Joi.object<TransitionRequest<Input>>({
    mutationId: idSchema,
    deviceId: idSchema,
    projectId: idSchema,
    editedAt: Joi.number().integer().min(0),
    input: transition.inputSchema,
  })

  return defineCallable(
    schema,
    async (data, request) => {
      const actor = await requireAccess(request, transition.action)
      const scope = { orgId: actor.orgId, projectId: data.projectId }
      const stamp = {
        mutationId: data.mutationId,
        deviceId: data.deviceId,
        editedAt: Math.min(data.editedAt, Date.now()),
      }
      const input = completeInput ? await completeInput(data.input, scope) : data.input
      const response = await getFirestore().runTransaction((transaction) =>
        commitTransition(transaction, transition, { actor, scope, stamp, input }),
      )
      await afterCommit?.(scope)
      return response
    },
    { ...DEFAULT_OPTIONS, ...options },
  )
}
