import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { type ItemStore, openItemStore } from "./item-store"
import type { Mutation } from "./mutation-store"

/** Tells the user that a change was not applied. It stays until dismissed. */
export interface Notice extends Pick<Mutation, "id" | "projectId" | "label" | "editedAt"> {
  outcome: "superseded" | "deleted" | "locked"
}

const noticeSchema = Joi.object<Notice>({
  id: Joi.string(),
  projectId: Joi.string(),
  label: Joi.string(),
  editedAt: Joi.number(),
  outcome: Joi.valid("superseded", "deleted", "locked"),
})

export function openNoticeStore(files: FileSystem): Promise<ItemStore<Notice>> {
  return openItemStore(files, "notices", noticeSchema)
}
