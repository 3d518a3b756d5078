import { STATISTIC_LABELS } from "@acrewatt/domain/dashboard/answer-statistics"
import type { WidgetKind } from "@acrewatt/domain/dashboard/widget"
import type { LucideIcon } from "lucide-react-native"
import ChartLine from "lucide-react-native/icons/chart-line"
import ChartPie from "lucide-react-native/icons/chart-pie"
import Hash from "lucide-react-native/icons/hash"
import MapIcon from "lucide-react-native/icons/map"
import type { WidgetDefinition } from "./catalog/widget-definition"

export const WIDGET_KIND_ICONS: Record<WidgetKind, LucideIcon> = {
  counter: Hash,
  status_breakdown: ChartPie,
  timeseries: ChartLine,
  map_snapshot: MapIcon,
}

export const UNAVAILABLE_WIDGET_TITLE = "Unavailable widget"

/** Returns "Issues" or "Site survey · Total". */
export function describeSource({ group, statistic }: WidgetDefinition): string {
  return statistic ? `${group} · ${STATISTIC_LABELS[statistic]}` : group
}
