import type { AuditEntry } from "@acrewatt/domain/sync/audit-entry"
import { sortBy, uniqBy } from "es-toolkit"
import { useMemo } from "react"
import { useStore } from "zustand"
import { useDocuments } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"

export interface HistoryEntry extends Pick<AuditEntry, "id" | "actorId" | "at"> {
  outcome: AuditEntry["outcome"] | "pending"
  /** Holds the new value of each field that the call set. */
  details: Record<string, unknown>
}

/** Returns the function calls on one document, the user's unsent ones included, oldest first. */
export function useHistory(projectId: string, documentId: string): HistoryEntry[] {
  const { mutations, userId } = useWorkspace()
  const queue = useStore(mutations, (state) => state.items)
  const auditEntries = useDocuments(projectId, "auditEntries")

  return useMemo(() => {
    const storedEntries = auditEntries.filter((entry) => entry.subjectIds.includes(documentId))
    const pendingEntries = [...queue.values()].flatMap(
      ({ id, call, writes, editedAt }): HistoryEntry[] => {
        const write = call && writes.find((candidate) => candidate.documentId === documentId)
        return write
          ? [{ id, actorId: userId, at: editedAt, outcome: "pending", details: write.fields }]
          : []
      },
    )
    return sortBy(
      uniqBy([...storedEntries, ...pendingEntries], (entry) => entry.id),
      ["at"],
    )
  }, [auditEntries, queue, documentId, userId])
}
