import type { Attachment } from "@acrewatt/domain/media/media-item"
import type { FileSystem } from "@/services/file-system"
import { listAttachmentIds } from "@/stores/draft-store"
import { getMediaDirectory } from "@/stores/local-paths"
import type { Mutation } from "@/stores/mutation-store"
import type { UserStores } from "@/stores/user-stores"
import { removeAttachmentFiles } from "./attachments"

/** Leaves out viewer links, which have no file. */
export function listCreatedMediaIds({ writes }: Mutation): string[] {
  return writes
    .filter(({ collection, operation }) => collection === "media" && operation === "create")
    .filter(({ fields }) => fields.storageKey !== "")
    .map((write) => write.documentId)
}

/** Returns the ids of the media whose only copy is on this phone. */
export function getUnsentMediaIds(stores: UserStores): Set<string> {
  const { drafts, discards, mutations, uploads } = stores
  return new Set([
    ...drafts.listItems().flatMap(listAttachmentIds),
    ...discards.listItems().flatMap(listAttachmentIds),
    ...mutations.listItems().flatMap(listCreatedMediaIds),
    ...uploads.listItems().map((upload) => upload.id),
  ])
}

/** Removes the files of `attachments`, except those that unsent work needs. */
export async function removeUnusedAttachments(
  stores: UserStores,
  projectId: string,
  attachments: Attachment[],
): Promise<void> {
  const unsentMediaIds = getUnsentMediaIds(stores)
  const unusedAttachments = attachments.filter(({ id }) => !unsentMediaIds.has(id))
  await removeAttachmentFiles(stores.files, projectId, unusedAttachments)
}

/** Removes the original and the preview of each media id that `shouldRemove` accepts. */
export async function removeMediaFiles(
  files: FileSystem,
  projectId: string,
  shouldRemove: (mediaId: string) => boolean,
): Promise<void> {
  const directory = getMediaDirectory(projectId)
  for (const name of await files.listNames(directory)) {
    if (shouldRemove(name.replace(/\..*$/, ""))) await files.removePath(`${directory}/${name}`)
  }
}
