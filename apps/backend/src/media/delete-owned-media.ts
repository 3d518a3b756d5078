import { onDocumentUpdated } from "firebase-functions/v2/firestore"
import { getCollection } from "../core/documents"
import { updateMatches } from "../core/update-matches"

/** Deletes the media of a deleted parent. Its creator cannot, since some may be a colleague's. */
export function defineDeleteOwnedMedia(ownerType: "issue" | "document"): object {
  return onDocumentUpdated(
    { document: `orgs/{orgId}/projects/{projectId}/${ownerType}s/{ownerId}`, retry: true },
    async ({ data, params: { ownerId, ...scope } }) => {
      const deletedAt: unknown = data?.after.get("deletedAt")
      if (!deletedAt) return
      const media = getCollection(scope, "media")
        .where("ownerType", "==", ownerType)
        .where("ownerId", "==", ownerId)
        .where("deletedAt", "==", null)
      await updateMatches(media, { deletedAt })
    },
  )
}
