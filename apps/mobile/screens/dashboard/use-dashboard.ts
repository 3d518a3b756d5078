import {
  buildAppendWrites,
  buildMoveWrites,
  type DashboardWidget,
  listUserWidgets,
  type WidgetKey,
} from "@acrewatt/domain/dashboard/widget"
import { buildDelete, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import { useMemo } from "react"
import { useDocuments } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"

interface OwnDashboard {
  widgets: DashboardWidget[]
  addWidgets: (keys: readonly WidgetKey[]) => Promise<void>
  moveWidget: (fromIndex: number, toIndex: number) => Promise<void>
  removeWidget: (widgetId: string) => Promise<void>
}

/** Returns the signed-in user's widgets in display order. Changes are queued, so they work offline. */
export function useDashboard(projectId: string): OwnDashboard {
  const { writer, services, userId } = useWorkspace()
  const allWidgets = useDocuments(projectId, "widgets")
  const widgets = useMemo(() => listUserWidgets(allWidgets, userId), [allWidgets, userId])

  async function saveWrites(label: string, writes: DocumentWrite[]): Promise<void> {
    if (writes.length > 0) await writer.saveWrites({ projectId, label, writes })
  }

  return {
    widgets,
    addWidgets: (keys) =>
      saveWrites(
        `Add ${formatCount(keys.length, "dashboard widget")}`,
        buildAppendWrites({ projectId, userId, widgets }, keys, () => services.createId()),
      ),
    moveWidget: (fromIndex, toIndex) =>
      saveWrites("Reorder dashboard", buildMoveWrites(widgets, fromIndex, toIndex)),
    removeWidget: (widgetId) =>
      saveWrites("Remove dashboard widget", [buildDelete("widgets", widgetId)]),
  }
}
