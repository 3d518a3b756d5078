import { ORG_SCOPE, type ScopeId } from "@acrewatt/domain/sync/collections"
import { compact } from "es-toolkit"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatDateTime } from "@/lib/format-date"

/** Returns "Cedar Ridge · 8 Jan, 09:15". It names a deleted project too. */
export function useOriginText(projectId: ScopeId, savedAt: number): string {
  const project = useWorkspace().view.getDocument(ORG_SCOPE, "projects", projectId)
  return compact([project?.name, formatDateTime(savedAt)]).join(" · ")
}
