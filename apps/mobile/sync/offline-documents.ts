import { getDefaultVersion, listVersions } from "@acrewatt/domain/documents/document-versions"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { compact } from "es-toolkit"
import Joi from "joi"
import { type ItemStore, openItemStore } from "@/stores/item-store"
import type { Connection } from "./connection"
import { downloadOriginal } from "./original-files"
import type { SyncContext } from "./sync-context"
import { createTaskRunner, type TaskRunner } from "./task-runner"

interface OfflineDocument {
  id: string
  projectId: string
}

export interface OfflineDocuments {
  /** The documents that the user keeps offline. */
  selection: ItemStore<OfflineDocument>
  /** Downloads by media id. */
  runner: TaskRunner
}

const offlineDocumentSchema = Joi.object<OfflineDocument>({
  id: Joi.string(),
  projectId: Joi.string(),
})

/** Downloads the default version of each selected document, and again when another is approved. */
export async function openOfflineDocuments(
  context: SyncContext,
  connection: Connection,
): Promise<OfflineDocuments> {
  const { files, view, cursors } = context
  const selection = await openItemStore(files, "offline-documents", offlineDocumentSchema)
  const downloadedMediaIds = new Set<string>()

  function findDefaultMedia({ id, projectId }: OfflineDocument): MediaItem | undefined {
    if (view.getDocument(projectId, "documents", id)?.deletedAt !== null) return undefined
    const version = getDefaultVersion(
      listVersions(view.listDocuments(projectId, "documentVersions"), id),
    )
    return version && view.getDocument(projectId, "media", version.mediaId)
  }

  const runner = createTaskRunner({
    connection,
    concurrency: 2,
    listReadyTasks: () =>
      compact(selection.listItems().map(findDefaultMedia)).filter(
        (media) => media.uploadState === "done" && !downloadedMediaIds.has(media.id),
      ),
    async runTask(media) {
      await downloadOriginal(context, media)
      downloadedMediaIds.add(media.id)
    },
  })

  // Clearing a project removes its cursor together with its files.
  cursors.subscribe(({ items }, previous) => {
    if (items.size < previous.items.size) downloadedMediaIds.clear()
  })
  for (const source of [selection, view]) source.subscribe(runner.startReadyTasks)
  return { selection, runner }
}
