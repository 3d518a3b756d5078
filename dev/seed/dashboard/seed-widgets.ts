import { buildAppendWrites, type WidgetKey } from "@acrewatt/domain/dashboard/widget"
import type { Scope } from "../../../apps/backend/src/core/documents"
import { seedDocuments } from "../seed-documents"

/** Gives the user `userId` a dashboard with `keys`, in their order. */
export function seedWidgets(
  scope: Scope,
  userId: string,
  keys: readonly WidgetKey[],
): Promise<void> {
  const dashboard = { projectId: scope.projectId, userId, widgets: [] }
  return seedDocuments(
    scope,
    buildAppendWrites(dashboard, keys, (index) => `${userId}-${index}`),
  )
}
