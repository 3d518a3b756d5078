import type { FileSystem } from "@/services/file-system"
import { getMediaDirectory } from "@/stores/local-paths"
import type { Mutation } from "@/stores/mutation-store"
import type { UserStores } from "@/stores/user-stores"

/** Leaves out viewer links, which have no file. */
export function listCreatedMediaIds({ writes }: Mutation): string[] {
  return writes
    .filter(({ collection, operation }) => collection === "media" && operation === "create")
    .filter(({ fields }) => fields.storageKey !== "")
    .map((write) => write.documentId)
}

/** Returns the ids of the media whose only copy is on this phone. */
export function getUnsentMediaIds({ drafts, mutations, uploads }: UserStores): Set<string> {
  return new Set([
    ...drafts.listItems().flatMap((draft) => draft.attachments.map((attachment) => attachment.id)),
    ...mutations.listItems().flatMap(listCreatedMediaIds),
    ...uploads.listItems().map((upload) => upload.id),
  ])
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
