import { findModelProblem, MODEL_HEAD_BYTES } from "@acrewatt/domain/documents/model-file"
import {
  type Attachment,
  MEDIA_KIND_NOUNS,
  type MediaItem,
} from "@acrewatt/domain/media/media-item"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { upperFirst } from "es-toolkit"
import { getOriginalPath } from "@/stores/local-paths"
import { removeAttachmentFiles } from "./attachments"
import type { Workspace } from "./workspace"

type ProjectOwnership = Pick<
  MediaItem,
  "projectId" | "ownerType" | "ownerId" | "createdBy" | "createdAt"
>

export interface ViewerLink {
  name: string
  url: string
}

function getOwnership({ userId, clock }: Workspace, projectId: string): ProjectOwnership {
  return {
    projectId,
    ownerType: "project",
    ownerId: projectId,
    createdBy: userId,
    createdAt: clock.getTimeMs(),
  }
}

async function assertValidModel(
  { files }: Workspace,
  projectId: string,
  model: Attachment,
): Promise<void> {
  const path = getOriginalPath(projectId, model.storageKey)
  const head = await files.readByteRange(path, 0, Math.min(model.sizeBytes, MODEL_HEAD_BYTES))
  const problem = findModelProblem(head, model.sizeBytes)
  if (problem === null) return
  await removeAttachmentFiles(files, projectId, [model])
  throw new UserFacingError(`${model.fileName} ${problem}`)
}

/** Adds a copied file to the project's gallery. A model that cannot be shown is removed and refused. */
export async function queueProjectMedia(
  workspace: Workspace,
  projectId: string,
  attachment: Attachment,
): Promise<void> {
  if (attachment.kind === "model3d") await assertValidModel(workspace, projectId, attachment)
  await workspace.writer.saveWrites({
    projectId,
    label: `${upperFirst(MEDIA_KIND_NOUNS[attachment.kind])}: ${attachment.fileName}`,
    writes: [buildMediaCreate(attachment, getOwnership(workspace, projectId))],
  })
}

export async function queueViewerLink(
  workspace: Workspace,
  projectId: string,
  { name, url }: ViewerLink,
): Promise<void> {
  const ownership = getOwnership(workspace, projectId)
  const write = buildCreate("media", workspace.services.createId(), {
    ...ownership,
    kind: "model3d",
    viewerUrl: url,
    caption: name,
    fileName: new URL(url).hostname,
    mimeType: "text/html",
    storageKey: "",
    sizeBytes: 0,
    capturedAt: ownership.createdAt,
    location: null,
    hasPreview: false,
    uploadState: "done",
  })
  await workspace.writer.saveWrites({ projectId, label: `Viewer link: ${name}`, writes: [write] })
}
