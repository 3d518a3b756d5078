import type { ScopeId } from "@acrewatt/domain/sync/collections"
import type { DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { sortBy } from "es-toolkit"
import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { type ItemStore, openItemStore } from "./item-store"

export interface QueuedWrite extends DocumentWrite {
  /** The document's `mutationId` as the user saw it. While it is unchanged there is no conflict. */
  baseMutationId: string | null
}

/** One change that waits for the server. It is applied as a whole. */
export interface Mutation {
  id: string
  /** The position in the queue. */
  sequence: number
  projectId: ScopeId
  /** Mutations and uploads with the same `groupId` are one row in the sync queue. */
  groupId: string
  /** For users: "Site survey". */
  label: string
  /** Sent as direct writes if `call` is null. Otherwise the call's expected result, for display. */
  writes: QueuedWrite[]
  call: { name: string; input: object } | null
  /** The edit time by the clock offset known then. An impossible one is corrected before sending. */
  editedAt: number
  /** The edit time by the device clock. */
  deviceTimeMs: number
  /** The last server time seen before the edit: a lower bound of the true edit time. */
  notBeforeMs: number
}

const mutationSchema = Joi.object<Mutation>({
  id: Joi.string(),
  sequence: Joi.number(),
  projectId: Joi.string(),
  groupId: Joi.string(),
  label: Joi.string(),
  writes: Joi.array().items(
    Joi.object({
      operation: Joi.valid("create", "update", "delete"),
      collection: Joi.string(),
      documentId: Joi.string(),
      fields: Joi.object(),
      baseMutationId: Joi.string().allow(null),
    }),
  ),
  call: Joi.object({ name: Joi.string(), input: Joi.object() }).allow(null),
  editedAt: Joi.number(),
  deviceTimeMs: Joi.number(),
  notBeforeMs: Joi.number(),
})

export function openMutationStore(files: FileSystem): Promise<ItemStore<Mutation>> {
  return openItemStore(files, "mutations", mutationSchema)
}

export function listInQueueOrder(mutations: ItemStore<Mutation>): Mutation[] {
  return sortBy(mutations.listItems(), ["sequence"])
}
