import {
  buildDefaultItemWrite,
  DEFAULT_CHECKLIST,
} from "@acrewatt/domain/lifecycle/default-checklist"
import { seedDocuments } from "../seed-documents"
import type { SeededOrganization } from "../seed-organization"

/** Stores the default checklists with every item done, except those in `openItemIds`. */
export async function seedCompletedChecklist(
  { orgId, members }: SeededOrganization,
  projectId: string,
  openItemIds: string[] = [],
): Promise<void> {
  const completion = { done: true, completedBy: members.admin.id, completedAt: Date.now() }
  const writes = DEFAULT_CHECKLIST.map((item) =>
    buildDefaultItemWrite(projectId, item, openItemIds.includes(item.id) ? {} : completion),
  )
  await seedDocuments({ orgId, projectId }, writes)
}
