import { onDocumentUpdated } from "firebase-functions/v2/firestore"
import { getCollection } from "../core/documents"

/** Events can arrive in any order: a tombstone is final, and the rules refuse a later preview. */
export const deleteMediaPreview = onDocumentUpdated(
  { document: "orgs/{orgId}/projects/{projectId}/media/{mediaId}", retry: true },
  async ({ data, params: { mediaId, ...scope } }) => {
    if (!data?.after.get("deletedAt")) return
    await getCollection(scope, "mediaPreviews").doc(mediaId).delete()
  },
)
