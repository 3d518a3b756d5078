import type { Attachment } from "@acrewatt/domain/media/media-item"
import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { type ItemStore, openItemStore } from "./item-store"
import type { Mutation } from "./mutation-store"

/** A file whose MediaItem is on the server and whose content is not. Its id is the media id. */
export interface Upload
  extends
    Pick<Attachment, "id" | "kind" | "storageKey" | "fileName" | "mimeType" | "sizeBytes">,
    Pick<Mutation, "sequence" | "projectId" | "groupId" | "label" | "editedAt"> {
  /** The mutation that created the MediaItem. */
  mutationId: string
  /** How many files that mutation added, this one included. */
  mutationFileCount: number
  isPreviewPending: boolean
}

const uploadSchema = Joi.object<Upload>({
  id: Joi.string(),
  kind: Joi.string(),
  storageKey: Joi.string(),
  fileName: Joi.string(),
  mimeType: Joi.string(),
  sizeBytes: Joi.number(),
  sequence: Joi.number(),
  projectId: Joi.string(),
  groupId: Joi.string(),
  label: Joi.string(),
  editedAt: Joi.number(),
  mutationId: Joi.string(),
  mutationFileCount: Joi.number(),
  isPreviewPending: Joi.boolean(),
})

export function openUploadStore(files: FileSystem): Promise<ItemStore<Upload>> {
  return openItemStore(files, "uploads", uploadSchema)
}
