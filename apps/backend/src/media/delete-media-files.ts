import { onDocumentUpdated } from "firebase-functions/v2/firestore"
import { getCollection } from "../core/documents"
import type { BackendDependencies } from "../dependencies"

export type MediaDependencies = Pick<BackendDependencies, "removeMediaFile">

/**
 * Deletes the preview and the original of deleted media. Events can arrive in any order: a tombstone
 * is final, and the rules refuse a later preview.
 */
export function defineDeleteMediaFiles({ removeMediaFile }: MediaDependencies): object {
  return onDocumentUpdated(
    { document: "orgs/{orgId}/projects/{projectId}/media/{mediaId}", retry: true },
    async ({ data, params: { mediaId, ...scope } }) => {
      if (!data?.after.get("deletedAt")) return
      await getCollection(scope, "mediaPreviews").doc(mediaId).delete()
      // The `storageKey` of a viewer link is empty.
      const storageKey: string = data.after.get("storageKey")
      if (storageKey) await removeMediaFile(storageKey)
    },
  )
}
