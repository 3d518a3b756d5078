import type { Attachment } from "@acrewatt/domain/media/media-item"
import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { type ItemStore, openItemStore } from "./item-store"

/** An unfinished form. Its id becomes the id of the field record. */
export interface Draft {
  id: string
  projectId: string
  attachments: Attachment[]
}

const draftSchema = Joi.object<Draft>({
  id: Joi.string(),
  projectId: Joi.string(),
  attachments: Joi.array(),
})

export function openDraftStore(files: FileSystem): Promise<ItemStore<Draft>> {
  return openItemStore(files, "drafts", draftSchema)
}
