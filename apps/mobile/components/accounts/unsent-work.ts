import { formatCount } from "@/lib/format-number"
import { listQueueItems } from "@/sync/queue-items"
import type { Workspace } from "@/sync/workspace"

function describeCounts(countsByNoun: Record<string, number>): string | null {
  const phrases = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
  const lastPhrase = phrases.pop() ?? null
  return phrases.length > 0 ? `${phrases.join(", ")} and ${lastPhrase}` : lastPhrase
}

function countUnsentWork(workspace: Workspace): Record<string, number> {
  return {
    "unsent item": listQueueItems(workspace).length,
    draft: workspace.drafts.listItems().length,
  }
}

/** Returns "3 unsent items and 1 draft", or null if there is none. */
export function describeUnsentWork(workspace: Workspace): string | null {
  return describeCounts(countUnsentWork(workspace))
}

/** Also counts the originals that stay on the phone in a build with no MediaStore. */
export function describeLocalOnlyWork(workspace: Workspace): string | null {
  const originalCount = workspace.services.mediaStore ? 0 : workspace.uploads.listItems().length
  return describeCounts({ ...countUnsentWork(workspace), "original file": originalCount })
}
