import { countAssets } from "./count-assets"
import { countChecklistProgress } from "./count-checklist-progress"
import { countOpenIssues } from "./count-open-issues"

export function createSummaryFunctions(): object {
  return { countAssets, countChecklistProgress, countOpenIssues }
}
