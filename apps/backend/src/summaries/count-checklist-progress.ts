import { countChecklistItems } from "@acrewatt/domain/dashboard/project-summary"
import { decodeDocument } from "@acrewatt/domain/sync/firestore-encoding"
import { onDocumentUpdated } from "firebase-functions/v2/firestore"
import { getCollection, type Scope } from "../core/documents"
import { saveTotals } from "./save-totals"

const COUNTED_FIELDS = ["phase", "done", "deletedAt"]

export function saveChecklistTotals(scope: Scope): Promise<void> {
  return saveTotals(scope, async () => {
    const { docs } = await getCollection(scope, "checklistItems").get()
    const items = docs.map((item) => decodeDocument<"checklistItems">(item.id, item.data()))
    return { checklists: countChecklistItems(items) }
  })
}

/**
 * Handles updates only, because a creation trigger would run for each default item of each new
 * project. `saveChecklistItem` recounts after it has added an item.
 */
export const countChecklistProgress = onDocumentUpdated(
  { document: "orgs/{orgId}/projects/{projectId}/checklistItems/{itemId}", retry: true },
  async ({ data, params: scope }) => {
    if (COUNTED_FIELDS.every((field) => data?.before.get(field) === data?.after.get(field))) return
    await saveChecklistTotals(scope)
  },
)
