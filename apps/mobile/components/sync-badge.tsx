import type { CollectionName, ScopeId } from "@acrewatt/domain/sync/collections"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import { type ReactNode, useSyncExternalStore } from "react"
import { useStore } from "zustand"
import { Chip } from "@/components/ui/chip"
import { useWorkspace } from "@/hooks/use-workspace"
import { isRefusal } from "@/sync/queue-items"

interface SyncBadgeProps {
  projectId: ScopeId
  collection: CollectionName
  id: string
  className?: string
}

/** Marks a document with a change that the server has not confirmed. Otherwise renders nothing. */
export function SyncBadge({ projectId, collection, id, className }: SyncBadgeProps): ReactNode {
  const { view, pushRunner } = useWorkspace()
  const mutation = useSyncExternalStore(view.subscribe, () =>
    view.getPendingMutations(projectId, collection).get(id),
  )
  const failure = useStore(pushRunner, (state) => mutation && state.failures.get(mutation.id))

  if (!mutation) return null
  if (isRefusal(failure?.error))
    return <Chip label="Not sent" tone="danger" icon={CloudAlert} className={className} />
  return <Chip label="Waiting to sync" tone="warning" icon={CloudUpload} className={className} />
}
