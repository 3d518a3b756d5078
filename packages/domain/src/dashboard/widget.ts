import type { ProjectChild } from "../sync/synced-document"

export type WidgetKind = "counter" | "status_breakdown" | "timeseries" | "map_snapshot"

export interface DashboardWidget extends ProjectChild {
  userId: string
  kind: WidgetKind
  source: string
  position: number
}
