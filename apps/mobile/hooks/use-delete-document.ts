import type { CollectionName } from "@acrewatt/domain/sync/collections"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { requestConfirmation } from "@/lib/confirmation"
import { useAction } from "./use-action"
import { useWorkspace } from "./use-workspace"

interface DeleteOptions {
  projectId: string
  collection: CollectionName
  id: string
  /** Names the change in the sync queue. */
  label: string
  /** The title of the confirmation, which also shows `message` and `confirmLabel`. */
  title: string
  message: string
  confirmLabel?: string
  onDeleted?: () => void
}

/** Returns a press handler that asks for confirmation, and then queues the deletion of `id`. */
export function useDeleteDocument(options: DeleteOptions): () => void {
  const { projectId, collection, id, label, title, message, confirmLabel = "Delete" } = options
  const { writer } = useWorkspace()

  return useAction(async () => {
    if (!(await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))) return
    await writer.saveWrites({ projectId, label, writes: [buildDelete(collection, id)] })
    options.onDeleted?.()
  }).run
}
