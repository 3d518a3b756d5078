import type { ScopeId } from "@acrewatt/domain/sync/collections"
import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { type ItemStore, openItemStore } from "./item-store"

/** Exists for each scope of which the phone has a complete copy. */
export interface PullCursor {
  id: ScopeId
  /** The server time at which the last complete pull began. */
  pullStartedAt: number
  /** When the copy was last current with nothing waiting to be sent. */
  lastSyncedAt: number | null
}

const cursorSchema = Joi.object<PullCursor>({
  id: Joi.string(),
  pullStartedAt: Joi.number(),
  lastSyncedAt: Joi.number().allow(null),
})

export function openCursorStore(files: FileSystem): Promise<ItemStore<PullCursor>> {
  return openItemStore(files, "cursors", cursorSchema)
}
