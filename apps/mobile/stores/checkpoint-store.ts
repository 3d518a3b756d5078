import type { CollectionName, ScopeId } from "@acrewatt/domain/sync/collections"
import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { type ItemStore, openItemStore } from "./item-store"

/** The progress of a pull that has not completed. */
export interface PullCheckpoint {
  id: ScopeId
  /** By collection, the `syncedAt` before which every change is cached. */
  resumeTimes: Partial<Record<CollectionName, number>>
}

const checkpointSchema = Joi.object<PullCheckpoint>({
  id: Joi.string(),
  resumeTimes: Joi.object().pattern(Joi.string(), Joi.number()),
})

export function openCheckpointStore(files: FileSystem): Promise<ItemStore<PullCheckpoint>> {
  return openItemStore(files, "checkpoints", checkpointSchema)
}
