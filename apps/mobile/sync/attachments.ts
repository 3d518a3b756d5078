import {
  type Attachment,
  MAX_FILE_NAME_LENGTH,
  MAX_MEDIA_BYTES,
  MEDIA_KIND_NOUNS,
  type MediaKind,
} from "@acrewatt/domain/media/media-item"
import { buildStorageKey } from "@acrewatt/domain/media/media-writes"
import type { Project } from "@acrewatt/domain/projects/project"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { readPhotoMetadata } from "@acrewatt/formats/photos/photo-metadata"
import { formatBytes } from "@/lib/format-number"
import type { PickedFile } from "@/services/file-picker"
import type { FileSystem } from "@/services/file-system"
import type { PreviewEncoder } from "@/services/preview-encoder"
import type { VideoFrameExtractor } from "@/services/video-frames"
import { getOriginalPath, getPreviewPath } from "@/stores/local-paths"

/** JPEG and HEIC files keep their EXIF data within this many bytes of the start. */
const METADATA_BYTES = 256_000
/** The resolution of `formatBytes` for megabytes. */
const SIZE_STEP_BYTES = 100_000

interface AttachmentContext {
  files: FileSystem
  project: Pick<Project, "id" | "orgId" | "timeZone">
  createId: () => string
  getTimeMs: () => number
  encodePreview: PreviewEncoder
  extractVideoFrame: VideoFrameExtractor
}

function assertValidSize(fileName: string, sizeBytes: number, kind: MediaKind): void {
  if (sizeBytes === 0) throw new UserFacingError(`${fileName} is empty, so it was not added.`)
  if (sizeBytes <= MAX_MEDIA_BYTES[kind]) return
  // Rounded up, so that a file just over the limit does not read as equal to it.
  const size = formatBytes(Math.ceil(sizeBytes / SIZE_STEP_BYTES) * SIZE_STEP_BYTES)
  const limit = formatBytes(MAX_MEDIA_BYTES[kind])
  throw new UserFacingError(
    `${fileName} is ${size}. The limit for a ${MEDIA_KIND_NOUNS[kind]} is ${limit}.`,
  )
}

/** Returns the size of the copy, which can differ from what the picker reported. */
async function copyPickedFile(
  files: FileSystem,
  file: PickedFile,
  path: string,
  kind: MediaKind,
): Promise<number> {
  if (file.sizeBytes) assertValidSize(file.fileName, file.sizeBytes, kind)
  try {
    await files.copyFromUri(file.uri, path)
    const sizeBytes = (await files.getSizeBytes(path)) ?? 0
    assertValidSize(file.fileName, sizeBytes, kind)
    return sizeBytes
  } catch (cause) {
    await files.removePath(path)
    if (cause instanceof UserFacingError) throw cause
    throw new UserFacingError(
      `${file.fileName} could not be added. It is missing, or this phone's storage is full.`,
      { cause },
    )
  }
}

/** Returns false if there is no preview, as for a HEIC photo in a browser. The original is kept. */
async function savePreview(
  { files, project, encodePreview, extractVideoFrame }: AttachmentContext,
  { id, kind, storageKey }: Attachment,
): Promise<boolean> {
  const previewPath = getPreviewPath(project.id, id)
  try {
    const fileUri = await files.getUri(getOriginalPath(project.id, storageKey))
    const imageUri = kind === "video" ? await extractVideoFrame(fileUri) : fileUri
    await files.writeFile(previewPath, await encodePreview(imageUri))
    return true
  } catch {
    await files.removePath(previewPath)
    return false
  }
}

/** Copies `file` into the app's directory. Rejects with `UserFacingError`, leaving no file behind. */
export async function createAttachment(
  context: AttachmentContext,
  file: PickedFile,
  kind: MediaKind,
): Promise<Attachment> {
  const { files, project } = context
  const id = context.createId()
  const storageKey = buildStorageKey(
    { orgId: project.orgId, projectId: project.id },
    id,
    file.fileName,
  )
  const path = getOriginalPath(project.id, storageKey)
  const attachment: Attachment = {
    id,
    kind,
    storageKey,
    fileName: file.fileName.slice(-MAX_FILE_NAME_LENGTH),
    mimeType: file.mimeType,
    sizeBytes: await copyPickedFile(files, file, path, kind),
    capturedAt: context.getTimeMs(),
    location: null,
    caption: "",
    hasPreview: false,
  }
  if (kind === "video") return { ...attachment, hasPreview: await savePreview(context, attachment) }
  if (!file.mimeType.startsWith("image/")) return attachment

  const header = await files.readByteRange(path, 0, Math.min(attachment.sizeBytes, METADATA_BYTES))
  const { capturedAt, location } = readPhotoMetadata(header, project.timeZone)
  return {
    ...attachment,
    capturedAt: capturedAt ?? attachment.capturedAt,
    location,
    hasPreview: await savePreview(context, attachment),
  }
}

/** Removes the files of attachments that were never queued. */
export async function removeAttachmentFiles(
  files: FileSystem,
  projectId: string,
  attachments: Attachment[],
): Promise<void> {
  for (const { id, storageKey } of attachments) {
    await files.removePath(getOriginalPath(projectId, storageKey))
    await files.removePath(getPreviewPath(projectId, id))
  }
}
