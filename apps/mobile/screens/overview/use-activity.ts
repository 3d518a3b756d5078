import type { Project } from "@acrewatt/domain/projects/project"
import { useMemo } from "react"
import { useDocuments } from "@/hooks/use-documents"
import { type ActivityEvent, listActivityEvents } from "./activity-events"

export function useActivity(
  { id, createdAt, createdBy }: Project,
  maxCount = Infinity,
): ActivityEvent[] {
  const auditEntries = useDocuments(id, "auditEntries")
  const records = useDocuments(id, "records")
  return useMemo(
    () => listActivityEvents({ id, createdAt, createdBy }, auditEntries, records, maxCount),
    [id, createdAt, createdBy, auditEntries, records, maxCount],
  )
}
