import { type DashboardWidget, WIDGET_KIND_LABELS } from "@acrewatt/domain/dashboard/widget"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import GripVertical from "lucide-react-native/icons/grip-vertical"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"
import Sortable from "react-native-sortables"
import { SyncBadge } from "@/components/sync-badge"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useIsOffline } from "@/hooks/use-workspace"
import type { WidgetDefinition } from "./catalog/widget-definition"
import { describeSource, UNAVAILABLE_WIDGET_TITLE } from "./widget-display"

interface EditorRowProps {
  widget: DashboardWidget
  definition: WidgetDefinition | undefined
  isFirst: boolean
  isLast: boolean
  onMove: (offset: -1 | 1) => void
  onRemove: (title: string) => void
}

export function EditorRow({
  widget,
  definition,
  isFirst,
  isLast,
  onMove,
  onRemove,
}: EditorRowProps): ReactNode {
  // Online, the badge would change the height of the rows for a moment after each move.
  const showsSyncBadge = useIsOffline()
  const title = definition?.title ?? UNAVAILABLE_WIDGET_TITLE
  const kindLabel = WIDGET_KIND_LABELS[widget.kind]

  return (
    <View className="flex-row items-center rounded-xl border border-border bg-card">
      <Sortable.Handle>
        <View testID="drag-handle" className="h-16 w-12 items-center justify-center">
          <Icon as={GripVertical} className="text-muted-foreground" />
        </View>
      </Sortable.Handle>
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <View className="grow basis-32 items-start gap-0.5 py-2.5">
          <Text numberOfLines={2} className="font-medium">
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {definition?.answerSource ? `${kindLabel} · ${describeSource(definition)}` : kindLabel}
          </Text>
          {showsSyncBadge && (
            <SyncBadge
              projectId={widget.projectId}
              collection="widgets"
              id={widget.id}
              className="mt-1"
            />
          )}
        </View>
        <View className="flex-row">
          <IconButton
            icon={ArrowUp}
            label={`Move up: ${title}`}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move down: ${title}`}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton icon={X} label={`Remove: ${title}`} onPress={() => onRemove(title)} />
        </View>
      </View>
    </View>
  )
}
