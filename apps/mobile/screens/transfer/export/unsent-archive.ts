import type { Attachment } from "@acrewatt/domain/media/media-item"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { uniq, uniqBy } from "es-toolkit"
import { toSafeFileName } from "@/services/file-sharing"
import { getOriginalPath } from "@/stores/local-paths"
import { listInQueueOrder } from "@/stores/mutation-store"
import { listCreatedMediaIds } from "@/sync/local-media"
import type { Workspace } from "@/sync/workspace"
import {
  type ArchiveStep,
  combineSteps,
  createFileStep,
  createJsonStep,
  createTableStep,
  getAttachmentPath,
} from "./archive-steps"
import { type ExportContext, formatInstant } from "./export-context"
import { createSubjectSteps } from "./project-archive"

interface UnsentFile extends Pick<Attachment, "id" | "fileName" | "storageKey" | "sizeBytes"> {
  projectId: string
  ownerId: string | null
}

/** Lists the files whose only copy is on this phone. */
export function listUnsentFiles({ drafts, mutations, uploads, view }: Workspace): UnsentFile[] {
  const files = [
    ...drafts
      .listItems()
      .flatMap(({ id, projectId, attachments }) =>
        attachments.map((file) => ({ ...file, projectId, ownerId: id })),
      ),
    ...mutations
      .listItems()
      .flatMap((mutation) =>
        listCreatedMediaIds(mutation).flatMap(
          (id) => view.getDocument(mutation.projectId, "media", id) ?? [],
        ),
      ),
    ...uploads.listItems().map((upload) => ({
      ...upload,
      ownerId: view.getDocument(upload.projectId, "media", upload.id)?.ownerId ?? null,
    })),
  ]
  return uniqBy(files, (file) => file.id).filter((file) => file.storageKey !== "")
}

function createProjectSteps(context: ExportContext, projectIndex: number): ArchiveStep[] {
  const { workspace, projectId } = context
  const project = workspace.view.getDocument(ORG_SCOPE, "projects", projectId)
  const directory = `${projectIndex + 1} ${toSafeFileName(project?.name ?? "Project")}/`
  const isInProject = (item: { projectId: string }): boolean => item.projectId === projectId
  const mutations = listInQueueOrder(workspace.mutations).filter(isInProject)
  const drafts = workspace.drafts.listItems().filter(isInProject)
  const files = listUnsentFiles(workspace).filter(isInProject)

  const changeRows = mutations.map(({ label, editedAt }) => ({
    "Time (UTC)": formatInstant(editedAt),
    Change: label,
  }))
  const fileRows = files.map((file) => ({
    "In this archive": getAttachmentPath(file),
    "Attached to ID": file.ownerId,
  }))
  return [
    createJsonStep(`${directory}Data.json`, { mutations, drafts }),
    createTableStep(directory, "Changes", changeRows),
    ...createSubjectSteps(context, directory, true),
    createTableStep(directory, "Files", fileRows),
    ...files.map((file) =>
      createFileStep(
        directory + getAttachmentPath(file),
        workspace.files,
        getOriginalPath(projectId, file.storageKey),
      ),
    ),
  ]
}

/** Adds all queued changes, drafts and their files. It needs no server, project or membership. */
export function createUnsentArchive(context: Omit<ExportContext, "projectId">): ArchiveStep {
  const { drafts, mutations, uploads, files, cache } = context.workspace
  const stores = [drafts, mutations, uploads]
  const projectIds = uniq(
    stores.flatMap((store) => store.listItems().map((item) => item.projectId)),
  )
  const unreadablePaths = stores.flatMap((store) => store.getState().unreadablePaths)

  return combineSteps([
    ...projectIds.map((projectId, index): ArchiveStep => async (zip, onProgress) => {
      await cache.loadScope(projectId)
      await combineSteps(createProjectSteps({ ...context, projectId }, index))(zip, onProgress)
    }),
    ...unreadablePaths.map((path) => createFileStep(`Damaged/${path}`, files, path)),
  ])
}
