import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { buildStorageKey } from "@acrewatt/domain/media/media-writes"
import type { DocumentFields } from "@acrewatt/domain/sync/document-write"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { writeDemoFile } from "../demo-values"

type DemoFile = Pick<
  MediaItem,
  "id" | "kind" | "fileName" | "mimeType" | "ownerType" | "ownerId" | "createdBy" | "createdAt"
>

/** Stores `content` for the fake MediaStore, and returns the fields of its MediaItem. */
export async function storeDemoFile(
  scope: Scope,
  { id, ...fields }: DemoFile,
  content: Uint8Array,
): Promise<DocumentFields<"media">> {
  const storageKey = buildStorageKey(scope, id, fields.fileName)
  await writeDemoFile(storageKey, content)
  return {
    ...fields,
    projectId: scope.projectId,
    storageKey,
    sizeBytes: content.length,
    capturedAt: fields.createdAt,
    location: null,
    caption: "",
    hasPreview: false,
    uploadState: "done",
    viewerUrl: null,
  }
}
