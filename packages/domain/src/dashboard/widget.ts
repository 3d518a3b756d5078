import { sortBy } from "es-toolkit"
import { buildCreate, buildUpdate, type DocumentWrite } from "../sync/document-write"
import type { ProjectChild } from "../sync/synced-document"

export type WidgetKind = "counter" | "status_breakdown" | "timeseries" | "map_snapshot"

export const WIDGET_KIND_LABELS: Record<WidgetKind, string> = {
  counter: "Counter",
  status_breakdown: "Status breakdown",
  timeseries: "Time series",
  map_snapshot: "Map snapshot",
}

/** Identifies what a widget shows. */
export interface WidgetKey {
  kind: WidgetKind
  source: string
}

export interface DashboardWidget extends ProjectChild, WidgetKey {
  userId: string
  position: number
}

/** One user's widgets in one project, in display order. */
export interface Dashboard {
  projectId: string
  userId: string
  widgets: readonly DashboardWidget[]
}

const MAX_WIDGET_COUNT = 30
/** Each map holds a graphics context and its tiles in memory. */
const MAX_MAP_WIDGET_COUNT = 4

export function isSameWidget(first: WidgetKey, second: WidgetKey): boolean {
  return first.kind === second.kind && first.source === second.source
}

/** Two offline phones can allocate the same position, so the id breaks ties. */
export function listUserWidgets(
  widgets: readonly DashboardWidget[],
  userId: string,
): DashboardWidget[] {
  return sortBy(
    widgets.filter((widget) => widget.userId === userId),
    ["position", "id"],
  )
}

/** Returns the sentence that tells the user why `key` cannot be added, or null if it can. */
export function findAdditionProblem(widgets: readonly WidgetKey[], key: WidgetKey): string | null {
  if (widgets.some((widget) => isSameWidget(widget, key))) {
    return "This widget is already on your dashboard."
  }
  if (widgets.length >= MAX_WIDGET_COUNT) {
    return `A dashboard holds ${MAX_WIDGET_COUNT} widgets. Remove one to add this one.`
  }
  const mapCount = widgets.filter(({ kind }) => kind === "map_snapshot").length
  if (key.kind === "map_snapshot" && mapCount >= MAX_MAP_WIDGET_COUNT) {
    return `A dashboard holds ${MAX_MAP_WIDGET_COUNT} maps. Remove one to add this one.`
  }
  return null
}

export function buildAppendWrites(
  { projectId, userId, widgets }: Dashboard,
  keys: readonly WidgetKey[],
  createId: (keyIndex: number) => string,
): DocumentWrite[] {
  const startPosition = (widgets.at(-1)?.position ?? -1) + 1
  return keys.map(({ kind, source }, index) =>
    buildCreate("widgets", createId(index), {
      projectId,
      userId,
      kind,
      source,
      position: startPosition + index,
    }),
  )
}

/** Returns an update for each widget whose position changes. `widgets` must be in display order. */
export function buildMoveWrites(
  widgets: readonly DashboardWidget[],
  fromIndex: number,
  toIndex: number,
): DocumentWrite[] {
  const reordered = [...widgets]
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1))
  return reordered.flatMap((widget, position) =>
    widget.position === position ? [] : [buildUpdate("widgets", widget.id, { position })],
  )
}
