import type { DashboardWidget } from "@acrewatt/domain/dashboard/widget"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import { type ReactNode, useState } from "react"
import { AccessibilityInfo, View } from "react-native"
import Animated, { useAnimatedRef } from "react-native-reanimated"
import Sortable from "react-native-sortables"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { BottomBar, Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useHardwareBack } from "@/hooks/use-hardware-back"
import { requestConfirmation } from "@/lib/confirmation"
import { playSelectionHaptic } from "@/lib/haptics"
import { showErrorToast } from "@/lib/toast"
import { findDefinition } from "./catalog/widget-catalog"
import { EditorRow } from "./editor-row"
import { useDashboard } from "./use-dashboard"
import { useWidgetCatalog } from "./use-widget-catalog"

/** In points. At the default of 5, a fast drag is cancelled before the frame that activates it. */
const DRAG_FAIL_OFFSET = 48

interface DashboardEditorProps {
  project: Project
  onDone: () => void
}

/** Each change is saved at once. There is no sync banner, which would shift the rows after each. */
export function DashboardEditor({ project, onDone }: DashboardEditorProps): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const catalog = useWidgetCatalog(projectId)
  const { widgets, moveWidget, removeWidget } = useDashboard(projectId)
  // The grid keeps a dragged order by itself, so it is remounted when that order was not saved.
  const [failedMoveCount, setFailedMoveCount] = useState(0)
  useHardwareBack(true, onDone)

  const moveAction = useAction(
    async (fromIndex: number, toIndex: number) => {
      playSelectionHaptic()
      await moveWidget(fromIndex, toIndex)
      AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${widgets.length}`)
    },
    (message) => {
      showErrorToast(message)
      setFailedMoveCount((count) => count + 1)
    },
  )

  const removeAction = useAction(async (widgetId: string, title: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${title}”?`,
      message: "This changes only your own dashboard. No project data is deleted.",
      confirmLabel: "Remove widget",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await removeWidget(widgetId)
    if (widgets.length === 1) onDone()
  })

  function renderRow({ item, index }: { item: DashboardWidget; index: number }): ReactNode {
    return (
      <EditorRow
        widget={item}
        definition={findDefinition(catalog, item)}
        isFirst={index === 0}
        isLast={index === widgets.length - 1}
        onMove={(offset) => moveAction.run(index, index + offset)}
        onRemove={(title) => removeAction.run(item.id, title)}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader
        title="Edit dashboard"
        subtitle={project.name}
        leading={<IconButton icon={ArrowLeft} label="Back" onPress={onDone} />}
      />
      <Animated.ScrollView ref={scrollViewRef} style={{ flex: 1 }}>
        <View className="gap-3 px-4 pt-2 pb-8">
          <Text variant="secondary">Drag a widget by its handle, or use the arrows.</Text>
          <Sortable.Grid
            key={failedMoveCount}
            data={widgets}
            renderItem={renderRow}
            columns={1}
            rowGap={8}
            customHandle
            overDrag="vertical"
            activeItemScale={1.03}
            dragActivationDelay={0}
            dragActivationFailOffset={DRAG_FAIL_OFFSET}
            scrollableRef={scrollViewRef}
            onDragStart={playSelectionHaptic}
            onDragEnd={({ fromIndex, toIndex }) => moveAction.run(fromIndex, toIndex)}
          />
        </View>
      </Animated.ScrollView>
      <BottomBar>
        <Button
          label="Add widget"
          variant="secondary"
          onPress={() => navigation.navigate("WidgetPicker", { projectId })}
          className="flex-1"
        />
        <Button label="Done" onPress={onDone} className="flex-1" />
      </BottomBar>
    </Screen>
  )
}
