import type { ModelChunk } from "@acrewatt/domain/documents/model-viewer-protocol"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { toBase64 } from "@exodus/bytes/base64.js"
import type { FileSystem } from "@/services/file-system"
import { getOriginalPath } from "@/stores/local-paths"

/** Encoding one chunk must not block the JavaScript thread noticeably. */
const CHUNK_BYTES = 300_000

export async function readModelChunk(
  files: Pick<FileSystem, "readByteRange">,
  { projectId, storageKey, sizeBytes }: Pick<MediaItem, "projectId" | "storageKey" | "sizeBytes">,
  offset: number,
): Promise<ModelChunk> {
  if (!Number.isInteger(offset) || offset < 0 || offset >= sizeBytes) {
    throw new RangeError(`offset must be an integer from 0 to ${sizeBytes - 1}, received ${offset}`)
  }
  const length = Math.min(CHUNK_BYTES, sizeBytes - offset)
  const bytes = await files.readByteRange(getOriginalPath(projectId, storageKey), offset, length)
  return { base64: toBase64(bytes), isLast: offset + length === sizeBytes }
}
