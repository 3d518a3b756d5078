import type { Attachment } from "@acrewatt/domain/media/media-item"
import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { type ItemStore, openItemStore } from "./item-store"

/** Attachments that have left a draft, and that a record on the server may still need. */
export interface Discard {
  id: string
  projectId: string
  attachments: Attachment[]
}

const discardSchema = Joi.object<Discard>({
  id: Joi.string(),
  projectId: Joi.string(),
  attachments: Joi.array(),
})

export function openDiscardStore(files: FileSystem): Promise<ItemStore<Discard>> {
  return openItemStore(files, "discards", discardSchema)
}
