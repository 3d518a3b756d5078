import type { GeoPoint } from "../geometry"
import type { CreatedByUser, ProjectChild } from "../sync/synced-document"

export type MediaKind = "photo" | "video" | "model3d" | "drone" | "document"

type MediaOwnerType = "record" | "document" | "asset" | "project" | "issue"

export const MEDIA_KIND_NOUNS: Record<MediaKind, string> = {
  photo: "photo",
  drone: "drone image",
  document: "document",
  model3d: "3D model",
  video: "video",
}

const BYTES_PER_MB = 1_000_000

/** firestore.rules repeats these limits. */
export const MAX_MEDIA_BYTES: Record<MediaKind, number> = {
  photo: 25 * BYTES_PER_MB,
  drone: 25 * BYTES_PER_MB,
  document: 200 * BYTES_PER_MB,
  model3d: 200 * BYTES_PER_MB,
  video: 500 * BYTES_PER_MB,
}

export const MAX_PREVIEW_BYTES = 48_000
export const MAX_FILE_NAME_LENGTH = 255
export const MAX_CAPTION_LENGTH = 500

/** A file that has been copied into the app's directory. It becomes the MediaItem with this id. */
export interface Attachment {
  id: string
  kind: MediaKind
  /** `{orgId}/{projectId}/{id}.{extension}`: the key in the MediaStore and the local file's name. */
  storageKey: string
  fileName: string
  mimeType: string
  sizeBytes: number
  capturedAt: number
  location: GeoPoint | null
  caption: string
  hasPreview: boolean
}

export interface MediaOwner {
  ownerType: MediaOwnerType
  /** The parent entity, not a user. */
  ownerId: string
}

export interface MediaItem extends ProjectChild, CreatedByUser, Attachment, MediaOwner {
  /** Progress and failures exist only on the phone that has the file. */
  uploadState: "pending" | "done"
  /** An https link to an external 3D viewer. Such an item has no file and an empty `storageKey`. */
  viewerUrl: string | null
}

/** A small JPEG of the MediaItem with the same id. It syncs before the original. */
export interface MediaPreview extends ProjectChild, CreatedByUser {
  jpegBase64: string
}
