import { buildCreate, type DocumentWrite } from "../sync/document-write"
import type { Attachment, MediaItem } from "./media-item"

type MediaContext = Pick<
  MediaItem,
  "projectId" | "ownerType" | "ownerId" | "createdBy" | "createdAt"
>

/** Returns the write that creates the MediaItem of `attachment`. Its file is uploaded afterwards. */
export function buildMediaCreate(attachment: Attachment, context: MediaContext): DocumentWrite {
  const { id, ...fileFields } = attachment
  const { projectId, ownerType, ownerId, createdBy, createdAt } = context
  return buildCreate("media", id, {
    ...fileFields,
    projectId,
    ownerType,
    ownerId,
    createdBy,
    createdAt,
    uploadState: "pending",
    viewerUrl: null,
  })
}

/** firestore.rules accepts only a key of this form. */
export function buildStorageKey(
  { orgId, projectId }: { orgId: string; projectId: string },
  mediaId: string,
  fileName: string,
): string {
  const [, extension = "bin"] = /\.([a-z0-9]{1,10})$/.exec(fileName.toLowerCase()) ?? []
  return `${orgId}/${projectId}/${mediaId}.${extension}`
}
