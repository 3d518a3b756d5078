import { useMemberName } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"

export function useAssigneeName(assigneeId: string | null, ownName = "You"): string {
  const { userId } = useWorkspace()
  const name = useMemberName(assigneeId ?? userId)
  if (assigneeId === null) return "Unassigned"
  return assigneeId === userId ? ownName : name
}

/** Returns "Assigned to you", "Assigned to Ray Kowalski" or "Unassigned". */
export function useAssignmentText(assigneeId: string | null): string {
  const name = useAssigneeName(assigneeId, "you")
  return assigneeId === null ? name : `Assigned to ${name}`
}
