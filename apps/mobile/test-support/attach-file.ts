import type { MediaKind } from "@acrewatt/domain/media/media-item"
import { createAttachment } from "@/sync/attachments"
import type { Workspace } from "@/sync/workspace"
import type { MemoryFileSystem } from "../../../dev/fakes/memory-file-system"

/** Copies a file with `content` into the project, as if the client's user had picked it. */
export function attachFile(
  { workspace, fileSystem }: { workspace: Workspace; fileSystem: MemoryFileSystem },
  projectId: string,
  kind: MediaKind,
  content = new Uint8Array(100),
) {
  fileSystem.contents.set("picked", content)
  const context = {
    files: workspace.files,
    project: { id: projectId, orgId: workspace.orgId, timeZone: "UTC" },
    createId: workspace.services.createId,
    getTimeMs: Date.now,
    encodePreview: async () => new Uint8Array(8),
    extractVideoFrame: async () => "memory://frame",
  }
  const file = {
    uri: "memory://picked",
    fileName: "upload.bin",
    mimeType: kind === "photo" ? "image/jpeg" : "application/octet-stream",
    sizeBytes: content.length,
  }
  return createAttachment(context, file, kind)
}
