import { useMemberName } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"

export function useAssigneeName(assigneeId: string | null): string {
  const { userId } = useWorkspace()
  const name = useMemberName(assigneeId ?? userId)
  if (assigneeId === null) return "Unassigned"
  return assigneeId === userId ? "You" : name
}
