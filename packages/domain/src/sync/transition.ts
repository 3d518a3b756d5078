import type Joi from "joi"
import { type Action, describeRequiredRoles, hasPermission } from "../accounts/permissions"
import type { Actor } from "../accounts/user"
import type { Project } from "../projects/project"
import { UserFacingError } from "../user-facing-error"
import type { AuditDetails } from "./audit-entry"
import type { CollectionDocument, CollectionName, DocumentTypes } from "./collections"
import type { DocumentWrite, WriteStamp } from "./document-write"

/** Selects one document by id, or every document whose `field` equals `value`. */
export type DocumentQuery =
  | { collection: CollectionName; id: string }
  | { collection: CollectionName; field: string; value: string }

export interface CallStamp extends WriteStamp {
  /** Identifies the queue that sent the call: one user on one phone. */
  deviceId: string
}

export interface TransitionContext extends CallStamp {
  actor: Actor
  project: Project
  /** Returns a queried document. Throws if it is missing or deleted. */
  getDocument: <Collection extends CollectionName>(
    collection: Collection,
    id: string,
  ) => DocumentTypes[Collection]
  /** Returns the queried documents of `collection` that are not deleted. */
  listDocuments: <Collection extends CollectionName>(
    collection: Collection,
  ) => DocumentTypes[Collection][]
}

export interface TransitionResult {
  writes: DocumentWrite[]
  subjectIds: string[]
  /** See `AuditEntry.summary`. It also labels the call in the sync queue. */
  summary: string
  details?: AuditDetails
  /**
   * True when a later change by another member is kept. The response and the audit entry report it.
   */
  isSuperseded?: boolean
}

/**
 * A change that colleagues make together, as a pure function. The phone applies it for display and
 * queues the call; the Cloud Function called `name` applies it again in its transaction.
 */
export interface Transition<Input> {
  name: string
  action: Action
  inputSchema: Joi.ObjectSchema<Input>
  listQueries: (input: Input) => DocumentQuery[]
  /** Throws `UserFacingError` to refuse the change. */
  apply: (input: Input, context: TransitionContext) => TransitionResult
}

export type MutationOutcome = "applied" | "superseded" | "deleted"

export interface TransitionRequest<Input> extends CallStamp {
  projectId: string
  input: Input
}

export interface TransitionResponse {
  outcome: MutationOutcome
  /** The state of the queried and written documents after the call. */
  documents: CollectionDocument[]
}

export class DeletedDocumentError extends UserFacingError {
  constructor() {
    super("This item has been deleted.")
  }
}

export interface TransitionState extends CallStamp {
  actor: Actor
  project: Project
  /** The results of `listQueries`, with tombstones. */
  documents: CollectionDocument[]
}

export function applyTransition<Input>(
  transition: Transition<Input>,
  input: Input,
  { documents, ...state }: TransitionState,
): TransitionResult {
  if (!hasPermission(state.actor.role, transition.action)) {
    throw new UserFacingError(describeRequiredRoles(transition.action))
  }

  function listWithTombstones<Collection extends CollectionName>(
    collection: Collection,
  ): DocumentTypes[Collection][] {
    return documents
      .filter((entry) => entry.collection === collection)
      .map((entry) => entry.document as DocumentTypes[Collection])
  }

  return transition.apply(input, {
    ...state,
    listDocuments: (collection) =>
      listWithTombstones(collection).filter((document) => document.deletedAt === null),
    getDocument: (collection, id) => {
      const document = listWithTombstones(collection).find((candidate) => candidate.id === id)
      if (!document) throw new UserFacingError("This item could not be found.")
      if (document.deletedAt !== null) throw new DeletedDocumentError()
      return document
    },
  })
}
