import { SUGGESTED_WIDGETS } from "@acrewatt/domain/dashboard/suggested-widgets"
import { PHASE_LABELS } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import ChartColumn from "lucide-react-native/icons/chart-column"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { ProjectTabProps } from "@/components/project-tab-header"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, ScreenScrollView } from "@/components/ui/screen"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { playSuccessHaptic } from "@/lib/haptics"
import { findDefinition } from "./catalog/widget-catalog"
import { useDashboard } from "./use-dashboard"
import { useWidgetCatalog } from "./use-widget-catalog"
import { describeSource, WIDGET_KIND_ICONS } from "./widget-display"

/** Offers the widgets that suit the project's phase. */
export function EmptyDashboard({ project }: ProjectTabProps): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const access = useAccess("editOwnViews")
  const catalog = useWidgetCatalog(projectId)
  const { addWidgets } = useDashboard(projectId)
  const suggestions = compact(
    SUGGESTED_WIDGETS[project.phase].map((key) => findDefinition(catalog, key)),
  )

  const addAction = useAction(async () => {
    await addWidgets(suggestions)
    playSuccessHaptic()
  })

  if (!access.isAllowed) {
    return <EmptyState icon={ChartColumn} title="Your dashboard is empty" message={access.reason} />
  }

  return (
    <>
      <ScreenScrollView className="gap-4">
        <View className="gap-1">
          <Text role="heading" variant="title">
            Set up your dashboard
          </Text>
          <Text className="text-muted-foreground">
            {`These live figures suit the ${PHASE_LABELS[project.phase].toLowerCase()} phase. You can change them at any time.`}
          </Text>
        </View>
        <Panel>
          {suggestions.map((definition) => {
            const { kind, source, title } = definition
            return (
              <ListRow
                key={`${kind}/${source}`}
                title={title}
                subtitle={describeSource(definition)}
                leading={<IconTile icon={WIDGET_KIND_ICONS[kind]} />}
                onPress={() => navigation.navigate("WidgetPreview", { projectId, kind, source })}
              />
            )
          })}
        </Panel>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Add widget"
          variant="secondary"
          onPress={() => navigation.navigate("WidgetPicker", { projectId })}
          className="flex-1"
        />
        <Button
          label="Use this set"
          isLoading={addAction.isPending}
          onPress={addAction.run}
          className="flex-1"
        />
      </BottomBar>
    </>
  )
}
