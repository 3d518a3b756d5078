import { deleteMediaPreview } from "./delete-media-preview"
import { defineDeleteOwnedMedia } from "./delete-owned-media"

export function createMediaFunctions(): object {
  return {
    deleteMediaPreview,
    deleteIssueMedia: defineDeleteOwnedMedia("issue"),
    deleteDocumentMedia: defineDeleteOwnedMedia("document"),
  }
}
