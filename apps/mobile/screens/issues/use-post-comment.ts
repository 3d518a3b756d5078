import type { Issue } from "@acrewatt/domain/issues/issue"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { useWorkspace } from "@/hooks/use-workspace"

export function usePostComment({
  id: issueId,
  projectId,
  title,
}: Issue): (text: string) => Promise<void> {
  const { writer, clock, userId, services } = useWorkspace()
  return function postComment(text) {
    const comment = { projectId, issueId, text, createdBy: userId, createdAt: clock.getTimeMs() }
    return writer.saveWrites({
      projectId,
      label: `Comment on “${title}”`,
      writes: [buildCreate("comments", services.createId(), comment)],
    })
  }
}
