import type { DashboardWidget, WidgetKey, WidgetKind } from "@acrewatt/domain/dashboard/widget"
import type { Project } from "@acrewatt/domain/projects/project"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ScreenScrollView } from "@/components/ui/screen"
import { Card } from "@/components/ui/section"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { findDefinition } from "./catalog/widget-catalog"
import { useWidgetCatalog } from "./use-widget-catalog"
import { useWidgetInputs } from "./use-widget-inputs"
import { WidgetCard } from "./widget-card"
import { UNAVAILABLE_WIDGET_TITLE } from "./widget-display"

/** Two counters share a row, and on a tablet so do two charts. */
function getWidthClassName({ kind, source }: WidgetKey): string {
  if (source === "secured-capacity") return "w-full"
  return kind === "counter" ? "w-2/5 grow" : "w-full grow md:w-2/5"
}

function UnavailableCard({ kind }: { kind: WidgetKind }): ReactNode {
  const cause =
    kind === "map_snapshot"
      ? "Its map view has been deleted."
      : "Its question is no longer in the form."
  return (
    <Card className="grow gap-1 border-dashed">
      <Text className="font-semibold">{UNAVAILABLE_WIDGET_TITLE}</Text>
      <Text variant="secondary">{`${cause} Edit the dashboard to remove it.`}</Text>
    </Card>
  )
}

export function WidgetGridSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-2">
      <Skeleton className="h-35" />
      <View className="flex-row gap-3">
        <Skeleton className="h-22 flex-1" />
        <Skeleton className="h-22 flex-1" />
      </View>
      <Skeleton className="h-48" />
    </SkeletonGroup>
  )
}

interface WidgetGridProps {
  project: Project
  widgets: readonly DashboardWidget[]
}

export function WidgetGrid({ project, widgets }: WidgetGridProps): ReactNode {
  const catalog = useWidgetCatalog(project.id)
  const inputs = useWidgetInputs(project)
  const isTextLarge = useIsTextLarge()

  return (
    <ScreenScrollView>
      <View className="flex-row flex-wrap gap-3">
        {widgets.map((widget) => {
          const definition = findDefinition(catalog, widget)
          return (
            <View key={widget.id} className={isTextLarge ? "w-full" : getWidthClassName(widget)}>
              {definition ? (
                <WidgetCard project={project} definition={definition} inputs={inputs} />
              ) : (
                <UnavailableCard kind={widget.kind} />
              )}
            </View>
          )
        })}
      </View>
    </ScreenScrollView>
  )
}
