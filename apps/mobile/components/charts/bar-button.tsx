import { compact } from "es-toolkit"
import type { ComponentProps, ReactNode } from "react"
import { Pressable, View } from "react-native"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Text } from "@/components/ui/text"
import { SegmentedBar } from "./segmented-bar"

interface BarButtonProps extends ComponentProps<typeof SegmentedBar> {
  label: string
  valueText: string
  caption?: string
  onPress: () => void
}

/** One row of a bar chart. It has its own gutter, like `ListRow`. */
export function BarButton({
  label,
  valueText,
  caption,
  segments,
  maxValue,
  onPress,
}: BarButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={compact([`${label}: ${valueText}`, caption]).join(", ")}
      onPress={guardAgainstDoubleTap(onPress)}
      className="min-h-12 gap-1.5 px-4 py-2 active:bg-muted"
    >
      <View className="flex-row gap-3">
        <Text numberOfLines={2} className="flex-1">
          {label}
        </Text>
        <Text className="font-semibold tabular-nums">{valueText}</Text>
      </View>
      <SegmentedBar segments={segments} maxValue={maxValue} />
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Pressable>
  )
}
