import { defineDeleteMediaFiles, type MediaDependencies } from "./delete-media-files"
import { defineDeleteOwnedMedia } from "./delete-owned-media"

export function createMediaFunctions(dependencies: MediaDependencies): object {
  return {
    deleteMediaFiles: defineDeleteMediaFiles(dependencies),
    deleteIssueMedia: defineDeleteOwnedMedia("issue"),
    deleteDocumentMedia: defineDeleteOwnedMedia("document"),
  }
}
